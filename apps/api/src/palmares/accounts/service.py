from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from palmares.auth.models import UserModel
from palmares.errors import ErrorCode, UnauthorizedError
from palmares.events.publisher import notify_league_changed
from palmares.leagues.members import copy_profile
from palmares.leagues.models import LeagueModel, MembershipModel, PlayerModel
from palmares.leagues.service import lock_leagues


def require_user(user: UserModel | None) -> UserModel:
    """The account may have been deleted since the request's token was checked."""
    if user is None:
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "the account is deleted")
    return user


async def lock_user(session: AsyncSession, user_id: UUID) -> UserModel:
    """Orders one user's writes, so that no player keeps a changed or deleted name."""
    return require_user(await session.get(UserModel, user_id, with_for_update={"key_share": True}))


async def update_member_players(session: AsyncSession, user: UserModel) -> None:
    """Copy the user's name and avatar to their player in each of their leagues."""
    is_own_membership = MembershipModel.user_id == user.id
    league_ids = select(MembershipModel.league_id).where(is_own_membership)
    leagues = await lock_leagues(session, LeagueModel.id.in_(league_ids))
    leagues_by_id = {league.id: league for league in leagues}
    players = await session.scalars(
        select(PlayerModel)
        .join(MembershipModel, MembershipModel.player_id == PlayerModel.id)
        .where(is_own_membership, PlayerModel.league_id.in_(leagues_by_id))
    )
    for player in players:
        copy_profile(leagues_by_id[player.league_id], player, user)
    await notify_league_changed(session, *leagues_by_id)
