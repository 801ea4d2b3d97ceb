"""The development entry point: creates and migrates the database, then serves the API."""

import os
import signal
import sys
from tempfile import TemporaryDirectory

import psycopg
import typer
import uvicorn

from dev.databases import (
    create_database_if_missing,
    drop_database,
    get_database_url,
    migrate_database,
)


def serve_api(
    host: str = "127.0.0.1", port: int = 8000, workers: int = 1, drop_database_on_exit: bool = False
) -> None:
    database_url = get_database_url()
    try:
        create_database_if_missing(database_url)
    except psycopg.OperationalError as error:
        reason = str(error).partition("\n")[0]
        sys.exit(f"PostgreSQL is unreachable; start it or set DATABASE_URL ({reason})")

    # After its shutdown uvicorn raises SIGTERM again, and the default action would skip cleanup.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    try:
        migrate_database(database_url)
        with TemporaryDirectory(prefix="palmares-inbox-") as inbox_directory:
            os.environ["INBOX_DIRECTORY"] = inbox_directory
            uvicorn.run(
                "dev.application:create_dev_app",
                factory=True,
                host=host,
                port=port,
                workers=workers,
                access_log=False,
                timeout_graceful_shutdown=2,
                timeout_worker_healthcheck=30,
            )
    finally:
        if drop_database_on_exit:
            drop_database(database_url)


if __name__ == "__main__":
    typer.run(serve_api)
