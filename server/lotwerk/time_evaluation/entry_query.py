"""The SQL expressions and the filter that the evaluation and its exports share."""

from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Date,
    DateTime,
    Label,
    Result,
    Select,
    Text,
    Uuid,
    and_,
    bindparam,
    cast,
    func,
)

from lotwerk.errors import ErrorCode, InvalidInputError
from lotwerk.records.transactions import Transaction
from lotwerk.time_entries.models import TimeEntry
from lotwerk.time_evaluation.schemas import EvaluationFilter

TOTAL_SECONDS = cast(func.sum(TimeEntry.worked_seconds), BigInteger)


def build_entry_condition(time_zone: ColumnElement[str]) -> ColumnElement[bool]:
    """Select by `build_filter_parameters`. The caller must make sure that the office asks."""
    member_id = bindparam("member_id", type_=Uuid())
    project_id = bindparam("project_id", type_=Uuid())
    return and_(
        TimeEntry.company_id == bindparam("company_id"),
        TimeEntry.start >= func.timezone(time_zone, bindparam("local_start", type_=DateTime())),
        TimeEntry.start < func.timezone(time_zone, bindparam("local_end", type_=DateTime())),
        TimeEntry.end.is_not(None),
        member_id.is_(None) | (TimeEntry.member_id == member_id),
        project_id.is_(None) | (TimeEntry.project_id == project_id),
    )


IS_EVALUATED = build_entry_condition(bindparam("time_zone", type_=Text()))


def build_start_date(transaction: Transaction) -> Label[date]:
    """Return the day to which an entry belongs: that of its start in the company's time zone."""
    local_start = func.timezone(transaction.time_zone, TimeEntry.start)
    return cast(local_start, Date).label("start_date")


def build_filter_parameters(
    entry_filter: EvaluationFilter, *, company_id: UUID
) -> dict[str, object]:
    start, end = entry_filter.start, entry_filter.end
    if end < start:
        raise InvalidInputError(ErrorCode.END_BEFORE_START, f"end={end} is before start={start}")
    return {
        "company_id": company_id,
        "local_start": datetime.combine(start, time.min),
        "local_end": datetime.combine(end + timedelta(days=1), time.min),
        "member_id": entry_filter.member_id,
        "project_id": entry_filter.project_id,
    }


async def query_entries(
    transaction: Transaction, statement: Select[*tuple[Any, ...]], entry_filter: EvaluationFilter
) -> Result[*tuple[Any, ...]]:
    """Run a `statement` that has the condition `IS_EVALUATED` on the entries of `entry_filter`."""
    parameters = build_filter_parameters(entry_filter, company_id=transaction.company_id)
    return await transaction.session.execute(
        statement, parameters | {"time_zone": transaction.time_zone}
    )
