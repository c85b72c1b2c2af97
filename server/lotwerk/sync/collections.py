"""The replicated collections. Each also has a field in `FeedRecords`."""

from lotwerk.absences.models import Absence
from lotwerk.absences.schemas import AbsenceRead
from lotwerk.assignments.models import Assignment
from lotwerk.assignments.schemas import AssignmentRead
from lotwerk.calcdocs.models import CalcDoc
from lotwerk.calcdocs.schemas import CalcDocRead
from lotwerk.catalog_items.models import CatalogItem
from lotwerk.catalog_items.schemas import CatalogItemRead
from lotwerk.companies.models import Company
from lotwerk.companies.schemas import CompanyRead
from lotwerk.contacts.models import Contact
from lotwerk.contacts.schemas import ContactRead
from lotwerk.daily_reports.models import DailyReport
from lotwerk.daily_reports.schemas import DailyReportRead
from lotwerk.documents.models import Document
from lotwerk.documents.schemas import DocumentRead
from lotwerk.measurements.models import Measurement
from lotwerk.measurements.schemas import MeasurementRead
from lotwerk.members.models import Member
from lotwerk.members.schemas import MemberRead
from lotwerk.payments.models import Payment
from lotwerk.payments.schemas import PaymentRead
from lotwerk.photos.models import Photo
from lotwerk.photos.schemas import PhotoRead
from lotwerk.projects.models import Project
from lotwerk.projects.schemas import ProjectRead
from lotwerk.records.models import Record
from lotwerk.records.schemas import RecordRead
from lotwerk.sketches.models import Sketch
from lotwerk.sketches.schemas import SketchRead
from lotwerk.step_templates.models import StepTemplate
from lotwerk.step_templates.schemas import StepTemplateRead
from lotwerk.steps.models import Step
from lotwerk.steps.schemas import StepRead
from lotwerk.structure_nodes.models import StructureNode
from lotwerk.structure_nodes.schemas import StructureNodeRead
from lotwerk.survey_entries.models import SurveyEntry
from lotwerk.survey_entries.schemas import SurveyEntryRead
from lotwerk.tasks.models import Task
from lotwerk.tasks.schemas import TaskRead
from lotwerk.time_entries.models import TimeEntry
from lotwerk.time_entries.schemas import TimeEntryRead
from lotwerk.usages.models import Usage
from lotwerk.usages.schemas import UsageRead

READ_SCHEMAS: dict[type[Record], type[RecordRead]] = {
    Company: CompanyRead,
    Member: MemberRead,
    Contact: ContactRead,
    Project: ProjectRead,
    CatalogItem: CatalogItemRead,
    StepTemplate: StepTemplateRead,
    Absence: AbsenceRead,
    StructureNode: StructureNodeRead,
    Measurement: MeasurementRead,
    Photo: PhotoRead,
    Sketch: SketchRead,
    SurveyEntry: SurveyEntryRead,
    Usage: UsageRead,
    Task: TaskRead,
    TimeEntry: TimeEntryRead,
    DailyReport: DailyReportRead,
    CalcDoc: CalcDocRead,
    Payment: PaymentRead,
    Assignment: AssignmentRead,
    Document: DocumentRead,
    Step: StepRead,
}
