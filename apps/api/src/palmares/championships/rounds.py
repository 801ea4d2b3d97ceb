"""Which matches a round takes."""

from uuid import UUID

from sqlalchemy import Row, bindparam, select

from palmares.championships.models import ChampionshipModel, RoundModel
from palmares.errors import ApiError, ErrorCode
from palmares.matches.schemas import MatchFields
from palmares.sync.context import ChangeContext

SELECT_ROUND = (
    select(RoundModel.game_id, RoundModel.status, ChampionshipModel.status.label("parent_status"))
    .join(ChampionshipModel)
    .where(RoundModel.league_id == bindparam("league_id"), RoundModel.id == bindparam("round_id"))
    .where(ChampionshipModel.deleted_at.is_(None))
)


async def find_round(context: ChangeContext, round_id: UUID) -> Row[UUID | None, str, str] | None:
    parameters = {"league_id": context.league.id, "round_id": round_id}
    return (await context.connection.execute(SELECT_ROUND, parameters)).one_or_none()


async def require_unfinished_season(context: ChangeContext, match: MatchFields) -> None:
    if match.round_id is None:
        return
    round_row = await find_round(context, match.round_id)
    if round_row is not None and round_row.parent_status == "finished":
        raise ApiError(ErrorCode.SEASON_FINISHED, f"match {match.id} is in a finished season")


async def get_round_warning_code(
    context: ChangeContext, match: MatchFields, previous_round_id: UUID | None
) -> ErrorCode | None:
    """Return why `match` must be saved without its round, or None if it keeps it.

    A round can close or disappear while the logger is offline, which must not cost the match.
    The wrong game is a rejection instead, because either field may be the mistake.
    """
    if match.round_id is None:
        return None
    round_row = await find_round(context, match.round_id)
    if round_row is None:
        return ErrorCode.UNKNOWN_REFERENCE
    if round_row.parent_status == "finished":
        return ErrorCode.SEASON_FINISHED
    if round_row.parent_status == "draft":
        return ErrorCode.CHAMPIONSHIP_NOT_ACTIVE
    if round_row.status == "closed" and match.round_id != previous_round_id:
        return ErrorCode.ROUND_CLOSED
    if round_row.game_id not in (None, match.game_id):
        message = f"round {match.round_id} takes game {round_row.game_id}, got {match.game_id}"
        raise ApiError(ErrorCode.WRONG_ROUND_GAME, message)
    return None
