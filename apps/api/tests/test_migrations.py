from pathlib import Path

import psycopg
import pytest
from alembic import command

from dev.databases import create_alembic_config, create_temporary_database, migrate_database
from tests.support.accounts import sign_in_with_code
from tests.support.devices import Device

DUMP_PATH = Path(__file__).parent / "fixtures" / "database_0001.sql"


@pytest.fixture(scope="module")
def restored_database_url():
    with create_temporary_database() as database_url:
        with psycopg.connect(database_url) as connection:
            connection.execute(DUMP_PATH.read_text(encoding="utf-8"))
        migrate_database(database_url)
        yield database_url


def test_migrated_backup_has_the_schema_of_the_models(restored_database_url):
    command.check(create_alembic_config(restored_database_url))


async def test_migrated_backup_serves_its_records(restored_database_url, create_client, mailer):
    async with create_client(database_url=restored_database_url) as client:
        device = Device(client, await sign_in_with_code(client, mailer, "leo@example.com"))

        await device.pull()

    records = {name: list(table.values()) for name, table in device.records.items()}
    assert {name: len(table) for name, table in records.items()} == {
        "leagues": 1,
        "players": 5,
        "games": 1,
        "matches": 4,
        "photos": 2,
        "championships": 1,
    }
    [season_match] = (match for match in records["matches"] if match["roundId"])
    assert [result["score"] for result in season_match["results"]] == [41.5, -4]
    assert [row["points"] for row in records["championships"][0]["finalStandings"]] == [10, 7]
