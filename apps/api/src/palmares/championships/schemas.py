from datetime import date
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from palmares.schemas import Instant, Schema, SyncedRecord

Title = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=40)]
PointsTable = Annotated[
    list[Annotated[int, Field(ge=0, le=1000)]], Field(min_length=1, max_length=12)
]


class RoundFields(Schema):
    id: UUID
    index: Annotated[int, Field(ge=0, le=19)]
    name: Title
    game_id: UUID | None


class Round(RoundFields):
    championship_id: UUID
    status: Literal["open", "closed"]


class FinalStanding(Schema):
    player_id: UUID
    rank: Annotated[int, Field(ge=1, le=2000)]
    points: Annotated[int, Field(ge=0, lt=2**31)]
    round_win_count: Annotated[int, Field(ge=0, le=20)]
    rating: Annotated[int, Field(ge=0, lt=2**31)]


class ChampionshipBase(Schema):
    id: UUID
    name: Title
    start_date: date
    points_table: PointsTable
    counted_round_limit: Annotated[int, Field(ge=1, le=20)] | None
    created_at: Instant


class ChampionshipFields(ChampionshipBase):
    rounds: Annotated[list[RoundFields], Field(min_length=1, max_length=20)]


class Championship(ChampionshipBase, SyncedRecord):
    league_id: UUID
    rounds: list[Round]
    status: Literal["draft", "active", "finished"]
    finished_at: Instant | None
    final_standings: list[FinalStanding] | None
    deleted_at: Instant | None

    @model_validator(mode="after")
    def clear_unfinished_standings(self) -> Self:
        """A table with no rows cannot tell null standings from empty ones; the status does."""
        if self.status != "finished":
            self.final_standings = None
        return self


class CountedMatch(Schema):
    match_id: UUID
    last_change_id: UUID | None
