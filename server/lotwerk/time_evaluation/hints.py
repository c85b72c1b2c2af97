"""Working-time hints (ArbZG sections 3 and 4). Mirrors the app's domain/time/hints.ts."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import pairwise
from typing import NamedTuple

from lotwerk.time_evaluation.schemas import WorkingTimeHintKind

MAX_DAILY_MINUTES = 10 * 60
# Pairs of worked minutes and the break minutes that are required above them.
BREAK_REQUIREMENTS = ((6 * 60, 30), (9 * 60, 45))
# A shorter gap between two entries does not count as a break.
MIN_BREAK_GAP = timedelta(minutes=15)


class WorkInterval(NamedTuple):
    start: datetime
    end: datetime
    break_min: int


def sum_whole_minutes(durations: Sequence[timedelta]) -> int:
    return sum(durations, timedelta()) // timedelta(minutes=1)


def list_day_hints(intervals: Sequence[WorkInterval]) -> list[WorkingTimeHintKind]:
    """`intervals` are one member's entries of one day, across all projects."""
    gaps = [later.start - earlier.end for earlier, later in pairwise(sorted(intervals))]
    gap_minutes = sum_whole_minutes([gap for gap in gaps if gap >= MIN_BREAK_GAP])
    break_minutes = sum(interval.break_min for interval in intervals)
    worked_minutes = sum_whole_minutes([end - start for start, end, _ in intervals]) - break_minutes

    hints = []
    if any(
        worked_minutes > threshold and break_minutes + gap_minutes < required_minutes
        for threshold, required_minutes in BREAK_REQUIREMENTS
    ):
        hints.append(WorkingTimeHintKind.BREAK_TOO_SHORT)
    if worked_minutes > MAX_DAILY_MINUTES:
        hints.append(WorkingTimeHintKind.DAY_TOO_LONG)
    return hints
