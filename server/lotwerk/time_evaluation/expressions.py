"""SQL expressions that the evaluation and its exports share."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import BigInteger, ColumnElement, Date, Label, cast, func

from lotwerk.errors import ErrorCode, InvalidInputError
from lotwerk.records.permissions import build_visibility
from lotwerk.records.transactions import Transaction
from lotwerk.time_entries.models import TimeEntry
from lotwerk.time_evaluation.schemas import EvaluationFilter

# `date_part` computes in floating point, which is faster than the numeric result of `extract`.
WORKED_SECONDS = (
    cast(func.date_part("epoch", TimeEntry.end - TimeEntry.start), BigInteger)
    - TimeEntry.break_min * 60
)
TOTAL_SECONDS = cast(func.sum(WORKED_SECONDS), BigInteger)


def build_start_date(transaction: Transaction) -> Label[date]:
    """Return the day to which an entry belongs: that of its start in the company's time zone."""
    local_start = func.timezone(transaction.company.time_zone, TimeEntry.start)
    return cast(local_start, Date).label("start_date")


def build_conditions(
    transaction: Transaction, entry_filter: EvaluationFilter
) -> list[ColumnElement[bool]]:
    start, end = entry_filter.start, entry_filter.end
    if end < start:
        raise InvalidInputError(ErrorCode.END_BEFORE_START, f"end={end} is before start={start}")
    midnight = time(tzinfo=ZoneInfo(transaction.company.time_zone))
    conditions = [
        build_visibility(TimeEntry, transaction.member),
        TimeEntry.start >= datetime.combine(start, midnight),
        TimeEntry.start < datetime.combine(end + timedelta(days=1), midnight),
        TimeEntry.end.is_not(None),
    ]
    if entry_filter.member_id is not None:
        conditions.append(TimeEntry.member_id == entry_filter.member_id)
    if entry_filter.project_id is not None:
        conditions.append(TimeEntry.project_id == entry_filter.project_id)
    return conditions
