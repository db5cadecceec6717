import logging

import pytest
from sqlalchemy import text

from dev.sync_client import SyncClient
from tests.support.api import EMAIL, get_error, request_code, sign_in


def test_log_has_no_code_token_or_customer_data(http, sender, factory, caplog):
    caplog.set_level(logging.DEBUG)
    token = sign_in(http, sender)["token"]
    customer = factory.create_record("customers")
    SyncClient(http, token).push_batch(customers=[customer, customer | {"phone": "invalid"}])
    for secret in (sender.last_code, token, EMAIL, customer["name"]):
        assert secret not in caplog.text


def test_delivery_failure_is_logged_without_the_recipient(http, sender, monkeypatch, caplog):
    def refuse_recipient(identity, code):
        raise OSError(f"550 {identity.value}")

    monkeypatch.setattr(sender, "send_code", refuse_recipient)
    request_code(http)
    assert "OSError" in caplog.text
    assert EMAIL not in caplog.text


@pytest.fixture
def failing_constraint(engine):
    with engine.begin() as connection:
        connection.execute(text("ALTER TABLE customers ADD CONSTRAINT failing CHECK (false)"))
    yield
    with engine.begin() as connection:
        connection.execute(text("ALTER TABLE customers DROP CONSTRAINT failing"))


@pytest.mark.usefixtures("failing_constraint")
def test_database_error_is_logged_without_the_row(phone, factory, caplog):
    response = phone.send_push({"customers": [factory.create_record("customers", name="Salma")]})
    assert get_error(response) == (500, "internal_error")
    assert "IntegrityError" in caplog.text
    assert "Salma" not in caplog.text
