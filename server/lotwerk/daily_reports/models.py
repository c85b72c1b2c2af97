import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, UniqueConstraint
from sqlalchemy.orm import Mapped

from lotwerk.database import JsonObject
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
    # The key of one of the app's weather choices, free text, or empty.
    weather: Mapped[str]
    notes: Mapped[str]
    status: Mapped[DailyReportStatus]
    # A `ReportSignature`.
    signature: Mapped[JsonObject | None]
    # A `ReportContent`. It is set exactly while the report is signed or submitted.
    content: Mapped[JsonObject | None]
    submitted_at: Mapped[datetime.datetime | None]

    @classmethod
    def build_worker_condition(cls, member_id: MemberId) -> ColumnElement[bool]:
        return cls.member_id == member_id

    def list_worker_ids(self) -> list[UUID]:
        return [self.member_id]

    def list_file_refs(self) -> list[UUID | None]:
        photos = self.content["photos"] if self.content else []
        return [UUID(str(photo["file_ref"])) for photo in photos]
