"""Push handlers for leagues and players."""

from datetime import UTC, datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from palmares.auth.models import UserModel
from palmares.errors import ApiError, ErrorCode
from palmares.leagues.models import LeagueModel, MembershipModel, PlayerModel
from palmares.leagues.schemas import Player
from palmares.leagues.service import generate_join_code, require_owner, require_player_capacity
from palmares.sync.changes import (
    LeagueCreateChange,
    LeagueSaveChange,
    PlayerSaveChange,
    PlayerStatusChange,
)
from palmares.sync.context import APPLIED, ChangeContext, Outcome, get_save_values
from palmares.sync.tables import LEAGUES, PLAYERS


def require_matching_league_id(change: LeagueCreateChange | LeagueSaveChange) -> None:
    if change.record.id != change.league_id:
        message = f"record.id must equal leagueId {change.league_id}, got {change.record.id}"
        raise ApiError(ErrorCode.INVALID_RECORD, message)


async def create_league_if_missing(
    session: AsyncSession, user: UserModel, change: LeagueCreateChange
) -> None:
    """Insert the league, its owner's player and the membership, unless the league exists.

    There is no row to lock yet. A concurrent duplicate waits on the primary key instead.
    """
    require_matching_league_id(change)
    columns = {"version": 1, **get_save_values(change)}
    league_id = await session.scalar(
        insert(LeagueModel)
        .values(change.record.model_dump() | columns)
        .values(owner_id=user.id, join_code=await generate_join_code(session), latest_version=1)
        .on_conflict_do_nothing(index_elements=[LeagueModel.id])
        .returning(LeagueModel.id)
    )
    if league_id is None:
        return
    player = change.owner_player
    await session.execute(
        insert(PlayerModel).values(
            id=player.id,
            league_id=league_id,
            user_id=user.id,
            name=user.display_name or player.name,
            avatar_url=user.avatar_url,
            created_at=player.created_at,
            **columns,
        )
    )
    await session.execute(
        insert(MembershipModel).values(
            user_id=user.id, league_id=league_id, player_id=player.id, joined_at=datetime.now(UTC)
        )
    )


async def confirm_league(context: ChangeContext, change: LeagueCreateChange) -> Outcome:
    """`create_league_if_missing` has already run, because a context needs a locked league."""
    require_matching_league_id(change)
    return APPLIED


async def save_league(context: ChangeContext, change: LeagueSaveChange) -> Outcome:
    require_owner(context.league, context.user_id)
    require_matching_league_id(change)
    stored = await context.require_record(LEAGUES, change.league_id)
    return await context.overwrite_record(LEAGUES, change, stored, change.record.model_dump())


def require_guest(player: Player) -> None:
    if player.user_id is not None:
        raise ApiError(ErrorCode.NOT_GUEST, f"player {player.id} has an account")


async def save_player(context: ChangeContext, change: PlayerSaveChange) -> Outcome:
    stored = await context.find_record(PLAYERS, change.record.id)
    if stored is None:
        await require_player_capacity(context.connection, context.league.id)
        await context.insert_record(PLAYERS, change, change.record.model_dump())
        return APPLIED
    # Imported players have deterministic ids, so a second creation is expected.
    if change.base_change_id is None:
        return APPLIED
    require_owner(context.league, context.user_id)
    require_guest(stored)
    if stored.is_former_member:
        raise ApiError(ErrorCode.FORMER_MEMBER, f"player {stored.id} is a former member")
    return await context.overwrite_record(PLAYERS, change, stored, change.record.model_dump())


async def set_player_status(context: ChangeContext, change: PlayerStatusChange) -> Outcome:
    require_owner(context.league, context.user_id)
    player = await context.require_record(PLAYERS, change.player_id)
    require_guest(player)
    archived_at = player.archived_at or datetime.now(UTC)
    values = {"archived_at": archived_at if change.type == "player.archive" else None}
    await context.update_record(PLAYERS, player.id, values)
    return APPLIED
