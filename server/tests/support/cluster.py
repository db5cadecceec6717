"""A temporary PostgreSQL cluster that a test may restart."""

import os
import pwd
import shutil
import subprocess
import tempfile
from contextlib import contextmanager
from pathlib import Path

from dev.server_process import find_free_port


def find_postgres_program(name):
    """Search PATH, then Debian's directories, which are not on PATH."""
    debian_directories = sorted(map(str, Path("/usr/lib/postgresql").glob("*/bin")), reverse=True)
    path = shutil.which(name, path=os.pathsep.join([os.environ["PATH"], *debian_directories]))
    assert path, f"PostgreSQL's {name} is not installed."
    return path


class Cluster:
    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()
        self.database_url = f"postgresql://postgres@127.0.0.1:{self.port}/wislat"
        self.owner = {}
        # PostgreSQL refuses to run as root.
        if os.geteuid() == 0:
            user = pwd.getpwnam("nobody")
            os.chown(directory, user.pw_uid, user.pw_gid)
            self.owner = {"user": user.pw_uid, "group": user.pw_gid, "extra_groups": []}

    def initialize(self):
        self._run_program(
            "initdb", "--username=postgres", "--auth=trust", "--locale=C", "--no-sync"
        )

    def start(self):
        options = f"-h 127.0.0.1 -p {self.port} -k {self.directory}"
        self._run_program("pg_ctl", "start", "--log=postgres.log", f"--options={options}")

    def stop(self):
        """Stop without a checkpoint, as a crash does."""
        self._run_program("pg_ctl", "stop", "--mode=immediate")

    def is_running(self):
        return (self.directory / "data" / "postmaster.pid").exists()

    def _run_program(self, program, *arguments):
        command = [find_postgres_program(program), "--pgdata=data", *arguments]
        subprocess.run(command, cwd=self.directory, check=True, **self.owner)


@contextmanager
def run_cluster():
    # pytest's own temporary directory is closed to other users.
    with tempfile.TemporaryDirectory(prefix="wislat-") as directory:
        cluster = Cluster(Path(directory))
        cluster.initialize()
        cluster.start()
        try:
            yield cluster
        finally:
            if cluster.is_running():
                cluster.stop()
