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
    Select,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    column,
    func,
    literal,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSON, insert

from wislat.sync.entities import ENTITIES, Entity
from wislat.sync.records import Record, Tombstone

AGOROT_PER_SHEKEL = 100


def load_by_ids(
    connection: Connection, entity: Entity, merchant_id: UUID, ids: Sequence[str]
) -> list[Record]:
    # One array literal, which the driver need not convert element by element.
    id_array = cast(literal("{" + ",".join(ids) + "}", Text), ARRAY(Uuid))
    return load_records(connection, entity, merchant_id, entity.table.c.id == any_(id_array))


def load_by_versions(
    connection: Connection, entity: Entity, merchant_id: UUID, after: int, through: int
) -> list[Record]:
    condition = entity.table.c.version.between(after + 1, through)
    return load_records(connection, entity, merchant_id, condition)


def list_changes(
    connection: Connection, merchant_id: UUID, after: int, through: int, limit: int
) -> list[tuple[int, str]]:
    """Return the version and entity name of the first `limit` records in a version range."""
    parameters = {"merchant_id": merchant_id, "after": after, "through": through, "limit": limit}
    rows = connection.execute(build_changes_query(), parameters)
    return [(version, entity_name) for version, entity_name in rows]


def save_records(
    connection: Connection,
    entity: Entity,
    merchant_id: UUID,
    records: Sequence[Record],
    after: int,
) -> None:
    """Insert or replace `records` in one statement, with the versions that follow `after`."""
    rows = [
        vars(record) | {"version": version} for version, record in enumerate(records, after + 1)
    ]
    connection.execute(
        build_upsert(entity), {"owner_id": merchant_id, "rows": to_json(rows).decode()}
    )


def load_records(
    connection: Connection, entity: Entity, merchant_id: UUID, condition: ColumnElement[bool]
) -> list[Record]:
    query = build_select(entity).where(entity.table.c.merchant_id == merchant_id, condition)
    result = connection.execute(query)
    names = list(result.keys())
    return [build_record(entity, dict(zip(names, row, strict=True))) for row in result.all()]


def build_record(entity: Entity, values: dict[str, Any]) -> Record:
    if values["purged"]:
        return Tombstone.model_validate(values, extra="ignore")
    return entity.model.model_validate(values, extra="ignore")


@cache
def build_select(entity: Entity) -> Select[Any]:
    table = entity.table
    columns = [table.c[name] for name in (*entity.model.model_fields, "purged")]
    return select(*(convert_to_field(item).label(item.name) for item in columns))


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
        func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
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
        select(entity.table.c.version, literal(entity.name))
        .where(entity.table.c.merchant_id == bindparam("merchant_id"))
        .where(entity.table.c.version > bindparam("after"))
        .where(entity.table.c.version <= bindparam("through"))
        .order_by(entity.table.c.version)
        .limit(limit)
        for entity in ENTITIES
    ]
    return union_all(*queries).order_by("version").limit(limit)
