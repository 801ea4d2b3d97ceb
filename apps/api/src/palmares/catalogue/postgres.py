from sqlalchemy import ARRAY, Text, bindparam, select

from palmares.catalogue.interface import MAX_RESULT_COUNT
from palmares.catalogue.models import CatalogueAttributionModel, CatalogueGameModel
from palmares.catalogue.normalization import get_search_terms, get_title_key
from palmares.catalogue.schemas import CatalogueGame
from palmares.database import Database


class PostgresGameCatalogue:
    async def search_games(self, database: Database, query: str) -> list[CatalogueGame]:
        is_exact = CatalogueGameModel.title_keys.op("@>")(
            bindparam("keys", [get_title_key(query)], type_=ARRAY(Text))
        )
        terms = get_search_terms(query)
        statement = (
            select(CatalogueGameModel)
            .where(
                CatalogueGameModel.search_text.like(f"%{'%'.join(terms)}%") if terms else is_exact
            )
            .order_by(is_exact.desc(), CatalogueGameModel.popularity_rank)
            .limit(MAX_RESULT_COUNT)
        )
        async with database.autocommit_engine.connect() as connection:
            rows = await connection.execute(statement)
        return [CatalogueGame(**row) for row in rows.mappings()]

    async def get_attribution(self, database: Database) -> str | None:
        async with database.autocommit_engine.connect() as connection:
            result = await connection.execute(select(CatalogueAttributionModel.text))
        return result.scalar_one_or_none()
