from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped

from lotwerk.records.models import MemberId, MemberReference, Record, build_record_table_args


class AbsenceKind(StrEnum):
    LEAVE = auto()
    SICK = auto()
    TRAINING = auto()
    OTHER = auto()


class Absence(Record):
    """Covers `start` to `end` inclusive. Workers see only their own: `kind` is health data."""

    __tablename__ = "absences"
    __table_args__ = build_record_table_args()

    member_id: Mapped[MemberReference]
    kind: Mapped[AbsenceKind]
    start: Mapped[date]
    end: Mapped[date]

    @classmethod
    def build_worker_condition(cls, member_id: MemberId) -> ColumnElement[bool]:
        return cls.member_id == member_id

    def list_worker_ids(self) -> list[UUID]:
        return [self.member_id]
