from datetime import timedelta
from functools import partial
from pathlib import PurePosixPath

import pytest
from sqlalchemy import func, select, update

from palmares.auth.models import RateLimitModel, SessionModel, SignInCodeModel
from palmares.jobs import CLEANUP_LOCK_ID, run_cleanup
from palmares.matches.models import MatchRevisionModel
from palmares.media.cleanup import UPLOAD_GRACE_PERIOD
from palmares.media.models import MediaFileModel
from tests.support.accounts import generate_email
from tests.support.changes import build_edit
from tests.support.photos import add_photo, store_avatar, store_photo


@pytest.fixture
def run_job(app, database):
    return partial(run_cleanup, database, app.state.media_storage)


@pytest.fixture
def get_file(settings):
    return lambda media_path: settings.media_directory / PurePosixPath(media_path).name


@pytest.fixture
def expire_grace_period(execute):
    return lambda: execute(
        update(MediaFileModel).values(created_at=func.now() - UPLOAD_GRACE_PERIOD)
    )


@pytest.fixture
async def unreferenced_file(owner, get_file):
    path = await store_avatar(owner)
    await owner.request("DELETE", "/me/avatar")
    return get_file(path)


@pytest.mark.parametrize("model", [SignInCodeModel, SessionModel, RateLimitModel])
async def test_only_expired_rows_are_deleted(client, sign_in, execute, run_job, model):
    async def create_rows():
        await sign_in()
        await client.post("/auth/code", json={"email": generate_email()})

    await create_rows()
    await execute(update(model).values(expires_at=func.now()))
    await create_rows()

    await run_job()

    assert set((await execute(select(model.expires_at > func.now()))).scalars()) == {True}


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
async def test_audit_rows_last_30_days(owner, league, execute, run_job, age_days, expected_count):
    save = league.build_match_save()
    await owner.apply(save, build_edit(save, note="Rematch"))
    is_in_league = MatchRevisionModel.league_id == league.id
    created_at = func.now() - timedelta(days=age_days)
    await execute(update(MatchRevisionModel).where(is_in_league).values(created_at=created_at))

    await run_job()

    assert (await execute(select(func.count()).where(is_in_league))).scalar() == expected_count


async def test_referenced_files_are_kept(owner, league, get_file, expire_grace_period, run_job):
    paths = [await store_avatar(owner), await store_photo(league, await add_photo(league))]
    await expire_grace_period()

    await run_job()

    assert all(get_file(path).exists() for path in paths)


async def test_files_of_a_deleted_account_and_its_league_are_removed(
    owner, league, get_file, expire_grace_period, run_job
):
    paths = [await store_avatar(owner), await store_photo(league, await add_photo(league))]
    await owner.request("DELETE", "/me")
    await expire_grace_period()

    await run_job()

    assert not any(get_file(path).exists() for path in paths)


async def test_recent_unreferenced_file_is_kept(unreferenced_file, run_job):
    await run_job()

    assert unreferenced_file.exists()


async def test_failed_removal_is_retried(unreferenced_file, expire_grace_period, run_job):
    await expire_grace_period()
    unreferenced_file.unlink()
    unreferenced_file.mkdir()
    await run_job()
    unreferenced_file.rmdir()
    unreferenced_file.touch()

    await run_job()

    assert not unreferenced_file.exists()


async def test_job_is_skipped_while_another_worker_runs_it(
    database, unreferenced_file, expire_grace_period, run_job
):
    await expire_grace_period()

    async with database.engine.begin() as connection:
        await connection.execute(select(func.pg_advisory_xact_lock(CLEANUP_LOCK_ID)))
        await run_job()

    assert unreferenced_file.exists()
