"""JSON logs, one object a line, that hold no token, code, email or user text."""

import json
import logging
import time
import traceback
from datetime import UTC, datetime

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from palmares.schemas import format_instant

request_logger = logging.getLogger("palmares.requests")


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": format_instant(datetime.fromtimestamp(record.created, UTC)),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage().strip(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and (error := record.exc_info[1]):
            # PostgreSQL and pydantic quote the offending values after the first line.
            entry["error"] = f"{type(error).__name__}: {error}".partition("\n")[0]
            entry["stack"] = "".join(traceback.format_tb(error.__traceback__))
        return json.dumps(entry)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    logging.getLogger("apscheduler").setLevel(logging.WARNING)
    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True
    # It logs whole URLs, which hold join codes and search text.
    logging.getLogger("uvicorn.access").disabled = True


class RequestLogMiddleware:
    """Logs each request by its route's template, never by its URL."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        start_time = time.perf_counter()
        status_code = 500

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            status_code = message.get("status", status_code)
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            fields = {
                "method": scope["method"],
                "route": scope["route"].path if "route" in scope else None,
                "status": status_code,
                "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
                "client_address": scope["client"][0] if scope.get("client") else None,
            }
            request_logger.info("request", extra={"fields": fields})
