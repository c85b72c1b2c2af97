"""Opens write transactions, which hold the row lock of their company."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import (
    bindparam,
    select,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from lotwerk.auth.models import AuthSession
from lotwerk.auth.tokens import TokenClaims
from lotwerk.companies.models import Company
from lotwerk.files.store import purge_discarded_objects
from lotwerk.members.models import Member
from lotwerk.records.publishing import publish_changes
from lotwerk.records.transactions import SELECT_MEMBER, SessionEndedError, WriteTransaction
from lotwerk.resources import Resources

COMPANIES = Company.get_table()
INCREMENT_REVISION = (
    update(COMPANIES)
    .where(COMPANIES.c.id == bindparam("locked_company_id"))
    .values(latest_revision=COMPANIES.c.latest_revision + 1)
    .returning(COMPANIES)
)
LOCKED_COMPANY = aliased(Company, INCREMENT_REVISION.cte())
# The statement's snapshot is older than the company lock. FOR SHARE reads the latest member and
# session instead, so a write that waited behind a role change or a revocation sees it.
LOCK_COMPANY_OF_MEMBER = (
    SELECT_MEMBER.add_columns(LOCKED_COMPANY)
    .join(LOCKED_COMPANY, LOCKED_COMPANY.id == Member.company_id)
    .with_for_update(read=True, of=[Member, AuthSession])
)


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


async def lock_company(session: AsyncSession, *, company_id: UUID) -> Company | None:
    """Lock the company for a write that no signed-in member makes."""
    statement = select(Company).from_statement(INCREMENT_REVISION)
    company: Company | None = await session.scalar(statement, {"locked_company_id": company_id})
    return company
