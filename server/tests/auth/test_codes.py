import re
from collections import Counter
from datetime import timedelta

from dev.sync_client import SyncClient
from tests.support.api import get_error, request_code, run_concurrently, sign_in, verify_code
from tests.support.database import advance_time, dump_rows


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_verified_code_gives_a_working_token(http, sender):
    session = sign_in(http, sender)
    assert SyncClient(http, session["token"]).send_pull().status_code == 200


def test_code_has_six_digits(http, sender):
    request_code(http)
    assert re.fullmatch(r"[0-9]{6}", sender.last_code)


def test_code_is_stored_as_a_bcrypt_hash(http, engine):
    request_code(http)
    (row,) = dump_rows(engine)["sign_in_codes"]
    assert row.startswith("(shop@example.com,$2b$")


def test_response_is_the_same_for_known_and_unknown_identities(http, create_phone):
    create_phone("known@example.com")
    expected = {"resendAfterSeconds": 60, "expiresInSeconds": 600}
    assert request_code(http, "known@example.com").json() == expected
    assert request_code(http, "unknown@example.com").json() == expected


def test_both_country_codes_sign_in_to_one_account(create_http, sender):
    http = create_http(code_resend_seconds=0)
    first = sign_in(http, sender, "+970599123456")
    second = sign_in(http, sender, "+972599123456")
    assert first["merchantId"] == second["merchantId"]


def test_new_account_has_no_data(http, sender):
    assert sign_in(http, sender)["hasData"] is False


def test_account_with_a_record_has_data(http, sender, phone, factory):
    phone.push_batch(sales=[factory.create_record("sales")])
    assert sign_in(http, sender)["hasData"] is True


def test_wrong_code_is_rejected(http, sender):
    request_code(http)
    assert get_error(verify_code(http, get_wrong_code(sender.last_code))) == (400, "invalid_code")


def test_code_is_bound_to_its_identity(http, sender):
    request_code(http)
    response = verify_code(http, sender.last_code, "other@example.com")
    assert get_error(response) == (400, "code_expired")


def test_code_is_valid_within_ten_minutes(http, sender, engine):
    request_code(http)
    advance_time(engine, timedelta(minutes=9))
    assert verify_code(http, sender.last_code).status_code == 200


def test_code_expires_after_ten_minutes(http, sender, engine):
    request_code(http)
    advance_time(engine, timedelta(minutes=10))
    assert get_error(verify_code(http, sender.last_code)) == (400, "code_expired")


def test_code_is_valid_once(http, sender):
    sign_in(http, sender)
    assert get_error(verify_code(http, sender.last_code)) == (400, "code_expired")


def test_concurrent_verifications_use_a_code_once(http, sender):
    request_code(http)
    responses = run_concurrently(lambda: verify_code(http, sender.last_code), 4)
    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_new_code_replaces_the_previous_one(create_http, monkeypatch):
    codes = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(codes))
    http = create_http(code_resend_seconds=0)
    request_code(http)
    request_code(http)
    assert get_error(verify_code(http, "111111")) == (400, "invalid_code")


def test_fifth_attempt_can_succeed(http, sender):
    request_code(http)
    run_concurrently(lambda: verify_code(http, get_wrong_code(sender.last_code)), 4)
    assert verify_code(http, sender.last_code).status_code == 200


def test_correct_code_is_rejected_after_five_attempts(http, sender):
    request_code(http)
    run_concurrently(lambda: verify_code(http, get_wrong_code(sender.last_code)), 5)
    assert get_error(verify_code(http, sender.last_code)) == (429, "too_many_attempts")


def test_concurrent_attempts_are_all_counted(http, sender):
    request_code(http)
    responses = run_concurrently(lambda: verify_code(http, get_wrong_code(sender.last_code)), 12)
    error_counts = Counter(response.json()["code"] for response in responses)
    assert error_counts == {"invalid_code": 5, "too_many_attempts": 7}


def test_new_code_allows_new_attempts(create_http, sender):
    http = create_http(code_resend_seconds=0)
    request_code(http)
    run_concurrently(lambda: verify_code(http, get_wrong_code(sender.last_code)), 6)
    request_code(http)
    assert verify_code(http, sender.last_code).status_code == 200
