from pydantic import TypeAdapter
from sqlalchemy import select, text

from palmares.catalogue.interface import MAX_RESULT_COUNT
from palmares.catalogue.models import CatalogueAttributionModel
from palmares.catalogue.normalization import get_search_terms, get_title_key
from palmares.catalogue.schemas import CatalogueGame
from palmares.database import Database
from palmares.rows import read_rows

POPULAR_GAME_COUNT = 3000
GAME_LIST_ADAPTER = TypeAdapter(list[CatalogueGame])

# A trigram lookup is slow for a common term, and a scan by popularity for a rare one. The planner
# cannot tell them apart, so the query fixes the order: scan the most popular games, and use the
# trigram index only if they do not fill the page. The inner LIMIT and MATERIALIZED keep the
# planner from swapping either index for the other. A null pattern leaves the exact matches alone.
SEARCH_GAMES = text(f"""
    WITH exact AS MATERIALIZED (
        SELECT popularity_rank FROM catalogue_games WHERE title_keys @> ARRAY[:key]
    ), popular AS MATERIALIZED (
        SELECT popularity_rank
        FROM (
            SELECT popularity_rank, search_text FROM catalogue_games
            ORDER BY popularity_rank LIMIT {POPULAR_GAME_COUNT}
        ) AS popular_games
        WHERE search_text LIKE :pattern LIMIT {MAX_RESULT_COUNT}
    ), rare AS MATERIALIZED (
        SELECT popularity_rank FROM catalogue_games
        WHERE search_text LIKE :pattern AND (SELECT count(*) FROM popular) < {MAX_RESULT_COUNT}
    )
    SELECT catalogue_id, name, year, thumbnail_url, min_players, max_players
    FROM catalogue_games
    WHERE popularity_rank = ANY(ARRAY(
        TABLE exact
        UNION ALL TABLE popular
        UNION ALL (TABLE rare ORDER BY popularity_rank LIMIT {MAX_RESULT_COUNT})
    ))
    ORDER BY popularity_rank IN (TABLE exact) DESC, popularity_rank
    LIMIT {MAX_RESULT_COUNT}
""")


class PostgresGameCatalogue:
    async def search_games(self, database: Database, query: str) -> list[CatalogueGame]:
        # Terms are alphanumeric, so they need no escaping.
        terms = get_search_terms(query)
        pattern = "%".join(["", *terms, ""]) if terms else None
        parameters = {"key": get_title_key(query), "pattern": pattern}
        async with database.autocommit_engine.connect() as connection:
            rows = await read_rows(connection, SEARCH_GAMES, parameters)
        return GAME_LIST_ADAPTER.validate_python(rows)

    async def get_attribution(self, database: Database) -> str | None:
        async with database.autocommit_engine.connect() as connection:
            result = await connection.execute(select(CatalogueAttributionModel.text))
        return result.scalar_one_or_none()
