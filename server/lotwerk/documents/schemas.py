from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from lotwerk.fields import Instant, Name
from lotwerk.files.models import UploadState
from lotwerk.input_limits import MAX_UPLOAD_BYTES
from lotwerk.records.schemas import OMITTED, ProjectRecordCreate, ProjectRecordRead, RecordUpdate


class DocumentCreate(ProjectRecordCreate):
    name: Name
    file_ref: UUID
    # The record may arrive before its file, so the client describes the file. These values are
    # only displayed; a download has the type and size of the stored content.
    mime: Name
    size_bytes: Annotated[int, Field(ge=0, le=MAX_UPLOAD_BYTES)] = 0
    # Sent by the phone, because a document that was added offline reaches the server later.
    uploaded_at: Instant | None = None
    is_office_only: bool = False


class DocumentUpdate(RecordUpdate):
    name: Name = OMITTED
    is_office_only: bool = OMITTED


class DocumentRead(ProjectRecordRead):
    name: str
    file_ref: UUID
    mime: str
    size_bytes: int
    uploaded_at: datetime
    upload_state: UploadState
    is_office_only: bool
    calcdoc_id: UUID | None
