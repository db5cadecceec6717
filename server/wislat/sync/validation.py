"""Validates the records of a push one by one."""

import re
from dataclasses import dataclass

from pydantic import ValidationError

from wislat.sync.entities import Entity
from wislat.sync.records import RECORD_ID_PATTERN, Record, Tombstone

MAX_REPORTED_FIELD_COUNT = 20


@dataclass(frozen=True)
class InvalidRecord:
    id: str | None
    fields: list[str]


def validate_records(entity: Entity, items: list[object]) -> list[Record | InvalidRecord]:
    records = []
    seen_ids = set()
    for item in items:
        record = validate_record(entity, item)
        if isinstance(record, Record):
            if record.id in seen_ids:
                record = InvalidRecord(record.id, ["id"])
            seen_ids.add(record.id)
        records.append(record)
    return records


def validate_record(entity: Entity, item: object) -> Record | InvalidRecord:
    if not isinstance(item, dict):
        return InvalidRecord(None, ["id"])
    model = Tombstone if "purged" in item else entity.model
    try:
        return model.model_validate(item, by_name=False)
    except ValidationError as error:
        fields = dict.fromkeys(str(detail["loc"][0]) for detail in error.errors() if detail["loc"])
        record_id = item.get("id")
        has_valid_id = isinstance(record_id, str) and re.fullmatch(RECORD_ID_PATTERN, record_id)
        return InvalidRecord(
            record_id if has_valid_id else None, list(fields)[:MAX_REPORTED_FIELD_COUNT]
        )
