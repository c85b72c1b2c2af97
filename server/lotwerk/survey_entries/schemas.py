from uuid import UUID

from pydantic import Field

from lotwerk.fields import BoundedList, Money, NonNegativeMoney, Note
from lotwerk.records.schemas import OMITTED, ProjectRecordCreate, ProjectRecordRead, RecordUpdate
from lotwerk.schemas import ApiModel
from lotwerk.survey_entries.models import Condition


class SurveyFindings(ApiModel):
    notes: Note = ""
    photo_ids: BoundedList[UUID] = Field(default_factory=list)


class SurveyEntryFields(SurveyFindings):
    estimate: NonNegativeMoney | None = None


class SurveyEntryCreate(SurveyEntryFields, ProjectRecordCreate):
    node_id: UUID
    condition: Condition


class SurveyEntryUpdate(SurveyEntryFields, RecordUpdate):
    condition: Condition = OMITTED
    # The findings that the edit started from. With it, what others have added since is kept.
    base: SurveyFindings | None = Field(default=None, exclude=True)


class SurveyEntryRead(ProjectRecordRead):
    OFFICE_ONLY_FIELDS = ("estimate",)

    node_id: UUID
    condition: Condition
    notes: str
    photo_ids: list[UUID]
    estimate: Money | None
