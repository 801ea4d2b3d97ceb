import logging
from datetime import timedelta

from sqlalchemy import delete, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from palmares.auth.models import UserModel
from palmares.leagues.models import LeagueModel
from palmares.media.models import MediaFileModel, PhotoModel
from palmares.media.storage import MEDIA_URL_PREFIX, MediaStorage

logger = logging.getLogger(__name__)

# An upload writes its file before the transaction that refers to it commits.
UPLOAD_GRACE_PERIOD = timedelta(hours=1)
BATCH_SIZE = 10_000


async def remove_unreferenced_files(session: AsyncSession, storage: MediaStorage) -> None:
    """A file that cannot be removed keeps its row, so the next run retries it."""
    is_photo = exists().where(
        PhotoModel.storage_key == MediaFileModel.storage_key,
        PhotoModel.deleted_at.is_(None),
        PhotoModel.league_id == LeagueModel.id,
        LeagueModel.deleted_at.is_(None),
    )
    is_avatar = exists().where(
        UserModel.avatar_url == MEDIA_URL_PREFIX + MediaFileModel.storage_key
    )
    storage_keys = await session.scalars(
        select(MediaFileModel.storage_key)
        .where(MediaFileModel.created_at < func.now() - UPLOAD_GRACE_PERIOD, ~is_photo, ~is_avatar)
        .limit(BATCH_SIZE)
    )
    removed_keys = []
    for storage_key in storage_keys:
        try:
            await storage.remove_file(storage_key)
        except OSError:
            logger.exception("removal of media file %s failed", storage_key)
        else:
            removed_keys.append(storage_key)
    await session.execute(
        delete(MediaFileModel).where(MediaFileModel.storage_key.in_(removed_keys))
    )
