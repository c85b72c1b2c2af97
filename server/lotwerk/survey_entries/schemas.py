from uuid import UUID

from lotwerk.fields import Money
from lotwerk.records.schemas import ProjectRecordRead
from lotwerk.survey_entries.models import Condition


class SurveyEntryRead(ProjectRecordRead):
    OFFICE_ONLY_FIELDS = ("estimate",)

    node_id: UUID
    condition: Condition
    notes: str
    photo_ids: list[UUID]
    estimate: Money | None
