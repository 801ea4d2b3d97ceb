from typing import Annotated

from fastapi import APIRouter, Query

from palmares.catalogue.schemas import CatalogueAttribution, CatalogueGame
from palmares.database import AppDatabase
from palmares.services import AppServices

MAX_QUERY_LENGTH = 255

router = APIRouter(prefix="/games")


@router.get("/search")
async def search_games(
    query: Annotated[str, Query(alias="q", max_length=MAX_QUERY_LENGTH)],
    services: AppServices,
    database: AppDatabase,
) -> list[CatalogueGame]:
    return await services.catalogue.search_games(database, query)


@router.get("/attribution")
async def get_attribution(services: AppServices, database: AppDatabase) -> CatalogueAttribution:
    return CatalogueAttribution(attribution=await services.catalogue.get_attribution(database))
