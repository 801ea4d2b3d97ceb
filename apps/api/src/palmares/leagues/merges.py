"""Claims and merges. Matches are never rewritten: the app's replay follows `merged_into_id`."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from palmares.errors import ConflictError, ErrorCode, NotFoundError
from palmares.leagues.models import LeagueModel, PlayerModel
from palmares.leagues.service import mark_changed
from palmares.matches.models import MatchModel, MatchResultModel


def select_with_merged_ids(condition: ColumnElement[bool]) -> Select[UUID]:
    """Select the ids of the matching players and of all that resolve to them."""
    tree = select(PlayerModel.id, PlayerModel.league_id).where(condition).cte(recursive=True)
    merged_players = select(PlayerModel.id, PlayerModel.league_id).where(
        PlayerModel.league_id == tree.c.league_id, PlayerModel.merged_into_id == tree.c.id
    )
    return select(tree.union(merged_players).c.id)


async def get_mergeable_player(
    session: AsyncSession, league: LeagueModel, player_id: UUID
) -> PlayerModel:
    player = await session.get(PlayerModel, player_id)
    if player is None or player.league_id != league.id:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"player {player_id} is not in the league")
    if player.is_former_member:
        raise ConflictError(ErrorCode.FORMER_MEMBER, f"player {player_id} is a deleted account")
    return player


async def find_shared_match_id(
    session: AsyncSession, first_player_id: UUID, second_player_id: UUID
) -> UUID | None:
    async def build_participant_filter(player_id: UUID) -> ColumnElement[bool]:
        # A query of its own, since the planner cannot estimate the rows of a recursive subquery.
        player_ids = await session.scalars(select_with_merged_ids(PlayerModel.id == player_id))
        return MatchModel.id.in_(
            select(MatchResultModel.match_id).where(MatchResultModel.player_id.in_(player_ids))
        )

    return await session.scalar(
        select(MatchModel.id)
        .where(
            MatchModel.deleted_at.is_(None),
            await build_participant_filter(first_player_id),
            await build_participant_filter(second_player_id),
        )
        .order_by(MatchModel.played_at)
        .limit(1)
    )


async def merge_players(
    session: AsyncSession, league: LeagueModel, guest_id: UUID, target_id: UUID
) -> None:
    guest = await get_mergeable_player(session, league, guest_id)
    target = await get_mergeable_player(session, league, target_id)
    # Refusing a merged target also rules out cycles.
    for player in (guest, target):
        if player.merged_into_id:
            raise ConflictError(ErrorCode.ALREADY_MERGED, f"player {player.id} is already merged")
    if guest.user_id:
        raise ConflictError(ErrorCode.NOT_GUEST, f"player {guest_id} is not a guest")
    if guest is target:
        raise ConflictError(ErrorCode.INVALID_REQUEST, "a player cannot be merged into itself")
    if match_id := await find_shared_match_id(session, guest_id, target_id):
        raise ConflictError(
            ErrorCode.PLAYED_SAME_MATCH, f"both players took part in match {match_id}", match_id
        )
    guest.user_id = target.user_id
    guest.merged_into_id = target.id
    mark_changed(league, guest)


async def unmerge_player(session: AsyncSession, league: LeagueModel, player_id: UUID) -> None:
    player = await get_mergeable_player(session, league, player_id)
    if player.merged_into_id is None:
        raise ConflictError(ErrorCode.NOT_MERGED, f"player {player_id} is not merged")
    player.user_id = None
    player.merged_into_id = None
    mark_changed(league, player)
