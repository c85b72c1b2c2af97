from datetime import datetime
from uuid import UUID

from lotwerk.fields import Instant, Note
from lotwerk.files.models import UploadState
from lotwerk.records.schemas import ProjectRecordCreate, ProjectRecordRead, RecordUpdate
from lotwerk.schemas import ApiModel


class PhotoFields(ApiModel):
    node_id: UUID | None = None
    note: Note = ""


class PhotoCreate(PhotoFields, ProjectRecordCreate):
    file_ref: UUID
    taken_at: Instant


class PhotoUpdate(PhotoFields, RecordUpdate):
    pass


class PhotoRead(ProjectRecordRead):
    node_id: UUID | None
    file_ref: UUID
    note: str
    taken_at: datetime
    upload_state: UploadState
    created_by: UUID
