"""Receives PostgreSQL's notifications and passes them to this process's sockets."""

import asyncio
import uuid
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
import structlog
from pydantic import ValidationError
from sqlalchemy import URL

from sliprow.database import CONNECT_TIMEOUT_SECONDS
from sliprow.events.publisher import CHANNEL, Notification

RECONNECT_DELAY_SECONDS = 1
MAX_QUEUED_NOTIFICATIONS = 100

# None tells the subscriber that it has missed events.
NotificationQueue = asyncio.Queue[Notification | None]

logger = structlog.get_logger()


class EventListener:
    """One LISTEN connection per process, shared by all of its sockets."""

    def __init__(self, database_url: URL) -> None:
        self._database_url = database_url.set(drivername="postgresql")
        self._queues: defaultdict[uuid.UUID, set[NotificationQueue]] = defaultdict(set)
        self.is_listening = asyncio.Event()

    @contextmanager
    def subscribe(self, account_id: uuid.UUID) -> Iterator[NotificationQueue]:
        queue = NotificationQueue()
        self._queues[account_id].add(queue)
        try:
            yield queue
        finally:
            self._queues[account_id].remove(queue)
            if not self._queues[account_id]:
                del self._queues[account_id]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.OperationalError:
                if self.is_listening.is_set():
                    logger.warning("event_listener_disconnected")
            self.is_listening.clear()
            for queues in self._queues.values():
                for queue in queues:
                    queue.put_nowait(None)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=60,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self.is_listening.set()
            async for message in connection.notifies():
                self._deliver_notification(message.payload)

    def _deliver_notification(self, payload: str) -> None:
        try:
            notification = Notification.model_validate_json(payload)
        except ValidationError:
            # During a rolling deployment, a newer process can publish a new event type.
            logger.warning("event_not_recognized")
            return
        for queue in self._queues.get(notification.account_id, ()):
            if queue.qsize() < MAX_QUEUED_NOTIFICATIONS:
                queue.put_nowait(notification)
            elif queue.qsize() == MAX_QUEUED_NOTIFICATIONS:
                queue.put_nowait(None)
