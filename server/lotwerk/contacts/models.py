from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Mapped

from lotwerk.addresses import AddressMixin
from lotwerk.database import JsonObject
from lotwerk.projects.models import Project
from lotwerk.records.models import MemberId, Record, build_record_table_args


class ContactType(StrEnum):
    CUSTOMER = auto()
    PROSPECT = auto()
    SUPPLIER = auto()


class Contact(AddressMixin, Record):
    __tablename__ = "contacts"
    __table_args__ = build_record_table_args()

    type: Mapped[ContactType]
    name: Mapped[str]
    company: Mapped[str]
    phones: Mapped[list[JsonObject]]
    email: Mapped[str]
    notes: Mapped[str]
    is_business: Mapped[bool]
    vat_id: Mapped[str]
    # The routing id (Leitweg-ID) or order reference that an XRechnung must carry.
    buyer_reference: Mapped[str]
    created_at: Mapped[datetime]

    @classmethod
    def build_worker_condition(cls, member_id: MemberId) -> ColumnElement[bool]:
        assigned_project = select(Project.id).where(
            Project.contact_id == cls.id, Project.build_worker_condition(member_id)
        )
        return assigned_project.exists()

    def list_worker_ids(self) -> list[UUID]:
        # A worker's phone drops a contact by the feed's list of visible ids instead.
        return []
