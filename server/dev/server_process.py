"""Runs the server as a child process on loopback, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from typing import NamedTuple

import httpx2

from dev.database import SERVER_DIRECTORY
from wislat.config import Settings


class ServerProcess(NamedTuple):
    process: subprocess.Popen[bytes]
    url: str


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(condition: Callable[[], object], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was not met within {timeout_seconds} s.")
        time.sleep(0.05)


def is_ready(server: ServerProcess) -> bool:
    if server.process.poll() is not None:
        raise RuntimeError(f"The server exited with status {server.process.returncode}.")
    try:
        return httpx2.get(f"{server.url}/health").is_success
    except httpx2.TransportError:
        return False


@contextmanager
def run_server_module(
    arguments: Sequence[str], environment: Mapping[str, str], port: int
) -> Iterator[ServerProcess]:
    """Run `python -m <arguments>`, and yield once the health check passes on `port`."""
    process = subprocess.Popen(  # noqa: S603 (the callers' arguments are constants)
        [sys.executable, "-m", *arguments], cwd=SERVER_DIRECTORY, env={**os.environ, **environment}
    )
    try:
        server = ServerProcess(process, f"http://127.0.0.1:{port}")
        wait_until(lambda: is_ready(server))
        yield server
    finally:
        process.terminate()
        process.wait()


@contextmanager
def run_production_server(settings: Settings, worker_count: int = 1) -> Iterator[ServerProcess]:
    """Run the production entry point, with a mail server address that nothing listens on."""
    port = find_free_port()
    environment = {
        "DATABASE_URL": settings.database_url,
        "TOKEN_SECRET": settings.token_secret.get_secret_value(),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(find_free_port()),
        "SMTP_FROM": "codes@example.com",
    }
    options = [f"--port={port}", f"--workers={worker_count}", "--log-level=warning"]
    with run_server_module(["uvicorn", "wislat.main:app", *options], environment, port) as server:
        yield server
