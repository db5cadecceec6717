import pytest

from dev.sync_client import sort_records
from tests.support.api import create_full_ledger, get_error, get_statuses


@pytest.fixture
def other_merchant(create_phone):
    return create_phone("other@example.com")


@pytest.fixture
def ledger(phone, factory):
    ledger = create_full_ledger(factory)
    phone.push_batch(**ledger)
    return ledger


def change_records(ledger, **changes):
    return {table: [record | changes for record in records] for table, records in ledger.items()}


def test_pull_returns_only_the_merchants_records(ledger, other_merchant, create_phone, factory):
    other_ledger = create_full_ledger(factory)
    other_merchant.push_batch(**other_ledger)
    assert sort_records(create_phone("other@example.com").pull_all()) == sort_records(other_ledger)


def test_same_id_does_not_change_another_merchants_record(ledger, other_merchant, second_phone):
    other_merchant.push_batch(**change_records(ledger, edited=True, deleted=True))
    assert sort_records(second_phone.pull_all()) == sort_records(ledger)


def test_same_id_does_not_reveal_another_merchants_record(ledger, other_merchant):
    response = other_merchant.push_batch(**change_records(ledger, updatedAt=0))
    assert (set(get_statuses(response)), response["records"]) == ({"accepted"}, {})


def test_another_merchants_cursor_is_unknown(ledger, phone, other_merchant):
    other_merchant.push_batch(**ledger)
    other_merchant.cursor = phone.cursor
    assert get_error(other_merchant.send_pull()) == (409, "unknown_cursor")


def test_deletion_keeps_another_merchants_records(ledger, other_merchant, second_phone):
    other_merchant.push_batch(**ledger)
    other_merchant.send_deletion().raise_for_status()
    assert sort_records(second_phone.pull_all()) == sort_records(ledger)
