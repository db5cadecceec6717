"""The production server or PostgreSQL is killed during a push."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import httpx2
import pytest

from dev.database import prepare_database
from dev.server_process import run_production_server
from dev.sync_client import SyncClient, create_account_token, sort_records
from tests.support.api import EMAIL, get_error
from tests.support.cluster import run_cluster
from tests.support.database import block_writes, wait_for_blocked_transactions
from wislat.database import create_database_engine
from wislat.sync import tables


@pytest.fixture
def ledger(factory):
    return {table: factory.create_records(table, 300) for table in ("sales", "matches")}


@contextmanager
def connect_to_new_server(settings, token):
    with (
        run_production_server(settings) as server,
        httpx2.Client(base_url=server.url, timeout=30) as http,
    ):
        yield server.process, SyncClient(http, token)


def interrupt_push(phone, ledger, database_url, interrupt):
    """Call `interrupt` when the push has written its sales and not yet its matches."""
    with ThreadPoolExecutor() as executor, block_writes(database_url, tables.matches):
        push = executor.submit(phone.send_push, ledger)
        wait_for_blocked_transactions(database_url, 1)
        interrupt()
        return push.result()


def assert_retry_stores_the_ledger_once(phone, ledger):
    reader = SyncClient(phone.http, phone.token)
    assert reader.pull_all() == {}
    phone.push_batch(**ledger)
    assert sort_records(reader.pull_all()) == sort_records(ledger)


def test_retry_completes_after_the_server_is_killed(settings, phone, ledger):
    with (
        connect_to_new_server(settings, phone.token) as (process, client),
        pytest.raises(httpx2.TransportError),
    ):
        interrupt_push(client, ledger, settings.database_url, process.kill)

    with connect_to_new_server(settings, phone.token) as (_, client):
        assert_retry_stores_the_ledger_once(client, ledger)


def test_retry_completes_after_postgresql_restarts(settings, ledger):
    with run_cluster() as cluster:
        prepare_database(cluster.database_url)
        cluster_settings = settings.model_copy(update={"database_url": cluster.database_url})
        engine = create_database_engine(cluster_settings)
        token = create_account_token(engine, cluster_settings, EMAIL)
        engine.dispose()

        with connect_to_new_server(cluster_settings, token) as (_, client):
            response = interrupt_push(client, ledger, cluster.database_url, cluster.stop)
            assert get_error(response) == (503, "database_unavailable")
            cluster.start()
            assert_retry_stores_the_ledger_once(client, ledger)
