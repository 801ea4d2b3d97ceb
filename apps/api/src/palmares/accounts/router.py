from fastapi import APIRouter, UploadFile

from palmares.accounts.deletion import delete_account
from palmares.accounts.service import lock_user, require_user, update_member_players
from palmares.auth.dependencies import CurrentUser
from palmares.auth.models import UserModel
from palmares.auth.schemas import User, UserUpdate
from palmares.database import DatabaseSession
from palmares.media.storage import MEDIA_URL_PREFIX, AppMediaStorage

AVATAR_MAX_SIDE = 512

router = APIRouter(prefix="/me")


@router.get("")
async def get_user(user: CurrentUser, session: DatabaseSession) -> User:
    return User.model_validate(require_user(await session.get(UserModel, user.id)))


@router.patch("")
async def update_user(body: UserUpdate, user: CurrentUser, session: DatabaseSession) -> User:
    profile = await lock_user(session, user.id)
    if body.locale:
        profile.locale = body.locale
    if body.display_name:
        profile.display_name = body.display_name
        await update_member_players(session, profile)
    return User.model_validate(profile)


@router.delete("", status_code=204)
async def delete_user(user: CurrentUser, session: DatabaseSession) -> None:
    await delete_account(session, user.id)


@router.put("/avatar")
async def upload_avatar(
    file: UploadFile, user: CurrentUser, storage: AppMediaStorage, session: DatabaseSession
) -> User:
    storage_key = await storage.store_image(file, AVATAR_MAX_SIDE)
    profile = await lock_user(session, user.id)
    profile.avatar_url = MEDIA_URL_PREFIX + storage_key
    await update_member_players(session, profile)
    return User.model_validate(profile)


@router.delete("/avatar")
async def delete_avatar(user: CurrentUser, session: DatabaseSession) -> User:
    profile = await lock_user(session, user.id)
    profile.avatar_url = None
    await update_member_players(session, profile)
    return User.model_validate(profile)
