from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field

from lotwerk.fields import Instant, ShortText
from lotwerk.files.models import UploadState
from lotwerk.input_limits import MAX_SKETCH_VECTOR_BYTES
from lotwerk.records.schemas import OMITTED, ProjectRecordCreate, ProjectRecordRead, RecordUpdate
from lotwerk.schemas import ApiModel


class VectorEnvelope(BaseModel):
    """What the server checks of a vector. Only the app interprets the shapes."""

    version: int = Field(strict=True, ge=1)


def validate_vector_json(vector_json: str) -> str:
    """Return `vector_json` unchanged. Encoding and validation errors are `ValueError`s."""
    size_bytes = len(vector_json.encode())
    if size_bytes > MAX_SKETCH_VECTOR_BYTES:
        raise ValueError(f"size_bytes={size_bytes} exceeds the limit of {MAX_SKETCH_VECTOR_BYTES}")
    try:
        VectorEnvelope.model_validate_json(vector_json)
    except ValueError:
        raise ValueError("expected a JSON object with a positive integer `version`") from None
    return vector_json


VectorJson = Annotated[str, AfterValidator(validate_vector_json)]


class SketchFields(ApiModel):
    node_id: UUID | None = None
    name: ShortText = ""
    base_file_ref: UUID | None = None
    # Sent by the phone, because a sketch that was drawn offline reaches the server later.
    updated_at: Instant | None = None


class SketchCreate(SketchFields, ProjectRecordCreate):
    vector_json: VectorJson
    png_ref: UUID


class SketchUpdate(SketchFields, RecordUpdate):
    vector_json: VectorJson = OMITTED
    png_ref: UUID = OMITTED
    # The `pngRef` of the drawing that the edit started from. If another drawing is stored by now,
    # that one is kept as a copy.
    previous_png_ref: UUID | None = Field(default=None, exclude=True)


class SketchRead(ProjectRecordRead):
    node_id: UUID | None
    name: str
    base_file_ref: UUID | None
    vector_json: str
    png_ref: UUID
    upload_state: UploadState
    updated_at: datetime
