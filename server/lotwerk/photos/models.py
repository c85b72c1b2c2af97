from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped

from lotwerk.files.models import UploadStateMixin
from lotwerk.records.models import MemberReference, ProjectRecord, build_project_record_table_args
from lotwerk.structure_nodes.models import NodeReference


class Photo(UploadStateMixin, ProjectRecord):
    __tablename__ = "photos"
    __table_args__ = build_project_record_table_args()

    node_id: Mapped[NodeReference | None]
    file_ref: Mapped[UUID]
    note: Mapped[str]
    taken_at: Mapped[datetime]
    created_by: Mapped[MemberReference]

    def list_file_refs(self) -> list[UUID | None]:
        return [self.file_ref]
