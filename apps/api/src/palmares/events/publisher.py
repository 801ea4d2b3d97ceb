"""Publishes events to every worker. PostgreSQL delivers them on commit and never on rollback."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from palmares.events.schemas import Event, LeagueChanged, SessionRevoked

CHANNEL = "palmares_events"


async def publish_event(session: AsyncSession, event: Event) -> None:
    await session.execute(select(func.pg_notify(CHANNEL, event.model_dump_json())))


async def notify_league_changed(session: AsyncSession, league_id: UUID) -> None:
    await publish_event(session, LeagueChanged(league_id=league_id))


async def notify_session_revoked(session: AsyncSession, session_id: UUID) -> None:
    await publish_event(session, SessionRevoked(session_id=session_id))
