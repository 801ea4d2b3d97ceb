import pytest
from typer.testing import CliRunner

from dev.fake_catalogue import FakeGameCatalogue
from palmares.catalogue.models import POPULAR_GAME_COUNT
from palmares.catalogue.postgres import PostgresGameCatalogue
from palmares.cli import app as cli_app

HEADER = "id,name,yearpublished,usersrated\n"
CATALOGUE = """\
id,name,yearpublished,rank,usersrated,thumbnail,minplayers,maxplayers,alternate_names
926,Catan: Cities & Knights,1998,0,900,,3,4,
13,Catan,1995,0,500,https://example.com/13.png,3,4,Los Colonos de Catán|Die Siedler von Catan
325,Catan: Seafarers,1997,0,950,,,,
164928,Orléans,2014,0,300,,,,
12,Ra,1999,0,10,,,,
13000,Race for the Galaxy,2007,0,800,,,,
188,Go,-2200,0,5,,,,
126163,Tzolk'in: The Mayan Calendar,2012,0,70,,,,
14996,Ticket to Ride: Europe,2005,0,700,,,,
1,"100% ""Pure"" Luck_",0,0,0,,0,0,
2,🎲🎲🎲,0,0,0,,,,
3,Smørrebrød,0,0,0,,,,
"""


@pytest.fixture
def import_catalogue(database_url, tmp_path):
    def import_catalogue(content, *options):
        path = tmp_path / "catalogue.csv"
        path.write_bytes(content if isinstance(content, bytes) else content.encode())
        arguments = ["import-catalogue", str(path), *options]
        return CliRunner().invoke(cli_app, arguments, env={"DATABASE_URL": database_url})

    return import_catalogue


@pytest.fixture
def search_games(database):
    return lambda query: PostgresGameCatalogue().search_games(database, query)


async def list_ids(games):
    return [game.catalogue_id for game in await games]


@pytest.mark.parametrize("catalogue", [FakeGameCatalogue(), PostgresGameCatalogue()], ids=type)
@pytest.mark.parametrize(
    ("query", "expected_ids"),
    [
        ("orleans", [164928]),
        ("  ORLÉANS! ", [164928]),
        ("tzolkin", [126163]),
        ("ticket europe", [14996]),
        ("ride: eu", [14996]),
        ("ra", [12]),
        ("Go", [188]),
        ("ca", []),
        ("", []),
        ("%%%", []),
        ("c_t_n", []),
        ("cat\\", [13, 325, 926]),
        ("'; DROP TABLE catalogue_games; --", []),
        ("\x00", []),
    ],
)
async def test_both_catalogues_find_the_same_games(
    import_catalogue, database, catalogue, query, expected_ids
):
    import_catalogue(CATALOGUE)

    assert sorted(await list_ids(catalogue.search_games(database, query))) == expected_ids


@pytest.mark.parametrize(
    ("query", "expected_id"),
    [("colonos de catan", 13), ('100% "pure', 1), ("🎲🎲🎲", 2), ("smorrebrod", 3)],
)
async def test_search_finds_alternate_and_unusual_titles(
    import_catalogue, search_games, query, expected_id
):
    import_catalogue(CATALOGUE)

    assert await list_ids(search_games(query)) == [expected_id]


async def test_an_exact_title_comes_first_then_the_most_popular(import_catalogue, search_games):
    import_catalogue(CATALOGUE)

    assert await list_ids(search_games("catan")) == [13, 325, 926]


async def test_the_order_holds_beyond_the_most_popular_games(import_catalogue, search_games):
    filler_rows = [f"{1000 + index},Filler,0,500\n" for index in range(POPULAR_GAME_COUNT)]
    rare_rows = [f"{100 + index},War {index},0,{400 - index}\n" for index in range(30)]
    import_catalogue("".join([HEADER, "1,War,0,0\n2,Warp,0,900\n", *filler_rows, *rare_rows[::-1]]))

    assert await list_ids(search_games("war")) == [1, 2, *range(100, 118)]


async def test_an_import_stores_every_field_and_reads_zero_as_unknown(
    import_catalogue, search_games
):
    import_catalogue(CATALOGUE)

    games = [*await search_games("siedler"), *await search_games("pure luck")]

    assert [tuple(game.model_dump().values()) for game in games] == [
        (13, "Catan", 1995, "https://example.com/13.png", 3, 4),
        (1, '100% "Pure" Luck_', None, None, None, None),
    ]


async def test_a_second_import_replaces_the_games_and_the_attribution(
    import_catalogue, search_games, database
):
    import_catalogue(CATALOGUE, "--attribution", "Old credit")

    result = import_catalogue(HEADER + "13,CATAN,1995,1\n", "--attribution", "New credit")

    assert result.stdout == "Games imported: 1\n"
    assert [game.name for game in await search_games("catan")] == ["CATAN"]
    assert await PostgresGameCatalogue().get_attribution(database) == "New credit"


@pytest.mark.parametrize(
    "content",
    [
        "\ufeffid,name,yearpublished\r\n13,Catan,1995\r\n",
        "id;name;yearpublished;average\n13;Catan;1995,0;7,1\n",
        'Name\t"ID"\tYear Published\n Catan \t13\t1995',
        "Board games, 2027\n\nid,name,yearpublished\n\n13,Catan,1995\n,,\n",
        'id, name, yearpublished, usersrated\n13, "Catan", 1995.0, "108,975"\n',
        "id,name,yearpublished\n13,Catan,1995\n13,Catan,1995\n",
    ],
    ids=["windows", "semicolons", "tabs", "title and empty rows", "formatted", "repeated row"],
)
async def test_spreadsheet_spellings_import_alike(import_catalogue, search_games, content):
    result = import_catalogue(content)

    games = await search_games("catan")
    assert result.exit_code == 0
    assert [(game.catalogue_id, game.name, game.year) for game in games] == [(13, "Catan", 1995)]


async def test_typographic_spaces_and_minus_signs_are_normalized(import_catalogue, search_games):
    import_catalogue(HEADER + '1,"Royal\u00a0Game\nof\tUr",\u22122600,5\n')

    games = await search_games("royal game")

    assert [(game.name, game.year) for game in games] == [("Royal Game of Ur", -2600)]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("", "line 1: expected a header"),
        (HEADER, "line 1: the file has no games"),
        (HEADER + "1,Azul,2017,5\nx,Root,2018,5\n", "line 3: id must be an integer"),
        (HEADER + '1,"Two\nlines",2017,5\n2,Root,soon,5\n', "line 4: yearpublished must be"),
        (HEADER + "1,,2017,5\n", "line 2: name must not be empty"),
        (HEADER + "1,Az", "line 2: expected 4 columns, got 2"),
        (HEADER + "1,Ra, Ra,2017,5\n", "line 2: expected 4 columns, got 5"),
        (HEADER + '1,"Azul,2017,5\n2,Root,2018,5\n', "line 2: malformed CSV"),
        (HEADER + "1,Azul,2017,5\n1,Root,2018,5\n", "line 3: id 1 has other values"),
        (HEADER + "1,Az\x00ul,2017,5\n", "line 2: name must have"),
        (HEADER + f"1,{'a' * 256},2017,5\n", "line 2: name must have at most 255"),
        ((HEADER + "1,Orléans,2014,5\n").encode("latin-1"), "line 2: not UTF-8"),
    ],
    ids=lambda value: ascii(value[:40]),
)
async def test_a_malformed_file_names_its_line_and_leaves_the_old_catalogue(
    import_catalogue, search_games, content, expected_message
):
    import_catalogue(CATALOGUE)

    result = import_catalogue(content)

    assert result.exit_code == 1
    assert expected_message in result.output
    assert await list_ids(search_games("orleans")) == [164928]


async def test_the_search_route_needs_no_token(client):
    response = await client.get("/games/search", params={"q": "orleans"})

    assert [(game["name"], game["year"]) for game in response.json()] == [("Orléans", 2014)]


async def test_the_search_route_refuses_a_query_longer_than_any_title(client):
    response = await client.get("/games/search", params={"q": "a" * 256})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


async def test_a_catalogue_with_no_credit_line_has_a_null_attribution(client):
    assert (await client.get("/games/attribution")).json() == {"attribution": None}
