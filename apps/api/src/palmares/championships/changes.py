"""Push handlers for championships and rounds. Only the league's owner may make these changes."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from palmares.championships.models import FinalStandingModel, RoundModel
from palmares.championships.schemas import Championship, ChampionshipFields, RoundFields
from palmares.errors import ApiError, ErrorCode
from palmares.leagues.service import require_owner
from palmares.matches.models import MatchModel
from palmares.sync.changes import (
    ChampionshipFinishChange,
    ChampionshipSaveChange,
    ChampionshipStatusChange,
    RoundStatusChange,
)
from palmares.sync.context import APPLIED, ChangeContext, Outcome, clamp_to_now, is_superseded
from palmares.sync.tables import CHAMPIONSHIPS


def require_unfinished(championship: Championship) -> None:
    if championship.status == "finished":
        raise ApiError(ErrorCode.SEASON_FINISHED, f"championship {championship.id} is finished")


async def require_active_championship(
    context: ChangeContext, championship_id: UUID
) -> Championship:
    championship = await context.require_record(CHAMPIONSHIPS, championship_id)
    require_unfinished(championship)
    if championship.status != "active" or championship.deleted_at is not None:
        message = f"championship {championship_id} is a draft or is deleted"
        raise ApiError(ErrorCode.CHAMPIONSHIP_NOT_ACTIVE, message)
    return championship


def validate_rounds(championship: ChampionshipFields) -> None:
    rounds = championship.rounds
    if len({round_.id for round_ in rounds}) < len(rounds):
        raise ApiError(ErrorCode.INVALID_RECORD, "rounds must have distinct ids")
    if len({round_.index for round_ in rounds}) < len(rounds):
        raise ApiError(ErrorCode.INVALID_RECORD, "rounds must have distinct indexes")


async def save_championship(context: ChangeContext, change: ChampionshipSaveChange) -> Outcome:
    require_owner(context.league, context.user_id)
    championship = change.record
    validate_rounds(championship)
    values = championship.model_dump(exclude={"rounds"})
    stored = await context.find_record(CHAMPIONSHIPS, championship.id)
    if stored is None:
        await context.insert_record(CHAMPIONSHIPS, change, values)
        await replace_rounds(context, championship)
        return APPLIED
    require_unfinished(stored)
    if not is_superseded(change, stored):
        await release_matches(context, stored, championship.rounds)
        await replace_rounds(context, championship)
    return await context.overwrite_record(CHAMPIONSHIPS, change, stored, values)


async def release_matches(
    context: ChangeContext, stored: Championship, kept_rounds: list[RoundFields]
) -> None:
    """Unlink the deleted matches that `kept_rounds` would not take. Any other is a rejection."""
    rounds_by_id = {round_.id: round_ for round_ in kept_rounds}
    stored_round_ids = {round_.id for round_ in stored.rounds}
    matches = await context.connection.execute(
        select(MatchModel.id, MatchModel.round_id, MatchModel.game_id, MatchModel.deleted_at).where(
            MatchModel.round_id.in_(stored_round_ids)
        )
    )
    unlinked_match_ids = []
    for match in matches:
        round_ = rounds_by_id.get(match.round_id)
        if round_ is None or round_.game_id not in (None, match.game_id):
            if match.deleted_at is None:
                message = f"round {match.round_id} holds match {match.id}"
                raise ApiError(ErrorCode.ROUND_HAS_MATCHES, message)
            unlinked_match_ids.append(match.id)
    await context.connection.execute(
        update(MatchModel)
        .where(MatchModel.id.in_(unlinked_match_ids))
        .values(round_id=None, version=context.version)
    )


async def replace_rounds(context: ChangeContext, championship: ChampionshipFields) -> None:
    """Delete, insert and update rounds to match `championship`. A kept round keeps its status."""
    await context.connection.execute(
        delete(RoundModel).where(
            RoundModel.championship_id == championship.id,
            RoundModel.id.not_in([round_.id for round_ in championship.rounds]),
        )
    )
    parent_ids = {"league_id": context.league.id, "championship_id": championship.id}
    statement = insert(RoundModel).values(
        [round_.model_dump() | parent_ids for round_ in championship.rounds]
    )
    written_ids = await context.connection.scalars(
        statement.on_conflict_do_update(
            index_elements=[RoundModel.id],
            set_={name: statement.excluded[name] for name in ("index", "name", "game_id")},
            where=RoundModel.championship_id == championship.id,
        ).returning(RoundModel.id)
    )
    if len(written_ids.all()) < len(championship.rounds):
        raise ApiError(ErrorCode.INVALID_RECORD, "a round id belongs to another championship")


async def set_championship_status(
    context: ChangeContext, change: ChampionshipStatusChange
) -> Outcome:
    require_owner(context.league, context.user_id)
    championship = await context.require_record(CHAMPIONSHIPS, change.championship_id)
    require_unfinished(championship)
    if change.type == "championship.delete":
        await release_matches(context, championship, kept_rounds=[])
        deleted_at = championship.deleted_at or datetime.now(UTC)
        await context.update_record(CHAMPIONSHIPS, championship.id, {"deleted_at": deleted_at})
    elif championship.status == "draft" and championship.deleted_at is None:
        await context.update_record(CHAMPIONSHIPS, championship.id, {"status": "active"})
    else:
        message = f"championship {championship.id} is already started or is deleted"
        raise ApiError(ErrorCode.CHAMPIONSHIP_NOT_DRAFT, message)
    return APPLIED


async def set_round_status(context: ChangeContext, change: RoundStatusChange) -> Outcome:
    require_owner(context.league, context.user_id)
    championship = await require_active_championship(context, change.championship_id)
    if all(round_.id != change.round_id for round_ in championship.rounds):
        message = f"championship {championship.id} has no round {change.round_id}"
        raise ApiError(ErrorCode.UNKNOWN_REFERENCE, message)
    status = "open" if change.type == "round.open" else "closed"
    await context.connection.execute(
        update(RoundModel).filter_by(id=change.round_id).values(status=status)
    )
    await context.update_record(CHAMPIONSHIPS, championship.id, {})
    return APPLIED


async def finish_championship(context: ChangeContext, change: ChampionshipFinishChange) -> Outcome:
    require_owner(context.league, context.user_id)
    championship = await require_active_championship(context, change.championship_id)
    round_ids = [round_.id for round_ in championship.rounds]
    stored_matches = await context.connection.execute(
        select(MatchModel.id, MatchModel.last_change_id).where(
            MatchModel.round_id.in_(round_ids), MatchModel.deleted_at.is_(None)
        )
    )
    counted_matches = {(match.match_id, match.last_change_id) for match in change.counted_matches}
    if counted_matches != {tuple(match) for match in stored_matches}:
        message = f"countedMatches differs from the matches of championship {championship.id}"
        raise ApiError(ErrorCode.STANDINGS_OUTDATED, message)

    parent_ids = {"league_id": context.league.id, "championship_id": championship.id}
    standings = [
        standing.model_dump() | parent_ids | {"index": index}
        for index, standing in enumerate(change.final_standings)
    ]
    if standings:
        await context.connection.execute(insert(FinalStandingModel), standings)
    values = {"status": "finished", "finished_at": clamp_to_now(change.finished_at)}
    await context.update_record(CHAMPIONSHIPS, championship.id, values)
    return APPLIED
