from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from lotwerk.fields import CalendarDate, Language
from lotwerk.schemas import ApiModel
from lotwerk.time_entries.schemas import TimeEntryRead


class EvaluationFilter(ApiModel):
    """Selects the finished entries that start on a day from `start` to `end`, both included."""

    start: CalendarDate
    end: CalendarDate
    member_id: UUID | None = None
    project_id: UUID | None = None


class EvaluationExportFilter(EvaluationFilter):
    language: Language = Language.DE


class TimeTotals(ApiModel):
    total_seconds: int
    seconds_by_member_id: dict[str, int]
    seconds_by_project_id: dict[str, int]


class TimeChartDay(ApiModel):
    date: date
    # One value for each of the chart's `project_ids`, then one for all other projects.
    seconds: list[int]


class TimeChart(ApiModel):
    # The projects with the most hours, in descending order.
    project_ids: list[UUID]
    # Only days with entries, in ascending order.
    days: list[TimeChartDay]


class WorkingTimeHintKind(StrEnum):
    BREAK_TOO_SHORT = auto()
    DAY_TOO_LONG = auto()


class WorkingTimeHint(ApiModel):
    date: date
    kind: WorkingTimeHintKind


class MemberWorkdays(ApiModel):
    member_id: UUID
    day_count: int
    hints: list[WorkingTimeHint]


class WorkdayList(ApiModel):
    items: list[MemberWorkdays]


class EvaluatedEntries(ApiModel):
    # The newest first.
    items: list[TimeEntryRead]
    # Whether older entries were left out. The CSV export has no such limit.
    is_truncated: bool
