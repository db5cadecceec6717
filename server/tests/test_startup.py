import os
import runpy
import subprocess
import sys

import httpx2
import pytest
from alembic import command

from dev.database import SERVER_DIRECTORY, create_alembic_config, create_temporary_database
from dev.server_process import find_free_port, run_server_module
from tests.support.api import request_code, verify_code

PRODUCTION_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://127.0.0.1/unused",
    "TOKEN_SECRET": "s" * 32,
    "SMTP_HOST": "127.0.0.1",
    "SMTP_FROM": "codes@example.com",
}


@pytest.fixture
def production_environment(monkeypatch):
    for name, value in PRODUCTION_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.mark.usefixtures("production_environment")
@pytest.mark.parametrize("name", PRODUCTION_ENVIRONMENT)
def test_production_refuses_to_start_without_a_setting(monkeypatch, name):
    monkeypatch.delenv(name)
    with pytest.raises(ValueError, match=f"(?i){name}"):
        runpy.run_module("wislat.main")


@pytest.mark.usefixtures("production_environment")
def test_short_secret_is_refused_without_being_printed(monkeypatch):
    monkeypatch.setenv("TOKEN_SECRET", "hunter2")
    with pytest.raises(ValueError, match="token_secret") as error:
        runpy.run_module("wislat.main")
    assert "hunter2" not in str(error.value)


def test_migrations_match_the_tables(settings):
    command.check(create_alembic_config(settings.database_url))


def test_migrations_are_reversible():
    with create_temporary_database() as database_url:
        config = create_alembic_config(database_url)
        command.downgrade(config, "base")
        command.upgrade(config, "head")
        command.check(config)


def test_development_server_logs_a_usable_code(settings, tmp_path):
    port, log_path = find_free_port(), tmp_path / "codes.log"
    environment = {
        "DATABASE_URL": settings.database_url,
        "SERVER_HOST": "127.0.0.1",
        "SERVER_PORT": str(port),
        "CODE_LOG_FILE": str(log_path),
    }
    with (
        run_server_module(["dev"], environment, port) as server,
        httpx2.Client(base_url=server.url) as http,
    ):
        request_code(http)
        assert verify_code(http, log_path.read_text().split()[-1]).status_code == 200


def test_development_server_explains_an_unreachable_database():
    result = subprocess.run(
        [sys.executable, "-m", "dev"],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"DATABASE_URL": f"postgresql://127.0.0.1:{find_free_port()}/wislat"},
        capture_output=True,
        text=True,
        check=True,
    )
    assert "set DATABASE_URL" in result.stderr
