from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from palmares.auth.sessions import AuthenticatedUser, authenticate_token
from palmares.database import AppDatabase
from palmares.errors import ErrorCode, UnauthorizedError
from palmares.services import AppSettings

bearer_scheme = HTTPBearer(auto_error=False)


async def authenticate_request(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    database: AppDatabase,
    settings: AppSettings,
) -> AuthenticatedUser:
    if credentials is None:
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "the Authorization header is missing")
    return await authenticate_token(database, settings, credentials.credentials)


CurrentUser = Annotated[AuthenticatedUser, Depends(authenticate_request)]
