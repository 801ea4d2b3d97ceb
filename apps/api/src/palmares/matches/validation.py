"""The rules for a match's own fields. The app has the same rules, tested by the same cases."""

from datetime import datetime, timedelta

from palmares.errors import ApiError, ErrorCode
from palmares.matches.schemas import MatchFields

MIN_PARTICIPANT_COUNT = 2
MAX_PARTICIPANT_COUNT = 12
MAX_CLOCK_ERROR = timedelta(hours=24)


def validate_match(match: MatchFields, now: datetime) -> None:
    result_count = len(match.results)
    if not MIN_PARTICIPANT_COUNT <= result_count <= MAX_PARTICIPANT_COUNT:
        raise ApiError(
            ErrorCode.INVALID_PLAYER_COUNT,
            f"results must have {MIN_PARTICIPANT_COUNT} to {MAX_PARTICIPANT_COUNT} items, "
            f"got {result_count}",
        )
    if len({result.player_id for result in match.results}) < result_count:
        raise ApiError(ErrorCode.DUPLICATE_PLAYER, "results must have distinct playerId values")
    if not has_valid_positions(match):
        raise ApiError(ErrorCode.INVALID_POSITIONS, f"invalid positions for format {match.format}")
    if not has_valid_teams(match):
        raise ApiError(ErrorCode.INVALID_TEAMS, f"invalid teamIndex for format {match.format}")
    if not has_valid_cooperative_flags(match):
        message = f"invalid isRated or isCooperativeWin for format {match.format}"
        raise ApiError(ErrorCode.INVALID_RECORD, message)
    if len({result.id for result in match.results if result.match_id == match.id}) < result_count:
        message = f"results must have distinct ids and matchId {match.id}"
        raise ApiError(ErrorCode.INVALID_RECORD, message)
    if match.played_at > now + MAX_CLOCK_ERROR:
        raise ApiError(ErrorCode.FUTURE_DATE, f"playedAt {match.played_at} is in the future")


def has_valid_positions(match: MatchFields) -> bool:
    positions = {result.position for result in match.results}
    if match.format == "cooperative":
        return positions == {1}
    return positions == set(range(1, len(positions) + 1))


def has_valid_teams(match: MatchFields) -> bool:
    team_indexes = {result.team_index for result in match.results}
    if match.format != "teams":
        return team_indexes == {None}
    team_positions = {(result.team_index, result.position) for result in match.results}
    return None not in team_indexes and 2 <= len(team_indexes) == len(team_positions)


def has_valid_cooperative_flags(match: MatchFields) -> bool:
    if match.format == "cooperative":
        return not match.is_rated and match.is_cooperative_win is not None
    return match.is_cooperative_win is None
