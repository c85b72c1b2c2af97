from datetime import date, datetime
from uuid import UUID

from lotwerk.fields import CalendarDate, Instant, Name
from lotwerk.records.schemas import OMITTED, ProjectRecordCreate, ProjectRecordRead, RecordUpdate
from lotwerk.schemas import ApiModel
from lotwerk.tasks.models import TaskStatus


class TaskFields(ApiModel):
    assignee_id: UUID | None = None
    due: CalendarDate | None = None
    status: TaskStatus = TaskStatus.OPEN
    # Sent by the phone, because a task that was completed offline reaches the server later.
    done_at: Instant | None = None


class TaskCreate(TaskFields, ProjectRecordCreate):
    title: Name


class TaskUpdate(TaskFields, RecordUpdate):
    title: Name = OMITTED


class TaskRead(ProjectRecordRead):
    title: str
    assignee_id: UUID | None
    due: date | None
    status: TaskStatus
    done_at: datetime | None
    done_by_id: UUID | None
