"""Base schemas of the record collections."""

from typing import Any, ClassVar, Generic, TypeVar
from uuid import UUID, uuid4

from pydantic import ConfigDict, Field

from lotwerk.schemas import ApiModel

ItemT = TypeVar("ItemT")

# Default of an update field that may be omitted but must not be null. It is never read, because
# `RecordUpdate.get_changes` returns only the fields that the request set.
OMITTED: Any = Field(default_factory=lambda: None)


class RecordCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)


class ProjectRecordCreate(RecordCreate):
    project_id: UUID


class RecordUpdate(ApiModel):
    model_config = ConfigDict(extra="forbid")

    def get_changes(self) -> dict[str, Any]:
        return self.model_dump(include=self.model_fields_set)


class RecordRead(ApiModel):
    # Nullable fields that are sent to a worker as null.
    OFFICE_ONLY_FIELDS: ClassVar[tuple[str, ...]] = ()

    id: UUID
    revision: int


class ProjectRecordRead(RecordRead):
    project_id: UUID


class DeletedRecord(ApiModel):
    id: UUID
    revision: int


class WriteResult(ApiModel, Generic[ItemT]):
    """The response to a write that changes several records."""

    revision: int
    items: list[ItemT]


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: UUID | None
