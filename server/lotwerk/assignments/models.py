import datetime

from sqlalchemy.orm import Mapped

from lotwerk.records.models import MemberReference, ProjectRecord, build_project_record_table_args


class Assignment(ProjectRecord):
    __tablename__ = "assignments"
    __table_args__ = build_project_record_table_args()

    date: Mapped[datetime.date]
    member_id: Mapped[MemberReference | None]
    machine_name: Mapped[str | None]
    note: Mapped[str]
