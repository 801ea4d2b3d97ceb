from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response, UploadFile
from sqlalchemy import ColumnElement, Select, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from palmares.auth.dependencies import CurrentUser
from palmares.auth.models import UserModel
from palmares.database import AppDatabase, DatabaseSession
from palmares.errors import ErrorCode, NotFoundError
from palmares.events.publisher import notify_league_changed
from palmares.leagues.models import MembershipModel, PlayerModel
from palmares.leagues.service import lock_league, mark_changed
from palmares.matches.changes import require_logger_or_owner
from palmares.matches.models import MatchModel
from palmares.media.models import PhotoModel
from palmares.media.schemas import UploadResponse
from palmares.media.storage import MEDIA_URL_PREFIX, AppMediaStorage

PHOTO_MAX_SIDE = 2048
# A key's content never changes.
MEDIA_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "Vary": "Authorization",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(prefix="/media")


def select_league_ids(user_id: UUID) -> Select[UUID]:
    return select(MembershipModel.league_id).where(MembershipModel.user_id == user_id)


def is_photo_visible(user_id: UUID) -> ColumnElement[bool]:
    return PhotoModel.deleted_at.is_(None) & PhotoModel.league_id.in_(select_league_ids(user_id))


async def get_visible_photo(session: AsyncSession, photo_id: UUID, user_id: UUID) -> PhotoModel:
    photo = await session.scalar(
        select(PhotoModel).where(PhotoModel.id == photo_id, is_photo_visible(user_id))
    )
    if photo is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"photo {photo_id} is not in the user's leagues")
    return photo


@router.post("")
async def upload_photo(
    file: UploadFile,
    photo_id: Annotated[UUID, Form(alias="photoId")],
    user: CurrentUser,
    storage: AppMediaStorage,
    database: AppDatabase,
    session: DatabaseSession,
) -> UploadResponse:
    """Store the bytes of a synced photo. Repeating an upload returns the first one's key."""
    # A session of its own, so that decoding holds neither a connection nor the league's lock.
    async with database.create_session.begin() as read_session:
        photo = await get_visible_photo(read_session, photo_id, user.id)
    if photo.storage_key:
        return UploadResponse(storage_key=photo.storage_key)
    storage_key = await storage.store_image(file, PHOTO_MAX_SIDE)

    league = await lock_league(session, photo.league_id)
    photo = await get_visible_photo(session, photo_id, user.id)
    if photo.storage_key is None:
        require_logger_or_owner(league, await session.get_one(MatchModel, photo.match_id), user.id)
        photo.storage_key = storage_key
        mark_changed(league, photo)
        await notify_league_changed(session, league.id)
    return UploadResponse(storage_key=photo.storage_key)


@router.get("/{key}", response_class=Response, responses={200: {"content": {"image/jpeg": {}}}})
async def get_media(
    key: str, user: CurrentUser, storage: AppMediaStorage, session: DatabaseSession
) -> Response:
    url = MEDIA_URL_PREFIX + key
    is_league_photo = exists().where(PhotoModel.storage_key == key, is_photo_visible(user.id))
    is_member_avatar = exists().where(
        PlayerModel.avatar_url == url, PlayerModel.league_id.in_(select_league_ids(user.id))
    )
    is_own_avatar = exists().where(UserModel.id == user.id, UserModel.avatar_url == url)
    # Only a key that the server generated passes, so `key` cannot name another path.
    if not await session.scalar(select(is_league_photo | is_member_avatar | is_own_avatar)):
        raise NotFoundError(ErrorCode.NOT_FOUND, "key is not in the user's leagues")
    return Response(await storage.read_file(key), media_type="image/jpeg", headers=MEDIA_HEADERS)
