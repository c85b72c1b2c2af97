from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement
from sqlalchemy.orm import Mapped, mapped_column

from lotwerk.files.models import UploadStateMixin
from lotwerk.records.models import MemberId, ProjectRecord, build_project_record_table_args


class Document(UploadStateMixin, ProjectRecord):
    __tablename__ = "documents"
    __table_args__ = build_project_record_table_args()

    name: Mapped[str]
    file_ref: Mapped[UUID]
    mime: Mapped[str]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    uploaded_at: Mapped[datetime]
    # True for a document that contains prices.
    is_office_only: Mapped[bool]
    # Set on the PDF of a final quote or invoice, which can be neither changed nor deleted.
    calcdoc_id: Mapped[UUID | None]

    @classmethod
    def build_worker_condition(cls, member_id: MemberId) -> ColumnElement[bool]:
        return ~cls.is_office_only

    def list_worker_ids(self) -> list[UUID] | None:
        return [] if self.is_office_only else None

    def list_file_refs(self) -> list[UUID | None]:
        return [self.file_ref]
