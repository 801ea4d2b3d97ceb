from typing import Any

from sqlalchemy import Executable
from sqlalchemy.ext.asyncio import AsyncConnection

Values = dict[str, Any]


async def read_rows(
    connection: AsyncConnection, statement: Executable, parameters: Values
) -> list[Values]:
    """Return plain dicts, which Pydantic validates much faster than SQLAlchemy's row mappings."""
    result = await connection.execute(statement, parameters)
    names = tuple(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]
