"""Database transactions on behalf of a signed-in member."""

from collections.abc import AsyncIterator, Awaitable, Callable, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime
from typing import Self
from uuid import UUID

from sqlalchemy import CTE
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from lotwerk.auth.tokens import TokenClaims
from lotwerk.companies.models import Company
from lotwerk.errors import ErrorCode, UnauthorizedError
from lotwerk.members.models import Member
from lotwerk.records.models import StoredResponse
from lotwerk.records.viewer import SELECT_VIEWER, SELECT_VIEWER_AND_COMPANY, Viewer, ViewerRow
from lotwerk.resources import Resources


@dataclass
class Transaction:
    session: AsyncSession
    # The session's connection. Its statements skip the ORM, so they flush no pending changes.
    connection: AsyncConnection
    # `member` and `time_zone` are as of the transaction's start, even if a write changes them.
    member: Viewer
    # The company's latest revision. In a write, it is the revision that the changes get.
    revision: int
    time_zone: str
    now: datetime

    @property
    def company_id(self) -> UUID:
        return self.member.company_id

    @classmethod
    def from_row(
        cls, session: AsyncSession, connection: AsyncConnection, row: ViewerRow, *, now: datetime
    ) -> Self:
        member_id, company_id, role, epoch, revision, time_zone = row
        viewer = Viewer(member_id, company_id, role, epoch)
        return cls(session, connection, viewer, revision, time_zone, now)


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


async def create_write_transaction(
    session: AsyncSession, member: Member, company: Company, *, now: datetime
) -> WriteTransaction:
    """Write as `member` without an access token. The `company` must be locked or new."""
    viewer = Viewer(member.id, company.id, member.role, member.epoch)
    connection = await session.connection()
    return WriteTransaction(
        session, connection, viewer, company.latest_revision, company.time_zone, now
    )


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
        connection = await session.connection(
            execution_options={"isolation_level": "REPEATABLE READ"}
        )
        parameters = {"session_id": claims.session_id}
        row = (await connection.execute(SELECT_VIEWER_AND_COMPANY, parameters)).first()
        if row is None:
            raise SessionEndedError(claims)
        yield Transaction.from_row(session, connection, row, now=resources.get_current_time())


@asynccontextmanager
async def connect_autocommit(resources: Resources) -> AsyncIterator[AsyncConnection]:
    """For a read of one statement, which saves the round trips of BEGIN and COMMIT."""
    async with resources.engine.connect() as connection:
        yield await connection.execution_options(isolation_level="AUTOCOMMIT")


async def load_viewer(connection: AsyncConnection, claims: TokenClaims) -> Viewer:
    """Return the member of `claims.session_id`; raise if that session has ended."""
    row = (await connection.execute(SELECT_VIEWER, {"session_id": claims.session_id})).first()
    if row is None:
        raise SessionEndedError(claims)
    return Viewer(*row)


async def load_company(transaction: Transaction) -> Company:
    return await transaction.session.get_one(Company, transaction.company_id)


async def load_own_member(transaction: Transaction) -> Member:
    return await transaction.session.get_one(Member, transaction.member.id)
