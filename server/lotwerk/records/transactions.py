"""Database transactions on behalf of a signed-in member."""

from collections.abc import AsyncIterator, Awaitable, Callable, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import CTE, CursorResult, Executable, bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from lotwerk.auth.models import AuthSession
from lotwerk.auth.tokens import TokenClaims
from lotwerk.companies.models import Company
from lotwerk.errors import ErrorCode, UnauthorizedError
from lotwerk.members.models import Member
from lotwerk.records.models import StoredResponse
from lotwerk.resources import Resources

# Every request runs these statements, so they are built once.
SELECT_MEMBER = (
    select(Member).join(AuthSession).where(AuthSession.id == bindparam("session_id"), Member.active)
)
SELECT_MEMBER_AND_COMPANY = SELECT_MEMBER.add_columns(Company).join(
    Company, Company.id == Member.company_id
)


@dataclass
class Transaction:
    session: AsyncSession
    member: Member
    company: Company
    now: datetime


@dataclass(frozen=True)
class DeferredInsert:
    """A conditional INSERT that runs within the write's last statement, to save a round trip."""

    inserted_rows: CTE
    parameters: Mapping[str, object]
    # Runs if no row was inserted. The response exists by then, so it must insert the same record
    # or raise.
    run_fallback: Callable[[], Awaitable[None]]


@dataclass
class WriteTransaction(Transaction):
    """Holds the company's row lock, so validation sees every earlier write of the company."""

    # Set for a write with an idempotency key, and inserted by `publish_changes`.
    response: StoredResponse | None = None
    deferred_insert: DeferredInsert | None = None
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
async def begin_read(resources: Resources, claims: TokenClaims) -> AsyncIterator[Transaction]:
    """Open a transaction whose queries all see the same committed revisions."""
    async with resources.session_factory.begin() as session:
        await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        result = await session.execute(SELECT_MEMBER_AND_COMPANY, {"session_id": claims.session_id})
        row = result.first()
        if row is None:
            raise SessionEndedError(claims)
        yield Transaction(session, row.Member, row.Company, resources.get_current_time())


@asynccontextmanager
async def connect_autocommit(resources: Resources) -> AsyncIterator[AsyncConnection]:
    """For a read of one statement, which saves the round trips of BEGIN and COMMIT."""
    async with resources.engine.connect() as connection:
        yield await connection.execution_options(isolation_level="AUTOCOMMIT")


async def require_session(connection: AsyncConnection, claims: TokenClaims) -> None:
    if await connection.scalar(SELECT_MEMBER, {"session_id": claims.session_id}) is None:
        raise SessionEndedError(claims)


async def execute_plain_query(
    transaction: Transaction, statement: Executable, parameters: Mapping[str, object]
) -> CursorResult[*tuple[Any, ...]]:
    """Run a query for columns without the ORM, whose result processing is slow for many rows."""
    return await (await transaction.session.connection()).execute(statement, parameters)
