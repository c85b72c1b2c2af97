"""The SQL expressions and the filter that the evaluation and its exports share."""

from datetime import date, datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import BigInteger, Date, Label, Result, Select, Uuid, and_, bindparam, cast, func

from lotwerk.errors import ErrorCode, InvalidInputError
from lotwerk.records.permissions import build_role_visibility, build_viewer_parameters
from lotwerk.records.transactions import Transaction
from lotwerk.time_entries.models import TimeEntry
from lotwerk.time_evaluation.schemas import EvaluationFilter

TOTAL_SECONDS = cast(func.sum(TimeEntry.worked_seconds), BigInteger)
MEMBER_ID = bindparam("member_id", type_=Uuid())
PROJECT_ID = bindparam("project_id", type_=Uuid())
# Only the office evaluates, so the condition has no variant for workers.
IS_EVALUATED = and_(
    build_role_visibility(TimeEntry, is_worker=False),
    TimeEntry.start >= bindparam("period_start"),
    TimeEntry.start < bindparam("period_end"),
    TimeEntry.end.is_not(None),
    MEMBER_ID.is_(None) | (TimeEntry.member_id == MEMBER_ID),
    PROJECT_ID.is_(None) | (TimeEntry.project_id == PROJECT_ID),
)


def build_start_date(transaction: Transaction) -> Label[date]:
    """Return the day to which an entry belongs: that of its start in the company's time zone."""
    local_start = func.timezone(transaction.company.time_zone, TimeEntry.start)
    return cast(local_start, Date).label("start_date")


def build_filter_parameters(
    transaction: Transaction, entry_filter: EvaluationFilter
) -> dict[str, object]:
    start, end = entry_filter.start, entry_filter.end
    if end < start:
        raise InvalidInputError(ErrorCode.END_BEFORE_START, f"end={end} is before start={start}")
    midnight = time(tzinfo=ZoneInfo(transaction.company.time_zone))
    return build_viewer_parameters(transaction.member) | {
        "period_start": datetime.combine(start, midnight),
        "period_end": datetime.combine(end + timedelta(days=1), midnight),
        "member_id": entry_filter.member_id,
        "project_id": entry_filter.project_id,
    }


async def query_entries(
    transaction: Transaction, statement: Select[*tuple[Any, ...]], entry_filter: EvaluationFilter
) -> Result[*tuple[Any, ...]]:
    """Run a `statement` that has the condition `IS_EVALUATED` on the entries of `entry_filter`."""
    parameters = build_filter_parameters(transaction, entry_filter)
    return await transaction.session.execute(statement, parameters)
