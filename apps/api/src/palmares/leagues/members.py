"""Joining, leaving, ownership and deletion. Callers hold the league's lock."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from palmares.auth.models import UserModel
from palmares.errors import ConflictError, ErrorCode, NotFoundError
from palmares.leagues.models import LeagueModel, MembershipModel, PlayerModel
from palmares.leagues.service import mark_changed, require_player_capacity

# Shown until the user chooses a display name. An email is never shown to other members.
DEFAULT_PLAYER_NAMES = {"en": "Player", "es": "Jugador"}


def copy_profile(league: LeagueModel, player: PlayerModel, user: UserModel) -> None:
    player.name = user.display_name or player.name
    player.avatar_url = user.avatar_url
    mark_changed(league, player)


async def add_member(session: AsyncSession, league: LeagueModel, user: UserModel) -> UUID:
    """Return the user's player id. A returning member gets their archived player back."""
    membership = await session.get(MembershipModel, {"user_id": user.id, "league_id": league.id})
    if membership:
        return membership.player_id

    now = datetime.now(UTC)
    player = await session.scalar(
        select(PlayerModel).filter_by(league_id=league.id, user_id=user.id, merged_into_id=None)
    )
    if player is None:
        await require_player_capacity(session, league.id)
        player = PlayerModel(
            id=uuid4(),
            league_id=league.id,
            user_id=user.id,
            name=DEFAULT_PLAYER_NAMES[user.locale],
            created_at=now,
            updated_at=now,
        )
        session.add(player)
    player.archived_at = None
    copy_profile(league, player, user)
    await session.flush()
    session.add(
        MembershipModel(user_id=user.id, league_id=league.id, player_id=player.id, joined_at=now)
    )
    return player.id


async def get_player_membership(
    session: AsyncSession, league_id: UUID, player_id: UUID
) -> MembershipModel:
    membership = await session.scalar(
        select(MembershipModel).filter_by(league_id=league_id, player_id=player_id)
    )
    if membership is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"player {player_id} is not a current member")
    return membership


async def end_membership(
    session: AsyncSession, league: LeagueModel, membership: MembershipModel
) -> None:
    if membership.user_id == league.owner_id:
        raise ConflictError(
            ErrorCode.OWNER_CANNOT_LEAVE, "the owner must transfer or delete the league first"
        )
    player = await session.get_one(PlayerModel, membership.player_id)
    player.archived_at = datetime.now(UTC)
    player.avatar_url = None
    mark_changed(league, player)
    await session.delete(membership)


async def delete_leagues(session: AsyncSession, leagues: Sequence[LeagueModel]) -> None:
    """The rows stay, so that offline devices learn of the deletion. A job removes the photos."""
    for league in leagues:
        league.deleted_at = datetime.now(UTC)
        league.join_code = None
        mark_changed(league, league)
    league_ids = [league.id for league in leagues]
    await session.execute(delete(MembershipModel).where(MembershipModel.league_id.in_(league_ids)))
