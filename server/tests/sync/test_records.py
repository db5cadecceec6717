import json
import re
from decimal import Decimal

import pytest
from pydantic.alias_generators import to_snake
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from dev.database import SERVER_DIRECTORY
from dev.sync_client import sort_records
from tests.support.api import create_full_ledger, get_error, get_statuses
from wislat.sync import limits, tables


def push_ascii_json(phone, records):
    """Push with JSON escapes, the only way to send a lone surrogate."""
    content = json.dumps({"since": None, "records": records})
    headers = phone.headers | {"Content-Type": "application/json"}
    return phone.http.post("/sync/push", content=content, headers=headers).json()


def test_every_table_round_trips(phone, second_phone, factory):
    ledger = create_full_ledger(factory)
    phone.push_batch(**ledger)
    assert sort_records(second_phone.pull_all()) == sort_records(ledger)


@pytest.mark.parametrize(
    ("table", "overrides"),
    [
        ("sales", {"amount": 1, "date": "2000-01-01"}),
        ("sales", {"amount": limits.SALE_AMOUNT, "date": "2099-12-31"}),
        ("sales", {"note": "'); \"\\ %s :id 😀\n\t ", "reference": ""}),
        ("sales", {"note": "😀" * limits.NOTE_LENGTH}),
        ("sales", {"deleted": True, "importUndone": True}),
        ("bankLines", {"amount": limits.STORED_AMOUNT, "payerText": "", "normalizedPayer": ""}),
        ("merchants", {"businessName": None, "phone": None, "reminderTemplate": None}),
        ("importBatches", {"columnMap": {}, "startDate": None, "endDate": None}),
        ("bankAliases", {"aliases": ["NULL", "", "a\\b"]}),
        ("reminders", {"saleIds": []}),
    ],
)
def test_boundary_value_round_trips(phone, second_phone, factory, table, overrides):
    records = {table: [factory.create_record(table, **overrides)]}
    phone.push_batch(**records)
    assert second_phone.pull_all() == records


def test_amount_is_stored_in_shekels(phone, factory, engine):
    phone.push_batch(sales=[factory.create_record("sales", amount=125_007)])
    with engine.connect() as connection:
        assert connection.scalar(select(tables.sales.c.amount)) == Decimal("1250.07")


@pytest.mark.parametrize(
    ("table", "field", "value"),
    [
        ("sales", "amount", 0),
        ("sales", "amount", limits.SALE_AMOUNT + 1),
        ("sales", "amount", 1.5),
        ("sales", "amount", "100"),
        ("sales", "amount", float("nan")),
        ("sales", "date", "2025-02-30"),
        ("sales", "date", "1999-12-31"),
        ("sales", "method", "Cheque"),
        ("sales", "customerId", None),
        ("sales", "note", "a\x00b"),
        ("sales", "note", "a\ud83d"),
        ("sales", "note", "a" * (limits.NOTE_LENGTH + 1)),
        ("sales", "updatedAt", 2**63),
        ("sales", "merchantId", "00000000-0000-4000-8000-000000000001"),
        ("customers", "name", ""),
        ("importBatches", "columnMap", {"\x00": 1}),
        ("importBatches", "columnMap", {"\ud83d": 1}),
        ("bankAliases", "aliases", ["\x00"]),
        ("reminders", "saleIds", ["1"]),
    ],
)
def test_invalid_record_does_not_fail_its_batch(phone, factory, table, field, value):
    invalid = factory.create_record(table, **{field: value})
    valid = factory.create_record(table)
    response = push_ascii_json(phone, {table: [invalid, valid]})
    assert response["results"] == [
        {"table": table, "id": invalid["id"], "status": "rejected", "invalidFields": [field]},
        {"table": table, "id": valid["id"], "status": "accepted"},
    ]
    assert phone.pull_all() == {table: [valid]}


@pytest.mark.parametrize("item", [None, 5, [], {}, {"id": "\ud83d"}, {"\ud83d": 1}, {"id": 5}])
def test_item_without_a_valid_id_is_rejected(phone, item):
    (result,) = push_ascii_json(phone, {"sales": [item]})["results"]
    assert (result["id"], result["status"]) == (None, "rejected")


def test_tombstone_must_be_deleted(phone, factory):
    response = phone.push_batch(sales=[factory.create_tombstone(deleted=False)])
    assert get_statuses(response) == ["rejected"]


def test_repeated_id_in_a_batch_is_rejected(phone, factory):
    sale = factory.create_record("sales")
    assert get_statuses(phone.push_batch(sales=[sale, sale])) == ["accepted", "rejected"]


def test_unknown_table_fails_the_request(phone):
    assert get_error(phone.send_push({"invoices": []})) == (422, "invalid_request")


def test_batch_at_the_limit_is_accepted(phone, factory):
    response = phone.push_batch(sales=factory.create_records("sales", 1000))
    assert get_statuses(response) == ["accepted"] * 1000


def test_batch_limit_counts_all_tables(phone, factory):
    records = {"sales": factory.create_records("sales", 1000), "customers": [{}]}
    assert get_error(phone.send_push(records)) == (413, "request_too_large")


@pytest.mark.parametrize(
    "values", [{"amount": 0}, {"method": "Cheque"}, {"date": None}, {"purged": True}]
)
def test_database_constraints_reject_an_invalid_sale(phone, factory, engine, values):
    phone.push_batch(sales=[factory.create_record("sales")])
    with pytest.raises(IntegrityError), engine.begin() as connection:
        connection.execute(tables.sales.update().values(values))


def test_field_limits_equal_the_apps():
    source = (SERVER_DIRECTORY.parent / "domain/ledger/limits.ts").read_text()
    app_limits = dict(re.findall(r"^  (\w+): '?([\d_-]+)'?,$", source, re.MULTILINE))
    assert len(app_limits) > 10
    for name, value in app_limits.items():
        assert str(getattr(limits, to_snake(name).upper())) == value.replace("_", ""), name
