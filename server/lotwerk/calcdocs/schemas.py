from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field

from lotwerk.calcdocs.models import (
    CalcDocKind,
    CalcDocStatus,
    InvoiceType,
    QuoteDecision,
    TaxTreatment,
)
from lotwerk.calcdocs.snapshot import CalcDocSnapshot
from lotwerk.catalog_items.models import ItemKind
from lotwerk.fields import (
    CalendarDate,
    Language,
    Money,
    Name,
    Note,
    Percentage,
    PositiveQuantity,
    Quantity,
    RatePercentage,
    Unit,
    UnitPrice,
)
from lotwerk.input_limits import MAX_CALCDOC_LINES
from lotwerk.records.schemas import (
    OMITTED,
    ProjectRecordCreate,
    ProjectRecordRead,
    RecordCreate,
    RecordUpdate,
)
from lotwerk.schemas import ApiModel

# One line can hold all time entries of a project that runs for years.
MAX_LINE_SOURCES = 20_000


def reject_cancellation(invoice_type: InvoiceType) -> InvoiceType:
    if invoice_type is InvoiceType.CANCELLATION:
        raise ValueError("a cancellation is created by POST /calcdocs/{calcdoc_id}/cancel")
    return invoice_type


DraftInvoiceType = Annotated[InvoiceType, AfterValidator(reject_cancellation)]


class LineSourceKind(StrEnum):
    MEASUREMENT = auto()
    USAGE = auto()
    TIME_ENTRY = auto()
    SURVEY_ENTRY = auto()


class LineSource(ApiModel):
    kind: LineSourceKind
    id: UUID
    # The record's quantity, minutes or estimate when the line took it over.
    value: Quantity


class CalcLineInput(RecordCreate):
    name: Name
    description: Note = ""
    kind: ItemKind = ItemKind.SERVICE
    qty: PositiveQuantity
    unit: Unit
    unit_price: UnitPrice
    item_id: UUID | None = None
    sources: list[LineSource] = Field(default_factory=list, max_length=MAX_LINE_SOURCES)


class CalcLine(ApiModel):
    id: UUID
    name: str
    description: str
    kind: ItemKind
    qty: Quantity
    unit: Unit
    unit_price: UnitPrice
    total: Money
    item_id: UUID | None
    sources: list[LineSource]


class CalcDocFields(ApiModel):
    """A create request that omits a field without a default gets the company's setting."""

    version_id: UUID = Field(default_factory=uuid4)
    invoice_type: DraftInvoiceType | None = None
    language: Language = OMITTED
    opening_text: Note = OMITTED
    closing_text: Note = OMITTED
    lines: list[CalcLineInput] = Field(default_factory=list, max_length=MAX_CALCDOC_LINES)
    discount_pct: RatePercentage = Field(default_factory=Decimal)
    tax_treatment: TaxTreatment = OMITTED
    tax_rate_pct: RatePercentage = OMITTED
    service_start: CalendarDate | None = None
    service_end: CalendarDate | None = None
    valid_until: CalendarDate | None = None
    due_date: CalendarDate | None = None


class CalcDocCreate(CalcDocFields, ProjectRecordCreate):
    kind: CalcDocKind
    quote_id: UUID | None = None


class VersionCondition(ApiModel):
    # When set, the request fails with `calcdoc_changed` unless the draft has this `versionId`.
    expected_version_id: UUID | None = None


class CalcDocUpdate(CalcDocFields, VersionCondition, RecordUpdate):
    # Accepted only on a final quote, and only as the sole field.
    quote_decision: QuoteDecision | None = None


class CancellationCreate(ApiModel):
    draft_id: UUID = Field(default_factory=uuid4)


class CalcDocHeader(ProjectRecordRead):
    kind: CalcDocKind
    invoice_type: InvoiceType | None
    status: CalcDocStatus
    number: str | None
    created_at: datetime
    issue_date: date | None
    valid_until: date | None
    due_date: date | None
    net: Money
    tax: Money
    gross: Money
    amount_due: Money | None
    quote_decision: QuoteDecision | None
    cancelled_by_id: UUID | None
    settled_by_id: UUID | None


class CalcDocRead(CalcDocHeader):
    version_id: UUID
    quote_id: UUID | None
    original_id: UUID | None
    language: Language
    opening_text: str
    closing_text: str
    lines: list[CalcLine]
    discount_pct: Percentage
    tax_treatment: TaxTreatment
    tax_rate_pct: Percentage
    service_start: date | None
    service_end: date | None
    subtotal: Money
    discount: Money
    snapshot: CalcDocSnapshot | None
    pdf_ref: UUID | None
    xrechnung_ref: UUID | None


class CalcDocSummary(CalcDocHeader):
    """A row of the company-wide list."""

    # None for a draft, whose customer is still the project's.
    buyer_name: str | None
    paid_amount: Money
