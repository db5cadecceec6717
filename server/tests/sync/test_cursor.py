import pytest

from dev.sync_client import sort_records
from tests.support.api import create_full_ledger, get_error
from wislat.clock import get_server_time


@pytest.mark.parametrize("limit", [1, 3, 19, 20, 21])
def test_pages_hold_every_record_once(phone, second_phone, factory, limit):
    ledger = create_full_ledger(factory)
    phone.push_batch(**ledger)
    assert sort_records(second_phone.pull_all(limit)) == sort_records(ledger)


def test_page_is_limited_across_tables(phone, second_phone, factory):
    phone.push_batch(**create_full_ledger(factory))
    page = second_phone.pull_page(limit=5)
    assert (sum(map(len, page["records"].values())), page["hasMore"]) == (5, True)


def test_pull_returns_only_what_changed(phone, second_phone, factory):
    unchanged, changed = factory.create_records("sales", 2)
    phone.push_batch(sales=[unchanged, changed])
    second_phone.pull_all()
    phone.push_batch(sales=[changed | {"edited": True}])
    assert second_phone.pull_all() == {"sales": [changed | {"edited": True}]}


def test_record_changed_between_pages_is_pulled(phone, second_phone, factory):
    first, second = factory.create_records("sales", 2)
    phone.push_batch(sales=[first, second])
    second_phone.pull_page(limit=1)
    phone.push_batch(sales=[first | {"edited": True}])
    assert second_phone.pull_all(limit=1) == {"sales": [second, first | {"edited": True}]}


def test_phone_does_not_download_its_own_pushes(phone, factory):
    phone.push_batch(sales=factory.create_records("sales", 2))
    phone.push_batch(sales=factory.create_records("sales", 2))
    assert phone.pull_all() == {}


def test_push_does_not_skip_another_phones_record(phone, second_phone, factory):
    customers = factory.create_records("customers", 1)
    second_phone.push_batch(customers=customers)
    phone.push_batch(sales=factory.create_records("sales", 1))
    assert phone.pull_all()["customers"] == customers


def test_empty_phone_restores_the_largest_import(phone, second_phone, factory):
    ledger = {"sales": factory.create_records("sales", 20_000)}
    phone.push_all(ledger)
    assert sort_records(second_phone.pull_all()) == sort_records(ledger)


def test_pull_reports_the_server_time(phone):
    assert get_server_time() <= phone.pull_page()["serverTime"] <= get_server_time()


@pytest.mark.parametrize("cursor", ["5.5.1", "5.0.0", "text", "f" * 40 + ".0.0"])
def test_cursor_that_was_never_issued_is_unknown(phone, cursor):
    phone.cursor = cursor
    assert get_error(phone.send_pull()) == (409, "unknown_cursor")


def test_push_with_an_unknown_cursor_stores_nothing(phone, second_phone, factory):
    phone.cursor = "5.5.1"
    response = phone.send_push({"sales": factory.create_records("sales", 1)})
    assert get_error(response) == (409, "unknown_cursor")
    assert second_phone.pull_all() == {}
