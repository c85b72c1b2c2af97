from typing import Self
from uuid import UUID

from pydantic import Field
from pydantic.alias_generators import to_camel

from lotwerk.absences.schemas import AbsenceRead
from lotwerk.assignments.schemas import AssignmentRead
from lotwerk.calcdocs.schemas import CalcDocRead
from lotwerk.catalog_items.schemas import CatalogItemRead
from lotwerk.companies.schemas import CompanyRead
from lotwerk.contacts.schemas import ContactRead
from lotwerk.daily_reports.schemas import DailyReportRead
from lotwerk.documents.schemas import DocumentRead
from lotwerk.measurements.schemas import MeasurementRead
from lotwerk.members.schemas import MemberRead
from lotwerk.payments.schemas import PaymentRead
from lotwerk.photos.schemas import PhotoRead
from lotwerk.projects.schemas import ProjectRead
from lotwerk.schemas import ApiModel
from lotwerk.sketches.schemas import SketchRead
from lotwerk.step_templates.schemas import StepTemplateRead
from lotwerk.steps.schemas import StepRead
from lotwerk.structure_nodes.schemas import StructureNodeRead
from lotwerk.survey_entries.schemas import SurveyEntryRead
from lotwerk.tasks.schemas import TaskRead
from lotwerk.time_entries.schemas import TimeEntryRead
from lotwerk.usages.schemas import UsageRead


class FeedParameters(ApiModel):
    cursor: str | None = Field(default=None, max_length=100)
    limit: int = Field(default=1000, ge=1, le=1000)


class FeedRecords(ApiModel):
    """Changed records by collection. A field has the name of its model's table."""

    companies: list[CompanyRead] = Field(default_factory=list)
    members: list[MemberRead] = Field(default_factory=list)
    contacts: list[ContactRead] = Field(default_factory=list)
    projects: list[ProjectRead] = Field(default_factory=list)
    catalog_items: list[CatalogItemRead] = Field(default_factory=list)
    step_templates: list[StepTemplateRead] = Field(default_factory=list)
    absences: list[AbsenceRead] = Field(default_factory=list)
    structure_nodes: list[StructureNodeRead] = Field(default_factory=list)
    measurements: list[MeasurementRead] = Field(default_factory=list)
    photos: list[PhotoRead] = Field(default_factory=list)
    sketches: list[SketchRead] = Field(default_factory=list)
    survey_entries: list[SurveyEntryRead] = Field(default_factory=list)
    usages: list[UsageRead] = Field(default_factory=list)
    tasks: list[TaskRead] = Field(default_factory=list)
    time_entries: list[TimeEntryRead] = Field(default_factory=list)
    daily_reports: list[DailyReportRead] = Field(default_factory=list)
    calcdocs: list[CalcDocRead] = Field(default_factory=list)
    payments: list[PaymentRead] = Field(default_factory=list)
    assignments: list[AssignmentRead] = Field(default_factory=list)
    documents: list[DocumentRead] = Field(default_factory=list)
    steps: list[StepRead] = Field(default_factory=list)


class FeedDeletion(ApiModel):
    # A key of `FeedRecords`.
    collection: str
    id: UUID

    @classmethod
    def from_table_name(cls, table_name: str, record_id: UUID) -> Self:
        return cls(collection=to_camel(table_name), id=record_id)


class FeedPage(ApiModel):
    """Apply `deletions` before `records`: a record in both was deleted and created again."""

    cursor: str
    # The scope is complete up to and including this revision.
    revision: int
    has_more: bool
    # True when the cursor was no longer valid and this is the first page of a full reload.
    is_reset: bool
    records: FeedRecords
    deletions: list[FeedDeletion]
    # Set in a worker's company feed, unless the cursor was current. The phone drops all other
    # projects and contacts.
    visible_project_ids: list[UUID] | None = None
    visible_contact_ids: list[UUID] | None = None
