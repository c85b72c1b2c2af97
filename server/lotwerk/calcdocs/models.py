from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, false
from sqlalchemy.orm import Mapped

from lotwerk.database import JsonObject, MoneyColumn
from lotwerk.records.models import MemberId, ProjectRecord, build_project_record_table_args


class CalcDocKind(StrEnum):
    QUOTE = auto()
    INVOICE = auto()


class CalcDocStatus(StrEnum):
    DRAFT = auto()
    FINAL = auto()


class CalcDoc(ProjectRecord):
    __tablename__ = "calcdocs"
    __table_args__ = build_project_record_table_args()

    kind: Mapped[CalcDocKind]
    status: Mapped[CalcDocStatus]
    number: Mapped[str | None]
    lines: Mapped[list[JsonObject]]
    net: Mapped[MoneyColumn]
    tax: Mapped[MoneyColumn]
    gross: Mapped[MoneyColumn]
    pdf_ref: Mapped[UUID | None]

    @classmethod
    def build_worker_condition(cls, member_id: MemberId) -> ColumnElement[bool]:
        return false()

    def list_file_refs(self) -> list[UUID | None]:
        return [self.pdf_ref]
