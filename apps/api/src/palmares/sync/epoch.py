"""The epoch tells devices that the database was restored, so that their cursors are void."""

from uuid import UUID, uuid4

from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection

from palmares.sync.models import EpochModel

SELECT_EPOCH = select(EpochModel.id)


async def read_epoch(connection: AsyncConnection) -> UUID | None:
    epoch: UUID | None = await connection.scalar(SELECT_EPOCH)
    return epoch


async def replace_epoch(connection: AsyncConnection) -> UUID:
    epoch = uuid4()
    await connection.execute(delete(EpochModel))
    await connection.execute(insert(EpochModel).values(id=epoch))
    return epoch
