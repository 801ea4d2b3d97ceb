"""Push handlers for games and matches."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, func, insert, select

from palmares.championships.rounds import get_round_warning_code, require_unfinished_season
from palmares.errors import ApiError, ErrorCode
from palmares.leagues.models import LeagueModel, PlayerModel
from palmares.matches.audit import create_snapshot, record_revision
from palmares.matches.models import MatchModel, MatchResultModel
from palmares.matches.schemas import Match, MatchFields
from palmares.matches.validation import validate_match
from palmares.sync.changes import GameSaveChange, MatchSaveChange, MatchStatusChange
from palmares.sync.context import (
    APPLIED,
    CONFLICT,
    ChangeContext,
    Outcome,
    get_save_values,
    is_conflict,
    is_superseded,
)
from palmares.sync.tables import GAMES, MATCHES, build_id_filter

MAX_MATCH_COUNT = 50_000

COUNT_MATCHES = select(func.count()).where(MatchModel.league_id == bindparam("league_id"))
SELECT_MERGE_TARGETS = select(PlayerModel.id, PlayerModel.merged_into_id).where(
    build_id_filter(PlayerModel.id, PlayerModel.league_id)
)


async def save_game(context: ChangeContext, change: GameSaveChange) -> Outcome:
    stored = await context.find_record(GAMES, change.record.id)
    if stored is None:
        await context.insert_record(GAMES, change, change.record.model_dump())
        return APPLIED
    # A game's id is derived from its identity, so two devices may both create it.
    if change.base_change_id is None:
        return APPLIED
    return await context.overwrite_record(GAMES, change, stored, change.record.model_dump())


def require_logger_or_owner(league: LeagueModel, match: Match | MatchModel, user_id: UUID) -> None:
    if user_id not in (match.logged_by, league.owner_id):
        message = f"the user neither logged match {match.id} nor owns its league"
        raise ApiError(ErrorCode.NOT_LOGGER_OR_OWNER, message)


async def require_editable_match(context: ChangeContext, match: Match) -> None:
    require_logger_or_owner(context.league, match, context.user_id)
    await require_unfinished_season(context, match)


async def require_distinct_participants(context: ChangeContext, match: MatchFields) -> None:
    """Check that the participants are in the league, and that no two are merged into one."""
    player_ids = [result.player_id for result in match.results]
    visited_ids = set(player_ids)
    while player_ids:
        parameters = {"league_id": context.league.id, "ids": player_ids}
        rows = (await context.connection.execute(SELECT_MERGE_TARGETS, parameters)).all()
        if len(rows) < len(player_ids):
            raise ApiError(ErrorCode.UNKNOWN_REFERENCE, f"match {match.id} has an unknown player")
        player_ids = [row.merged_into_id for row in rows if row.merged_into_id is not None]
        for player_id in player_ids:
            if player_id in visited_ids:
                message = f"two participants resolve to player {player_id}"
                raise ApiError(ErrorCode.DUPLICATE_PLAYER, message)
            visited_ids.add(player_id)


async def insert_results(context: ChangeContext, match: MatchFields) -> None:
    rows = [
        result.model_dump() | {"index": index, "league_id": context.league.id}
        for index, result in enumerate(match.results)
    ]
    await context.connection.execute(insert(MatchResultModel), rows)


async def save_match(context: ChangeContext, change: MatchSaveChange) -> Outcome:
    match = change.record
    validate_match(match, datetime.now(UTC))
    stored = await context.find_record(MATCHES, match.id)
    if stored is not None:
        await require_editable_match(context, stored)
    await require_distinct_participants(context, match)
    warning_code = await get_round_warning_code(context, match, stored.round_id if stored else None)
    if warning_code is not None:
        match = match.model_copy(update={"round_id": None})
    if stored is not None:
        return await edit_match(context, change, stored, match, warning_code)
    await create_match(context, change, match)
    return Outcome("applied", warning_code)


async def create_match(context: ChangeContext, change: MatchSaveChange, match: MatchFields) -> None:
    if context.match_count is None:
        result = await context.connection.execute(COUNT_MATCHES, {"league_id": context.league.id})
        context.match_count = result.scalar_one()
    if context.match_count >= MAX_MATCH_COUNT:
        raise ApiError(ErrorCode.MATCH_LIMIT, f"a league holds at most {MAX_MATCH_COUNT} matches")
    values = match.model_dump(exclude={"results"}) | {"logged_by": context.user_id}
    await context.insert_record(MATCHES, change, values)
    await insert_results(context, match)
    context.match_count += 1


async def edit_match(
    context: ChangeContext,
    change: MatchSaveChange,
    stored: Match,
    match: MatchFields,
    warning_code: ErrorCode | None,
) -> Outcome:
    # Two devices that saved the same content have nothing to resolve.
    if create_snapshot(match) == create_snapshot(stored):
        values = get_save_values(change)
        values["updated_at"] = max(values["updated_at"], stored.updated_at)
        await context.update_record(MATCHES, match.id, values)
        return Outcome("applied", warning_code)

    if is_superseded(change, stored):
        # No foreign key checks the version that goes only to the audit.
        await context.require_record(GAMES, match.game_id)
        await context.update_record(MATCHES, match.id, {"has_conflict": True})
        await record_revision(context, "conflict", replaced=match, resulting=stored)
        return CONFLICT

    has_conflict = is_conflict(change, stored)
    values = match.model_dump(exclude={"results"}) | get_save_values(change)
    values["has_conflict"] = stored.has_conflict or has_conflict
    await context.update_record(MATCHES, match.id, values)
    await context.connection.execute(delete(MatchResultModel).filter_by(match_id=match.id))
    await insert_results(context, match)
    await record_revision(context, "conflict" if has_conflict else "edit", stored, match)
    return Outcome("conflict" if has_conflict else "applied", warning_code)


async def set_match_status(context: ChangeContext, change: MatchStatusChange) -> Outcome:
    match = await context.require_record(MATCHES, change.match_id)
    if change.type == "match.dismissConflict":
        # Allowed in a finished season, where the banner could otherwise never be closed.
        require_logger_or_owner(context.league, match, context.user_id)
        await context.update_record(MATCHES, match.id, {"has_conflict": False})
        return APPLIED

    await require_editable_match(context, match)
    if change.type == "match.delete" and match.deleted_at is None:
        await context.update_record(MATCHES, match.id, {"deleted_at": datetime.now(UTC)})
        await record_revision(context, "delete", match, match)
    elif change.type == "match.restore" and match.deleted_at is not None:
        # Two participants may have been merged since the deletion.
        await require_distinct_participants(context, match)
        await context.update_record(MATCHES, match.id, {"deleted_at": None})
        await record_revision(context, "restore", match, match)
    return APPLIED
