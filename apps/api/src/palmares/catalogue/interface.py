from typing import Protocol

from palmares.catalogue.schemas import CatalogueGame
from palmares.database import Database

MAX_RESULT_COUNT = 20


class GameCatalogue(Protocol):
    """Methods receive `database` because the app creates its pool after its services."""

    async def search_games(self, database: Database, query: str) -> list[CatalogueGame]:
        """Return at most MAX_RESULT_COUNT games: exact titles first, then by popularity."""
        ...

    async def get_attribution(self, database: Database) -> str | None:
        """Return the credit line that the data's license requires, if any."""
        ...
