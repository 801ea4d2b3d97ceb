import pytest

from tests.support.changes import build_edit
from tests.support.database import record_statements
from tests.support.devices import Device, create_league
from tests.support.photos import encode_image
from tests.support.populated_league import LEAGUE_REQUEST_NAMES, populate_league

OTHER_REQUESTS = {
    "get_user": ("GET", "/me", {}),
    "update_user": ("PATCH", "/me", {"json": {"displayName": "Marta G."}}),
    "delete_user": ("DELETE", "/me", {}),
    "upload_avatar": ("PUT", "/me/avatar", {"files": {"file": encode_image()}}),
    "delete_avatar": ("DELETE", "/me/avatar", {}),
    "sign_out": ("POST", "/auth/sign-out", {}),
    "pull_records": ("GET", "/sync/pull", {}),
}


@pytest.fixture
def count_queries(client, sign_in, database):
    async def count_queries(name, row_count):
        """Return the route's query count in a league with `row_count` more members and edits."""
        owner, member = Device(client, await sign_in("Marta")), Device(client, await sign_in())
        league = await create_league(owner)
        target = await populate_league(league, member)
        for _ in range(row_count):
            await league.add_member(Device(client, await sign_in()))
            save = league.build_match_save()
            await owner.apply(save, build_edit(save, note="Rematch"))
            # A pull reads each league separately; other routes must not.
            if name != "pull_records":
                await (await create_league(owner, guest_count=0)).add_member(member)

        requests = OTHER_REQUESTS | {
            "join_league": ("POST", "/leagues/join", {"json": {"code": league.join_code}}),
            "push_changes": (
                "POST",
                "/sync/push",
                {"json": {"changes": [league.build_match_save()]}},
            ),
        }
        method, path, options = requests.get(name) or target.build_request(name)
        devices = {"leave_league": member, "join_league": Device(client, await sign_in())}
        with record_statements(database) as statements:
            await devices.get(name, owner).request(method, path, **options)
        return len(statements)

    return count_queries


@pytest.mark.parametrize(
    "name", [*LEAGUE_REQUEST_NAMES, *OTHER_REQUESTS, "join_league", "push_changes"]
)
async def test_query_count_does_not_grow_with_rows(count_queries, name):
    small_count = await count_queries(name, row_count=1)

    large_count = await count_queries(name, row_count=2)

    assert 0 < large_count <= small_count
