from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from palmares.schemas import Instant, Schema, SyncedRecord

PlayerName = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=40)]


class LeagueFields(Schema):
    id: UUID
    name: Annotated[str, StringConstraints(strip_whitespace=True, min_length=2, max_length=40)]
    description: Annotated[str, StringConstraints(max_length=280)] | None
    created_at: Instant


class League(LeagueFields, SyncedRecord):
    owner_id: UUID | None
    join_code: str | None = Field(description="Null only on a device, before the first sync.")
    deleted_at: Instant | None


class PlayerFields(Schema):
    id: UUID
    name: PlayerName
    created_at: Instant


class Player(PlayerFields, SyncedRecord):
    league_id: UUID
    user_id: UUID | None
    avatar_url: str | None
    merged_into_id: UUID | None
    archived_at: Instant | None
    is_former_member: bool


class JoinRequest(Schema):
    code: Annotated[str, StringConstraints(max_length=32)]


class JoinResponse(Schema):
    league_id: UUID
    player_id: UUID


class JoinCodeResponse(Schema):
    join_code: str


class PlayerReference(Schema):
    player_id: UUID
