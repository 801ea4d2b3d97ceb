"""The media directory. Callers check permissions."""

import asyncio
import logging
import os
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import Annotated
from uuid import uuid4

import aiofiles
import aiofiles.os
from fastapi import Depends, Request, UploadFile
from sqlalchemy import insert

from palmares.database import Database
from palmares.errors import ErrorCode, NotFoundError, TooLargeError, UnavailableError
from palmares.media.images import MAX_IMAGE_BYTES, convert_to_jpeg
from palmares.media.models import MediaFileModel

logger = logging.getLogger(__name__)

MEDIA_URL_PREFIX = "/media/"


@contextmanager
def report_directory_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        logger.exception("media directory access failed")
        raise UnavailableError(
            ErrorCode.MEDIA_UNAVAILABLE, "the media directory is unavailable; retry"
        ) from error


class MediaStorage:
    def __init__(self, directory: Path, database: Database) -> None:
        self.directory = directory
        self.database = database
        # Decoding the largest accepted PNG takes about 400 MB, so a worker decodes one at a time.
        self.decoder_lock = asyncio.Lock()

    async def store_image(self, upload: UploadFile, max_side: int) -> str:
        """Return a new storage key. Call it while the request holds no database connection."""
        if upload.size and upload.size > MAX_IMAGE_BYTES:
            raise TooLargeError(
                ErrorCode.BODY_TOO_LARGE, f"file must be at most {MAX_IMAGE_BYTES} bytes"
            )
        async with self.decoder_lock:
            content = await asyncio.to_thread(convert_to_jpeg, upload.file, max_side)

        storage_key = f"{uuid4().hex}.jpg"
        # Committed first, so that the cleanup job finds the file even if this request fails.
        async with self.database.autocommit_engine.connect() as connection:
            await connection.execute(insert(MediaFileModel).values(storage_key=storage_key))
        with report_directory_errors():
            await aiofiles.os.makedirs(self.directory, exist_ok=True)
            async with aiofiles.open(self.directory / storage_key, "wb") as file:
                await file.write(content)
                await file.flush()
                await asyncio.to_thread(os.fsync, file.fileno())
        return storage_key

    async def read_file(self, storage_key: str) -> bytes:
        with report_directory_errors(), suppress(FileNotFoundError):
            async with aiofiles.open(self.directory / storage_key, "rb") as file:
                return await file.read()
        raise NotFoundError(ErrorCode.NOT_FOUND, f"the file of {storage_key} is missing")

    async def remove_file(self, storage_key: str) -> None:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(self.directory / storage_key)


async def get_media_storage(request: Request) -> MediaStorage:
    storage: MediaStorage = request.app.state.media_storage
    return storage


AppMediaStorage = Annotated[MediaStorage, Depends(get_media_storage)]
