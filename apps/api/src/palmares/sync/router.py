from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from palmares.auth.dependencies import CurrentUser
from palmares.database import DatabaseSession, SnapshotSession
from palmares.sync.cursor import decode_cursor
from palmares.sync.pull import read_changes
from palmares.sync.push import apply_changes
from palmares.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync")


@router.post("/push")
async def push_changes(
    request: PushRequest, user: CurrentUser, session: DatabaseSession
) -> PushResponse:
    return await apply_changes(session, user.id, request.changes)


@router.get("/pull")
async def pull_records(
    user: CurrentUser,
    session: SnapshotSession,
    held_league_ids: Annotated[
        list[UUID],
        Query(
            alias="leagueId",
            default_factory=list,
            description="Reports this league's removal even if `since` does not hold it.",
        ),
    ],
    since: str | None = None,
) -> PullResponse:
    cursor = decode_cursor(since) if since else None
    return await read_changes(await session.connection(), user.id, cursor, held_league_ids)
