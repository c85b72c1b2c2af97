"""Carries events between server processes through PostgreSQL's LISTEN and NOTIFY."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from enum import StrEnum, auto
from uuid import UUID

import asyncpg
from pydantic import BaseModel
from sqlalchemy import bindparam, func, make_url, select
from sqlalchemy.ext.asyncio import AsyncSession

from lotwerk.settings import Settings

logger = logging.getLogger(__name__)

CHANNEL_NAME = "lotwerk_events"
RECONNECT_DELAY_SECONDS = 0.5
NOTIFY = select(func.pg_notify(CHANNEL_NAME, bindparam("payload")))


class EventName(StrEnum):
    CHANGED = auto()
    MESSAGE = auto()
    SESSION_ENDED = auto()


class Event(BaseModel):
    """Holds ids only: a NOTIFY payload is limited to 8,000 bytes."""

    name: EventName
    company_id: UUID
    # When set, only the members who may see this project receive the event.
    project_id: UUID | None
    revision: int
    record_id: UUID | None = None


async def publish_event(session: AsyncSession, event: Event) -> None:
    """Deliver `event` to every server process when the session's transaction commits."""
    await session.execute(NOTIFY, {"payload": event.model_dump_json()})


class EventListener:
    """Passes published events to `on_event` in commit order, and reconnects after a failure."""

    def __init__(
        self,
        settings: Settings,
        *,
        on_event: Callable[[Event], Awaitable[None]],
        on_connect: Callable[[], Awaitable[None]],
    ) -> None:
        database_url = make_url(str(settings.database_url)).set(drivername="postgresql")
        self._dsn = database_url.render_as_string(hide_password=False)
        self._on_event = on_event
        self._on_connect = on_connect
        self._payloads: asyncio.Queue[str] = asyncio.Queue()

    async def run_forever(self) -> None:
        async with asyncio.TaskGroup() as task_group:
            task_group.create_task(self._dispatch_events())
            while True:
                try:
                    await self._listen_until_disconnected()
                except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
                    logger.warning("event listener is disconnected: %s", type(error).__name__)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(self._dsn)
        try:
            disconnected = asyncio.Event()
            connection.add_termination_listener(lambda _connection: disconnected.set())
            await connection.add_listener(CHANNEL_NAME, self._enqueue_payload)
            await self._on_connect()
            await disconnected.wait()
        finally:
            connection.terminate()

    def _enqueue_payload(
        self, connection: object, process_id: int, channel: str, payload: object
    ) -> None:
        self._payloads.put_nowait(str(payload))

    async def _dispatch_events(self) -> None:
        while True:
            payload = await self._payloads.get()
            try:
                await self._on_event(Event.model_validate_json(payload))
            except Exception:
                logger.exception("event delivery failed")
