"""Prints the rows of every table in `DATABASE_URL`, each as the table's name and JSON."""

import psycopg
from psycopg import sql

from dev.database import get_database_url

if __name__ == "__main__":
    with psycopg.connect(get_database_url()) as connection:
        tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        for (table_name,) in tables.fetchall():
            query = sql.SQL("SELECT to_json(t)::text FROM {} t").format(sql.Identifier(table_name))
            for (row,) in connection.execute(query):
                print(table_name, row)
