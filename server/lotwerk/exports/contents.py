"""Which records and files the company's export and a member's export contain."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import InstrumentedAttribute

from lotwerk.absences.models import Absence
from lotwerk.assignments.models import Assignment
from lotwerk.chat.models import ChatMessage
from lotwerk.chat.schemas import ChatMessageRead
from lotwerk.daily_reports.models import DailyReport
from lotwerk.database import Base
from lotwerk.files.models import StoredFile
from lotwerk.files.ownership import has_file_access
from lotwerk.measurements.models import Measurement
from lotwerk.members.models import Member
from lotwerk.members.schemas import MemberRead
from lotwerk.photos.models import Photo
from lotwerk.records.models import Record
from lotwerk.records.permissions import build_visibility
from lotwerk.records.transactions import Transaction
from lotwerk.schemas import ApiModel
from lotwerk.supplier_articles.models import Supplier, SupplierArticle
from lotwerk.supplier_articles.schemas import SupplierRead
from lotwerk.sync.collections import READ_SCHEMAS
from lotwerk.tasks.models import Task
from lotwerk.time_entries.models import TimeEntry
from lotwerk.usages.models import Usage


class ExportedAccount(MemberRead):
    OFFICE_ONLY_FIELDS = ()


class ExportedSupplierArticle(ApiModel):
    supplier_id: UUID
    article_number: str
    name: str
    description: str
    unit_label: str
    price_quantity: int
    list_price: Decimal | None
    net_price: Decimal | None


RECORD_SCHEMAS = READ_SCHEMAS | {ChatMessage: ChatMessageRead}

MemberColumns = dict[type[Record], InstrumentedAttribute[UUID | None]]
# Records about a member, which they may export even after leaving the project.
SUBJECT_COLUMNS: MemberColumns = {
    Absence: Absence.member_id,
    Assignment: Assignment.member_id,
    ChatMessage: ChatMessage.sender_uid,
    DailyReport: DailyReport.member_id,
    TimeEntry: TimeEntry.member_id,
}
# Records about a site that name a member, which they may export while they can see them.
CONTRIBUTOR_COLUMNS: MemberColumns = {
    Measurement: Measurement.created_by,
    Photo: Photo.created_by,
    Task: Task.assignee_id,
    Usage: Usage.member_id,
}


@dataclass(frozen=True)
class ExportTable:
    model: type[Base]
    schema: type[ApiModel]
    condition: ColumnElement[bool]


@dataclass(frozen=True)
class ExportContents:
    tables: Sequence[ExportTable]
    files: Sequence[StoredFile]


async def find_company_files(
    transaction: Transaction, *conditions: ColumnElement[bool]
) -> Sequence[StoredFile]:
    statement = select(StoredFile).filter_by(company_id=transaction.company_id).where(*conditions)
    return (await transaction.session.scalars(statement)).all()


async def list_company_contents(transaction: Transaction) -> ExportContents:
    tables = [
        ExportTable(model, schema, build_visibility(model, transaction.member))
        for model, schema in RECORD_SCHEMAS.items()
    ]
    is_own_supplier = Supplier.company_id == transaction.company_id
    is_own_article = SupplierArticle.supplier_id.in_(select(Supplier.id).where(is_own_supplier))
    tables.append(ExportTable(Supplier, SupplierRead, is_own_supplier))
    tables.append(ExportTable(SupplierArticle, ExportedSupplierArticle, is_own_article))
    return ExportContents(tables, await find_company_files(transaction))


async def list_member_contents(transaction: Transaction) -> ExportContents:
    member = transaction.member
    tables = [ExportTable(Member, ExportedAccount, Member.id == member.id)]
    for model, column in SUBJECT_COLUMNS.items():
        condition = (column == member.id) & (model.company_id == member.company_id)
        tables.append(ExportTable(model, RECORD_SCHEMAS[model], condition))
    for model, column in CONTRIBUTOR_COLUMNS.items():
        condition = (column == member.id) & build_visibility(model, member)
        tables.append(ExportTable(model, RECORD_SCHEMAS[model], condition))
    uploads = await find_company_files(transaction, StoredFile.uploaded_by == member.id)
    files = [upload for upload in uploads if await has_file_access(transaction, upload.file_ref)]
    return ExportContents(tables, files)
