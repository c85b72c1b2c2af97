"""Publishes events to all server processes through PostgreSQL's NOTIFY."""

from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Select, Text, Uuid, bindparam, cast, func, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from lotwerk.auth.models import AuthSession
from lotwerk.members.models import Member, Role
from lotwerk.projects.models import Project

CHANNEL_NAME = "lotwerk_events"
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
    # The recipients, which the notify statement fills in.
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
