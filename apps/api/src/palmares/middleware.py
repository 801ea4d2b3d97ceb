"""Checks that run before a request's body is read."""

from fastapi import HTTPException
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from palmares.error_handlers import create_error_response
from palmares.errors import ErrorCode, ErrorResponse
from palmares.media.images import MAX_IMAGE_BYTES

MIN_PROTOCOL_VERSION = 1

DEFAULT_MAX_BODY_BYTES = 16 * 1024
MAX_UPLOAD_BODY_BYTES = MAX_IMAGE_BYTES + DEFAULT_MAX_BODY_BYTES
MAX_BODY_BYTES_BY_PATH = {
    "/sync/push": 2 * 1024 * 1024,
    "/media": MAX_UPLOAD_BODY_BYTES,
    "/me/avatar": MAX_UPLOAD_BODY_BYTES,
}


class BodyLimitMiddleware:
    """Starlette's own limit answers in plain text, and the app needs an error code."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        path = scope["path"].removeprefix(scope.get("root_path", ""))
        max_bytes = MAX_BODY_BYTES_BY_PATH.get(path, DEFAULT_MAX_BODY_BYTES)
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > max_bytes:
                # FastAPI turns any other exception from reading a body into a 400.
                raise HTTPException(413, f"the request body must be at most {max_bytes} bytes")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


class ProtocolVersionMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or is_protocol_supported(Headers(scope=scope)):
            return await self.app(scope, receive, send)

        error = ErrorResponse(
            code=ErrorCode.UPDATE_REQUIRED,
            message=f"X-Protocol-Version must be an integer of at least {MIN_PROTOCOL_VERSION}",
        )
        await create_error_response(426, error)(scope, receive, send)


def is_protocol_supported(headers: Headers) -> bool:
    try:
        return int(headers.get("x-protocol-version", MIN_PROTOCOL_VERSION)) >= MIN_PROTOCOL_VERSION
    except ValueError:
        return False
