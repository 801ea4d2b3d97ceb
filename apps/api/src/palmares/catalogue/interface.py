from typing import Protocol

from palmares.catalogue.schemas import CatalogueGame

MAX_RESULT_COUNT = 20


class GameCatalogue(Protocol):
    async def search_games(self, query: str) -> list[CatalogueGame]:
        """Return at most MAX_RESULT_COUNT games: exact titles first, then by popularity."""
        ...

    async def get_attribution(self) -> str | None:
        """Return the credit line that the data's license requires, if any."""
        ...
