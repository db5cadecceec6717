from contextlib import contextmanager

import psycopg
from sqlalchemy import DateTime, select, text

from dev.server_process import wait_until
from wislat.database import metadata


def advance_time(engine, duration):
    """Simulate the passing of `duration` by moving every stored server time back."""
    with engine.begin() as connection:
        for table in metadata.sorted_tables:
            columns = [column for column in table.c if isinstance(column.type, DateTime)]
            if columns:
                values = {column: column - duration for column in columns}
                connection.execute(table.update().values(values))


def dump_rows(engine):
    """Return the text of every row, by table name, omitting empty tables."""
    with engine.connect() as connection:
        rows_by_table = {
            name: connection.scalars(select(text("t::text")).select_from(table.alias("t"))).all()
            for name, table in metadata.tables.items()
        }
    return {name: rows for name, rows in rows_by_table.items() if rows}


@contextmanager
def block_writes(database_url, table):
    """Suspend every transaction at its first write to `table`, until the block ends."""
    connection = psycopg.connect(database_url)
    try:
        connection.execute(f"LOCK TABLE {table.name} IN SHARE MODE")
        yield
    finally:
        connection.close()


def wait_for_blocked_transactions(database_url, count):
    query = (
        "SELECT count(*) FROM pg_stat_activity "
        "WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    with psycopg.connect(database_url, autocommit=True) as connection:
        wait_until(lambda: connection.execute(query).fetchone()[0] >= count, timeout_seconds=20)
