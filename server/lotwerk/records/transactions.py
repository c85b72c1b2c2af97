"""Database transactions on behalf of a signed-in member."""

from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, CursorResult, Executable, Uuid, any_, bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from lotwerk.auth.models import AuthSession
from lotwerk.auth.tokens import TokenClaims
from lotwerk.companies.models import Company
from lotwerk.errors import ErrorCode, UnauthorizedError
from lotwerk.events.bus import Event, EventName, publish_event
from lotwerk.files.store import purge_discarded_objects
from lotwerk.members.models import Member
from lotwerk.projects.models import Project
from lotwerk.records.models import StoredResponse
from lotwerk.resources import Resources

# Every request runs these statements, so they are built once.
SELECT_MEMBER = (
    select(Member).join(AuthSession).where(AuthSession.id == bindparam("session_id"), Member.active)
)
SELECT_MEMBER_AND_COMPANY = SELECT_MEMBER.add_columns(Company).join(
    Company, Company.id == Member.company_id
)
SELECT_MEMBER_AND_RESPONSE = SELECT_MEMBER.add_columns(StoredResponse).outerjoin(
    StoredResponse,
    (StoredResponse.member_id == Member.id)
    & (StoredResponse.idempotency_key == bindparam("idempotency_key")),
)
COMPANIES = Company.get_table()
INCREMENT_REVISION = select(Company).from_statement(
    update(COMPANIES)
    .where(COMPANIES.c.id == bindparam("locked_company_id"))
    .values(latest_revision=COMPANIES.c.latest_revision + 1)
    .returning(COMPANIES)
)
PROJECTS = Project.get_table()
STAMP_PROJECTS = (
    update(PROJECTS)
    .where(PROJECTS.c.id == any_(bindparam("project_ids", type_=ARRAY(Uuid))))
    .values(revision=bindparam("new_revision"))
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

    # Set when an earlier write had the same idempotency key.
    previous_response: StoredResponse | None = None
    changed_project_ids: set[UUID] = field(default_factory=set)
    sole_worker_ids: set[UUID | None] = field(default_factory=set)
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


async def authenticate_reader(
    resources: Resources, session: AsyncSession, claims: TokenClaims
) -> Transaction:
    result = await session.execute(SELECT_MEMBER_AND_COMPANY, {"session_id": claims.session_id})
    row = result.first()
    if row is None:
        raise SessionEndedError(claims)
    return Transaction(session, row.Member, row.Company, resources.get_current_time())


@asynccontextmanager
async def begin_read(resources: Resources, claims: TokenClaims) -> AsyncIterator[Transaction]:
    async with resources.snapshot_factory.begin() as session:
        yield await authenticate_reader(resources, session, claims)


@asynccontextmanager
async def begin_write(
    resources: Resources, claims: TokenClaims, *, idempotency_key: str | None = None
) -> AsyncIterator[WriteTransaction]:
    """Lock the company and take its next revision, so that commit order is revision order.

    Keep slow work such as password hashing, uploads and rendering outside this block.
    """
    async with resources.session_factory.begin() as session:
        company = await lock_company(session, company_id=claims.company_id)
        parameters = {"session_id": claims.session_id, "idempotency_key": idempotency_key}
        row = (await session.execute(SELECT_MEMBER_AND_RESPONSE, parameters)).first()
        if company is None or row is None:
            raise SessionEndedError(claims)
        transaction = WriteTransaction(
            session, row.Member, company, resources.get_current_time(), row.StoredResponse
        )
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
    parameters = {"locked_company_id": company_id}
    company: Company | None = await session.scalar(INCREMENT_REVISION, parameters)
    return company


async def publish_changes(transaction: WriteTransaction) -> None:
    """Stamp the projects whose feeds have news, and notify the phones on commit."""
    project_ids = list(transaction.changed_project_ids)
    if project_ids:
        await transaction.session.execute(
            STAMP_PROJECTS, {"project_ids": project_ids, "new_revision": transaction.revision}
        )
    concerns_one_project = len(project_ids) == 1 and not transaction.has_company_changes
    project_id = project_ids[0] if concerns_one_project else None
    worker_ids = list(transaction.sole_worker_ids)
    event = Event(
        name=EventName.CHANGED,
        company_id=transaction.company.id,
        project_id=project_id,
        worker_id=worker_ids[0] if len(worker_ids) == 1 else None,
        revision=transaction.revision,
        record_id=None if transaction.has_chat_message else project_id,
    )
    await publish_event(transaction.session, event)
