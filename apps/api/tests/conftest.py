"""Tests share one temporary database and commit for real, so each makes its own accounts."""

from contextlib import asynccontextmanager

import httpx
import pytest

from dev.databases import create_temporary_database, migrate_database
from dev.fake_catalogue import FakeGameCatalogue
from palmares.app import create_app
from palmares.services import Services
from palmares.settings import Settings
from tests.support.accounts import FakeMailer, generate_email, sign_in_with_code
from tests.support.changes import build_championship, build_round
from tests.support.devices import Device, create_league
from tests.support.seasons import Season
from tests.support.servers import run_server

UNREACHABLE_RATE_LIMIT = 1_000_000


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        secret_key="0123456789abcdef" * 4,
        public_url="https://palmares.test",
        media_directory=tmp_path_factory.mktemp("media"),
        code_request_limit_per_address=UNREACHABLE_RATE_LIMIT,
        verification_limit_per_address=UNREACHABLE_RATE_LIMIT,
        join_limit_per_address=UNREACHABLE_RATE_LIMIT,
    )


@pytest.fixture(scope="session")
def mailer():
    return FakeMailer()


@pytest.fixture(scope="session")
def services(mailer):
    return Services(mailer=mailer, catalogue=FakeGameCatalogue())


@pytest.fixture(scope="session")
async def app(settings, services):
    app = create_app(settings, services)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture(scope="session")
def database(app):
    return app.state.database


@pytest.fixture(scope="session")
async def client(app):
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://palmares.test") as client:
        yield client


@pytest.fixture(scope="session")
def sign_in(client, mailer):
    async def sign_in(display_name=None, email=None):
        account = await sign_in_with_code(client, mailer, email or generate_email())
        if display_name:
            update = {"displayName": display_name}
            (await client.patch("/me", json=update, headers=account.headers)).raise_for_status()
        return account

    return sign_in


@pytest.fixture(scope="session")
def create_client(settings, services):
    """A client of a second application, with other settings, on the same database."""

    @asynccontextmanager
    async def create_client(address="127.0.0.1", **overrides):
        app = create_app(settings.model_copy(update=overrides), services)
        transport = httpx.ASGITransport(app, client=(address, 0))
        async with (
            app.router.lifespan_context(app),
            httpx.AsyncClient(transport=transport, base_url="http://palmares.test") as client,
        ):
            yield client

    return create_client


@pytest.fixture(scope="session")
def execute(database):
    async def execute(statement):
        async with database.engine.begin() as connection:
            return await connection.execute(statement)

    return execute


@pytest.fixture(scope="session")
async def server(settings, tmp_path_factory):
    """The production entry with two workers, on the same database and media as `client`."""
    async with run_server(settings, tmp_path_factory.mktemp("server") / "log") as server:
        yield server


@pytest.fixture
async def owner(client, sign_in):
    return Device(client, await sign_in("Marta"))


@pytest.fixture
async def stranger(client, sign_in):
    return Device(client, await sign_in("Iván"))


@pytest.fixture
async def league(owner):
    return await create_league(owner)


@pytest.fixture
async def member(client, sign_in, league):
    device = Device(client, await sign_in("Leo"))
    await league.add_member(device)
    return device


@pytest.fixture
def server_device(server, owner):
    """The owner's account, talking to `server`."""
    return Device(server.client, owner.account)


@pytest.fixture
def unsaved_season(league):
    championship = build_championship([build_round(0), build_round(1, league.game_id)])
    return Season(league, league.build_change("championship.save", record=championship))


@pytest.fixture
async def draft(owner, unsaved_season):
    await owner.apply(unsaved_season.save)
    return unsaved_season


@pytest.fixture
async def season(owner, draft):
    await owner.apply(draft.build_change("championship.start"))
    return draft
