import asyncio
import os
import signal
from contextlib import asynccontextmanager

import httpx
import pytest
from sqlalchemy import text

from tests.support.accounts import generate_email
from tests.support.database import wait_for_blocked_backends
from tests.support.devices import Device
from tests.support.photos import add_photo, upload_photo
from tests.support.servers import receive_close_code, receive_event

TERMINATE_OTHER_BACKENDS = text(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
    " WHERE datname = current_database() AND backend_type = 'client backend'"
    " AND pid <> pg_backend_pid()"
)


@pytest.fixture
def pause_push(database, server_device):
    """Holds a push after it has written its records and before it commits."""

    @asynccontextmanager
    async def pause_push(change):
        async with database.engine.begin() as connection:
            await connection.execute(text("LOCK TABLE applied_changes IN EXCLUSIVE MODE"))
            push = asyncio.create_task(
                server_device.send("POST", "/sync/push", json={"changes": [change]})
            )
            await wait_for_blocked_backends(database, 1)
            yield push, connection

    return pause_push


async def pull_match_ids(device):
    pages = await device.pull()
    return sorted(match["id"] for page in pages for match in page["records"]["matches"])


async def test_killed_worker_loses_and_doubles_nothing(server, server_device, league, pause_push):
    saves = [league.build_match_save(), league.build_match_save()]
    await server_device.apply(saves[0])

    async with pause_push(saves[1]) as (push, _):
        for pid in server.get_worker_pids():
            os.kill(pid, signal.SIGKILL)
        with pytest.raises(httpx.TransportError):
            await push
    await server_device.apply(saves[1])

    assert await pull_match_ids(server_device) == sorted(save["record"]["id"] for save in saves)


async def test_terminated_connection_fails_one_push_and_loses_nothing(
    server_device, league, pause_push
):
    saves = [league.build_match_save(), league.build_match_save()]
    await server_device.apply(saves[0])

    async with pause_push(saves[1]) as (push, connection):
        await connection.execute(TERMINATE_OTHER_BACKENDS)
        response = await push
    await server_device.apply(saves[1])

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    assert await pull_match_ids(server_device) == sorted(save["record"]["id"] for save in saves)


async def test_events_resume_after_the_listen_connection_is_terminated(
    server, execute, owner, league
):
    async with server.subscribe(owner.account) as socket:
        await execute(TERMINATE_OTHER_BACKENDS)
        assert await receive_close_code(socket) == 1013

    async with server.subscribe(owner.account) as socket:
        await owner.apply(league.build_match_save())
        assert (await receive_event(socket))["leagueId"] == league.id


async def test_sign_in_recovers_after_an_smtp_hang(server):
    body = {"email": generate_email()}
    server.inbox.is_responsive.clear()
    try:
        failure = await server.client.post("/auth/code", json=body)
    finally:
        server.inbox.is_responsive.set()

    retry = await server.client.post("/auth/code", json=body)

    assert (failure.status_code, failure.json()["code"]) == (503, "email_unavailable")
    assert retry.status_code == 204


async def test_upload_recovers_after_the_media_directory_was_unwritable(
    create_client, owner, league, tmp_path
):
    photo_id = await add_photo(league)
    # A file at the directory's path fails for root too, unlike missing permissions.
    media_directory = tmp_path / "media"
    media_directory.touch()

    async with create_client(media_directory=media_directory) as client:
        device = Device(client, owner.account)
        failure = await upload_photo(device, photo_id)
        media_directory.unlink()
        storage_key = (await upload_photo(device, photo_id)).json()["storageKey"]

    assert (failure.status_code, failure.json()["code"]) == (503, "media_unavailable")
    assert (media_directory / storage_key).exists()
