from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, TypeAdapter

from palmares.schemas import Schema


class LeagueChanged(Schema):
    type: Literal["leagueChanged"] = "leagueChanged"
    league_id: UUID


class MembershipEnded(Schema):
    """Reaches a user whom `LeagueChanged` no longer does."""

    type: Literal["membershipEnded"] = "membershipEnded"
    league_id: UUID
    user_id: UUID


class SessionRevoked(Schema):
    type: Literal["sessionRevoked"] = "sessionRevoked"
    session_id: UUID


Event = LeagueChanged | MembershipEnded | SessionRevoked
event_adapter = TypeAdapter[Event](Annotated[Event, Field(discriminator="type")])


class AuthenticationMessage(Schema):
    token: str
