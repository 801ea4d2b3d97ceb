from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, SkipValidation

from palmares.championships.schemas import Championship
from palmares.errors import ErrorCode
from palmares.leagues.schemas import League, Player
from palmares.matches.schemas import Game, Match
from palmares.media.schemas import Photo
from palmares.schemas import Schema
from palmares.sync.changes import Change

MAX_CHANGE_COUNT = 200


class RecordSet(Schema):
    leagues: list[League]
    players: list[Player]
    games: list[Game]
    matches: list[Match]
    photos: list[Photo]
    championships: list[Championship]


class PushRequest(Schema):
    # The push validates each change by itself, so that a malformed one is one rejection.
    changes: Annotated[list[SkipValidation[Change]], Field(max_length=MAX_CHANGE_COUNT)]


class ChangeResult(Schema):
    change_id: UUID
    status: Literal["applied", "conflict", "rejected"]
    code: ErrorCode | None
    warning_code: ErrorCode | None


class PushResponse(Schema):
    results: list[ChangeResult]
    records: RecordSet = Field(
        description="The current state of each record that an accepted change touched."
    )


class LeagueRemoval(Schema):
    league_id: UUID
    reason: Literal["removed", "deleted", "unknown"]


class PullResponse(Schema):
    cursor: str
    has_more: bool
    is_reset: bool = Field(
        description="The cursor's epoch was not the server's, so this pull starts from zero."
    )
    records: RecordSet
    removals: list[LeagueRemoval]
