from datetime import datetime
from uuid import UUID

from lotwerk.files.models import UploadState
from lotwerk.records.schemas import ProjectRecordRead


class SketchRead(ProjectRecordRead):
    node_id: UUID | None
    name: str
    base_file_ref: UUID | None
    vector_json: str
    png_ref: UUID
    upload_state: UploadState
    updated_at: datetime
