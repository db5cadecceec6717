from datetime import timedelta

from sqlalchemy import Connection, func, null, select, tuple_, update

from wislat.sync.entities import ENTITIES

RETENTION_PERIOD = timedelta(days=30)


def purge_deleted_records(connection: Connection) -> None:
    """Turn old deletions into tombstones. Versions stay, because each phone purges its own copy."""
    for entity in ENTITIES:
        table = entity.table
        # Skipping the rows that a push has locked prevents a deadlock with it.
        expired_keys = (
            select(*table.primary_key)
            .where(table.c.deleted, ~table.c.purged)
            .where(table.c.stored_at <= func.now() - RETENTION_PERIOD)
            .with_for_update(skip_locked=True)
        )
        connection.execute(
            update(table)
            .where(tuple_(*table.primary_key).in_(expired_keys))
            .values(purged=True, **{column.name: null() for column in entity.content_columns})
        )
