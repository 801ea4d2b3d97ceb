from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from palmares.accounts.service import lock_user
from palmares.auth.models import SessionModel
from palmares.auth.sessions import revoke_sessions
from palmares.events.publisher import notify_league_changed
from palmares.leagues.members import delete_leagues
from palmares.leagues.merges import select_with_merged_ids
from palmares.leagues.models import LeagueModel, MembershipModel, PlayerModel
from palmares.leagues.service import increment_version, lock_leagues, mark_changed
from palmares.matches.models import MatchModel

FORMER_MEMBER_NAME = "Former member"


async def delete_account(session: AsyncSession, user_id: UUID) -> None:
    """The avatar's file loses its last reference, and the media cleanup job removes it."""
    user = await lock_user(session, user_id)
    # Includes leagues that the user has left and deleted ones, which still hold their name.
    league_ids = select(PlayerModel.league_id).where(PlayerModel.user_id == user_id)
    leagues = await lock_leagues(session, LeagueModel.id.in_(league_ids))

    await session.execute(delete(MembershipModel).where(MembershipModel.user_id == user_id))
    await reassign_ownership(session, [league for league in leagues if league.owner_id == user_id])
    await anonymize_records(session, leagues, user_id)
    await notify_league_changed(session, *(league.id for league in leagues))
    await revoke_sessions(session, SessionModel.user_id == user_id)
    await session.delete(user)


async def reassign_ownership(session: AsyncSession, leagues: Sequence[LeagueModel]) -> None:
    memberships = await session.scalars(
        select(MembershipModel)
        .where(MembershipModel.league_id.in_(league.id for league in leagues))
        .order_by(MembershipModel.joined_at)
    )
    earliest_member_ids: dict[UUID, UUID] = {}
    for membership in memberships:
        earliest_member_ids.setdefault(membership.league_id, membership.user_id)

    for league in leagues:
        league.owner_id = earliest_member_ids.get(league.id)
        mark_changed(league, league)
    await delete_leagues(session, [league for league in leagues if league.owner_id is None])


async def anonymize_records(
    session: AsyncSession, leagues: Sequence[LeagueModel], user_id: UUID
) -> None:
    for league in leagues:
        increment_version(league)
    await session.flush()

    # Guests that were merged into the user's player carry a form of their name too.
    await session.execute(
        update(PlayerModel)
        .where(
            PlayerModel.id.in_(select_with_merged_ids(PlayerModel.user_id == user_id)),
            PlayerModel.league_id == LeagueModel.id,
        )
        .values(
            user_id=None,
            name=FORMER_MEMBER_NAME,
            avatar_url=None,
            is_former_member=True,
            version=LeagueModel.latest_version,
        )
        .execution_options(synchronize_session=False)
    )
    await session.execute(
        update(MatchModel)
        .where(MatchModel.logged_by == user_id, MatchModel.league_id == LeagueModel.id)
        .values(logged_by=None, version=LeagueModel.latest_version)
        .execution_options(synchronize_session=False)
    )
