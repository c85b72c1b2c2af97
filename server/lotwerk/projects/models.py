from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from lotwerk.addresses import AddressMixin
from lotwerk.records.models import MemberId, Record, build_record_table_args


class ProjectStatus(StrEnum):
    DRAFT = auto()
    PLANNED = auto()
    ACTIVE = auto()
    DONE = auto()
    CANCELLED = auto()


class Project(AddressMixin, Record):
    __tablename__ = "projects"
    __table_args__ = build_record_table_args(
        # Deferred, because deleting a company cascades to contacts and projects in either order.
        ForeignKeyConstraint(
            ["company_id", "contact_id"],
            ["contacts.company_id", "contacts.id"],
            deferrable=True,
            initially="DEFERRED",
        )
    )

    name: Mapped[str]
    contact_id: Mapped[UUID] = mapped_column(index=True)
    trades: Mapped[list[str]]
    status: Mapped[ProjectStatus]
    start: Mapped[date | None]
    end: Mapped[date | None]
    member_ids: Mapped[list[UUID]]
    # Equals `id`, so that a project created offline knows its channel.
    chat_channel_id: Mapped[UUID]
    # The `sequence` of the channel's latest message, from which phones derive unread counts.
    last_message_sequence: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]

    @property
    def is_closed(self) -> bool:
        return self.status in (ProjectStatus.DONE, ProjectStatus.CANCELLED)

    @classmethod
    def build_worker_condition(cls, member_id: MemberId) -> ColumnElement[bool]:
        return cls.member_ids.any_() == member_id

    def list_worker_ids(self) -> list[UUID]:
        return self.member_ids
