"""Concurrent requests, which get the league's lock in a fixed order."""

import asyncio

import pytest
from sqlalchemy import select

from palmares.leagues.models import LeagueModel
from tests.support.database import wait_for_blocked_backends
from tests.support.photos import store_avatar


@pytest.fixture
def run_in_order(database, league):
    """Queue the requests behind the league's lock, release it, and return their results."""

    async def run_in_order(*requests):
        tasks = []
        async with database.engine.begin() as connection:
            await connection.execute(select(LeagueModel).filter_by(id=league.id).with_for_update())
            for request in requests:
                tasks.append(asyncio.create_task(request))
                await wait_for_blocked_backends(database, len(tasks))
        return await asyncio.gather(*tasks)

    return run_in_order


async def test_avatar_upload_does_not_deadlock_with_a_transfer(run_in_order, owner, member, league):
    body = {"playerId": await league.add_member(member)}

    transfer, avatar_path = await run_in_order(
        owner.send("PUT", f"{league.path}/owner", json=body), store_avatar(member)
    )

    assert transfer.status_code == 204
    assert (await owner.pull_record("players", body["playerId"]))["avatarUrl"] == avatar_path


async def test_push_behind_a_removal_is_rejected(run_in_order, owner, member, league):
    player_id = await league.add_member(member)

    _, outcomes = await run_in_order(
        owner.request("DELETE", f"{league.path}/members/{player_id}"),
        member.push_for_outcomes(league.build_match_save()),
    )

    assert outcomes == ["not_member"]


async def test_claim_behind_a_push_of_a_shared_match_is_refused(
    run_in_order, owner, member, league
):
    guest_id = league.guest_ids[0]
    save = league.build_match_save([guest_id, await league.add_member(member)])

    _, error_code = await run_in_order(
        owner.apply(save),
        member.request_for_error_code("POST", f"{league.path}/players/{guest_id}/claim"),
    )

    assert error_code == "played_same_match"


async def test_account_deletion_anonymizes_a_guest_claimed_just_before(
    run_in_order, owner, member, league
):
    guest_id = league.guest_ids[0]

    await run_in_order(
        member.request("POST", f"{league.path}/players/{guest_id}/claim"),
        member.request("DELETE", "/me"),
    )

    assert (await owner.pull_record("players", guest_id))["name"] == "Former member"


async def test_account_deletion_passes_on_ownership_received_just_before(
    run_in_order, owner, member, league
):
    body = {"playerId": await league.add_member(member)}

    await run_in_order(
        owner.request("PUT", f"{league.path}/owner", json=body), member.request("DELETE", "/me")
    )

    assert (await owner.pull_record("leagues", league.id))["ownerId"] == owner.account.id


async def test_push_behind_an_account_deletion_is_unauthorized(run_in_order, member, league):
    body = {"changes": [league.build_match_save()]}

    _, push = await run_in_order(
        member.request("DELETE", "/me"), member.send("POST", "/sync/push", json=body)
    )

    assert push.status_code == 401
