"""Rules for a single entry. Mirrors the app's domain/time/rules.ts."""

import math
from datetime import datetime, timedelta

from lotwerk.errors import ErrorCode, InvalidInputError
from lotwerk.time_entries.models import TimeEntry

MINUTE = timedelta(minutes=1)
MAX_UNCONFIRMED_DURATION = timedelta(hours=14)


def validate_interval(*, start: datetime, end: datetime, break_min: int) -> None:
    if end <= start:
        raise InvalidInputError(ErrorCode.END_BEFORE_START, f"end={end} is not after start={start}")
    if break_min * MINUTE >= end - start:
        raise InvalidInputError(
            ErrorCode.BREAK_TOO_LONG,
            f"break_min={break_min} is not shorter than duration={end - start}",
        )


def validate_duration(*, start: datetime, end: datetime, is_confirmed: bool) -> None:
    if end - start > MAX_UNCONFIRMED_DURATION and not is_confirmed:
        raise InvalidInputError(
            ErrorCode.TIME_ENTRY_TOO_LONG,
            f"duration={end - start} requires longDurationConfirmed=true",
        )


def calculate_break_minutes(entry: TimeEntry, *, until: datetime) -> int:
    """Return the whole minutes of all breaks, a running one included, that fit before `until`."""
    running_minutes = max(0, (until - (entry.break_started_at or until)) // MINUTE)
    max_minutes = max(0, math.ceil((until - entry.start) / MINUTE) - 1)
    return min(entry.break_min + running_minutes, max_minutes)
