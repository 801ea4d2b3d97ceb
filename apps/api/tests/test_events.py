"""Sockets connect to `server`, and writes go through `client`, which is another process."""

import pytest

from tests.support.devices import Device, create_league
from tests.support.servers import receive_close_code, receive_event


def build_event(league):
    return {"type": "leagueChanged", "leagueId": league.id}


async def test_push_reaches_another_members_socket(server, owner, member, league):
    async with server.subscribe(member.account) as socket:
        await owner.apply(league.build_match_save())

        assert await receive_event(socket) == build_event(league)


async def test_socket_follows_a_league_joined_later(server, stranger, league):
    async with server.subscribe(stranger.account) as socket:
        await league.add_member(stranger)

        assert await receive_event(socket) == build_event(league)


async def test_removal_is_the_last_event_of_a_league(server, owner, member, league):
    player_id = await league.add_member(member)

    async with server.subscribe(member.account) as socket:
        await owner.request("DELETE", f"{league.path}/members/{player_id}")
        await owner.apply(league.build_match_save())
        own_league = await create_league(member)

        events = [await receive_event(socket), await receive_event(socket)]

    assert events == [build_event(league), build_event(own_league)]


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/me")])
async def test_revocation_closes_the_socket(server, owner, method, path):
    async with server.subscribe(owner.account) as socket:
        await owner.request(method, path)

        assert await receive_close_code(socket) == 4401


async def test_another_devices_sign_out_leaves_the_socket_open(server, client, sign_in, owner):
    tablet = Device(client, await sign_in(email=owner.account.email))

    async with server.subscribe(owner.account) as socket:
        await tablet.request("POST", "/auth/sign-out")
        league = await create_league(owner)

        assert await receive_event(socket) == build_event(league)


@pytest.mark.parametrize("message", ['{"token": "wrong"}', "{}", "text", b"\xff"])
async def test_first_message_must_hold_a_valid_token(server, message):
    async with server.connect_socket() as socket:
        await socket.send(message)

        assert await receive_close_code(socket) == 4401
