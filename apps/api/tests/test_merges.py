import asyncio

import pytest

from tests.support.devices import create_league


@pytest.fixture
def claim(league):
    return lambda device, guest_id: device.send("POST", f"{league.path}/players/{guest_id}/claim")


@pytest.fixture
def merge(league):
    return lambda guest_id, target_id: league.owner.send(
        "POST", f"{league.path}/players/{guest_id}/merge", json={"playerId": target_id}
    )


@pytest.fixture
def undo_merge(league):
    return lambda guest_id: league.owner.send("DELETE", f"{league.path}/players/{guest_id}/merge")


async def test_claim_links_the_guest_and_rewrites_no_match(owner, member, league, claim):
    member_player_id = await league.add_member(member)
    await owner.apply(league.build_match_save())
    await owner.pull()

    await claim(member, league.guest_ids[0])

    records = (await owner.pull_page())["records"]
    [guest] = records["players"]
    assert (guest["userId"], guest["mergedIntoId"]) == (member.account.id, member_player_id)
    assert records["matches"] == []


async def test_only_one_of_two_claims_of_a_guest_succeeds(owner, member, league, claim):
    guest_id = league.guest_ids[0]

    responses = await asyncio.gather(claim(owner, guest_id), claim(member, guest_id))

    assert [response.json()["code"] for response in responses if response.is_error] == [
        "already_merged"
    ]


async def test_claim_is_refused_naming_a_match_that_both_played(owner, league, claim):
    save = league.build_match_save([league.owner_player_id, league.guest_ids[0]])
    await owner.apply(save)

    error = (await claim(owner, league.guest_ids[0])).json()

    assert (error["code"], error["matchId"]) == ("played_same_match", save["record"]["id"])
    assert (await owner.pull_record("players", league.guest_ids[0]))["mergedIntoId"] is None


async def test_merge_is_refused_when_earlier_merges_share_a_match(owner, league, merge):
    first_id, second_id, third_id = league.guest_ids
    await owner.apply(league.build_match_save([first_id, second_id]))
    await merge(first_id, third_id)
    await merge(second_id, league.owner_player_id)

    response = await merge(third_id, league.owner_player_id)

    assert response.json()["code"] == "played_same_match"


async def test_deleted_match_does_not_block_a_merge(owner, league, merge):
    save = league.build_match_save()
    await owner.apply(save, league.build_change("match.delete", matchId=save["record"]["id"]))

    assert (await merge(*league.guest_ids[:2])).status_code == 204


async def test_member_cannot_be_claimed(member, league, claim):
    assert (await claim(member, league.owner_player_id)).json()["code"] == "not_guest"


async def test_former_member_cannot_be_claimed(owner, member, league, claim):
    player_id = await league.add_member(member)
    await member.request("DELETE", "/me")

    assert (await claim(owner, player_id)).json()["code"] == "former_member"


async def test_guest_of_another_league_cannot_be_claimed(owner, stranger, claim):
    other_league = await create_league(stranger)

    assert (await claim(owner, other_league.guest_ids[0])).json()["code"] == "not_found"


async def test_merge_cannot_form_a_cycle(league, merge):
    first_id, second_id = league.guest_ids[:2]
    await merge(first_id, second_id)

    assert (await merge(second_id, first_id)).json()["code"] == "already_merged"


async def test_guest_cannot_be_merged_into_itself(league, merge):
    response = await merge(league.guest_ids[0], league.guest_ids[0])

    assert response.json()["code"] == "invalid_request"


async def test_undo_restores_a_claimed_guest(owner, member, league, claim, undo_merge):
    guest = await owner.pull_record("players", league.guest_ids[0])
    await claim(member, guest["id"])
    await owner.pull()

    await undo_merge(guest["id"])

    restored_guest = await owner.pull_record("players", guest["id"])
    assert restored_guest == guest | {"version": restored_guest["version"]}


async def test_undo_of_an_unmerged_player_is_refused(league, undo_merge):
    assert (await undo_merge(league.owner_player_id)).json()["code"] == "not_merged"


async def test_rejoining_returns_the_own_player_and_not_the_claimed_guest(member, league, claim):
    player_id = await league.add_member(member)
    await claim(member, league.guest_ids[0])
    await member.request("POST", f"{league.path}/leave")

    assert await league.add_member(member) == player_id
