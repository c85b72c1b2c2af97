"""Document numbers, which count per company, kind and calendar year."""

from collections.abc import Mapping
from datetime import date
from typing import Any
from zoneinfo import ZoneInfo

from pydantic.alias_generators import to_camel
from sqlalchemy import Integer, extract, func, select

from lotwerk.calcdocs.models import CalcDoc, CalcDocKind
from lotwerk.companies.models import Company
from lotwerk.errors import ConflictError, ErrorCode
from lotwerk.records.transactions import Transaction, WriteTransaction
from lotwerk.records.writes import stamp_record


def get_company_date(transaction: Transaction) -> date:
    return transaction.now.astimezone(ZoneInfo(transaction.time_zone)).date()


async def find_next_counter(transaction: Transaction, kind: CalcDocKind, *, year: int) -> int:
    counter = func.split_part(CalcDoc.number, "-", 3).cast(Integer)
    statement = select(func.max(counter)).where(
        CalcDoc.company_id == transaction.company_id,
        CalcDoc.kind == kind,
        extract("year", CalcDoc.issue_date) == year,
    )
    return (await transaction.session.scalar(statement) or 0) + 1


async def align_numbering_year(transaction: WriteTransaction, company: Company) -> None:
    """Move the counters to the current year.

    They continue after that year's documents, because a change of time zone around New Year can
    return to a year that already has numbers.
    """
    year = get_company_date(transaction).year
    if company.numbering_year == year:
        return
    company.next_quote_no = await find_next_counter(transaction, CalcDocKind.QUOTE, year=year)
    company.next_invoice_no = await find_next_counter(transaction, CalcDocKind.INVOICE, year=year)
    company.numbering_year = year


async def take_next_number(
    transaction: WriteTransaction, company: Company, kind: CalcDocKind
) -> str:
    """Return a number such as RE-2027-0001. The company lock keeps the sequence free of gaps."""
    await align_numbering_year(transaction, company)
    if kind is CalcDocKind.QUOTE:
        prefix, counter = company.quote_prefix, company.next_quote_no
        company.next_quote_no += 1
    else:
        prefix, counter = company.invoice_prefix, company.next_invoice_no
        company.next_invoice_no += 1
    stamp_record(transaction, company)
    return f"{prefix}-{company.numbering_year}-{counter:04d}"


def reject_lowered_counters(company: Company, changes: Mapping[str, Any]) -> None:
    for field_name in ("next_quote_no", "next_invoice_no"):
        minimum = getattr(company, field_name)
        if changes.get(field_name, minimum) < minimum:
            raise ConflictError(
                ErrorCode.NEXT_NUMBER_TOO_LOW,
                f"{field_name}={changes[field_name]} is below minimum={minimum}",
                details={"field": to_camel(field_name), "minimum": minimum},
            )
