"""Push handlers for photo records. The bytes arrive later, through `POST /media`."""

from datetime import UTC, datetime

from sqlalchemy import func, select

from palmares.errors import ApiError, ErrorCode
from palmares.matches.changes import require_editable_match
from palmares.media.models import PhotoModel
from palmares.sync.changes import PhotoAddChange, PhotoRemoveChange
from palmares.sync.context import APPLIED, ChangeContext, Outcome
from palmares.sync.tables import MATCHES, PHOTOS

MAX_PHOTO_COUNT = 5


async def add_photo(context: ChangeContext, change: PhotoAddChange) -> Outcome:
    photo = change.record
    if await context.find_record(PHOTOS, photo.id) is not None:
        return APPLIED
    await require_editable_match(context, await context.require_record(MATCHES, photo.match_id))
    result = await context.connection.execute(
        select(func.count()).where(
            PhotoModel.match_id == photo.match_id, PhotoModel.deleted_at.is_(None)
        )
    )
    if result.scalar_one() >= MAX_PHOTO_COUNT:
        message = f"match {photo.match_id} has {MAX_PHOTO_COUNT} photos"
        raise ApiError(ErrorCode.PHOTO_LIMIT, message)
    await context.insert_record(PHOTOS, change, photo.model_dump())
    return APPLIED


async def remove_photo(context: ChangeContext, change: PhotoRemoveChange) -> Outcome:
    photo = await context.require_record(PHOTOS, change.photo_id)
    await require_editable_match(context, await context.require_record(MATCHES, photo.match_id))
    if photo.deleted_at is None:
        await context.update_record(PHOTOS, photo.id, {"deleted_at": datetime.now(UTC)})
    return APPLIED
