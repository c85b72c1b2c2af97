"""Carries events between server processes through PostgreSQL's LISTEN and NOTIFY."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

import asyncpg
from pydantic import BaseModel
from sqlalchemy import Select, Text, Uuid, bindparam, cast, func, make_url, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from lotwerk.auth.models import AuthSession
from lotwerk.members.models import Member, Role
from lotwerk.projects.models import Project
from lotwerk.settings import Settings

logger = logging.getLogger(__name__)

CHANNEL_NAME = "lotwerk_events"
RECONNECT_DELAY_SECONDS = 0.5
# A NOTIFY payload is limited to 8,000 bytes, of which a session id takes 40.
MAX_RECIPIENTS_PER_NOTIFICATION = 150


class EventName(StrEnum):
    CHANGED = auto()
    MESSAGE = auto()
    SESSION_ENDED = auto()


class Event(BaseModel):
    name: EventName
    company_id: UUID
    # When set, only the members who may see this project receive the event.
    project_id: UUID | None
    # When set, the project's other workers do not receive it.
    worker_id: UUID | None = None
    revision: int
    # The message, the ended session, or the project whose feed is the only one that changed.
    record_id: UUID | None = None
    # The recipients, which `publish_event` fills in.
    session_ids: list[str] = []


def build_notify_statement(select_session_ids: Select[UUID]) -> Select[Any]:
    """Build a statement that sends the `event` parameter once for each batch of recipients."""
    batch_index = func.row_number().over() // MAX_RECIPIENTS_PER_NOTIFICATION
    session_id, batch = select_session_ids.add_columns(batch_index).subquery().columns
    recipients = func.jsonb_build_object("session_ids", func.array_agg(session_id))
    payload = cast(bindparam("event", type_=JSONB).concat(recipients), Text)
    return select(func.pg_notify(CHANNEL_NAME, payload)).group_by(batch)


SELECT_COMPANY_SESSIONS = (
    select(AuthSession.id)
    .join(Member)
    .where(Member.company_id == bindparam("event_company_id"), Member.active)
)
IS_IN_PROJECT = Member.id == Project.member_ids.any_()
IS_ADDRESSED_WORKER = Member.id == func.coalesce(
    bindparam("event_worker_id", type_=Uuid()), Member.id
)
SELECT_PROJECT_SESSIONS = SELECT_COMPANY_SESSIONS.join(
    Project, Project.company_id == Member.company_id
).where(
    Project.id == bindparam("event_project_id"),
    (Member.role != Role.WORKER) | (IS_IN_PROJECT & IS_ADDRESSED_WORKER),
)
NOTIFY_COMPANY = build_notify_statement(SELECT_COMPANY_SESSIONS)
NOTIFY_PROJECT = build_notify_statement(SELECT_PROJECT_SESSIONS)
NOTIFY_ENDED_SESSION = build_notify_statement(select(bindparam("event_record_id", type_=Uuid())))


def get_notify_statement(event: Event) -> Select[Any]:
    """Return the statement that publishes `event`, given `build_notify_parameters(event)`.

    It computes the recipients, so an open socket loses access with the write that takes it away,
    and no process needs a query to deliver the event.
    """
    if event.name is EventName.SESSION_ENDED:
        return NOTIFY_ENDED_SESSION
    return NOTIFY_PROJECT if event.project_id else NOTIFY_COMPANY


def build_notify_parameters(event: Event) -> dict[str, object]:
    # In a statement with an UPDATE, SQLAlchemy would write a parameter that has a column's name.
    return {"event": event} | {f"event_{name}": value for name, value in event}


async def publish_event(session: AsyncSession, event: Event) -> None:
    """Deliver `event` to every server process when the session's transaction commits."""
    await session.execute(get_notify_statement(event), build_notify_parameters(event))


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
