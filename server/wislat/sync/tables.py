"""One table for each synced entity. Records can arrive in any order, so none refers to another."""

from collections.abc import Sequence
from typing import Any, get_args

from sqlalchemy import (
    BigInteger,
    Boolean,
    CheckConstraint,
    Column,
    Date,
    DateTime,
    ForeignKey,
    Index,
    Integer,
    Numeric,
    String,
    Table,
    Uuid,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

from wislat.account.tables import accounts
from wislat.database import metadata
from wislat.sync import limits, records

MONEY = Numeric(12, 2)
NAME = String(limits.NAME_LENGTH)
CODE = String(limits.CODE_LENGTH)
NORMALIZED_TEXT = String(limits.NORMALIZED_TEXT_LENGTH)
REFERENCE = String(limits.REFERENCE_LENGTH)
PHONE = String(16)
ROW_HASH = String(64)


def create_owner_column() -> Column[Any]:
    return Column(
        "merchant_id", Uuid, ForeignKey(accounts.c.id, ondelete="CASCADE"), primary_key=True
    )


def create_enum_check(column_name: str, literal_type: object) -> CheckConstraint:
    values = ", ".join(f"'{value}'" for value in get_args(literal_type))
    return CheckConstraint(f"{column_name} IN ({values})", name=column_name)


def create_record_table(
    name: str,
    *,
    required: Sequence[Column[Any]],
    optional: Sequence[Column[Any]] = (),
    checks: Sequence[CheckConstraint] = (),
) -> Table:
    """Define a table whose `required` columns are null exactly in a tombstone."""
    required_names = ", ".join(column.name for column in required)
    content_names = ", ".join(column.name for column in (*required, *optional))
    return Table(
        name,
        metadata,
        create_owner_column(),
        Column("id", Uuid, primary_key=True),
        Column("version", BigInteger, nullable=False),
        Column("stored_at", DateTime(timezone=True), nullable=False),
        Column("updated_at", BigInteger, nullable=False),
        Column("edited", Boolean, nullable=False),
        Column("deleted", Boolean, nullable=False),
        Column("import_undone", Boolean, nullable=False),
        Column("purged", Boolean, nullable=False),
        *required,
        *optional,
        *checks,
        CheckConstraint(f"purged OR num_nulls({required_names}) = 0", name="content"),
        CheckConstraint(
            f"NOT purged OR (deleted AND num_nonnulls({content_names}) = 0)", name="tombstone"
        ),
        # Every row satisfies the predicate. It stops the planner from using the index to find ids.
        Index(None, "merchant_id", "version", postgresql_where=text("version > 0")),
        Index(None, "stored_at", postgresql_where=text("deleted AND NOT purged")),
    )


checkpoints = Table(
    "checkpoints",
    metadata,
    create_owner_column(),
    Column("version", BigInteger, primary_key=True),
    Column("nonce", BigInteger, nullable=False),
)

merchants = create_record_table(
    "merchants",
    required=[
        Column("amount_tolerance", MONEY),
        Column("date_window_days", Integer),
        Column("created_at", BigInteger),
    ],
    optional=[
        Column("business_name", NAME),
        Column("phone", PHONE),
        Column("reminder_template", String(limits.REMINDER_TEMPLATE_LENGTH)),
    ],
    checks=[CheckConstraint("amount_tolerance >= 0 AND date_window_days >= 0", name="matching")],
)

customers = create_record_table(
    "customers",
    required=[
        Column("name", NAME),
        Column("normalized_name", NORMALIZED_TEXT),
        Column("created_at", BigInteger),
    ],
    optional=[Column("phone", PHONE), Column("merged_into_id", Uuid)],
    checks=[CheckConstraint("name <> ''", name="name")],
)

import_batches = create_record_table(
    "import_batches",
    required=[
        Column("kind", CODE),
        Column("file_name", String(limits.FILE_NAME_LENGTH)),
        Column("row_count", Integer),
        Column("imported_count", Integer),
        Column("skipped_count", Integer),
        Column("column_map", JSONB),
        Column("header_signature", String(limits.HEADER_SIGNATURE_LENGTH)),
        Column("created_at", BigInteger),
    ],
    optional=[
        Column("bank_code", CODE),
        Column("bank_name", NAME),
        Column("start_date", Date),
        Column("end_date", Date),
    ],
    checks=[
        create_enum_check("kind", records.ImportKind),
        CheckConstraint("least(row_count, imported_count, skipped_count) >= 0", name="counts"),
    ],
)

sales = create_record_table(
    "sales",
    required=[
        Column("customer_id", Uuid),
        Column("amount", MONEY),
        Column("currency", CODE),
        Column("date", Date),
        Column("method", CODE),
        Column("cancelled", Boolean),
        Column("source", CODE),
        Column("created_at", BigInteger),
    ],
    optional=[
        Column("reference", REFERENCE),
        Column("note", String(limits.NOTE_LENGTH)),
        Column("import_batch_id", Uuid),
        Column("row_hash", ROW_HASH),
    ],
    checks=[
        CheckConstraint(f"amount > 0 AND amount <= {limits.SALE_AMOUNT // 100}", name="amount"),
        create_enum_check("currency", records.Currency),
        create_enum_check("method", records.PaymentMethod),
        create_enum_check("source", records.SaleSource),
    ],
)

# `row_hash` needs no unique index: the app derives the id from it.
bank_lines = create_record_table(
    "bank_lines",
    required=[
        Column("bank_code", CODE),
        Column("date", Date),
        Column("payer_text", String(limits.PAYER_TEXT_LENGTH)),
        Column("normalized_payer", NORMALIZED_TEXT),
        Column("amount", MONEY),
        Column("row_hash", ROW_HASH),
        Column("import_batch_id", Uuid),
        Column("ignored", Boolean),
    ],
    optional=[Column("bank_name", NAME), Column("reference", REFERENCE)],
    checks=[CheckConstraint("amount > 0", name="amount")],
)

payments = create_record_table(
    "payments",
    required=[
        Column("sale_id", Uuid),
        Column("amount", MONEY),
        Column("date", Date),
        Column("method", CODE),
        Column("created_at", BigInteger),
    ],
    checks=[
        CheckConstraint("amount > 0", name="amount"),
        create_enum_check("method", records.PaymentMethod),
    ],
)

matches = create_record_table(
    "matches",
    required=[
        Column("sale_id", Uuid),
        Column("bank_line_id", Uuid),
        Column("score", Integer),
        Column("state", CODE),
        Column("matched_by", CODE),
        Column("allocated_amount", MONEY),
        Column("write_off_amount", MONEY),
        Column("reasons", ARRAY(CODE)),
        Column("created_at", BigInteger),
    ],
    checks=[
        CheckConstraint("score BETWEEN 0 AND 100", name="score"),
        CheckConstraint("allocated_amount >= 0 AND write_off_amount >= 0", name="amounts"),
        create_enum_check("state", records.MatchState),
        create_enum_check("matched_by", records.MatchSource),
    ],
)

payer_aliases = create_record_table(
    "payer_aliases",
    required=[Column("customer_id", Uuid), Column("normalized_payer", NORMALIZED_TEXT)],
)

bank_aliases = create_record_table(
    "bank_aliases", required=[Column("bank_code", CODE), Column("aliases", ARRAY(NAME))]
)

reminders = create_record_table(
    "reminders",
    required=[
        Column("customer_id", Uuid),
        Column("sale_ids", ARRAY(Uuid)),
        Column("amount", MONEY),
        Column("sent_at", BigInteger),
    ],
    checks=[CheckConstraint("amount >= 0", name="amount")],
)
