"""Runs the development server on a database that is dropped at Ctrl-C. The app's tests use it."""

import os

from dev.__main__ import main
from dev.database import create_temporary_database

if __name__ == "__main__":
    with create_temporary_database() as database_url:
        os.environ["DATABASE_URL"] = database_url
        print(f"Database: {database_url}", flush=True)
        main()
