from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from lotwerk.addresses import AddressFields, AddressRead
from lotwerk.fields import BoundedList, CalendarDate, Name
from lotwerk.projects.models import ProjectStatus
from lotwerk.records.schemas import OMITTED, RecordCreate, RecordRead, RecordUpdate


class InitialStep(RecordCreate):
    title: Name


class ProjectFields(AddressFields):
    trades: BoundedList[Name] = Field(default_factory=list)
    start: CalendarDate | None = None
    end: CalendarDate | None = None
    member_ids: BoundedList[UUID] = Field(default_factory=list)


class ProjectCreate(ProjectFields, RecordCreate):
    name: Name
    contact_id: UUID
    # The app sends the steps that it already shows offline. None takes the trades' templates.
    steps: BoundedList[InitialStep] | None = None


class ProjectUpdate(ProjectFields, RecordUpdate):
    name: Name = OMITTED
    contact_id: UUID = OMITTED
    status: ProjectStatus = OMITTED


class ProjectRead(AddressRead, RecordRead):
    name: str
    contact_id: UUID
    trades: list[str]
    status: ProjectStatus
    start: date | None
    end: date | None
    member_ids: list[UUID]
    chat_channel_id: UUID
    last_message_sequence: int
    created_at: datetime
    closed_at: datetime | None
