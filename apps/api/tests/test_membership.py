import asyncio

import pytest

from tests.support.devices import Device, create_league


@pytest.fixture
async def member_player_id(league, member):
    return await league.add_member(member)


async def test_joining_adds_a_player_with_the_display_name(owner, member, member_player_id):
    player = await owner.pull_record("players", member_player_id)

    assert (player["name"], player["userId"]) == ("Leo", member.account.id)


async def test_member_with_no_display_name_is_not_shown_by_email(client, sign_in, owner, league):
    player_id = await league.add_member(Device(client, await sign_in()))

    assert (await owner.pull_record("players", player_id))["name"] == "Player"


async def test_join_code_ignores_case_and_spaces(stranger, league):
    code = f" {league.join_code[:3]} {league.join_code[3:]}".lower()

    response = await stranger.request("POST", "/leagues/join", json={"code": code})

    assert response.json()["leagueId"] == league.id


async def test_concurrent_joins_make_one_player(stranger, league):
    player_ids = await asyncio.gather(*(league.add_member(stranger) for _ in range(3)))

    assert len(set(player_ids)) == 1


async def test_regenerating_voids_the_old_code(owner, stranger, league):
    response = await owner.request("POST", f"{league.path}/join-code")

    old_join = await stranger.send("POST", "/leagues/join", json={"code": league.join_code})
    new_code = response.json()["joinCode"]
    new_join = await stranger.send("POST", "/leagues/join", json={"code": new_code})
    assert (old_join.json()["code"], new_join.status_code) == ("invalid_code", 200)


async def test_wrong_guesses_use_up_the_join_limit(stranger, league, settings):
    for _ in range(settings.join_limit_per_user):
        await stranger.send("POST", "/leagues/join", json={"code": "000000"})

    response = await stranger.send("POST", "/leagues/join", json={"code": league.join_code})

    assert response.json()["code"] == "rate_limited"


async def test_member_who_leaves_keeps_their_results_as_an_archived_player(
    owner, member, league, member_player_id
):
    save = league.build_match_save([member_player_id, league.guest_ids[0]])
    await member.apply(save)
    await owner.pull()

    await member.request("POST", f"{league.path}/leave")

    assert (await owner.pull_record("players", member_player_id))["archivedAt"] is not None
    assert owner.records["matches"][save["record"]["id"]]["results"] == save["record"]["results"]


async def test_removed_member_gets_the_same_player_on_rejoining(
    owner, member, league, member_player_id
):
    await owner.request("DELETE", f"{league.path}/members/{member_player_id}")
    await owner.pull()

    player_id = await league.add_member(member)

    assert player_id == member_player_id
    assert (await owner.pull_record("players", player_id))["archivedAt"] is None


async def test_owner_cannot_leave(owner, league):
    code = await owner.request_for_error_code("POST", f"{league.path}/leave")

    assert code == "owner_cannot_leave"


async def test_owner_cannot_remove_themselves(owner, league):
    path = f"{league.path}/members/{league.owner_player_id}"

    assert await owner.request_for_error_code("DELETE", path) == "owner_cannot_leave"


async def test_owner_cannot_remove_another_leagues_member(owner, stranger, league):
    other_league = await create_league(stranger)
    path = f"{league.path}/members/{other_league.owner_player_id}"

    assert await owner.request_for_error_code("DELETE", path) == "not_found"


async def test_transfer_makes_the_member_the_owner(owner, member, league, member_player_id):
    await member.pull()

    await owner.request("PUT", f"{league.path}/owner", json={"playerId": member_player_id})

    assert (await member.pull_record("leagues", league.id))["ownerId"] == member.account.id


async def test_ownership_cannot_pass_to_a_guest(owner, league):
    body = {"playerId": league.guest_ids[0]}

    code = await owner.request_for_error_code("PUT", f"{league.path}/owner", json=body)

    assert code == "not_found"


async def test_deleted_league_cannot_be_joined(owner, stranger, league):
    await owner.request("DELETE", league.path)

    response = await stranger.send("POST", "/leagues/join", json={"code": league.join_code})

    assert response.json()["code"] == "invalid_code"


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/join-code"),
        ("DELETE", ""),
        ("PUT", "/owner"),
        ("DELETE", "/members/{member}"),
        ("POST", "/players/{guest}/merge"),
        ("DELETE", "/players/{guest}/merge"),
    ],
)
async def test_member_cannot_use_an_owners_route(member, league, member_player_id, method, path):
    url = league.path + path.format(member=member_player_id, guest=league.guest_ids[0])

    code = await member.request_for_error_code(method, url, json={"playerId": member_player_id})

    assert code == "not_owner"
