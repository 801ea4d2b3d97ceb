import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from palmares.auth.sessions import authenticate_token
from palmares.database import AppDatabase, Database
from palmares.errors import UnauthorizedError
from palmares.events.listener import EventListener, EventQueue
from palmares.events.schemas import AuthenticationMessage, LeagueChanged
from palmares.services import AppSettings
from palmares.settings import Settings

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()


@router.websocket("/events")
async def stream_events(websocket: WebSocket, database: AppDatabase, settings: AppSettings) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            close_code = await serve_connection(websocket, database, settings)
        except (UnauthorizedError, ValidationError):
            close_code = UNAUTHORIZED_CLOSE_CODE
        except (TimeoutError, SQLAlchemyError):
            close_code = status.WS_1013_TRY_AGAIN_LATER
        await websocket.close(close_code)


async def serve_connection(websocket: WebSocket, database: Database, settings: Settings) -> int:
    """Return the close code, or raise WebSocketDisconnect if the client closes first."""
    # The token comes in a message, since a URL would reach proxies' logs.
    text = await asyncio.wait_for(receive_text(websocket), AUTHENTICATION_TIMEOUT_SECONDS)
    token = AuthenticationMessage.model_validate_json(text).token
    user = await authenticate_token(database, settings, token)

    listener: EventListener = websocket.app.state.event_listener
    async with listener.subscribe(user.id) as queue:
        # A revocation between the first check and the subscription sent its event to nobody.
        await authenticate_token(database, settings, token)
        await websocket.send_json({"type": "ready"})
        tasks = [
            asyncio.create_task(forward_events(websocket, queue, user.session_id)),
            asyncio.create_task(wait_for_disconnect(websocket)),
        ]
        try:
            return await next(asyncio.as_completed(tasks))
        finally:
            for task in tasks:
                task.cancel()


async def forward_events(websocket: WebSocket, queue: EventQueue, session_id: UUID) -> int:
    while event := await queue.get():
        if isinstance(event, LeagueChanged):
            await websocket.send_text(event.model_dump_json(by_alias=True, exclude={"user_id"}))
        elif event.session_id == session_id:
            return UNAUTHORIZED_CLOSE_CODE
    # Events were lost. The app pulls when it reconnects.
    return status.WS_1013_TRY_AGAIN_LATER


async def wait_for_disconnect(websocket: WebSocket) -> int:
    while True:
        await receive_text(websocket)


async def receive_text(websocket: WebSocket) -> str:
    """Unlike WebSocket.receive_text, reads a binary frame as empty text instead of failing."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
