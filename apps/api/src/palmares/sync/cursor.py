"""The pull cursor: opaque to the app, URL-safe base64 of JSON."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field

from palmares.errors import ApiError, ErrorCode
from palmares.sync.tables import RECORD_TABLES

MAX_UUID = UUID(int=2**128 - 1)

Version = Annotated[int, Field(ge=0, lt=2**63)]
# The (version, id) of the last row that the device has received from one table.
Position = tuple[Version, UUID]
# A version, when the device has every row up to it. While a league spans pages, a position for
# each of RECORD_TABLES.
Progress = (
    Version
    | Annotated[list[Position], Field(min_length=len(RECORD_TABLES), max_length=len(RECORD_TABLES))]
)


class Cursor(BaseModel):
    epoch: UUID | None
    leagues: dict[UUID, Progress]


def get_end_position(version: int) -> Position:
    """Return the position after every row of `version`."""
    return (version, MAX_UUID)


def get_positions(progress: Progress) -> list[Position]:
    if isinstance(progress, int):
        return [get_end_position(progress)] * len(RECORD_TABLES)
    return list(progress)


def encode_cursor(cursor: Cursor) -> str:
    return urlsafe_b64encode(cursor.model_dump_json().encode()).decode()


def decode_cursor(text: str) -> Cursor:
    try:
        return Cursor.model_validate_json(urlsafe_b64decode(text))
    except ValueError as error:
        message = "since must be the cursor of an earlier pull"
        raise ApiError(ErrorCode.INVALID_REQUEST, message) from error
