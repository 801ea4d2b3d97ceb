from pydantic import TypeAdapter
from sqlalchemy import select, text

from palmares.catalogue.interface import MAX_RESULT_COUNT
from palmares.catalogue.models import CatalogueAttributionModel
from palmares.catalogue.normalization import get_search_terms, get_title_key
from palmares.catalogue.schemas import CatalogueGame
from palmares.database import Database
from palmares.rows import read_rows

GAME_LIST_ADAPTER = TypeAdapter(list[CatalogueGame])

# A common term matches too many rows of the full trigram index. So the query looks in the index of
# popular games first, and in the full one only if they do not fill the page. MATERIALIZED keeps the
# planner from scanning by popularity instead. A null pattern leaves the exact matches alone.
SEARCH_GAMES = text(f"""
    WITH exact AS MATERIALIZED (
        SELECT popularity_rank FROM catalogue_games WHERE title_keys @> ARRAY[:key]
    ), popular AS MATERIALIZED (
        SELECT popularity_rank FROM catalogue_games WHERE search_text LIKE :pattern AND is_popular
    ), rare AS MATERIALIZED (
        SELECT popularity_rank FROM catalogue_games
        WHERE search_text LIKE :pattern AND (SELECT count(*) FROM popular) < {MAX_RESULT_COUNT}
    )
    SELECT catalogue_id, name, year, thumbnail_url, min_players, max_players
    FROM catalogue_games
    WHERE popularity_rank = ANY(ARRAY(
        TABLE exact
        UNION ALL (TABLE popular ORDER BY popularity_rank LIMIT {MAX_RESULT_COUNT})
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
