"""Session rows and the tokens that name them."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import ColumnElement, bindparam, delete, func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from palmares.auth.models import SessionModel
from palmares.database import Database
from palmares.errors import ErrorCode, UnauthorizedError
from palmares.events.publisher import notify_sessions_revoked
from palmares.settings import Settings

TOKEN_ALGORITHM = "HS256"
# The row holds the expiry, not the token, so that use extends a session with no new token.
SESSION_LIFETIME = timedelta(days=180)
RENEWAL_INTERVAL = timedelta(days=1)

SELECT_SESSION = select(
    SessionModel.user_id,
    SessionModel.expires_at < func.now() + (SESSION_LIFETIME - RENEWAL_INTERVAL),
).where(SessionModel.id == bindparam("session_id"), SessionModel.expires_at > func.now())


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    session_id: UUID


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


async def create_session_token(session: AsyncSession, settings: Settings, user_id: UUID) -> str:
    session_id = uuid4()
    await session.execute(
        insert(SessionModel).values(
            id=session_id, user_id=user_id, expires_at=func.now() + SESSION_LIFETIME
        )
    )
    return jwt.encode({"sid": str(session_id)}, load_signing_key(settings), TOKEN_ALGORITHM)


async def authenticate_token(
    database: Database, settings: Settings, token: str
) -> AuthenticatedUser:
    key = load_signing_key(settings)
    try:
        claims = jwt.decode(token, key, [TOKEN_ALGORITHM], options={"require": ["sid"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "the token is invalid") from error

    session_id = UUID(claims["sid"])
    async with database.autocommit_engine.connect() as connection:
        row = (await connection.execute(SELECT_SESSION, {"session_id": session_id})).one_or_none()
        if row is None:
            raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "the session is expired or revoked")
        user_id, is_renewal_due = row
        if is_renewal_due:
            await connection.execute(
                update(SessionModel)
                .where(SessionModel.id == session_id)
                .values(expires_at=func.now() + SESSION_LIFETIME)
            )
    return AuthenticatedUser(user_id, session_id)


async def revoke_sessions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    await notify_sessions_revoked(session, condition)
    await session.execute(delete(SessionModel).where(condition))
