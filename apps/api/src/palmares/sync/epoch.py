"""The epoch tells devices that the database was restored, so that their cursors are void."""

from uuid import UUID, uuid4

import psycopg
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from palmares.sync.models import EpochModel

SELECT_EPOCH = select(EpochModel.id)


async def read_epoch(connection: AsyncConnection) -> UUID | None:
    epoch: UUID | None = await connection.scalar(SELECT_EPOCH)
    return epoch


def replace_epoch(connection: psycopg.Connection) -> UUID:
    epoch = uuid4()
    with connection.transaction():
        connection.execute("LOCK TABLE epochs IN EXCLUSIVE MODE")
        connection.execute("DELETE FROM epochs")
        connection.execute("INSERT INTO epochs VALUES (%s)", [epoch])
    return epoch
