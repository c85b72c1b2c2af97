from collections import defaultdict
from datetime import date
from uuid import UUID

from sqlalchemy import func, select

from lotwerk.records.serialization import serialize_record
from lotwerk.records.transactions import Transaction
from lotwerk.time_entries.models import TimeEntry
from lotwerk.time_entries.schemas import TimeEntryRead
from lotwerk.time_evaluation.entry_query import (
    IS_EVALUATED,
    TOTAL_SECONDS,
    build_start_date,
    query_entries,
)
from lotwerk.time_evaluation.hints import WorkInterval, list_day_hints
from lotwerk.time_evaluation.schemas import (
    EvaluatedEntries,
    EvaluationFilter,
    MemberWorkdays,
    TimeChart,
    TimeChartDay,
    WorkdayList,
    WorkingTimeHint,
)

MAX_CHART_PROJECTS = 4
MAX_LISTED_ENTRIES = 2_000

IntervalsByDate = dict[date, list[WorkInterval]]


async def load_chart(transaction: Transaction, entry_filter: EvaluationFilter) -> TimeChart:
    project_statement = (
        select(TimeEntry.project_id)
        .where(IS_EVALUATED)
        .group_by(TimeEntry.project_id)
        .order_by(TOTAL_SECONDS.desc(), TimeEntry.project_id)
        .limit(MAX_CHART_PROJECTS)
    )
    project_ids = list(
        (await query_entries(transaction, project_statement, entry_filter)).scalars()
    )

    start_date = build_start_date(transaction)
    project_sums = [
        func.coalesce(
            func.sum(TimeEntry.worked_seconds).filter(TimeEntry.project_id == project_id), 0
        )
        for project_id in project_ids
    ]
    statement = (
        select(start_date, TOTAL_SECONDS, *project_sums)
        .where(IS_EVALUATED)
        .group_by(start_date)
        .order_by(start_date)
    )
    rows = await query_entries(transaction, statement, entry_filter)
    days = [
        TimeChartDay(date=day, seconds=[*project_seconds, total_seconds - sum(project_seconds)])
        for day, total_seconds, *project_seconds in rows
    ]
    return TimeChart(project_ids=project_ids, days=days)


def list_hints(intervals_by_date: IntervalsByDate) -> list[WorkingTimeHint]:
    return [
        WorkingTimeHint(date=day, kind=kind)
        for day, intervals in intervals_by_date.items()
        for kind in list_day_hints(intervals)
    ]


async def load_workdays(transaction: Transaction, entry_filter: EvaluationFilter) -> WorkdayList:
    statement = (
        select(TimeEntry.member_id, build_start_date(transaction))
        .add_columns(TimeEntry.start, TimeEntry.end, TimeEntry.break_min)
        .where(IS_EVALUATED)
        .order_by(TimeEntry.start)
    )
    rows = await query_entries(transaction, statement, entry_filter)
    intervals: dict[UUID, IntervalsByDate] = defaultdict(lambda: defaultdict(list))
    for member_id, day, start, end, break_min in rows:
        intervals[member_id][day].append(WorkInterval(start, end, break_min))
    # One project's entries are only part of a day, which says nothing about its breaks or length.
    has_whole_days = entry_filter.project_id is None
    items = [
        MemberWorkdays(
            member_id=member_id,
            day_count=len(intervals_by_date),
            hints=list_hints(intervals_by_date) if has_whole_days else [],
        )
        for member_id, intervals_by_date in intervals.items()
    ]
    return WorkdayList(items=items)


async def load_entries(
    transaction: Transaction, entry_filter: EvaluationFilter
) -> EvaluatedEntries:
    statement = (
        select(TimeEntry)
        .where(IS_EVALUATED)
        .order_by(TimeEntry.start.desc(), TimeEntry.id)
        .limit(MAX_LISTED_ENTRIES + 1)
    )
    entries = (await query_entries(transaction, statement, entry_filter)).scalars()
    items = [serialize_record(transaction, TimeEntryRead, entry) for entry in entries]
    return EvaluatedEntries(
        items=items[:MAX_LISTED_ENTRIES], is_truncated=len(items) > MAX_LISTED_ENTRIES
    )
