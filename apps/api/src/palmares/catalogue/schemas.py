from palmares.schemas import Schema


class CatalogueGame(Schema):
    catalogue_id: int
    name: str
    year: int | None
    thumbnail_url: str | None
    min_players: int | None
    max_players: int | None


class CatalogueAttribution(Schema):
    attribution: str | None
