"""A database restored from a `pg_dump` backup."""

import subprocess
from contextlib import ExitStack

import pytest

from dev.database import create_temporary_database
from dev.sync_client import SyncClient
from tests.support.api import get_error
from tests.support.cluster import find_postgres_program


@pytest.fixture
def restore_backup(settings, create_http, tmp_path):
    """Return a function that backs up the database now and serves a restored copy."""
    dump_path = tmp_path / "wislat.dump"
    with ExitStack() as stack:

        def restore_database():
            url = stack.enter_context(create_temporary_database())
            pg_dump, pg_restore = map(find_postgres_program, ("pg_dump", "pg_restore"))
            subprocess.run([pg_dump, "-Fc", "-f", dump_path, settings.database_url], check=True)
            subprocess.run([pg_restore, "--clean", "-d", url, dump_path], check=True)
            return create_http(database_url=url)

        yield restore_database


def test_cursor_from_before_the_backup_stays_valid(phone, factory, restore_backup):
    phone.push_batch(sales=factory.create_records("sales", 1))
    phone.http = restore_backup()
    assert phone.pull_all() == {}


def test_cursor_ahead_of_the_backup_is_unknown(phone, factory, restore_backup):
    restored_http = restore_backup()
    phone.push_batch(sales=factory.create_records("sales", 1))
    phone.http = restored_http
    assert get_error(phone.send_pull()) == (409, "unknown_cursor")


def test_cursor_stays_unknown_after_another_phone_passes_it(phone, factory, restore_backup):
    restored_http = restore_backup()
    phone.push_batch(sales=factory.create_records("sales", 1))
    other_phone = SyncClient(restored_http, phone.token)
    other_phone.push_batch(sales=factory.create_records("sales", 1))
    other_phone.push_batch(sales=factory.create_records("sales", 1))
    phone.http = restored_http
    assert get_error(phone.send_pull()) == (409, "unknown_cursor")


def test_lost_push_is_detected_when_the_position_did_not_move(
    phone, second_phone, factory, restore_backup
):
    second_phone.push_batch(sales=factory.create_records("sales", 1))
    restored_http = restore_backup()
    phone.push_batch(sales=factory.create_records("sales", 1))
    phone.http = restored_http
    assert get_error(phone.send_pull()) == (409, "unknown_cursor")
