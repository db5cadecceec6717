from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient

from dev.database import create_temporary_database
from dev.sample_records import RecordFactory
from dev.sync_client import SyncClient, create_account_token
from tests.support.api import EMAIL, RecordingCodeSender
from wislat.app import create_app
from wislat.config import Settings
from wislat.database import create_database_engine, metadata


@pytest.fixture(scope="session")
def settings():
    with create_temporary_database() as database_url:
        yield Settings(database_url=database_url, token_secret="test-secret-" * 4)


@pytest.fixture(scope="session")
def engine(settings):
    engine = create_database_engine(settings)
    yield engine
    engine.dispose()


@pytest.fixture(autouse=True)
def empty_database(engine):
    with engine.begin() as connection:
        for table in metadata.sorted_tables:
            connection.execute(table.delete())


@pytest.fixture
def sender():
    return RecordingCodeSender()


@pytest.fixture
def create_http(settings, sender):
    """Return a factory of in-process clients, each with its own app, like a separate worker."""
    with ExitStack() as stack:

        def create_client(code_sender=sender, address="192.0.2.1", **overrides):
            app = create_app(settings.model_copy(update=overrides), code_sender)
            stack.callback(app.state.engine.dispose)
            return TestClient(app, client=(address, 50000))

        yield create_client


@pytest.fixture
def http(create_http):
    return create_http()


@pytest.fixture
def create_phone(http, engine, settings):
    def create_client(identity=EMAIL):
        return SyncClient(http, create_account_token(engine, settings, identity))

    return create_client


@pytest.fixture
def phone(create_phone):
    return create_phone()


@pytest.fixture
def second_phone(create_phone):
    """Another phone of the merchant who owns `phone`."""
    return create_phone()


@pytest.fixture
def factory():
    return RecordFactory(seed=1)


@pytest.fixture
def sale(factory):
    return factory.create_record("sales")
