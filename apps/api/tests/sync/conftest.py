import pytest


@pytest.fixture
def remove_member(league):
    async def remove_member(device):
        player_id = await league.add_member(device)
        await league.owner.request("DELETE", f"/leagues/{league.id}/members/{player_id}")

    return remove_member
