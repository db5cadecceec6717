import jwt
import pytest

from dev.sync_client import SyncClient
from tests.support.api import create_expired_phone, get_error
from wislat.account.tables import accounts

ROUTES = [("POST", "/sync/push"), ("GET", "/sync/pull"), ("DELETE", "/account")]


@pytest.mark.parametrize(("method", "path"), ROUTES)
def test_route_requires_a_token(http, method, path):
    response = http.request(method, path, json={"since": None, "records": {}})
    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(
    ("key", "algorithm"),
    [(jwt.Key.from_secret("another-secret-" * 4, "HS256"), "HS256"), (None, "none")],
)
def test_token_without_the_servers_signature_is_rejected(phone, key, algorithm):
    payload = jwt.decode(phone.token, options={"verify_signature": False})
    client = SyncClient(phone.http, jwt.encode(payload, key, algorithm))
    assert get_error(client.send_deletion()) == (401, "unauthorized")


def test_expired_token_cannot_sync(phone, settings):
    expired_phone = create_expired_phone(phone, settings)
    assert get_error(expired_phone.send_pull()) == (401, "unauthorized")
    assert get_error(expired_phone.send_push({})) == (401, "unauthorized")


def test_unknown_merchant_is_unauthorized_and_not_gone(phone, engine):
    with engine.begin() as connection:
        connection.execute(accounts.delete())
    for response in (phone.send_deletion(), phone.send_pull(), phone.send_push({})):
        assert get_error(response) == (401, "unauthorized")
