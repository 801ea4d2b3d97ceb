"""Locking, versions and permissions that every writer of league records shares."""

import secrets
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from palmares.errors import ErrorCode, ForbiddenError
from palmares.leagues.models import LeagueModel, MembershipModel

# Omits the look-alikes 0, O, 1, I and L.
JOIN_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
JOIN_CODE_LENGTH = 6


def create_not_member_error(league_id: UUID) -> ForbiddenError:
    return ForbiddenError(ErrorCode.NOT_MEMBER, f"the user is not a member of league {league_id}")


async def lock_league(session: AsyncSession, league_id: UUID) -> LeagueModel:
    """Lock the league's row until the transaction ends, so that versions commit in order.

    An unknown league raises `not_member`, as a foreign one does. A deleted league has no
    memberships. Lock several leagues in id order to avoid deadlocks.
    """
    league = await session.scalar(
        select(LeagueModel)
        .where(LeagueModel.id == league_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if league is None:
        raise create_not_member_error(league_id)
    return league


def increment_version(league: LeagueModel) -> int:
    """Return the version for the next written record. The caller holds the league's lock."""
    league.latest_version += 1
    return league.latest_version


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


async def generate_join_code(session: AsyncSession) -> str:
    while True:
        code = "".join(secrets.choice(JOIN_CODE_ALPHABET) for _ in range(JOIN_CODE_LENGTH))
        if not await session.scalar(select(exists().where(LeagueModel.join_code == code))):
            return code
