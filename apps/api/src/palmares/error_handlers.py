"""Turns every failure into an `ErrorResponse`."""

import logging
from collections.abc import Mapping

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DataError, InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from palmares.errors import ApiError, ErrorCode, ErrorResponse

logger = logging.getLogger(__name__)

HTTP_ERROR_CODES = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.BODY_TOO_LARGE}


def create_error_response(
    status_code: int, error: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(error.model_dump(mode="json", by_alias=True), status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        body = ErrorResponse(code=error.code, message=error.message, match_id=error.match_id)
        headers = {"WWW-Authenticate": "Bearer"} if error.status_code == 401 else None
        return create_error_response(error.status_code, body, headers)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = HTTP_ERROR_CODES.get(error.status_code, ErrorCode.INVALID_REQUEST)
        body = ErrorResponse(code=code, message=error.detail)
        return create_error_response(error.status_code, body, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        first_error = error.errors()[0]
        location = ".".join(str(part) for part in first_error["loc"])
        code = ErrorCode.INVALID_EMAIL if location == "body.email" else ErrorCode.INVALID_REQUEST
        body = ErrorResponse(code=code, message=f"{location}: {first_error['msg']}")
        return create_error_response(422, body)

    @app.exception_handler(DataError)
    async def handle_data_error(request: Request, error: DataError) -> JSONResponse:
        body = ErrorResponse(
            code=ErrorCode.INVALID_REQUEST, message="a value cannot be stored, such as a NUL byte"
        )
        return create_error_response(422, body)

    @app.exception_handler(OperationalError)
    @app.exception_handler(InterfaceError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        logger.error("database unavailable", exc_info=error)
        body = ErrorResponse(
            code=ErrorCode.SERVICE_UNAVAILABLE, message="the database is unavailable; retry"
        )
        return create_error_response(503, body)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        # Starlette raises the exception again after this response, and uvicorn logs it.
        body = ErrorResponse(code=ErrorCode.SERVICE_UNAVAILABLE, message="internal server error")
        return create_error_response(500, body)
