from uuid import uuid4

from sqlalchemy import Text, func, select

from palmares.models import Base
from tests.support.changes import build_edit, build_player
from tests.support.devices import Device, create_league
from tests.support.photos import store_avatar


async def find_tables_containing(execute, text):
    table_names = []
    for table in Base.metadata.tables.values():
        row_text = table.table_valued().cast(Text)
        if (await execute(select(func.count()).where(row_text.icontains(text)))).scalar_one():
            table_names.append(table.name)
    return table_names


async def test_player_follows_the_display_name(owner, member, league):
    player_id = await league.add_member(member)
    await owner.pull()

    await member.request("PATCH", "/me", json={"displayName": " Leonor "})

    assert (await owner.pull_record("players", player_id))["name"] == "Leonor"


async def test_changing_the_locale_keeps_the_display_name(owner):
    await owner.request("PATCH", "/me", json={"locale": "es"})

    user = (await owner.request("GET", "/me")).json()
    assert (user["locale"], user["displayName"]) == ("es", "Marta")


async def test_deletion_leaves_no_trace_in_any_table(client, sign_in, execute, owner, league):
    name = uuid4().hex
    device = Device(client, await sign_in(name))
    avatar_path = await store_avatar(device)
    await create_league(device)
    deleted_league = await create_league(device)
    await device.request("DELETE", deleted_league.path)
    left_league = await create_league(owner)
    await left_league.add_member(device)
    await device.request("POST", f"{left_league.path}/leave")
    player_id = await league.add_member(device)
    alias, guest = build_player(f"{name} 1"), build_player(f"{name} 2")
    save = league.build_match_save([player_id, league.guest_ids[0]])
    await device.apply(
        league.build_change("player.save", record=alias),
        league.build_change("player.save", record=guest),
        save,
        build_edit(save, durationMin=45),
    )
    merge_path = f"{league.path}/players/{alias['id']}/merge"
    await owner.request("POST", merge_path, json={"playerId": guest["id"]})
    await device.request("POST", f"{league.path}/players/{guest['id']}/claim")
    assert sorted(await find_tables_containing(execute, name)) == ["players", "users"]

    await device.request("DELETE", "/me")

    for text in (name, device.account.email, device.account.id, avatar_path):
        assert await find_tables_containing(execute, text) == []


async def test_deletion_revokes_every_session(client, sign_in, owner):
    tablet = Device(client, await sign_in(email=owner.account.email))

    await owner.request("DELETE", "/me")

    assert (await owner.send("GET", "/me")).status_code == 401
    assert (await tablet.send("GET", "/me")).status_code == 401


async def test_others_see_a_former_member_with_the_same_results(owner, member, league):
    player_id = await league.add_member(member)
    save = league.build_match_save([player_id, league.guest_ids[0]])
    await member.apply(save)
    await owner.pull()

    await member.request("DELETE", "/me")

    player = await owner.pull_record("players", player_id)
    match = owner.records["matches"][save["record"]["id"]]
    assert (player["name"], player["userId"]) == ("Former member", None)
    assert (match["results"], match["loggedBy"]) == (save["record"]["results"], None)


async def test_ownership_passes_to_the_longest_standing_member(owner, member, stranger, league):
    await league.add_member(stranger)
    await stranger.pull()

    await owner.request("DELETE", "/me")

    assert (await stranger.pull_record("leagues", league.id))["ownerId"] == member.account.id


async def test_league_with_no_member_left_is_deleted(owner, stranger, league):
    await owner.request("DELETE", "/me")

    response = await stranger.send("POST", "/leagues/join", json={"code": league.join_code})

    assert response.json()["code"] == "invalid_code"
