from datetime import timedelta

import pytest

from tests.support.api import get_error, request_code, run_concurrently, verify_code
from tests.support.database import advance_time
from wislat.auth.rate_limits import normalize_address


def test_resend_within_the_interval_is_refused(http):
    request_code(http)
    assert get_error(request_code(http)) == (429, "resend_too_soon")


def test_refusal_states_the_remaining_time(http, engine):
    request_code(http)
    advance_time(engine, timedelta(seconds=20))
    response = request_code(http)
    assert 30 <= response.json()["retryAfterSeconds"] == int(response.headers["Retry-After"]) <= 40


def test_resend_after_the_interval_is_allowed(http, engine):
    request_code(http)
    advance_time(engine, timedelta(seconds=60))
    assert request_code(http).status_code == 200


def test_concurrent_requests_send_one_code(http):
    responses = run_concurrently(lambda: request_code(http), 4)
    assert sorted(response.status_code for response in responses) == [200, 429, 429, 429]


def test_refused_request_counts_against_no_limit(create_http, engine):
    http = create_http(codes_per_identity_per_hour=2)
    request_code(http)
    request_code(http)
    advance_time(engine, timedelta(seconds=60))
    assert request_code(http).status_code == 200


@pytest.mark.parametrize("setting", ["codes_per_identity_per_hour", "codes_per_identity_per_day"])
def test_identity_limit_spans_workers_and_addresses(create_http, setting):
    overrides = {"code_resend_seconds": 0, setting: 1}
    request_code(create_http(address="192.0.2.1", **overrides))
    response = request_code(create_http(address="192.0.2.2", **overrides))
    assert get_error(response) == (429, "rate_limited")


def test_address_limit_spans_identities(create_http):
    http = create_http(codes_per_address_per_hour=1)
    request_code(http, "first@example.com")
    assert get_error(request_code(http, "second@example.com")) == (429, "rate_limited")


def test_address_limit_does_not_affect_another_address(create_http):
    request_code(create_http(address="192.0.2.1", codes_per_address_per_hour=1))
    http = create_http(address="192.0.2.2", codes_per_address_per_hour=1)
    assert request_code(http, "second@example.com").status_code == 200


def test_failed_verifications_count_against_the_address_limit(create_http):
    http = create_http(verifications_per_address_per_hour=1)
    verify_code(http, "000000", "first@example.com")
    assert get_error(verify_code(http, "000000", "second@example.com")) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
        ("", "unknown"),
    ],
)
def test_address_is_normalized(host, expected):
    assert normalize_address(host) == expected
