import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, false
from sqlalchemy.orm import Mapped, mapped_column

from lotwerk.database import MoneyColumn
from lotwerk.records.models import MemberId, ProjectRecord, build_project_record_table_args


class Payment(ProjectRecord):
    __tablename__ = "payments"
    __table_args__ = build_project_record_table_args()

    calcdoc_id: Mapped[UUID] = mapped_column(
        ForeignKey("calcdocs.id", ondelete="CASCADE"), index=True
    )
    date: Mapped[datetime.date]
    amount: Mapped[MoneyColumn]
    note: Mapped[str]

    @classmethod
    def build_worker_condition(cls, member_id: MemberId) -> ColumnElement[bool]:
        return false()

    def list_worker_ids(self) -> list[UUID]:
        return []
