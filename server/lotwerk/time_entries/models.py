from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, Computed, Index, column, false, func, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from lotwerk.records.models import (
    MemberId,
    MemberReference,
    ProjectRecord,
    build_project_record_table_args,
)


class TimeEntrySource(StrEnum):
    TIMER = auto()
    MANUAL = auto()


class TimeEntryKind(StrEnum):
    WORK = auto()
    TRAVEL = auto()


class TimeEntry(ProjectRecord):
    __tablename__ = "time_entries"
    __table_args__ = build_project_record_table_args(
        # A range excludes its end, so entries that touch do not overlap.
        ExcludeConstraint(
            ("member_id", "="),
            (func.tstzrange(column("start"), column("end")), "&&"),
            where=text('"end" IS NOT NULL'),
            name="ex_time_entries_overlap",
        ),
        Index(
            "uq_time_entries_running_timer",
            "member_id",
            unique=True,
            postgresql_where=text('"end" IS NULL'),
        ),
        # Covers the sums of the time evaluation, which then need no table access.
        Index(
            None,
            "company_id",
            "start",
            postgresql_include=["end", "break_min", "member_id", "project_id", "worked_seconds"],
        ),
    )

    member_id: Mapped[MemberReference]
    start: Mapped[datetime]
    # None while the timer runs.
    end: Mapped[datetime | None]
    break_min: Mapped[int]
    break_started_at: Mapped[datetime | None]
    source: Mapped[TimeEntrySource]
    kind: Mapped[TimeEntryKind]
    note: Mapped[str]
    long_duration_confirmed: Mapped[bool]
    # True until a member edits the times. A timer start that arrives late may move such an end.
    is_end_automatic: Mapped[bool] = mapped_column(server_default=false())
    worked_seconds: Mapped[int | None] = mapped_column(
        BigInteger,
        Computed("""date_part('epoch', "end" - start)::bigint - break_min * 60""", persisted=True),
    )

    @classmethod
    def build_worker_condition(cls, member_id: MemberId) -> ColumnElement[bool]:
        return cls.member_id == member_id

    def list_worker_ids(self) -> list[UUID]:
        return [self.member_id]
