from itertools import permutations

from dev.sample_records import BASE_TIMESTAMP
from tests.support.api import get_statuses
from wislat.clock import get_server_time

YEAR_MS = 365 * 86_400_000


def create_version(record, elapsed_ms, **changes):
    return record | {"updatedAt": record["updatedAt"] + elapsed_ms} | changes


def test_later_write_wins(phone, second_phone, sale):
    later = create_version(sale, 1, note="later")
    phone.push_batch(sales=[sale])
    assert get_statuses(second_phone.push_batch(sales=[later])) == ["accepted"]
    assert phone.pull_all() == {"sales": [later]}


def test_superseded_record_is_answered_with_the_winner(phone, sale):
    phone.push_batch(sales=[sale])
    response = phone.push_batch(sales=[create_version(sale, -1, note="earlier")])
    assert get_statuses(response) == ["superseded"]
    assert response["records"] == {"sales": [sale]}


def test_stored_version_wins_a_tie(phone, second_phone, sale):
    phone.push_batch(sales=[sale])
    response = second_phone.push_batch(sales=[sale | {"note": "same timestamp"}])
    assert response["records"] == {"sales": [sale]}


def test_repeated_import_does_not_overwrite_an_edit(phone, second_phone, sale):
    edit = sale | {"edited": True, "note": "edited"}
    phone.push_batch(sales=[edit])
    second_phone.push_batch(sales=[create_version(sale, 1000)])
    assert second_phone.pull_all() == {"sales": [edit]}


def test_earlier_rejection_overwrites_an_automatic_match(phone, second_phone, factory):
    automatic = factory.create_record("matches")
    rejection = create_version(automatic, -1000, edited=True, state="Rejected")
    phone.push_batch(matches=[automatic])
    second_phone.push_batch(matches=[rejection])
    assert phone.pull_all() == {"matches": [rejection]}


def test_two_phones_importing_one_row_store_one_record(phone, second_phone, create_phone, sale):
    phone.push_batch(sales=[sale])
    second_phone.push_batch(sales=[create_version(sale, 1000)])
    assert len(create_phone().pull_all()["sales"]) == 1


def test_winner_does_not_depend_on_arrival_order(create_phone, sale):
    winner = create_version(sale, 1, edited=True, deleted=True)
    versions = [winner, sale | {"edited": True}, create_version(sale, 2)]
    for index, ordered_versions in enumerate(permutations(versions)):
        identity = f"shop{index}@example.com"
        for version in ordered_versions:
            create_phone(identity).push_batch(sales=[version])
        assert create_phone(identity).pull_all() == {"sales": [winner]}


def test_retry_is_accepted_and_writes_nothing(phone, second_phone, sale):
    phone.push_batch(sales=[sale])
    second_phone.pull_all()
    assert get_statuses(phone.push_batch(sales=[sale])) == ["accepted"]
    assert second_phone.pull_all() == {}


def test_future_timestamp_is_clamped_to_the_server_time(phone, second_phone, sale):
    start_time = get_server_time()
    response = phone.push_batch(sales=[sale | {"updatedAt": start_time + YEAR_MS}])
    assert get_statuses(response) == ["clamped"]
    assert start_time <= response["records"]["sales"][0]["updatedAt"] <= response["serverTime"]
    assert second_phone.pull_all() == response["records"]


def test_small_clock_skew_is_not_clamped(phone, sale):
    response = phone.push_batch(sales=[sale | {"updatedAt": get_server_time() + 50_000}])
    assert get_statuses(response) == ["accepted"]


def test_fast_clock_does_not_win_over_a_later_edit(phone, second_phone, sale):
    response = phone.push_batch(sales=[sale | {"updatedAt": get_server_time() + YEAR_MS}])
    later = sale | {"updatedAt": response["serverTime"] + 1, "note": "later"}
    assert get_statuses(second_phone.push_batch(sales=[later])) == ["accepted"]


def test_clamped_record_follows_a_stored_version_that_is_ahead(phone, sale):
    stored = sale | {"updatedAt": get_server_time() + 50_000}
    phone.push_batch(sales=[stored])
    response = phone.push_batch(sales=[create_version(stored, YEAR_MS, note="later")])
    assert response["records"] == {"sales": [create_version(stored, 1, note="later")]}


def test_clamped_import_does_not_overwrite_an_edit(phone, sale):
    phone.push_batch(sales=[sale | {"edited": True}])
    response = phone.push_batch(sales=[sale | {"updatedAt": get_server_time() + YEAR_MS}])
    assert get_statuses(response) == ["superseded"]


def test_pushed_tombstone_replaces_the_deleted_record(phone, second_phone, factory, sale):
    tombstone = factory.create_tombstone(id=sale["id"], updatedAt=BASE_TIMESTAMP)
    phone.push_batch(sales=[sale | {"deleted": True}])
    phone.push_batch(sales=[tombstone])
    assert second_phone.pull_all() == {"sales": [tombstone]}
