from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped

from lotwerk.files.models import UploadStateMixin
from lotwerk.records.models import ProjectRecord, build_project_record_table_args
from lotwerk.structure_nodes.models import NodeReference


class Sketch(UploadStateMixin, ProjectRecord):
    __tablename__ = "sketches"
    __table_args__ = build_project_record_table_args()

    node_id: Mapped[NodeReference | None]
    name: Mapped[str]
    base_file_ref: Mapped[UUID | None]
    vector_json: Mapped[str]
    png_ref: Mapped[UUID]
    updated_at: Mapped[datetime]

    def list_file_refs(self) -> list[UUID | None]:
        return [self.base_file_ref, self.png_ref]
