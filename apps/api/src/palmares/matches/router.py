from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from palmares.auth.dependencies import CurrentUser
from palmares.database import SnapshotSession
from palmares.leagues.service import require_membership
from palmares.matches.audit import read_revisions
from palmares.matches.schemas import MatchRevision

router = APIRouter()


@router.get("/leagues/{league_id}/audit")
async def list_revisions(
    league_id: UUID,
    user: CurrentUser,
    session: SnapshotSession,
    match_id: Annotated[UUID | None, Query(alias="matchId")] = None,
) -> list[MatchRevision]:
    await require_membership(session, league_id, user.id)
    return await read_revisions(session, league_id, match_id)
