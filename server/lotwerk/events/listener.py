"""Receives the published events on a database connection of its own."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from contextlib import suppress

import asyncpg
from sqlalchemy import make_url

from lotwerk.events.bus import CHANNEL_NAME, Event
from lotwerk.settings import Settings

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 0.5
PING_INTERVAL_SECONDS = 20
PING_TIMEOUT_SECONDS = 10


async def wait_until_disconnected(connection: asyncpg.Connection) -> None:
    """Also raises for a connection that was lost without a reset, as in a database failover."""
    disconnected = asyncio.Event()
    connection.add_termination_listener(lambda _connection: disconnected.set())
    while True:
        # Repeating LISTEN changes nothing, so it serves as the ping.
        await connection.execute(f"LISTEN {CHANNEL_NAME}", timeout=PING_TIMEOUT_SECONDS)
        with suppress(TimeoutError):
            await asyncio.wait_for(disconnected.wait(), PING_INTERVAL_SECONDS)
            return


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
                except Exception as error:
                    logger.warning("event listener is disconnected: %s", type(error).__name__)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(self._dsn)
        try:
            await connection.add_listener(CHANNEL_NAME, self._enqueue_payload)
            await self._on_connect()
            await wait_until_disconnected(connection)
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
