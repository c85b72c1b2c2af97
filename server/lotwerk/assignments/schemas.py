import datetime
from uuid import UUID

from lotwerk.records.schemas import ProjectRecordRead


class AssignmentRead(ProjectRecordRead):
    date: datetime.date
    member_id: UUID | None
    machine_name: str | None
    note: str
