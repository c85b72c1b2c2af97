import asyncio
from unittest.mock import AsyncMock, Mock

import asyncpg
import pytest

from lotwerk.events.listener import EventListener

RECONNECT_TIMEOUT_SECONDS = 10


async def run_until_reconnected(settings):
    connections = asyncio.Queue()
    listener = EventListener(
        settings, on_event=AsyncMock(), on_connect=lambda: connections.put(None)
    )
    task = asyncio.create_task(listener.run_forever())
    async with asyncio.timeout(RECONNECT_TIMEOUT_SECONDS):
        await connections.get()
        await connections.get()
    task.cancel()


@pytest.mark.parametrize("error", [TimeoutError(), asyncpg.InternalClientError("protocol error")])
def test_listener_reconnects_after_a_failed_ping(settings, monkeypatch, error):
    connection = Mock(add_listener=AsyncMock(), execute=AsyncMock(side_effect=[None, error, None]))
    connect = AsyncMock(return_value=connection)
    monkeypatch.setattr(asyncpg, "connect", connect)
    monkeypatch.setattr("lotwerk.events.listener.PING_INTERVAL_SECONDS", 0.01)

    asyncio.run(run_until_reconnected(settings))

    assert connect.await_count == 2
