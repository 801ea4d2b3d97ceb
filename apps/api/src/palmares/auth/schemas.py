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


def normalize_email(email: str) -> str:
    # A mail header decodes an RFC 2047 encoded word, which would change the recipient.
    if "=?" in email:
        raise ValueError("email must not contain an encoded word")
    return email.lower()


class CodeRequest(Schema):
    email: Annotated[EmailStr, AfterValidator(normalize_email)]
    locale: Locale = "en"


class VerifyRequest(CodeRequest):
    code: Annotated[str, StringConstraints(strip_whitespace=True, max_length=32)]


class VerifyResponse(Schema):
    token: str
    user: User


class UserUpdate(Schema):
    display_name: PlayerName | None = None
    locale: Locale | None = None
