"""The rows of the two CSV exports: one for each entry, and sums by week, person and project."""

from collections import Counter
from collections.abc import Sequence
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from typing import Any, NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Row, select

from lotwerk.csv_export import CsvCell
from lotwerk.fields import Language
from lotwerk.members.models import Member
from lotwerk.projects.models import Project
from lotwerk.records.transactions import Transaction
from lotwerk.time_entries.models import TimeEntry, TimeEntryKind
from lotwerk.time_evaluation.entry_query import (
    IS_EVALUATED,
    build_start_date,
    query_entries,
)
from lotwerk.time_evaluation.schemas import EvaluationExportFilter

CsvRows = list[Sequence[CsvCell]]

ENTRY_HEADERS = {
    Language.DE: (
        "Datum",
        "Person",
        "Stunden",
        "Projekt",
        "Art",
        "Beginn",
        "Ende",
        "Pause (Min.)",
        "Notiz",
    ),
    Language.EN: (
        "Date",
        "Person",
        "Hours",
        "Project",
        "Kind",
        "Start",
        "End",
        "Break (min)",
        "Note",
    ),
}
SUM_HEADERS = {
    Language.DE: ("Woche", "Person", "Stunden", "Projekt", "Davon Fahrzeit"),
    Language.EN: ("Week", "Person", "Hours", "Project", "Of which travel"),
}
KIND_LABELS = {
    Language.DE: {TimeEntryKind.WORK: "Arbeit", TimeEntryKind.TRAVEL: "Fahrt"},
    Language.EN: {TimeEntryKind.WORK: "Work", TimeEntryKind.TRAVEL: "Travel"},
}


def convert_to_hours(seconds: int) -> Decimal:
    return (Decimal(seconds) / 3600).quantize(Decimal("0.01"), ROUND_HALF_UP)


def format_iso_week(day: date) -> str:
    return f"{day:%G-W%V}"


async def load_exported_entries(
    transaction: Transaction, export_filter: EvaluationExportFilter
) -> Sequence[Row[*tuple[Any, ...]]]:
    statement = (
        select(TimeEntry.__table__, build_start_date(transaction))
        .add_columns(Member.name.label("member_name"), Project.name.label("project_name"))
        .join(Member, Member.id == TimeEntry.member_id)
        .join(Project, Project.id == TimeEntry.project_id)
        .where(IS_EVALUATED)
        .order_by(Member.name, Member.id, TimeEntry.start)
    )
    return (await query_entries(transaction, statement, export_filter)).all()


async def load_entry_rows(
    transaction: Transaction, export_filter: EvaluationExportFilter
) -> CsvRows:
    time_zone = ZoneInfo(transaction.time_zone)
    rows = [
        (
            entry.start_date,
            entry.member_name,
            convert_to_hours(entry.worked_seconds),
            entry.project_name,
            KIND_LABELS[export_filter.language][entry.kind],
            f"{entry.start.astimezone(time_zone):%H:%M}",
            f"{entry.end.astimezone(time_zone):%H:%M}",
            entry.break_min,
            entry.note,
        )
        for entry in await load_exported_entries(transaction, export_filter)
    ]
    return [ENTRY_HEADERS[export_filter.language], *rows]


class SumKey(NamedTuple):
    """Sorts by its names. The ids keep people and projects of the same name apart."""

    week: str
    member_name: str
    member_id: UUID
    project_name: str
    project_id: UUID


async def load_sum_rows(transaction: Transaction, export_filter: EvaluationExportFilter) -> CsvRows:
    total_seconds: Counter[SumKey] = Counter()
    travel_seconds: Counter[SumKey] = Counter()
    for entry in await load_exported_entries(transaction, export_filter):
        week = format_iso_week(entry.start_date)
        key = SumKey(week, entry.member_name, entry.member_id, entry.project_name, entry.project_id)
        total_seconds[key] += entry.worked_seconds
        if entry.kind is TimeEntryKind.TRAVEL:
            travel_seconds[key] += entry.worked_seconds
    rows = [
        (
            key.week,
            key.member_name,
            convert_to_hours(total_seconds[key]),
            key.project_name,
            convert_to_hours(travel_seconds[key]),
        )
        for key in sorted(total_seconds)
    ]
    return [SUM_HEADERS[export_filter.language], *rows]
