"""A non-member can read or change nothing of a league, by any route or change type."""

from typing import get_args

import pytest

from palmares.sync.changes import AnyChange
from tests.support.changes import (
    CREATED_AT,
    build_change,
    build_edit,
    build_game,
    build_league_creation,
    build_photo,
    build_player,
)
from tests.support.devices import Device, create_league
from tests.support.populated_league import LEAGUE_REQUEST_NAMES, populate_league

CHANGE_TYPES = [
    change_type
    for change_class in get_args(AnyChange)
    for change_type in get_args(change_class.model_fields["type"].annotation)
]
PUBLIC_OPERATIONS = {"get_health", "request_code", "verify_code", "search_games", "get_attribution"}
OWN_ACCOUNT_OPERATIONS = {
    "sign_out",
    "get_user",
    "update_user",
    "delete_user",
    "upload_avatar",
    "delete_avatar",
    "join_league",
}


@pytest.fixture(scope="module")
async def target(client, sign_in):
    """Shared by the cases, since none may change it."""
    league = await create_league(Device(client, await sign_in("Marta")))
    return await populate_league(league, Device(client, await sign_in("Leo")))


@pytest.fixture(scope="module", params=["stranger", "removed member"])
async def outsider(request, client, sign_in, target):
    device = Device(client, await sign_in("Iván"))
    if request.param == "removed member":
        player_id = await target.league.add_member(device)
        await device.pull()
        await target.league.owner.request("DELETE", f"{target.league.path}/members/{player_id}")
    return device


async def read_all_records(league):
    device = Device(league.owner.client, league.owner.account)
    await device.pull()
    return device.records


def build_change_to(target, change_type, league_id):
    """Return a change that names the target's records and claims to be for `league_id`."""
    league = target.league
    match_id = target.match_save["record"]["id"]
    championship = {"championshipId": target.championship["id"]}
    league_record = build_league_creation("Renamed")["record"] | {"id": league.id}
    finish = {"finishedAt": CREATED_AT, "finalStandings": [], "countedMatches": []}
    fields = {
        "league.create": {"record": league_record, "ownerPlayer": build_player()},
        "league.save": {"record": league_record},
        "player.save": {"record": build_player() | {"id": league.guest_ids[0]}},
        "player": {"playerId": league.guest_ids[0]},
        "game.save": {"record": build_game("Azul") | {"id": league.game_id}},
        "match.save": {"record": build_edit(target.match_save, note="Edited")["record"]},
        "match": {"matchId": match_id},
        "photo.add": {"record": build_photo(match_id)},
        "photo.remove": {"photoId": target.pending_photo_id},
        "championship.save": {"record": target.championship | {"name": "Renamed"}},
        "championship.finish": championship | finish,
        "championship": championship,
        "round": championship | {"roundId": target.championship["rounds"][0]["id"]},
    }
    record_type = change_type.partition(".")[0]
    return build_change(league_id, change_type, **(fields.get(change_type) or fields[record_type]))


async def attempt_access(outsider, target, operation):
    """Return the error codes and every record that the responses hold."""
    if operation in LEAGUE_REQUEST_NAMES:
        method, path, options = target.build_request(operation)
        return {await outsider.request_for_error_code(method, path, **options)}, []

    own_league = await create_league(outsider)
    response = await outsider.push(
        build_change_to(target, operation, target.league.id),
        build_change_to(target, operation, own_league.id),
    )
    await outsider.request("DELETE", own_league.path)
    return {result["code"] for result in response["results"]}, list_records(response)


def list_records(response):
    return [record for records in response["records"].values() for record in records]


@pytest.mark.parametrize("operation", LEAGUE_REQUEST_NAMES + CHANGE_TYPES)
async def test_non_member_can_read_or_change_nothing(outsider, target, operation):
    expected_records = await read_all_records(target.league)

    codes, returned_records = await attempt_access(outsider, target, operation)

    assert codes & {"not_member", "not_found"}
    assert None not in codes
    assert returned_records == []
    assert list_records(await outsider.pull_page()) == []
    assert await read_all_records(target.league) == expected_records


def test_every_route_is_covered_or_reaches_no_league(app):
    paths = app.openapi()["paths"].values()
    operations = {operation["operationId"] for path in paths for operation in path.values()}

    remaining = operations - PUBLIC_OPERATIONS - OWN_ACCOUNT_OPERATIONS - set(LEAGUE_REQUEST_NAMES)

    assert remaining == {"push_changes", "pull_records"}


def test_only_public_routes_need_no_token(app):
    operations = [item for path in app.openapi()["paths"].values() for item in path.values()]

    public = {operation["operationId"] for operation in operations if "security" not in operation}

    assert public == PUBLIC_OPERATIONS
