import asyncio
import json
from pathlib import Path

import pytest
from pydantic import TypeAdapter, ValidationError

from palmares.errors import ApiError
from palmares.matches.schemas import MatchFields
from palmares.matches.validation import validate_match
from palmares.schemas import Instant
from tests.support.changes import build_edit, build_league_creation, build_player, generate_id
from tests.support.devices import create_league

VALIDATION_CASES = json.loads(
    (Path(__file__).parent / "fixtures/match_validation_cases.json").read_bytes()
)


def get_validation_code(match, now):
    try:
        validate_match(MatchFields.model_validate(match), TypeAdapter(Instant).validate_python(now))
    except ValidationError:
        return "invalid_record"
    except ApiError as error:
        return error.code
    return None


@pytest.mark.parametrize("case", VALIDATION_CASES, ids=lambda case: case["title"])
def test_match_validation_agrees_with_the_shared_cases(case):
    assert get_validation_code(case["match"], case["now"]) == case["expectedCode"]


async def test_a_rejected_change_does_not_block_the_others(owner, league):
    invalid_save = league.build_match_save(league.guest_ids[:1])

    outcomes = await owner.push_for_outcomes(
        league.build_match_save(), invalid_save, league.build_match_save()
    )

    assert outcomes == ["applied", "invalid_player_count", "applied"]


@pytest.mark.parametrize(
    "fields",
    [
        {"note": "a\x00b"},
        {"note": "\ud83c"},
        {"playedAt": "0001-01-01T00:00:00+14:00"},
        {"playedAt": "9999-12-31T23:59:59-14:00"},
        {"createdAt": "2026-01-01T00:00:00"},
        {"durationMin": 10**40},
        {"utcOffsetMin": float("nan")},
        {"gameId": "catan"},
        {"results": None},
    ],
    ids=ascii,
)
async def test_bad_data_is_one_rejection(client, owner, league, fields):
    changes = [league.build_match_save(**fields), league.build_match_save()]

    response = await client.post(
        "/sync/push",
        content=json.dumps({"changes": changes}),
        headers=owner.account.headers | {"Content-Type": "application/json"},
    )

    results = [(result["changeId"], result["code"]) for result in response.json()["results"]]
    assert results == [(changes[0]["changeId"], "invalid_record"), (changes[1]["changeId"], None)]


@pytest.mark.parametrize("change", [None, 7, "text", [], {}, {"type": "league.explode"}], ids=repr)
async def test_a_change_with_no_id_is_rejected_in_its_position(owner, league, change):
    outcomes = await owner.push_for_outcomes(change, league.build_match_save())

    assert outcomes == ["invalid_record", "applied"]


async def test_a_change_that_fails_halfway_writes_nothing(owner, league):
    creation = build_league_creation()
    creation["ownerPlayer"]["id"] = league.guest_ids[0]

    outcomes = await owner.push_for_outcomes(creation)

    assert outcomes == ["invalid_record"]
    assert await owner.pull_record("leagues", creation["leagueId"]) is None


async def test_a_rejected_change_can_be_retried_with_the_same_id(owner, league):
    guest = build_player()
    save = league.build_match_save([league.guest_ids[0], guest["id"]])
    assert await owner.push_for_outcomes(save) == ["unknown_reference"]

    outcomes = await owner.push_for_outcomes(league.build_change("player.save", record=guest), save)

    assert outcomes == ["applied", "applied"]


async def test_a_retried_push_never_brings_back_an_older_version(owner, league):
    save = league.build_match_save(note="first")
    await owner.apply(save, build_edit(save, note="second"))

    response = await owner.push(save)

    assert response["results"][0]["status"] == "applied"
    assert [match["note"] for match in response["records"]["matches"]] == ["second"]


async def test_a_repeated_change_returns_its_original_result(owner, league):
    save = league.build_match_save()
    await owner.apply(save, build_edit(save, note="first"))
    stale_edit = build_edit(save, note="second")

    outcomes = await owner.push_for_outcomes(stale_edit, stale_edit)
    outcomes += await owner.push_for_outcomes(stale_edit)

    assert outcomes == ["conflict"] * 3
    assert [revision["action"] for revision in await league.read_audit()] == ["conflict", "edit"]


async def test_a_repeated_push_gives_other_devices_nothing_to_pull(owner, league):
    save = league.build_match_save()
    await owner.apply(save)
    await owner.pull()
    cursor = owner.cursor

    await owner.apply(save)

    assert (await owner.pull_page())["cursor"] == cursor


async def test_concurrent_duplicates_are_applied_once(owner, league):
    save = league.build_match_save()
    changes = [save, build_edit(save, note="edited")]

    outcomes = await asyncio.gather(*(owner.push_for_outcomes(*changes) for _ in range(5)))

    assert outcomes == [["applied", "applied"]] * 5
    assert len(await league.read_audit()) == 1


async def test_concurrent_duplicates_create_one_league(owner):
    creation = build_league_creation()

    responses = await asyncio.gather(*(owner.push(creation) for _ in range(5)))

    assert len({response["records"]["leagues"][0]["joinCode"] for response in responses}) == 1


async def test_pushes_to_two_leagues_in_opposite_orders_do_not_deadlock(owner, member, league):
    other_league = await create_league(owner)
    await other_league.add_member(member)
    orders = [(owner, [league, other_league]), (member, [other_league, league])] * 3

    outcomes = await asyncio.gather(
        *(
            device.push_for_outcomes(*(target.build_match_save() for target in leagues))
            for device, leagues in orders
        )
    )

    assert outcomes == [["applied", "applied"]] * 6


async def test_a_removed_members_other_leagues_keep_syncing(member, league):
    own_league = await create_league(member)
    await league.remove_member(member)

    outcomes = await member.push_for_outcomes(
        league.build_match_save(), own_league.build_match_save()
    )
    await member.pull()

    assert outcomes == ["not_member", "applied"]
    assert [match["leagueId"] for match in member.records["matches"].values()] == [own_league.id]


async def test_a_removed_member_learns_an_earlier_result_but_no_record(member, league):
    save = league.build_match_save()
    await member.apply(save)
    await league.remove_member(member)

    response = await member.push(save)

    assert response["results"][0]["status"] == "applied"
    assert response["records"]["matches"] == []


async def test_a_save_of_a_lost_record_creates_it_whatever_its_base(owner, league):
    save = league.build_match_save() | {"baseChangeId": generate_id()}

    response = await owner.push(save)

    assert response["results"][0]["status"] == "applied"
    assert response["records"]["matches"][0]["hasConflict"] is False


@pytest.mark.parametrize(("change_count", "expected_status"), [(200, 200), (201, 422)])
async def test_a_push_takes_at_most_200_changes(
    client, owner, league, change_count, expected_status
):
    body = {"changes": [league.build_match_save()] * change_count}

    response = await client.post("/sync/push", json=body, headers=owner.account.headers)

    assert response.status_code == expected_status
