import asyncio
from random import Random
from uuid import UUID

import pytest
from sqlalchemy import update
from typer.testing import CliRunner

from palmares.cli import app as cli_app
from palmares.leagues.models import LeagueModel
from palmares.sync.cursor import decode_cursor, encode_cursor
from palmares.sync.push import apply_changes
from palmares.sync.tables import MATCHES
from tests.support.changes import build_edit, build_game, build_photo, build_player
from tests.support.database import record_statements
from tests.support.devices import Device, create_league


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr("palmares.sync.pull.MAX_PAGE_RECORD_COUNT", 3)


def list_ids(pages, table_name):
    return [record["id"] for page in pages for record in page["records"][table_name]]


def list_record_ids(saves):
    return [save["record"]["id"] for save in saves]


async def test_a_pull_with_nothing_new_is_empty(owner, league):
    await owner.pull()

    page = await owner.pull_page()

    assert not any(page["records"].values())
    assert (page["hasMore"], page["isReset"], page["removals"]) == (False, False, [])


async def test_correcting_the_oldest_match_syncs_one_record(owner, league):
    saves = [league.build_match_save() for _ in range(5)]
    await owner.apply(*saves)
    await owner.pull()
    await owner.apply(build_edit(saves[0], note="corrected"))

    page = await owner.pull_page()

    records = [record for records in page["records"].values() for record in records]
    assert [record["note"] for record in records] == ["corrected"]


async def test_a_push_that_commits_late_is_still_pulled(owner, member, league, database):
    other_league = await create_league(member)
    late_save, blocked_save = league.build_match_save(), league.build_match_save()
    async with database.create_session.begin() as session:
        await apply_changes(session, UUID(owner.account.id), [late_save])
        await member.apply(other_league.build_match_save())
        blocked_push = asyncio.create_task(member.apply(blocked_save))
        await member.pull()
    await blocked_push

    pages = await member.pull()

    assert list_ids(pages, "matches") == list_record_ids([late_save, blocked_save])


async def test_a_page_is_one_snapshot(owner, member, league, monkeypatch):
    guest = build_player()
    save = league.build_match_save([guest["id"], league.guest_ids[0]])
    earlier_save = league.build_match_save()
    await owner.apply(earlier_save)
    read_page = MATCHES.read_page

    async def push_then_read_page(*arguments):
        await owner.apply(league.build_change("player.save", record=guest), save)
        return await read_page(*arguments)

    monkeypatch.setattr(MATCHES, "read_page", push_then_read_page)

    pages = [await member.pull_page(), await member.pull_page()]

    assert list_ids(pages[:1], "matches") == list_record_ids([earlier_save])
    assert list_ids(pages[1:], "matches") == list_record_ids([save])


async def test_joining_an_older_league_brings_all_of_it(owner, stranger, league):
    saves = [league.build_match_save() for _ in range(3)]
    await owner.apply(*saves)
    newer_league = await create_league(stranger)
    for _ in range(5):
        await stranger.apply(newer_league.build_match_save())
    await stranger.pull()

    await league.add_member(stranger)

    pages = await stranger.pull()
    assert sorted(list_ids(pages, "matches")) == sorted(list_record_ids(saves))
    assert (list_ids(pages, "leagues"), list_ids(pages, "games")) == ([league.id], [league.game_id])


@pytest.mark.usefixtures("small_pages")
async def test_rows_that_share_a_version_arrive_once_across_pages(owner, league):
    saves = [league.build_match_save() for _ in range(10)]
    await owner.apply(*saves)

    pages = await owner.pull()

    assert sorted(list_ids(pages, "matches")) == sorted(list_record_ids(saves))
    assert max(sum(map(len, page["records"].values())) for page in pages) == 3


async def test_every_league_arrives_when_leagues_span_pages(owner, monkeypatch):
    monkeypatch.setattr("palmares.sync.pull.MAX_PAGE_LEAGUE_COUNT", 2)
    league_ids = [(await create_league(owner)).id for _ in range(3)]

    pages = await owner.pull()

    assert (len(pages), list_ids(pages, "leagues")) == (2, sorted(league_ids))


def build_random_changes(random, league, latest_saves):
    """Return an edit of an earlier match, or a new match with its own game, guest and photo."""
    if latest_saves and random.random() < 0.5:
        index = random.randrange(len(latest_saves))
        latest_saves[index] = build_edit(latest_saves[index], note=str(random.random()))
        return [latest_saves[index]]
    guest, game = build_player(), build_game()
    latest_saves.append(
        league.build_match_save([guest["id"], league.owner_player_id], gameId=game["id"])
    )
    return [
        league.build_change("player.save", record=guest),
        league.build_change("game.save", record=game),
        latest_saves[-1],
        league.build_change("photo.add", record=build_photo(latest_saves[-1]["record"]["id"])),
    ]


def assert_references_resolve(records):
    for match in records["matches"].values():
        assert match["leagueId"] in records["leagues"]
        assert match["gameId"] in records["games"]
        assert all(result["playerId"] in records["players"] for result in match["results"])
    assert all(photo["matchId"] in records["matches"] for photo in records["photos"].values())


@pytest.mark.usefixtures("small_pages")
@pytest.mark.parametrize("seed", range(3))
async def test_writes_between_pages_are_neither_lost_nor_delivered_too_early(client, owner, seed):
    random = Random(seed)
    leagues = [(await create_league(owner), []) for _ in range(2)]

    for _ in range(20):
        await owner.apply(*build_random_changes(random, *random.choice(leagues)))
        await owner.pull_page()
        assert_references_resolve(owner.records)
    await owner.pull()

    fresh_device = Device(client, owner.account)
    await fresh_device.pull()
    assert owner.records == fresh_device.records


async def test_the_query_count_does_not_grow_with_rows(client, owner, league, database):
    async def count_first_pull_queries():
        with record_statements(database) as statements:
            await Device(client, owner.account).pull()
        return len(statements)

    await owner.apply(league.build_match_save())
    expected_count = await count_first_pull_queries()
    await owner.apply(*(league.build_match_save() for _ in range(50)))

    assert await count_first_pull_queries() == expected_count > 0


async def test_a_removal_is_reported_once(member, league):
    await member.pull()
    await league.remove_member(member)

    pages = [await member.pull_page(), await member.pull_page()]

    expected_removal = {"leagueId": league.id, "reason": "removed"}
    assert [page["removals"] for page in pages] == [[expected_removal], []]


async def test_a_deleted_league_is_reported(owner, member, league):
    await member.pull()
    await owner.request("DELETE", league.path)

    page = await member.pull_page()

    assert page["removals"] == [{"leagueId": league.id, "reason": "deleted"}]


async def test_a_league_deleted_before_its_first_pull_is_reported(owner, league):
    await owner.request("DELETE", league.path)

    response = await owner.request("GET", "/sync/pull", params={"leagueId": league.id})

    assert response.json()["removals"] == [{"leagueId": league.id, "reason": "deleted"}]


async def test_a_removal_before_the_first_pull_is_reported(member, league):
    await league.remove_member(member)

    response = await member.request("GET", "/sync/pull", params={"leagueId": league.id})

    assert response.json()["removals"] == [{"leagueId": league.id, "reason": "removed"}]


async def test_a_league_id_parameter_grants_no_access(stranger, league):
    response = await stranger.request("GET", "/sync/pull", params={"leagueId": league.id})

    assert not any(response.json()["records"].values())


async def test_a_cursor_grants_no_access(owner, stranger, league):
    await owner.pull()
    cursor = decode_cursor(owner.cursor)
    cursor.leagues[UUID(league.id)] = 0
    stranger.cursor = encode_cursor(cursor)

    page = await stranger.pull_page()

    assert not any(page["records"].values())
    assert page["removals"] == [{"leagueId": league.id, "reason": "unknown"}]


@pytest.mark.usefixtures("small_pages")
async def test_a_new_epoch_restarts_the_pull_from_zero(owner, league, database_url):
    expected_ids = list_ids(await owner.pull(), "players")
    CliRunner().invoke(cli_app, ["rotate-epoch"], env={"DATABASE_URL": database_url})

    pages = await owner.pull()

    assert [page["isReset"] for page in pages] == [True, False, False]
    assert list_ids(pages, "players") == expected_ids


async def test_a_cursor_ahead_of_the_database_restarts_the_pull(owner, league, execute):
    await owner.apply(league.build_change("player.archive", playerId=league.guest_ids[0]))
    await owner.pull()
    await execute(
        update(LeagueModel)
        .filter_by(id=league.id)
        .values(latest_version=LeagueModel.latest_version - 1)
    )

    page = await owner.pull_page()

    assert (page["isReset"], list_ids([page], "leagues")) == (True, [league.id])


@pytest.mark.parametrize("since", ["a", "not base64", "ñ", "e30=", "\x00"], ids=ascii)
async def test_a_malformed_cursor_is_refused(client, owner, since):
    response = await client.get(
        "/sync/pull", params={"since": since}, headers=owner.account.headers
    )

    assert (response.status_code, response.json()["code"]) == (400, "invalid_request")
