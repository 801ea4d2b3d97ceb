import re

from palmares.catalogue.interface import MAX_RESULT_COUNT
from palmares.catalogue.normalization import get_search_terms, get_title_key
from palmares.catalogue.schemas import CatalogueGame
from palmares.database import Database

# Catalogue id, name, year, minimum and maximum players; the most popular game first.
GAMES = [
    CatalogueGame(
        catalogue_id=catalogue_id,
        name=name,
        year=year,
        thumbnail_url=None,
        min_players=min_players,
        max_players=max_players,
    )
    for catalogue_id, name, year, min_players, max_players in [
        (13, "Catan", 1995, 3, 4),
        (822, "Carcassonne", 2000, 2, 5),
        (30549, "Pandemic", 2008, 2, 4),
        (68448, "7 Wonders", 2010, 2, 7),
        (167791, "Terraforming Mars", 2016, 1, 5),
        (266192, "Wingspan", 2019, 1, 5),
        (173346, "7 Wonders Duel", 2015, 2, 2),
        (230802, "Azul", 2017, 2, 4),
        (178900, "Codenames", 2015, 2, 8),
        (36218, "Dominion", 2008, 2, 4),
        (9209, "Ticket to Ride", 2004, 2, 5),
        (169786, "Scythe", 2016, 1, 5),
        (148228, "Splendor", 2014, 2, 4),
        (14996, "Ticket to Ride: Europe", 2005, 2, 5),
        (31260, "Agricola", 2007, 1, 5),
        (70323, "King of Tokyo", 2011, 2, 6),
        (3076, "Puerto Rico", 2002, 3, 5),
        (129622, "Love Letter", 2012, 2, 4),
        (2651, "Power Grid", 2004, 2, 6),
        (39856, "Dixit", 2008, 3, 8),
        (174430, "Gloomhaven", 2017, 1, 4),
        (163412, "Patchwork", 2014, 2, 2),
        (84876, "The Castles of Burgundy", 2011, 2, 4),
        (199792, "Everdell", 2018, 1, 4),
        (237182, "Root", 2018, 2, 4),
        (162886, "Spirit Island", 2017, 1, 4),
        (161936, "Pandemic Legacy: Season 1", 2015, 2, 4),
        (224517, "Brass: Birmingham", 2018, 2, 4),
        (342942, "Ark Nova", 2021, 1, 4),
        (316554, "Dune: Imperium", 2020, 1, 4),
        (295947, "Cascadia", 2021, 1, 4),
        (204583, "Kingdomino", 2016, 2, 4),
        (98778, "Hanabi", 2010, 2, 5),
        (284083, "The Crew: The Quest for Planet Nine", 2019, 2, 5),
        (124361, "Concordia", 2013, 2, 5),
        (126163, "Tzolk'in: The Mayan Calendar", 2012, 2, 4),
        (171, "Chess", 1475, 2, 2),
        (164928, "Orléans", 2014, 2, 4),
        (432, "6 nimmt!", 1994, 2, 10),
        (12, "Ra", 1999, 2, 5),
        (926, "Catan: Cities & Knights", 1998, 3, 4),
        (325, "Catan: Seafarers", 1997, 3, 4),
        (188, "Go", -2200, 2, 2),
        (215, "Tichu", 1991, 4, 4),
    ]
]


class FakeGameCatalogue:
    async def search_games(self, database: Database, query: str) -> list[CatalogueGame]:
        query_key = get_title_key(query)
        terms = get_search_terms(query)
        exact_games, partial_games = [], []
        for game in GAMES:
            title_key = get_title_key(game.name)
            if title_key == query_key:
                exact_games.append(game)
            elif terms and re.search(".*".join(terms), title_key):
                partial_games.append(game)
        return [*exact_games, *partial_games][:MAX_RESULT_COUNT]

    async def get_attribution(self, database: Database) -> str | None:
        return None
