from datetime import datetime
from uuid import UUID

from lotwerk.fields import BoundedList, Instant, Name, SortOrder
from lotwerk.records.schemas import OMITTED, ProjectRecordCreate, ProjectRecordRead, RecordUpdate
from lotwerk.schemas import ApiModel


class StepFields(ApiModel):
    done: bool = False
    # Sent by the phone, because a step that was ticked offline reaches the server later.
    done_at: Instant | None = None


class StepCreate(StepFields, ProjectRecordCreate):
    title: Name
    # None appends the step to the plan.
    order: SortOrder | None = None


class StepUpdate(StepFields, RecordUpdate):
    title: Name = OMITTED
    order: SortOrder = OMITTED


class StepReorder(ApiModel):
    project_id: UUID
    step_ids: BoundedList[UUID]


class StepRead(ProjectRecordRead):
    title: str
    order: int
    done: bool
    done_at: datetime | None
