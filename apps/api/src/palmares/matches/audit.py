"""Match revisions: who edited, deleted or restored a match, and the versions that lost."""

from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from palmares.matches.models import MatchRevisionModel
from palmares.matches.schemas import MatchFields, MatchRevision, RevisionAction
from palmares.sync.context import ChangeContext

AUDIT_RETENTION = timedelta(days=30)
MAX_REVISION_COUNT = 500


def create_snapshot(match: MatchFields) -> dict[str, Any]:
    return match.model_dump(mode="json", by_alias=True, include=set(MatchFields.model_fields))


async def record_revision(
    context: ChangeContext, action: RevisionAction, replaced: MatchFields, resulting: MatchFields
) -> None:
    await context.connection.execute(
        insert(MatchRevisionModel),
        {
            "league_id": context.league.id,
            "match_id": resulting.id,
            "action": action,
            "user_id": context.user_id,
            "created_at": datetime.now(UTC),
            "replaced_version": create_snapshot(replaced),
            "resulting_version": create_snapshot(resulting),
        },
    )


async def read_revisions(
    session: AsyncSession, league_id: UUID, match_id: UUID | None
) -> list[MatchRevision]:
    """Return the newest unexpired revisions of a league, or of one of its matches."""
    statement = (
        select(MatchRevisionModel)
        .where(MatchRevisionModel.league_id == league_id)
        .where(MatchRevisionModel.created_at > datetime.now(UTC) - AUDIT_RETENTION)
        .order_by(MatchRevisionModel.created_at.desc())
        .limit(MAX_REVISION_COUNT)
    )
    if match_id is not None:
        statement = statement.where(MatchRevisionModel.match_id == match_id)
    revisions = await session.scalars(statement)
    return [MatchRevision.model_validate(revision, from_attributes=True) for revision in revisions]
