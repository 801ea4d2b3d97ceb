import pytest

from tests.devices import Device, create_league


@pytest.fixture
async def owner(client, sign_in):
    return Device(client, await sign_in("Marta"))


@pytest.fixture
async def stranger(client, sign_in):
    return Device(client, await sign_in("Iván"))


@pytest.fixture
async def league(owner):
    return await create_league(owner)


@pytest.fixture
async def member(client, sign_in, league):
    device = Device(client, await sign_in("Leo"))
    await league.add_member(device)
    return device


@pytest.fixture
def remove_member(league):
    async def remove_member(device):
        player_id = await league.add_member(device)
        await league.owner.request("DELETE", f"/leagues/{league.id}/members/{player_id}")

    return remove_member
