"""Replaces the catalogue table's rows. This uses psycopg directly: SQLAlchemy has no COPY."""

from collections.abc import Iterable

import psycopg

from palmares.catalogue.csv_file import CatalogueEntry
from palmares.catalogue.normalization import get_title_key

COPY_GAMES = """
    COPY catalogue_games (
        popularity_rank, catalogue_id, name, year, thumbnail_url, min_players, max_players,
        title_keys, search_text
    ) FROM STDIN
"""


def build_row(popularity_rank: int, entry: CatalogueEntry) -> tuple[object, ...]:
    title_keys = [get_title_key(title) for title in (entry.name, *entry.alternate_names)]
    return (
        popularity_rank,
        entry.catalogue_id,
        entry.name,
        entry.year,
        entry.thumbnail_url,
        entry.min_players,
        entry.max_players,
        title_keys,
        " ".join(title_keys),
    )


def replace_catalogue(
    connection: psycopg.Connection, entries: Iterable[CatalogueEntry], attribution: str | None
) -> None:
    """Replace every game with `entries`, which are in order of popularity, in one transaction.

    `connection` must be in autocommit mode, which VACUUM requires.
    """
    with connection.transaction():
        # Unlike TRUNCATE, this lock and DELETE let searches read the old rows meanwhile.
        connection.execute("LOCK TABLE catalogue_games IN EXCLUSIVE MODE")
        connection.execute("DELETE FROM catalogue_games")
        connection.execute("DELETE FROM catalogue_attributions")
        if attribution:
            connection.execute("INSERT INTO catalogue_attributions VALUES (%s)", [attribution])
        with connection.cursor().copy(COPY_GAMES) as copy:
            for popularity_rank, entry in enumerate(entries, start=1):
                copy.write_row(build_row(popularity_rank, entry))
    # Also empties the GIN indexes' pending lists, which every search would otherwise scan.
    connection.execute("VACUUM ANALYZE catalogue_games")
