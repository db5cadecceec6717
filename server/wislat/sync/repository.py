"""Reads and writes records in bulk. Every query is scoped to one merchant."""

from collections.abc import Sequence
from functools import cache
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    BigInteger,
    Boolean,
    Column,
    ColumnElement,
    Connection,
    Date,
    Executable,
    Numeric,
    Result,
    Select,
    Table,
    Text,
    Uuid,
    bindparam,
    cast,
    column,
    func,
    literal,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSON, insert

from wislat.sync.entities import ENTITIES, Entity
from wislat.sync.records import Record, Tombstone

AGOROT_PER_SHEKEL = 100

AnySelect = Select[*tuple[Any, ...]]


def load_records_by_ids(
    connection: Connection, entity: Entity, merchant_id: UUID, ids: Sequence[str]
) -> list[Record]:
    parameters = {"merchant_id": merchant_id, "ids": to_json(ids).decode()}
    return build_records(entity, connection.execute(build_id_query(entity), parameters))


def load_records_by_versions(
    connection: Connection, entity: Entity, merchant_id: UUID, after_version: int, last_version: int
) -> list[Record]:
    query = filter_by_versions(build_select(entity), entity.table)
    parameters = {
        "merchant_id": merchant_id,
        "after_version": after_version,
        "last_version": last_version,
    }
    return build_records(entity, connection.execute(query, parameters))


def list_changes(
    connection: Connection, merchant_id: UUID, after_version: int, last_version: int, limit: int
) -> list[tuple[int, str]]:
    """Return the version and entity name of the first `limit` records in a version range."""
    parameters = {
        "merchant_id": merchant_id,
        "after_version": after_version,
        "last_version": last_version,
        "limit": limit,
    }
    rows = connection.execute(build_changes_query(), parameters)
    return [(version, entity_name) for version, entity_name in rows]


def save_records(
    connection: Connection,
    entity: Entity,
    merchant_id: UUID,
    records: Sequence[Record],
    after_version: int,
) -> None:
    """Insert or replace `records` in one statement, with versions above `after_version`."""
    rows = [
        vars(record) | {"version": version}
        for version, record in enumerate(records, after_version + 1)
    ]
    connection.execute(
        build_upsert(entity), {"owner_id": merchant_id, "rows": to_json(rows).decode()}
    )


def build_records(entity: Entity, result: Result[Any]) -> list[Record]:
    names = list(result.keys())
    return [build_record(entity, dict(zip(names, row, strict=True))) for row in result.all()]


def build_record(entity: Entity, values: dict[str, Any]) -> Record:
    if values["purged"]:
        return Tombstone.model_validate(values, extra="ignore")
    return entity.model.model_validate(values, extra="ignore")


@cache
def build_select(entity: Entity) -> AnySelect:
    table = entity.table
    columns = [table.c[name] for name in (*entity.model.model_fields, "purged")]
    return select(*(convert_to_field(item).label(item.name) for item in columns))


@cache
def build_id_query(entity: Entity) -> Executable:
    """Build a query that looks up each id by primary key, whatever the planner's statistics say.

    During a merchant's first upload the statistics predict one row, and `id = ANY(…)` is planned
    as a scan of all of the merchant's rows. LIMIT keeps the lateral subquery from being inlined.
    """
    table = entity.table
    ids = func.json_array_elements_text(bind_json("ids")).table_valued("value", name="ids")
    record = (
        build_select(entity)
        .where(table.c.merchant_id == bindparam("merchant_id"))
        .where(table.c.id == cast(ids.c.value, Uuid))
        .limit(1)
        .lateral()
    )
    return select(record).select_from(ids.join(record, true()))


def filter_by_versions(query: AnySelect, table: Table) -> AnySelect:
    return (
        query.where(table.c.merchant_id == bindparam("merchant_id"))
        .where(
            table.c.version > bindparam("after_version"),
            table.c.version <= bindparam("last_version"),
        )
        .order_by(table.c.version)
    )


def bind_json(name: str) -> ColumnElement[Any]:
    return cast(bindparam(name, type_=Text), JSON)


def convert_to_field(table_column: Column[Any]) -> ColumnElement[Any]:
    """Return the SQL expression that gives a column's value as the record model has it."""
    if table_column.name == "import_undone":
        return func.nullif(table_column, False)
    match table_column.type:
        case Numeric():
            return cast(table_column * AGOROT_PER_SHEKEL, BigInteger)
        case Date():
            return func.to_char(table_column, "YYYY-MM-DD")
        case Uuid():
            return cast(table_column, Text)
        case ARRAY(item_type=Uuid()):
            return cast(table_column, ARRAY(Text))
    return table_column


def convert_to_column(table_column: Column[Any], field: ColumnElement[Any]) -> ColumnElement[Any]:
    """The inverse of `convert_to_field`. An omitted flag, such as `purged`, is false."""
    if isinstance(table_column.type, Numeric):
        return field / AGOROT_PER_SHEKEL
    if isinstance(table_column.type, Boolean) and not table_column.nullable:
        return func.coalesce(field, False)
    return field


@cache
def build_upsert(entity: Entity) -> Executable:
    """Build an upsert that reads its rows from one JSON parameter."""
    table = entity.table
    columns = [table.c[name] for name in (*entity.model.model_fields, "purged", "version")]
    fields = [
        column(item.name, Numeric() if isinstance(item.type, Numeric) else item.type)
        for item in columns
    ]
    source = (
        func.json_to_recordset(bind_json("rows"))
        .table_valued(*fields)
        .render_derived(with_types=True)
    )
    values = {
        "merchant_id": bindparam("owner_id", type_=Uuid),
        "stored_at": func.now(),
        **{item.name: convert_to_column(item, source.c[item.name]) for item in columns},
    }
    statement = insert(table).from_select(list(values), select(*values.values()))
    return statement.on_conflict_do_update(
        constraint=table.primary_key,
        set_={item.name: statement.excluded[item.name] for item in table.c if not item.primary_key},
    )


@cache
def build_changes_query() -> Executable:
    limit = bindparam("limit", type_=BigInteger)
    queries = [
        filter_by_versions(
            select(entity.table.c.version, literal(entity.name)), entity.table
        ).limit(limit)
        for entity in ENTITIES
    ]
    return union_all(*queries).order_by("version").limit(limit)
