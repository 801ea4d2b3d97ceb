from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine
from starlette.requests import HTTPConnection

from palmares.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10


def get_sqlalchemy_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


class Database:
    """The connection pool and its session factories.

    A request must hold at most one connection at a time: requests that each wait for a second
    one would exhaust the pool and deadlock.
    """

    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = create_async_engine(
            get_sqlalchemy_url(settings.database_url),
            pool_size=settings.database_pool_size,
            max_overflow=0,
            pool_timeout=POOL_TIMEOUT_SECONDS,
            pool_pre_ping=True,
            # Keeps emails, names and notes out of exception messages, and so out of the logs.
            hide_parameters=True,
            connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        )
        self.autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)
        self.create_snapshot_session = async_sessionmaker(
            self.engine.execution_options(isolation_level="REPEATABLE READ")
        )


async def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


AppDatabase = Annotated[Database, Depends(get_database)]


async def open_transaction(database: AppDatabase) -> AsyncIterator[AsyncSession]:
    async with database.create_session.begin() as session:
        yield session


async def open_snapshot(database: AppDatabase) -> AsyncIterator[AsyncSession]:
    # Commits, although it only reads: on a rollback psycopg drops its prepared statements.
    async with database.create_snapshot_session.begin() as session:
        yield session


# scope="function" commits before the response is sent. The default would acknowledge a write
# that is not yet durable.
DatabaseSession = Annotated[AsyncSession, Depends(open_transaction, scope="function")]
SnapshotSession = Annotated[AsyncSession, Depends(open_snapshot, scope="function")]
