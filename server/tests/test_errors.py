import logging

import pytest
from sqlalchemy import text

from dev.server_process import find_free_port
from dev.sync_client import SyncClient
from tests.support.api import EMAIL, get_error, request_code, sign_in
from wislat.error_handlers import MAX_BODY_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_check_passes(http, method):
    assert http.request(method, "/health").status_code == 200


def test_health_check_fails_without_the_database(create_http):
    http = create_http(database_url=f"postgresql://127.0.0.1:{find_free_port()}/wislat")
    assert get_error(http.get("/health")) == (503, "database_unavailable")


def test_unknown_route_has_an_error_code(http):
    assert get_error(http.get("/unknown")) == (404, "not_found")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"{", id="truncated"),
        pytest.param(b"\xff\xfe\xfd", id="not UTF-8"),
        pytest.param(b"[" * 100_000, id="deeply nested"),
        pytest.param(b"1" * 10_000, id="long integer"),
        pytest.param(rb'{"\ud83d": 1}', id="surrogate key"),
        pytest.param(rb'{"identity": "\ud83d@example.com"}', id="surrogate value"),
    ],
)
def test_malformed_body_is_an_invalid_request(http, content):
    response = http.post("/auth/request-code", content=content, headers=JSON_HEADERS)
    assert get_error(response) == (422, "invalid_request")


def test_oversized_body_is_refused(http):
    response = http.post("/sync/push", content=b" " * (MAX_BODY_BYTES + 1), headers=JSON_HEADERS)
    assert get_error(response) == (413, "request_too_large")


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
