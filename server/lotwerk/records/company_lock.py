"""Opens write transactions, which hold the row lock of their company."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from lotwerk.auth.models import AuthSession
from lotwerk.auth.tokens import TokenClaims
from lotwerk.companies.models import Company
from lotwerk.files.store import purge_discarded_objects
from lotwerk.members.models import Member
from lotwerk.records.publishing import publish_changes
from lotwerk.records.transactions import SessionEndedError, WriteTransaction
from lotwerk.records.viewer import SELECT_VIEWER
from lotwerk.resources import Resources

COMPANIES = Company.get_table()
INCREMENT_REVISION = (
    update(COMPANIES)
    .where(COMPANIES.c.id == bindparam("locked_company_id"))
    .values(latest_revision=COMPANIES.c.latest_revision + 1)
)
LOCKED_COMPANY = INCREMENT_REVISION.returning(
    COMPANIES.c.id, COMPANIES.c.latest_revision, COMPANIES.c.time_zone
).cte()
# The statement's snapshot is older than the company lock. FOR SHARE reads the latest member and
# session instead, so a write that waited behind a role change or a revocation sees it.
LOCK_COMPANY_OF_VIEWER = (
    SELECT_VIEWER.add_columns(LOCKED_COMPANY.c.latest_revision, LOCKED_COMPANY.c.time_zone)
    .join(LOCKED_COMPANY, LOCKED_COMPANY.c.id == Member.company_id)
    .with_for_update(read=True, of=[Member, AuthSession])
)


@asynccontextmanager
async def begin_write(resources: Resources, claims: TokenClaims) -> AsyncIterator[WriteTransaction]:
    """Lock the company and take its next revision, so that commit order is revision order.

    The write commits when the block ends. After an exception, closing the session rolls it back.
    Keep slow work such as password hashing, uploads and rendering outside this block.
    """
    local_lock = resources.company_locks.setdefault(claims.company_id, asyncio.Lock())
    async with local_lock, resources.session_factory() as session:
        connection = await session.connection()
        parameters = {"session_id": claims.session_id, "locked_company_id": claims.company_id}
        row = (await connection.execute(LOCK_COMPANY_OF_VIEWER, parameters)).first()
        if row is None:
            raise SessionEndedError(claims)
        transaction = WriteTransaction.from_row(
            session, connection, row, now=resources.get_current_time()
        )
        yield transaction
        await publish_changes(transaction)
        await session.commit()
    if transaction.has_discarded_files:
        await purge_discarded_objects(resources)


async def lock_company(session: AsyncSession, *, company_id: UUID) -> Company | None:
    """Lock the company for a write that no signed-in member makes."""
    statement = select(Company).from_statement(INCREMENT_REVISION.returning(COMPANIES))
    company: Company | None = await session.scalar(statement, {"locked_company_id": company_id})
    return company


async def take_next_revision(transaction: WriteTransaction) -> None:
    """Give the write's further changes a revision of their own."""
    parameters = {"locked_company_id": transaction.company_id}
    await transaction.connection.execute(INCREMENT_REVISION, parameters)
    transaction.revision += 1
