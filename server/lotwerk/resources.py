"""The external resources that one server process shares between its requests."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from datetime import UTC, datetime
from email.message import EmailMessage
from typing import Annotated
from uuid import UUID
from weakref import WeakValueDictionary

from fastapi import Depends
from fastapi.requests import HTTPConnection
from limits.strategies import RateLimiter
from obstore.store import LocalStore, MemoryStore, S3Store
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from lotwerk.settings import Settings

Clock = Callable[[], datetime]
MailTransport = Callable[[EmailMessage], Awaitable[None]]
FileStore = LocalStore | MemoryStore | S3Store


@dataclass(frozen=True)
class Resources:
    settings: Settings
    engine: AsyncEngine
    session_factory: async_sessionmaker[AsyncSession]
    file_store: FileStore
    rate_limiter: RateLimiter
    # None when the operator has configured no SMTP server.
    send_mail: MailTransport | None
    get_current_time: Clock
    # A company's writes queue here, so that waiting ones hold no database connection.
    company_locks: WeakValueDictionary[UUID, asyncio.Lock] = field(
        default_factory=WeakValueDictionary
    )


def get_system_time() -> datetime:
    return datetime.now(UTC)


async def get_resources(request: HTTPConnection) -> Resources:
    resources: Resources = request.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]
