from datetime import datetime
from uuid import UUID

from lotwerk.records.schemas import ProjectRecordRead
from lotwerk.time_entries.models import TimeEntryKind, TimeEntrySource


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
