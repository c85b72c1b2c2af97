from datetime import datetime
from uuid import UUID

from lotwerk.files.models import UploadState
from lotwerk.records.schemas import ProjectRecordRead


class DocumentRead(ProjectRecordRead):
    name: str
    file_ref: UUID
    mime: str
    size_bytes: int
    uploaded_at: datetime
    upload_state: UploadState
    is_office_only: bool
    calcdoc_id: UUID | None
