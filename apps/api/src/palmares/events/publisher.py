"""Publishes events to every worker. PostgreSQL delivers them on commit and never on rollback."""

from uuid import UUID

from sqlalchemy import ColumnElement, Text, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from palmares.auth.models import SessionModel
from palmares.leagues.models import MembershipModel

CHANNEL = "palmares_events"


def build_notification(**fields: object) -> ColumnElement[None]:
    payload = func.json_build_object(*(part for field in fields.items() for part in field))
    return func.pg_notify(CHANNEL, payload.cast(Text))


async def notify_league_changed(session: AsyncSession, *league_ids: UUID) -> None:
    """Notify the current members, so call it before deleting a membership and after adding one."""
    notification = build_notification(
        type="leagueChanged", user_id=MembershipModel.user_id, league_id=MembershipModel.league_id
    )
    await session.execute(select(notification).where(MembershipModel.league_id.in_(league_ids)))


async def notify_sessions_revoked(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    notification = build_notification(
        type="sessionRevoked", user_id=SessionModel.user_id, session_id=SessionModel.id
    )
    await session.execute(select(notification).where(condition))
