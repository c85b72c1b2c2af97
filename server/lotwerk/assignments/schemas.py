import datetime
from uuid import UUID

from pydantic import Field

from lotwerk.fields import BoundedList, CalendarDate, Name, Note, PositiveQuantity, Quantity, Unit
from lotwerk.records.schemas import OMITTED, ProjectRecordCreate, ProjectRecordRead, RecordUpdate
from lotwerk.schemas import ApiModel


class AssignmentFields(ApiModel):
    member_id: UUID | None = None
    machine_name: Name | None = None
    material_name: Name | None = None
    qty: PositiveQuantity | None = None
    unit: Unit | None = None
    note: Note = ""


class AssignmentCreate(AssignmentFields, ProjectRecordCreate):
    date: CalendarDate


class AssignmentUpdate(AssignmentFields, RecordUpdate):
    date: CalendarDate = OMITTED


class AssignmentBatch(ApiModel):
    created: BoundedList[AssignmentCreate] = Field(default_factory=list)
    # An id that no longer exists is ignored, so that it does not reject the rest of the batch.
    deleted_ids: BoundedList[UUID] = Field(default_factory=list)


class AssignmentRead(ProjectRecordRead):
    date: datetime.date
    member_id: UUID | None
    machine_name: str | None
    material_name: str | None
    qty: Quantity | None
    unit: Unit | None
    note: str
