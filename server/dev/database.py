"""Creates and migrates the databases of development, tests and benchmarks."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from wislat.config import DatabaseSettings

DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/wislat"
SERVER_DIRECTORY = Path(__file__).parent.parent


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def connect_to_cluster(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database of the cluster that `database_url` is in."""
    maintenance_url = replace_database_name(database_url, "postgres")
    return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_cluster(database_url) as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount == 0:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml",
        attributes={"settings": DatabaseSettings(database_url=database_url)},
    )


def prepare_database(database_url: str) -> None:
    create_database_if_missing(database_url)
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database in the cluster of `DATABASE_URL`."""
    name = f"wislat_test_{secrets.token_hex(6)}"
    database_url = replace_database_name(get_database_url(), name)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        with connect_to_cluster(database_url) as connection:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))
