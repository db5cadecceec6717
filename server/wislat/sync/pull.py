from sqlalchemy import Engine

from wislat.account.service import authorize_account
from wislat.auth.tokens import TokenClaims
from wislat.clock import get_server_time
from wislat.sync import repository
from wislat.sync.cursor import format_cursor, resolve_position
from wislat.sync.entities import ENTITIES
from wislat.sync.schemas import PullResponse, RecordSet


def pull_page(engine: Engine, claims: TokenClaims, since: str | None, limit: int) -> PullResponse:
    """Return the first `limit` records after `since`.

    No lock is needed. Every version up to `account.version` is committed, and a concurrent push
    can only move a record beyond it, where a later pull finds the record.
    """
    with engine.connect() as connection:
        account = authorize_account(connection, claims, lock=False)
        position = resolve_position(connection, account, since)
        changes = []
        if position < account.version:
            changes = repository.list_changes(
                connection, account.id, position, account.version, limit + 1
            )
        has_more = len(changes) > limit
        page_end = changes[limit - 1][0] if has_more else account.version
        changed_names = {entity_name for _, entity_name in changes[:limit]}
        records = {
            entity.name: repository.load_records_by_versions(
                connection, entity, account.id, position, page_end
            )
            for entity in ENTITIES
            if entity.name in changed_names
        }

    return PullResponse(
        records=RecordSet.model_validate(records),
        cursor=format_cursor(page_end, account),
        has_more=has_more,
        server_time=get_server_time(),
    )
