"""One LISTEN connection for each worker, fanned out to that worker's WebSockets."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

import psycopg

from palmares.database import CONNECT_TIMEOUT_SECONDS
from palmares.events.publisher import CHANNEL
from palmares.events.schemas import Event, event_adapter

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1

# None means that the LISTEN connection was lost, and events with it.
EventQueue = asyncio.Queue[Event | None]


class EventListener:
    def __init__(self, database_url: str) -> None:
        self.database_url = database_url
        self.is_listening = asyncio.Event()
        self.queues_by_user_id: defaultdict[UUID, set[EventQueue]] = defaultdict(set)

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self.listen_with_reconnect())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    @asynccontextmanager
    async def subscribe(self, user_id: UUID) -> AsyncIterator[EventQueue]:
        """Raises TimeoutError if there is no LISTEN connection."""
        await asyncio.wait_for(self.is_listening.wait(), CONNECT_TIMEOUT_SECONDS)
        queue = EventQueue()
        queues = self.queues_by_user_id[user_id]
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self.queues_by_user_id[user_id]

    async def listen_with_reconnect(self) -> None:
        while True:
            try:
                await self.dispatch_notifications()
            except Exception:
                logger.exception("LISTEN connection failed; reconnecting")
            self.is_listening.clear()
            for queues in self.queues_by_user_id.values():
                for queue in queues:
                    queue.put_nowait(None)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def dispatch_notifications(self) -> None:
        # This connection never writes, so only TCP keepalives reveal a peer that has vanished.
        async with await psycopg.AsyncConnection.connect(
            self.database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=30,
            keepalives_interval=10,
            keepalives_count=3,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self.is_listening.set()
            async for notification in connection.notifies():
                event = event_adapter.validate_json(notification.payload)
                for queue in self.queues_by_user_id.get(event.user_id, ()):
                    queue.put_nowait(event)
