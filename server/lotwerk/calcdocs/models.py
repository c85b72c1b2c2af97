from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, Index, UniqueConstraint, false, text
from sqlalchemy.orm import Mapped

from lotwerk.database import JsonObject, MoneyColumn, PercentageColumn
from lotwerk.fields import Language
from lotwerk.records.models import (
    MemberId,
    MemberReference,
    ProjectRecord,
    build_project_record_table_args,
)


class CalcDocKind(StrEnum):
    QUOTE = auto()
    INVOICE = auto()


class CalcDocStatus(StrEnum):
    DRAFT = auto()
    FINAL = auto()


class InvoiceType(StrEnum):
    STANDARD = auto()
    PROGRESS = auto()
    # Bills the whole work and deducts the progress payments (Schlussrechnung).
    FINAL = auto()
    CANCELLATION = auto()


class TaxTreatment(StrEnum):
    STANDARD = auto()
    REVERSE_CHARGE = auto()
    SMALL_BUSINESS = auto()


class QuoteDecision(StrEnum):
    ACCEPTED = auto()
    DECLINED = auto()


class CalcDoc(ProjectRecord):
    """A quote or an invoice. The trigger `protect_final_calcdoc` makes a final one immutable."""

    __tablename__ = "calcdocs"
    __table_args__ = build_project_record_table_args(
        UniqueConstraint("company_id", "kind", "number"),
        Index(
            "ix_calcdocs_unrendered",
            "id",
            postgresql_where=text("number IS NOT NULL AND pdf_ref IS NULL"),
        ),
    )

    kind: Mapped[CalcDocKind]
    status: Mapped[CalcDocStatus]
    created_at: Mapped[datetime]
    # Replaced by every edit. Unlike `revision`, a phone can assign it offline.
    version_id: Mapped[UUID]
    # The quote from which this invoice was created.
    quote_id: Mapped[UUID | None]
    # The invoice that this document cancels or corrects.
    original_id: Mapped[UUID | None]

    # None for a quote.
    invoice_type: Mapped[InvoiceType | None]
    language: Mapped[Language]
    opening_text: Mapped[str]
    closing_text: Mapped[str]
    lines: Mapped[list[JsonObject]]
    discount_pct: Mapped[PercentageColumn]
    tax_treatment: Mapped[TaxTreatment]
    tax_rate_pct: Mapped[PercentageColumn]
    service_start: Mapped[date | None]
    service_end: Mapped[date | None]
    # Where a draft leaves these two empty, finalising applies the company's terms.
    valid_until: Mapped[date | None]
    due_date: Mapped[date | None]

    subtotal: Mapped[MoneyColumn]
    discount: Mapped[MoneyColumn]
    net: Mapped[MoneyColumn]
    tax: Mapped[MoneyColumn]
    gross: Mapped[MoneyColumn]

    # Set by finalising.
    number: Mapped[str | None]
    issue_date: Mapped[date | None]
    finalised_by: Mapped[MemberReference | None]
    snapshot: Mapped[JsonObject | None]
    # `gross` less the deducted progress payments.
    amount_due: Mapped[MoneyColumn | None]
    logo_ref: Mapped[UUID | None]

    # The only columns, beside `revision`, that can change after finalising.
    pdf_ref: Mapped[UUID | None]
    xrechnung_ref: Mapped[UUID | None]
    quote_decision: Mapped[QuoteDecision | None]
    cancelled_by_id: Mapped[UUID | None]
    # The final invoice that accounts for this progress invoice.
    settled_by_id: Mapped[UUID | None]

    @property
    def is_final(self) -> bool:
        return self.status is CalcDocStatus.FINAL

    @classmethod
    def build_worker_condition(cls, member_id: MemberId) -> ColumnElement[bool]:
        return false()

    def list_worker_ids(self) -> list[UUID]:
        return []

    def list_file_refs(self) -> list[UUID | None]:
        """Own the logo until the PDF exists, so that a later change of logo cannot delete it."""
        return [self.pdf_ref, self.xrechnung_ref] if self.pdf_ref else [self.logo_ref]
