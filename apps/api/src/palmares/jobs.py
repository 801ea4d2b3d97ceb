"""Periodic cleanup. Every worker schedules it, and an advisory lock lets one run at a time."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from palmares.auth.models import RateLimitModel, SessionModel, SignInCodeModel
from palmares.database import Database
from palmares.matches.audit import AUDIT_RETENTION
from palmares.matches.models import MatchRevisionModel
from palmares.media.cleanup import remove_unreferenced_files
from palmares.media.storage import MediaStorage

CLEANUP_INTERVAL_MINUTES = 10
CLEANUP_LOCK_ID = 7_256_273


async def delete_expired_rows(session: AsyncSession) -> None:
    for model in (SignInCodeModel, SessionModel, RateLimitModel):
        await session.execute(delete(model).where(model.expires_at <= func.now()))
    await session.execute(
        delete(MatchRevisionModel).where(
            MatchRevisionModel.created_at < func.now() - AUDIT_RETENTION
        )
    )


async def run_cleanup(database: Database, storage: MediaStorage) -> None:
    async with database.create_session.begin() as session:
        if await session.scalar(select(func.pg_try_advisory_xact_lock(CLEANUP_LOCK_ID))):
            await remove_unreferenced_files(session, storage)
            # Last, since its row locks delay sign-ins until the commit.
            await delete_expired_rows(session)


@asynccontextmanager
async def run_scheduler(database: Database, storage: MediaStorage) -> AsyncIterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC)
    # By default APScheduler skips a run that starts over a second late, as on a busy worker.
    scheduler.add_job(
        run_cleanup,
        "interval",
        minutes=CLEANUP_INTERVAL_MINUTES,
        args=[database, storage],
        misfire_grace_time=None,
    )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
