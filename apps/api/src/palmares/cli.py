"""The operator's commands. Each reads DATABASE_URL."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated, TypeVar

import psycopg
import typer
from pydantic import ValidationError

from palmares.catalogue.csv_file import CatalogueFileError, parse_catalogue, read_lines
from palmares.catalogue.importer import replace_catalogue
from palmares.database import CONNECT_TIMEOUT_SECONDS
from palmares.settings import DatabaseSettings
from palmares.sync.epoch import replace_epoch

PROGRESS_STEP_COUNT = 1000

Item = TypeVar("Item")

app = typer.Typer(help="Operate a Palmarés server.", no_args_is_help=True, add_completion=False)


@contextmanager
def connect_to_database() -> Iterator[psycopg.Connection]:
    """Yield an autocommit connection. A database failure exits with a one-line message."""
    try:
        database_url = DatabaseSettings().database_url
    except ValidationError:
        sys.exit("DATABASE_URL must be set to a postgresql:// address")
    try:
        with psycopg.connect(
            database_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        ) as connection:
            yield connection
    except psycopg.errors.UndefinedTable:
        sys.exit("the database has no tables; run `alembic upgrade head` first")
    except psycopg.OperationalError as error:
        sys.exit("PostgreSQL failed: " + str(error).partition("\n")[0])


def track_progress(label: str, items: list[Item]) -> Iterator[Item]:
    with typer.progressbar(
        items, label=label, file=sys.stderr, update_min_steps=PROGRESS_STEP_COUNT
    ) as tracked_items:
        yield from tracked_items


@app.command()
def import_catalogue(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="A catalogue CSV.")],
    attribution: Annotated[
        str | None, typer.Option(help="The credit line that the app shows under search results.")
    ] = None,
) -> None:
    """Replace the game catalogue with FILE. On any error the old catalogue stays."""
    with connect_to_database() as connection:
        try:
            entries = parse_catalogue(track_progress("Reading", read_lines(file)))
        except CatalogueFileError as error:
            sys.exit(f"{file}: {error}; the catalogue is unchanged")
        replace_catalogue(connection, track_progress("Writing", entries), attribution)
    typer.echo(f"Games imported: {len(entries):,}")


@app.command()
def rotate_epoch() -> None:
    """Make every device pull from zero. Run this after restoring a backup."""
    with connect_to_database() as connection:
        typer.echo(f"The epoch is now {replace_epoch(connection)}.")
