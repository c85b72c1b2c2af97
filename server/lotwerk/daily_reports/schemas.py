import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from lotwerk.daily_reports.models import DailyReportStatus
from lotwerk.fields import (
    BoundedList,
    CalendarDate,
    Instant,
    Name,
    Note,
    PositiveQuantity,
    ShortText,
    Unit,
)
from lotwerk.input_limits import MAX_DECIMAL_VALUE, MAX_SKETCH_VECTOR_BYTES
from lotwerk.records.schemas import ProjectRecordCreate, ProjectRecordRead, RecordUpdate
from lotwerk.schemas import ApiModel
from lotwerk.time_entries.models import TimeEntryKind
from lotwerk.usages.models import UsageKind
from lotwerk.usages.schemas import Hours


class ReportTimeEntry(ApiModel):
    start: Instant
    end: Instant
    break_min: Annotated[int, Field(ge=0, le=MAX_DECIMAL_VALUE)]
    kind: TimeEntryKind
    note: Note


class ReportUsage(ApiModel):
    name: Name
    kind: UsageKind
    qty: PositiveQuantity
    unit: Unit
    hours: Hours | None


class ReportTask(ApiModel):
    title: Name


class ReportPhoto(ApiModel):
    file_ref: UUID
    note: Note
    taken_at: Instant


class ReportContent(ApiModel):
    """A copy of the day's records, without prices.

    The phone sends it, so that the report holds what its author saw and the customer signed,
    however late it reaches the server.
    """

    time_entries: BoundedList[ReportTimeEntry]
    usages: BoundedList[ReportUsage]
    tasks: BoundedList[ReportTask]
    photos: BoundedList[ReportPhoto]


class ReportSignature(ApiModel):
    signer_name: Name
    # SVG path data with integer coordinates.
    path: Annotated[
        str, Field(max_length=MAX_SKETCH_VECTOR_BYTES, pattern=r"^([ML][0-9]{1,4} [0-9]{1,4})+$")
    ]
    signed_at: Instant


class DailyReportFields(ApiModel):
    weather: ShortText = ""
    notes: Note = ""
    status: DailyReportStatus = DailyReportStatus.DRAFT
    signature: ReportSignature | None = None
    # Required with a signature or `status=submitted`, and ignored otherwise.
    content: ReportContent | None = None
    submitted_at: Instant | None = None


class DailyReportCreate(DailyReportFields, ProjectRecordCreate):
    date: CalendarDate
    # None is the signed-in member. Only owner and office may name a colleague.
    member_id: UUID | None = None


class DailyReportUpdate(DailyReportFields, RecordUpdate):
    pass


class DailyReportRead(ProjectRecordRead):
    date: datetime.date
    member_id: UUID
    weather: str
    notes: str
    status: DailyReportStatus
    signature: ReportSignature | None
    content: ReportContent | None
    submitted_at: datetime.datetime | None
