from datetime import date, datetime
from enum import StrEnum, auto

from sqlalchemy.orm import Mapped

from lotwerk.records.models import MemberReference, ProjectRecord, build_project_record_table_args


class TaskStatus(StrEnum):
    OPEN = auto()
    DOING = auto()
    DONE = auto()


class Task(ProjectRecord):
    __tablename__ = "tasks"
    __table_args__ = build_project_record_table_args()

    title: Mapped[str]
    assignee_id: Mapped[MemberReference | None]
    due: Mapped[date | None]
    status: Mapped[TaskStatus]
    done_at: Mapped[datetime | None]
    # Decides in whose daily report the task appears.
    done_by_id: Mapped[MemberReference | None]
