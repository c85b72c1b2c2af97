from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from lotwerk.fields import Instant, Note
from lotwerk.records.schemas import OMITTED, ProjectRecordCreate, ProjectRecordRead, RecordUpdate
from lotwerk.schemas import ApiModel
from lotwerk.time_entries.models import TimeEntryKind, TimeEntrySource

BreakMinutes = Annotated[int, Field(ge=0, le=1_000_000)]


class PreviousTimer(ApiModel):
    """The timer that ran on the phone until the new one started.

    It is identified by its start: a request that named its id would wait in the phone's queue
    whenever the previous timer was not accepted.
    """

    start: Instant
    break_min: BreakMinutes


class TimeEntryFields(ApiModel):
    break_min: BreakMinutes = 0
    kind: TimeEntryKind = TimeEntryKind.WORK
    note: Note = ""
    long_duration_confirmed: bool = False


class TimeEntryCreate(TimeEntryFields, ProjectRecordCreate):
    """Without `end`, the request starts a timer and stops the member's running one."""

    # Defaults to the signed-in member.
    member_id: UUID | None = None
    # Defaults to the server's current time.
    start: Instant | None = None
    end: Instant | None = None
    # Defaults to `manual` with an `end`, and to `timer` without one.
    source: TimeEntrySource | None = None
    previous_timer: PreviousTimer | None = None
    # Deleted in the same transaction. This moves hours to another project or member.
    replaced_entry_id: UUID | None = None


class TimeEntryUpdate(TimeEntryFields, RecordUpdate):
    """Setting `end` stops a running timer."""

    start: Instant = OMITTED
    end: Instant = OMITTED


class TimerPause(ApiModel):
    paused_at: Instant


class TimerResumption(ApiModel):
    resumed_at: Instant
    # The sum of the entry's breaks, including the one that ends.
    break_min: BreakMinutes


class TimeEntryRead(ProjectRecordRead):
    member_id: UUID
    start: datetime
    end: datetime | None
    break_min: int
    break_started_at: datetime | None
    source: TimeEntrySource
    kind: TimeEntryKind
    note: str
    long_duration_confirmed: bool
