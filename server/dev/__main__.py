"""The development entry point: `poetry run python -m dev`."""

import sys
from pathlib import Path

import psycopg
import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr
from sqlalchemy import make_url

from dev.code_sender import LoggingCodeSender
from dev.database import DEFAULT_DATABASE_URL, prepare_database
from wislat.app import create_app
from wislat.config import Settings


class DevelopmentSettings(Settings):
    database_url: str = DEFAULT_DATABASE_URL
    token_secret: SecretStr = SecretStr("development-secret-never-use-in-production")
    server_host: str = "127.0.0.1"
    server_port: int = 8000
    code_log_file: Path | None = None


def main() -> None:
    settings = DevelopmentSettings()
    try:
        prepare_database(settings.database_url)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        # The exit status is 0 because the app works without the server.
        print(
            f"The server did not start: cannot use {make_url(settings.database_url)}\n"
            f"{str(error).splitlines()[0]}\n"
            "Start PostgreSQL, or set DATABASE_URL=postgresql://user:password@host:5432/wislat",
            file=sys.stderr,
        )
        return

    app = create_app(settings, LoggingCodeSender(settings.code_log_file))
    # The browser preview has another origin.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    uvicorn.run(app, host=settings.server_host, port=settings.server_port, access_log=False)


if __name__ == "__main__":
    main()
