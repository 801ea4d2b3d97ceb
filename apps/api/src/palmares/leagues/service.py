"""Locking, versions and permissions that every writer of league records shares."""

import secrets
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from palmares.errors import ConflictError, ErrorCode, ForbiddenError
from palmares.leagues.models import LeagueModel, MembershipModel, PlayerModel
from palmares.models import SyncedModel

# Omits the look-alikes 0, O, 1, I and L.
JOIN_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
JOIN_CODE_LENGTH = 6
MAX_PLAYER_COUNT = 2000


def create_not_member_error(league_id: UUID) -> ForbiddenError:
    return ForbiddenError(ErrorCode.NOT_MEMBER, f"the user is not a member of league {league_id}")


async def lock_leagues(
    session: AsyncSession, condition: ColumnElement[bool]
) -> Sequence[LeagueModel]:
    """Lock the rows until the transaction ends, so that each league's versions commit in order.

    To avoid deadlocks, every writer locks leagues in id order, and after any user row.
    """
    leagues = await session.scalars(
        select(LeagueModel)
        .where(condition)
        .order_by(LeagueModel.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return leagues.all()


async def lock_league(session: AsyncSession, league_id: UUID) -> LeagueModel:
    """An unknown league raises `not_member`, as a foreign one does."""
    leagues = await lock_leagues(session, LeagueModel.id == league_id)
    if not leagues:
        raise create_not_member_error(league_id)
    return leagues[0]


def increment_version(league: LeagueModel) -> int:
    """Return the version for the next written record. The caller holds the league's lock."""
    league.latest_version += 1
    return league.latest_version


def mark_changed(league: LeagueModel, record: SyncedModel) -> None:
    record.version = increment_version(league)


async def require_membership(
    session: AsyncSession, league_id: UUID, user_id: UUID
) -> MembershipModel:
    membership = await session.get(MembershipModel, {"user_id": user_id, "league_id": league_id})
    if membership is None:
        raise create_not_member_error(league_id)
    return membership


def require_owner(league: LeagueModel, user_id: UUID) -> None:
    if league.owner_id != user_id:
        raise ForbiddenError(ErrorCode.NOT_OWNER, f"the user does not own league {league.id}")


async def require_player_capacity(session: AsyncSession | AsyncConnection, league_id: UUID) -> None:
    result = await session.execute(select(func.count()).where(PlayerModel.league_id == league_id))
    if result.scalar_one() >= MAX_PLAYER_COUNT:
        raise ConflictError(
            ErrorCode.PLAYER_LIMIT, f"a league holds at most {MAX_PLAYER_COUNT} players"
        )


def normalize_join_code(code: str) -> str:
    return "".join(code.split()).upper()


async def generate_join_code(session: AsyncSession) -> str:
    while True:
        code = "".join(secrets.choice(JOIN_CODE_ALPHABET) for _ in range(JOIN_CODE_LENGTH))
        if not await session.scalar(select(exists().where(LeagueModel.join_code == code))):
            return code
