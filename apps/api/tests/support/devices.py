"""An account's view of the sync routes, and a league to push changes to."""

from collections import defaultdict
from dataclasses import dataclass

from tests.support.changes import (
    build_change,
    build_game,
    build_league_creation,
    build_match,
    build_player,
)


class Device:
    def __init__(self, client, account):
        self.client = client
        self.account = account
        self.cursor = None
        self.records = defaultdict(dict)

    async def send(self, method, path, **options):
        return await self.client.request(method, path, headers=self.account.headers, **options)

    async def request(self, method, path, **options):
        return (await self.send(method, path, **options)).raise_for_status()

    async def request_for_error_code(self, method, path, **options):
        response = await self.send(method, path, **options)
        assert response.is_client_error
        return response.json()["code"]

    async def push(self, *changes):
        return (await self.request("POST", "/sync/push", json={"changes": changes})).json()

    async def push_for_outcomes(self, *changes):
        """Return each change's rejection code, else its warning code, else its status."""
        results = (await self.push(*changes))["results"]
        return [result["code"] or result["warningCode"] or result["status"] for result in results]

    async def apply(self, *changes):
        assert await self.push_for_outcomes(*changes) == ["applied"] * len(changes)

    async def pull_page(self):
        parameters = {"since": self.cursor} if self.cursor else {}
        page = (await self.request("GET", "/sync/pull", params=parameters)).json()
        self.cursor = page["cursor"]
        for table_name, records in page["records"].items():
            self.records[table_name] |= {record["id"]: record for record in records}
        return page

    async def pull(self):
        pages = [await self.pull_page()]
        while pages[-1]["hasMore"]:
            pages.append(await self.pull_page())
        return pages

    async def pull_record(self, table_name, record_id):
        await self.pull()
        return self.records[table_name].get(record_id)


@dataclass(frozen=True)
class League:
    id: str
    join_code: str
    owner: Device
    owner_player_id: str
    game_id: str
    guest_ids: list

    @property
    def path(self):
        return f"/leagues/{self.id}"

    def build_change(self, change_type, **fields):
        return build_change(self.id, change_type, **fields)

    def build_match_save(self, player_ids=None, **fields):
        match = build_match(self.game_id, player_ids or self.guest_ids[:2], **fields)
        return self.build_change("match.save", record=match)

    async def add_member(self, device):
        """Return the member's player id."""
        response = await device.request("POST", "/leagues/join", json={"code": self.join_code})
        return response.json()["playerId"]

    async def remove_member(self, device):
        # Joining again changes nothing and returns the player id.
        player_id = await self.add_member(device)
        await self.owner.request("DELETE", f"{self.path}/members/{player_id}")

    async def read_audit(self, **parameters):
        path = f"{self.path}/audit"
        return (await self.owner.request("GET", path, params=parameters)).json()


async def create_league(owner, guest_count=3):
    """Create a league with one game and `guest_count` guests."""
    creation = build_league_creation()
    league_id = creation["leagueId"]
    game = build_game()
    guests = [build_player(f"Guest {index}") for index in range(guest_count)]
    response = await owner.push(
        creation,
        build_change(league_id, "game.save", record=game),
        *(build_change(league_id, "player.save", record=guest) for guest in guests),
    )
    return League(
        id=league_id,
        join_code=response["records"]["leagues"][0]["joinCode"],
        owner=owner,
        owner_player_id=creation["ownerPlayer"]["id"],
        game_id=game["id"],
        guest_ids=[guest["id"] for guest in guests],
    )
