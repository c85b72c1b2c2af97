from datetime import datetime

from lotwerk.records.schemas import ProjectRecordRead


class StepRead(ProjectRecordRead):
    title: str
    order: int
    done: bool
    done_at: datetime | None
