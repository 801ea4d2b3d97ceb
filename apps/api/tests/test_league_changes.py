import pytest

from tests.support.changes import (
    build_edit,
    build_game,
    build_league_creation,
    build_player,
    generate_id,
    get_instant,
)
from tests.support.devices import create_league


@pytest.fixture
async def guest_save(owner, league):
    save = league.build_change("player.save", record=build_player("Ana"))
    await owner.apply(save)
    return save


async def test_the_server_sets_a_new_leagues_owner_and_join_code(owner):
    creation = build_league_creation()
    creation["record"] |= {"ownerId": generate_id(), "joinCode": "X"}

    records = (await owner.push(creation))["records"]

    [league], [player] = records["leagues"], records["players"]
    assert (league["ownerId"], len(league["joinCode"])) == (owner.account.id, 6)
    assert (player["userId"], player["name"]) == (owner.account.id, "Marta")


async def test_creating_an_existing_league_does_not_join_it(stranger, league):
    creation = build_league_creation()
    creation["leagueId"] = creation["record"]["id"] = league.id

    assert await stranger.push_for_outcomes(creation) == ["not_member"]


async def test_only_the_owner_renames_a_league(owner, member, league):
    stored = await owner.pull_record("leagues", league.id)
    rename = league.build_change(
        "league.save", record=stored | {"name": "Sunday Club"}, baseChangeId=stored["lastChangeId"]
    )

    outcomes = await member.push_for_outcomes(rename) + await owner.push_for_outcomes(rename)

    assert outcomes == ["not_owner", "applied"]
    assert (await member.pull_record("leagues", league.id))["name"] == "Sunday Club"


async def test_a_league_save_cannot_name_another_league(owner, stranger, league):
    foreign = await stranger.pull_record("leagues", (await create_league(stranger)).id)

    outcomes = await owner.push_for_outcomes(league.build_change("league.save", record=foreign))

    assert outcomes == ["invalid_record"]


async def test_any_member_adds_a_guest_and_only_the_owner_renames_one(owner, member, league):
    save = league.build_change("player.save", record=build_player())
    rename = build_edit(save, name="Ana")

    outcomes = await member.push_for_outcomes(save, rename) + await owner.push_for_outcomes(rename)

    assert outcomes == ["applied", "not_owner", "applied"]


async def test_creating_an_existing_player_changes_nothing(member, guest_save):
    response = await member.push(build_edit(guest_save, name="Other") | {"baseChangeId": None})

    assert response["results"][0]["status"] == "applied"
    assert response["records"]["players"][0]["name"] == "Ana"


async def test_an_older_conflicting_rename_loses(owner, guest_save):
    await owner.apply(build_edit(guest_save, name="Newer"))

    response = await owner.push(build_edit(guest_save, get_instant(hours=-1), name="Older"))

    assert response["results"][0]["status"] == "conflict"
    assert response["records"]["players"][0]["name"] == "Newer"


async def test_a_members_player_is_neither_renamed_nor_archived(owner, league):
    player = build_player() | {"id": league.owner_player_id}

    outcomes = await owner.push_for_outcomes(
        league.build_change("player.save", record=player, baseChangeId=generate_id()),
        league.build_change("player.archive", playerId=player["id"]),
    )

    assert outcomes == ["not_guest", "not_guest"]


async def test_a_stale_edit_cannot_restore_a_deleted_accounts_name(owner, member, league):
    player = build_player("Leo") | {"id": await league.add_member(member)}
    await member.request("DELETE", "/me")

    outcomes = await owner.push_for_outcomes(
        league.build_change("player.save", record=player, baseChangeId=generate_id())
    )

    assert outcomes == ["former_member"]


async def test_a_rename_leaves_a_guest_archived(owner, league, guest_save):
    await owner.apply(league.build_change("player.archive", playerId=guest_save["record"]["id"]))

    response = await owner.push(build_edit(guest_save, name="Anita"))

    assert response["results"][0]["status"] == "applied"
    assert response["records"]["players"][0]["archivedAt"] is not None


async def test_the_owner_unarchives_a_guest(owner, league):
    guest_id = league.guest_ids[0]

    await owner.apply(
        league.build_change("player.archive", playerId=guest_id),
        league.build_change("player.unarchive", playerId=guest_id),
    )

    assert (await owner.pull_record("players", guest_id))["archivedAt"] is None


async def test_a_full_league_takes_no_more_players(owner, league, monkeypatch):
    monkeypatch.setattr("palmares.leagues.service.MAX_PLAYER_COUNT", 5)
    saves = [league.build_change("player.save", record=build_player()) for _ in range(2)]

    assert await owner.push_for_outcomes(*saves) == ["applied", "player_limit"]


async def test_two_devices_that_add_the_same_game_get_one(owner, member, league):
    game = build_game("Prototype A")
    await owner.apply(league.build_change("game.save", record=game))

    response = await member.push(
        league.build_change("game.save", record=game | {"name": "prototype a"})
    )

    assert response["results"][0]["status"] == "applied"
    assert [game["name"] for game in response["records"]["games"]] == ["Prototype A"]


async def test_any_member_sets_a_games_scoring_direction(owner, member, league):
    save = league.build_change("game.save", record=build_game("Golf"))
    await owner.apply(save)

    await member.apply(build_edit(save, isLowestScoreBest=True))

    assert (await owner.pull_record("games", save["record"]["id"]))["isLowestScoreBest"] is True


async def test_a_record_cannot_move_to_another_league(owner, guest_save):
    other_league = await create_league(owner)

    outcomes = await owner.push_for_outcomes(build_edit(guest_save) | {"leagueId": other_league.id})

    assert outcomes == ["invalid_record"]
