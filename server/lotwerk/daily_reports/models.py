import datetime
from enum import StrEnum, auto

from sqlalchemy import ColumnElement, UniqueConstraint
from sqlalchemy.orm import Mapped

from lotwerk.records.models import (
    MemberId,
    MemberReference,
    ProjectRecord,
    build_project_record_table_args,
)


class DailyReportStatus(StrEnum):
    DRAFT = auto()
    SUBMITTED = auto()


class DailyReport(ProjectRecord):
    __tablename__ = "daily_reports"
    __table_args__ = build_project_record_table_args(
        UniqueConstraint("member_id", "project_id", "date")
    )

    date: Mapped[datetime.date]
    member_id: Mapped[MemberReference]
    weather: Mapped[str]
    notes: Mapped[str]
    status: Mapped[DailyReportStatus]

    @classmethod
    def build_worker_condition(cls, member_id: MemberId) -> ColumnElement[bool]:
        return cls.member_id == member_id
