from dataclasses import dataclass, field

from sqlalchemy import Connection, Engine

from wislat.account.service import Account, authorize_account
from wislat.auth.tokens import TokenClaims
from wislat.clock import get_server_time
from wislat.errors import ApiError, ErrorCode
from wislat.sync import repository
from wislat.sync.conflicts import resolve_conflict
from wislat.sync.cursor import format_cursor, resolve_position, save_checkpoint
from wislat.sync.entities import ENTITIES, Entity, get_items
from wislat.sync.limits import MAX_PUSH_RECORD_COUNT
from wislat.sync.records import Record
from wislat.sync.schemas import PushRequest, PushResponse, PushResult, RecordSet
from wislat.sync.validation import InvalidRecord, validate_records

Batch = dict[Entity, list[Record | InvalidRecord]]


@dataclass
class TableChanges:
    results: list[PushResult] = field(default_factory=list)
    records_to_save: list[Record] = field(default_factory=list)
    records_to_return: list[Record] = field(default_factory=list)


def push_batch(engine: Engine, claims: TokenClaims, request: PushRequest) -> PushResponse:
    batch = validate_batch(request.records)
    results: list[PushResult] = []
    returned_records: dict[str, list[Record]] = {}

    with engine.begin() as connection:
        # The lock makes one merchant's pushes commit in version order, so no pull skips a row.
        account = authorize_account(connection, claims, lock=True)
        position = resolve_position(connection, account, request.since)
        version = account.version
        for entity, records in batch.items():
            changes = compare_records(connection, account, entity, records)
            if changes.records_to_save:
                repository.save_records(
                    connection, entity, account.id, changes.records_to_save, after_version=version
                )
                version += len(changes.records_to_save)
            results += changes.results
            returned_records[entity.name] = changes.records_to_return

        if position == account.version:
            position = version
        if version > account.version:
            account = save_checkpoint(connection, account, version)

    return PushResponse(
        results=results,
        records=RecordSet.model_validate(returned_records),
        cursor=format_cursor(position, account),
        server_time=get_server_time(),
    )


def validate_batch(record_set: RecordSet) -> Batch:
    items_by_entity = {entity: get_items(record_set, entity) for entity in ENTITIES}
    record_count = sum(len(items) for items in items_by_entity.values())
    if record_count > MAX_PUSH_RECORD_COUNT:
        raise ApiError(
            ErrorCode.REQUEST_TOO_LARGE,
            f"records has {record_count} records; the limit is {MAX_PUSH_RECORD_COUNT}.",
        )
    return {
        entity: validate_records(entity, items)
        for entity, items in items_by_entity.items()
        if items
    }


def compare_records(
    connection: Connection, account: Account, entity: Entity, records: list[Record | InvalidRecord]
) -> TableChanges:
    ids = [record.id for record in records if isinstance(record, Record)]
    stored_by_id = {
        record.id: record
        for record in repository.load_records_by_ids(connection, entity, account.id, ids)
    }
    server_time = get_server_time()
    changes = TableChanges()
    for record in records:
        if isinstance(record, InvalidRecord):
            changes.results.append(
                PushResult(
                    table=entity.name, id=record.id, status="rejected", invalid_fields=record.fields
                )
            )
            continue
        stored = stored_by_id.get(record.id)
        status, winner = resolve_conflict(record, stored, server_time)
        changes.results.append(PushResult(table=entity.name, id=record.id, status=status))
        if winner is not stored:
            changes.records_to_save.append(winner)
        if status != "accepted":
            changes.records_to_return.append(winner)
    return changes
