from datetime import datetime

from sqlalchemy.orm import Mapped

from lotwerk.records.models import ProjectRecord, build_project_record_table_args


class Step(ProjectRecord):
    __tablename__ = "steps"
    __table_args__ = build_project_record_table_args()

    title: Mapped[str]
    order: Mapped[int]
    done: Mapped[bool]
    done_at: Mapped[datetime | None]
