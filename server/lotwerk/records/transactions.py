"""Database transactions on behalf of a signed-in member."""

import asyncio
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    CursorResult,
    Executable,
    Select,
    Uuid,
    any_,
    bindparam,
    insert,
    select,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from lotwerk.auth.models import AuthSession
from lotwerk.auth.tokens import TokenClaims
from lotwerk.companies.models import Company
from lotwerk.errors import ErrorCode, UnauthorizedError
from lotwerk.events.bus import Event, EventName, build_notify_parameters, get_notify_statement
from lotwerk.files.store import purge_discarded_objects
from lotwerk.members.models import Member
from lotwerk.projects.models import Project
from lotwerk.records.models import StoredResponse
from lotwerk.resources import Resources

ReadIsolation = Mapping[str, str]
# All queries see the same committed revisions.
SNAPSHOT: ReadIsolation = {"isolation_level": "REPEATABLE READ"}
# For a read of one statement, which saves the round trips of BEGIN and COMMIT.
AUTOCOMMIT: ReadIsolation = {"isolation_level": "AUTOCOMMIT"}

# Every request runs these statements, so they are built once.
SELECT_MEMBER = (
    select(Member).join(AuthSession).where(AuthSession.id == bindparam("session_id"), Member.active)
)
SELECT_MEMBER_AND_COMPANY = SELECT_MEMBER.add_columns(Company).join(
    Company, Company.id == Member.company_id
)
COMPANIES = Company.get_table()
INCREMENT_REVISION = (
    update(COMPANIES)
    .where(COMPANIES.c.id == bindparam("locked_company_id"))
    .values(latest_revision=COMPANIES.c.latest_revision + 1)
    .returning(COMPANIES)
)
LOCKED_COMPANY = aliased(Company, INCREMENT_REVISION.cte())
# The statement's snapshot is older than the company lock. FOR SHARE reads the member's latest
# version instead, so a write that waited behind a role change sees the new role.
LOCK_COMPANY_OF_MEMBER = (
    SELECT_MEMBER.add_columns(LOCKED_COMPANY)
    .join(LOCKED_COMPANY, LOCKED_COMPANY.id == Member.company_id)
    .with_for_update(read=True, of=Member)
)
PROJECTS = Project.get_table()
STAMP_PROJECTS = (
    update(PROJECTS)
    .where(PROJECTS.c.id == any_(bindparam("project_ids", type_=ARRAY(Uuid))))
    .values(revision=bindparam("new_revision"))
)
RESPONSES = StoredResponse.get_table()
INSERT_RESPONSE = insert(RESPONSES).values(
    {column: bindparam(f"response_{column.key}") for column in RESPONSES.columns}
)


@dataclass
class Transaction:
    session: AsyncSession
    member: Member
    company: Company
    now: datetime


@dataclass
class WriteTransaction(Transaction):
    """Holds the company's row lock, so validation sees every earlier write of the company."""

    # The columns of the `StoredResponse` to this write, if it has an idempotency key.
    response_values: dict[str, object] = field(default_factory=dict)
    changed_project_ids: set[UUID] = field(default_factory=set)
    # None stands for all workers of the changed projects.
    notified_worker_ids: set[UUID | None] = field(default_factory=set)
    has_company_changes: bool = False
    # A message concerns only its project's members, but its sequence is in the company feed.
    has_chat_message: bool = False
    has_discarded_files: bool = False

    @property
    def revision(self) -> int:
        return self.company.latest_revision


class SessionEndedError(UnauthorizedError):
    def __init__(self, claims: TokenClaims) -> None:
        super().__init__(
            ErrorCode.SESSION_ENDED,
            f"session_id={claims.session_id} is revoked or its member is inactive",
        )


@asynccontextmanager
async def begin_read(
    resources: Resources, claims: TokenClaims, *, isolation: ReadIsolation = SNAPSHOT
) -> AsyncIterator[Transaction]:
    async with resources.session_factory.begin() as session:
        await session.connection(execution_options=isolation)
        result = await session.execute(SELECT_MEMBER_AND_COMPANY, {"session_id": claims.session_id})
        row = result.first()
        if row is None:
            raise SessionEndedError(claims)
        yield Transaction(session, row.Member, row.Company, resources.get_current_time())


@asynccontextmanager
async def begin_write(resources: Resources, claims: TokenClaims) -> AsyncIterator[WriteTransaction]:
    """Lock the company and take its next revision, so that commit order is revision order.

    Keep slow work such as password hashing, uploads and rendering outside this block.
    """
    local_lock = resources.company_locks.setdefault(claims.company_id, asyncio.Lock())
    async with local_lock, resources.session_factory.begin() as session:
        parameters = {"session_id": claims.session_id, "locked_company_id": claims.company_id}
        row = (await session.execute(LOCK_COMPANY_OF_MEMBER, parameters)).first()
        if row is None:
            raise SessionEndedError(claims)
        member, company = row
        transaction = WriteTransaction(session, member, company, resources.get_current_time())
        yield transaction
        await publish_changes(transaction)
    if transaction.has_discarded_files:
        await purge_discarded_objects(resources)


async def execute_plain_query(
    transaction: Transaction, statement: Executable, parameters: Mapping[str, object]
) -> CursorResult[*tuple[Any, ...]]:
    """Run a query for columns without the ORM, whose result processing is slow for many rows."""
    return await (await transaction.session.connection()).execute(statement, parameters)


async def lock_company(session: AsyncSession, *, company_id: UUID) -> Company | None:
    """Lock the company for a write that no signed-in member makes."""
    statement = select(Company).from_statement(INCREMENT_REVISION)
    company: Company | None = await session.scalar(statement, {"locked_company_id": company_id})
    return company


@cache
def build_final_statement(notify_statement: Select[Any], *, has_response: bool) -> Select[Any]:
    """Join what ends a write into one statement, because the company's other writes wait for it."""
    writes = [STAMP_PROJECTS, INSERT_RESPONSE] if has_response else [STAMP_PROJECTS]
    return notify_statement.add_cte(*(write.cte() for write in writes))


def build_changed_event(transaction: WriteTransaction) -> Event:
    project_ids = list(transaction.changed_project_ids)
    concerns_one_project = len(project_ids) == 1 and not transaction.has_company_changes
    project_id = project_ids[0] if concerns_one_project else None
    worker_ids = list(transaction.notified_worker_ids)
    return Event(
        name=EventName.CHANGED,
        company_id=transaction.company.id,
        project_id=project_id,
        worker_id=worker_ids[0] if len(worker_ids) == 1 else None,
        revision=transaction.revision,
        record_id=None if transaction.has_chat_message else project_id,
    )


async def publish_changes(transaction: WriteTransaction) -> None:
    """Stamp the projects whose feeds have news, store the response, and notify on commit."""
    event = build_changed_event(transaction)
    statement = build_final_statement(
        get_notify_statement(event), has_response=bool(transaction.response_values)
    )
    parameters = {
        **build_notify_parameters(event),
        **{f"response_{name}": value for name, value in transaction.response_values.items()},
        "project_ids": list(transaction.changed_project_ids),
        "new_revision": transaction.revision,
    }
    await transaction.session.flush()
    await execute_plain_query(transaction, statement, parameters)
