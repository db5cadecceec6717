import pytest

from dev.server_process import find_free_port
from tests.support.api import get_error
from wislat.middleware import MAX_BODY_BYTES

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
