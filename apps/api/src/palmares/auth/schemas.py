from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, ConfigDict, EmailStr, StringConstraints

from palmares.leagues.schemas import PlayerName
from palmares.schemas import Instant, Schema

Locale = Literal["en", "es"]


class User(Schema):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    auth_id: str
    display_name: str | None
    avatar_url: str | None
    locale: Locale
    created_at: Instant


class CodeRequest(Schema):
    email: Annotated[EmailStr, AfterValidator(str.lower)]
    locale: Locale = "en"


class VerifyRequest(CodeRequest):
    code: Annotated[str, StringConstraints(strip_whitespace=True, max_length=32)]


class VerifyResponse(Schema):
    token: str
    user: User


class UserUpdate(Schema):
    display_name: PlayerName | None = None
    locale: Locale | None = None
