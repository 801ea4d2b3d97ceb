from typing import Annotated
from uuid import UUID

from pydantic import Field

from palmares.schemas import Instant, Schema, SyncedRecord


class PhotoFields(Schema):
    id: UUID
    match_id: UUID
    width: Annotated[int, Field(ge=1, le=65_535)]
    height: Annotated[int, Field(ge=1, le=65_535)]
    created_at: Instant


class Photo(PhotoFields, SyncedRecord):
    league_id: UUID
    storage_key: str | None
    deleted_at: Instant | None


class UploadResponse(Schema):
    storage_key: str
