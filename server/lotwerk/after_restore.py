"""Prepares a restored database. Run `python -m lotwerk.after_restore` before the server starts."""

import asyncio
import csv
import sys
from typing import NamedTuple

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from lotwerk.companies.models import Company
from lotwerk.database import create_engine
from lotwerk.members.models import Member, Role
from lotwerk.settings import DatabaseSettings


class CompanyNumbering(NamedTuple):
    """An owner raises these numbers past the documents that were issued after the backup."""

    company_name: str
    owner_emails: str
    numbering_year: int
    next_quote_no: int
    next_invoice_no: int


async def renew_epochs(connection: AsyncConnection) -> None:
    """Make every phone reload: the revisions after the backup will be assigned a second time."""
    await connection.execute(update(Member).values(epoch=func.gen_random_uuid()))


async def list_numberings(connection: AsyncConnection) -> list[CompanyNumbering]:
    statement = (
        select(
            Company.name,
            func.aggregate_strings(Member.email, " "),
            Company.numbering_year,
            Company.next_quote_no,
            Company.next_invoice_no,
        )
        .join(Member, Member.company_id == Company.id)
        .where(Member.role == Role.OWNER, Member.active)
        .group_by(Company.id)
        .order_by(Company.name)
    )
    return [CompanyNumbering(*row) for row in await connection.execute(statement)]


async def prepare_restored_database(settings: DatabaseSettings) -> list[CompanyNumbering]:
    engine = create_engine(settings)
    try:
        async with engine.begin() as connection:
            await renew_epochs(connection)
            return await list_numberings(connection)
    finally:
        await engine.dispose()


if __name__ == "__main__":
    numberings = asyncio.run(prepare_restored_database(DatabaseSettings()))
    csv.writer(sys.stdout).writerows([CompanyNumbering._fields, *numberings])
