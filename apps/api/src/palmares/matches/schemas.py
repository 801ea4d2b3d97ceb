from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, FiniteFloat, StringConstraints

from palmares.schemas import Instant, Schema, SyncedRecord

RevisionAction = Literal["edit", "delete", "restore", "conflict"]


class GameFields(Schema):
    id: UUID
    catalogue_id: Annotated[int, Field(ge=0, lt=2**31)]
    name: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=255)]
    year: Annotated[int, Field(ge=-9999, le=9999)] | None
    thumbnail_url: Annotated[str, StringConstraints(max_length=1000)] | None
    min_players: Annotated[int, Field(ge=0, le=9999)] | None
    max_players: Annotated[int, Field(ge=0, le=9999)] | None
    is_lowest_score_best: bool


class Game(GameFields, SyncedRecord):
    league_id: UUID


class MatchResult(Schema):
    id: UUID
    match_id: UUID
    player_id: UUID
    position: int
    score: FiniteFloat | None
    team_index: Annotated[int, Field(ge=0, le=11)] | None


class MatchFields(Schema):
    id: UUID
    game_id: UUID
    played_at: Instant
    utc_offset_min: Annotated[int, Field(ge=-840, le=840)]
    duration_min: Annotated[int, Field(ge=1, le=10_080)] | None
    note: Annotated[str, StringConstraints(max_length=2000)] | None
    round_id: UUID | None
    format: Literal["individual", "teams", "cooperative"]
    is_rated: bool
    is_cooperative_win: bool | None
    import_id: UUID | None
    created_at: Instant
    results: list[MatchResult]


class Match(MatchFields, SyncedRecord):
    league_id: UUID
    logged_by: UUID | None
    deleted_at: Instant | None
    has_conflict: bool


class MatchRevision(Schema):
    """One audit entry."""

    id: UUID
    match_id: UUID
    action: RevisionAction
    user_id: UUID | None
    created_at: Instant
    replaced_version: MatchFields = Field(
        description="The match before the action; for a conflict, the version that lost."
    )
    resulting_version: MatchFields
