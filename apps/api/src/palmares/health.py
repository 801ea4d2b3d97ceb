from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from palmares.database import DatabaseSession
from palmares.schemas import Schema

router = APIRouter()


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: DatabaseSession) -> Health:
    await session.execute(select(1))
    return Health(status="ok")
