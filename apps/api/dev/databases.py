"""Creates, migrates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import urlsplit
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql

from palmares.database import CONNECT_TIMEOUT_SECONDS

API_DIRECTORY = Path(__file__).parent.parent
DEFAULT_DATABASE_URL = "postgresql:///palmares_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_database_name(database_url: str) -> str:
    return urlsplit(database_url).path.removeprefix("/")


def replace_database_name(database_url: str, name: str) -> str:
    # urlunsplit would drop the "//" of a URL that has no host.
    parts = urlsplit(database_url)
    return f"{parts.scheme}://{parts.netloc}/{name}?{parts.query}".removesuffix("?")


def connect_as_administrator(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    )


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_as_administrator(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_as_administrator(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def create_alembic_config(database_url: str) -> Config:
    return Config(API_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new database with no tables. The configured database is not opened."""
    database_url = replace_database_name(get_database_url(), f"palmares_test_{uuid4().hex}")
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)
