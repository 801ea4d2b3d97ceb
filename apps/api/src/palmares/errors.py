from enum import StrEnum
from uuid import UUID

from palmares.schemas import Schema


class ErrorCode(StrEnum):
    """Stable codes of error responses and rejected changes. The app translates each one."""

    # Any request
    INVALID_REQUEST = "invalid_request"
    UNAUTHORIZED = "unauthorized"
    NOT_FOUND = "not_found"
    RATE_LIMITED = "rate_limited"
    BODY_TOO_LARGE = "body_too_large"
    UPDATE_REQUIRED = "update_required"
    SERVICE_UNAVAILABLE = "service_unavailable"
    # Accounts
    INVALID_EMAIL = "invalid_email"
    INVALID_CODE = "invalid_code"
    EMAIL_UNAVAILABLE = "email_unavailable"
    # Leagues and players
    NOT_MEMBER = "not_member"
    NOT_OWNER = "not_owner"
    OWNER_CANNOT_LEAVE = "owner_cannot_leave"
    NOT_GUEST = "not_guest"
    ALREADY_MERGED = "already_merged"
    NOT_MERGED = "not_merged"
    PLAYED_SAME_MATCH = "played_same_match"
    FORMER_MEMBER = "former_member"
    PLAYER_LIMIT = "player_limit"
    # Records
    INVALID_RECORD = "invalid_record"
    UNKNOWN_REFERENCE = "unknown_reference"
    # Matches
    NOT_LOGGER_OR_OWNER = "not_logger_or_owner"
    INVALID_PLAYER_COUNT = "invalid_player_count"
    DUPLICATE_PLAYER = "duplicate_player"
    INVALID_POSITIONS = "invalid_positions"
    INVALID_TEAMS = "invalid_teams"
    FUTURE_DATE = "future_date"
    MATCH_LIMIT = "match_limit"
    # Championships
    ROUND_CLOSED = "round_closed"
    WRONG_ROUND_GAME = "wrong_round_game"
    ROUND_HAS_MATCHES = "round_has_matches"
    CHAMPIONSHIP_NOT_ACTIVE = "championship_not_active"
    CHAMPIONSHIP_NOT_DRAFT = "championship_not_draft"
    SEASON_FINISHED = "season_finished"
    STANDINGS_OUTDATED = "standings_outdated"
    # Media
    PHOTO_LIMIT = "photo_limit"
    INVALID_IMAGE = "invalid_image"
    IMAGE_TOO_LARGE = "image_too_large"
    MEDIA_UNAVAILABLE = "media_unavailable"


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    match_id: UUID | None = None


class ApiError(Exception):
    """An expected failure: an error response on a route, a rejection inside a push."""

    status_code = 400

    def __init__(self, code: ErrorCode, message: str, match_id: UUID | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.match_id = match_id


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class TooLargeError(ApiError):
    status_code = 413


class RateLimitedError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503
