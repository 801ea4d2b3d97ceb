from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, TypeAdapter

from palmares.schemas import Schema


class LeagueChanged(Schema):
    type: Literal["leagueChanged"]
    user_id: UUID
    league_id: UUID


class SessionRevoked(Schema):
    type: Literal["sessionRevoked"]
    user_id: UUID
    session_id: UUID


# The payload of a PostgreSQL notification. `user_id` is its recipient.
Event = LeagueChanged | SessionRevoked
event_adapter = TypeAdapter[Event](Annotated[Event, Field(discriminator="type")])


class AuthenticationMessage(Schema):
    token: str
