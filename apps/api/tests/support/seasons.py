from dataclasses import dataclass

from tests.support.changes import (
    CREATED_AT,
)
from tests.support.devices import League


@dataclass(frozen=True)
class Season:
    """Builds the changes of one championship of two rounds. The second takes one game only."""

    league: League
    save: dict

    @property
    def id(self):
        return self.save["record"]["id"]

    @property
    def rounds(self):
        return self.save["record"]["rounds"]

    def build_change(self, change_type, **fields):
        return self.league.build_change(change_type, championshipId=self.id, **fields)

    def build_round_change(self, change_type, index=0):
        return self.build_change(change_type, roundId=self.rounds[index]["id"])

    def build_match_save(self, index=0, **fields):
        return self.league.build_match_save(roundId=self.rounds[index]["id"], **fields)

    def build_finish(self, *match_saves):
        return self.build_change(
            "championship.finish",
            finishedAt=CREATED_AT,
            finalStandings=[
                {"playerId": player_id, "rank": 1, "points": 10, "roundWinCount": 1, "rating": 1000}
                for player_id in self.league.guest_ids
            ],
            countedMatches=[
                {"matchId": save["record"]["id"], "lastChangeId": save["changeId"]}
                for save in match_saves
            ],
        )

    async def pull(self):
        return await self.league.owner.pull_record("championships", self.id)
