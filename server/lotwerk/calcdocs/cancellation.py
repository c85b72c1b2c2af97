"""Corrects an invoice: a numbered cancellation (Stornorechnung), then a copy as a new draft."""

from decimal import Decimal
from typing import TypeVar
from uuid import UUID, uuid4

from lotwerk.calcdocs.content import CalcDocContent
from lotwerk.calcdocs.models import CalcDoc, CalcDocStatus, InvoiceType
from lotwerk.calcdocs.queries import get_unsettled_invoice, reject_cancelled_invoice
from lotwerk.companies.numbering import get_company_date, take_next_number
from lotwerk.records.queries import find_visible_records, get_writable_project
from lotwerk.records.serialization import serialize_record
from lotwerk.records.transactions import WriteTransaction, load_company
from lotwerk.records.writes import insert_records, update_record
from lotwerk.schemas import ApiModel

ModelT = TypeVar("ModelT", bound=ApiModel)

TOTAL_FIELDS = ("subtotal", "discount", "net", "tax", "gross")
COPIED_FIELDS = {
    *TOTAL_FIELDS,
    "project_id",
    "kind",
    "quote_id",
    "invoice_type",
    "language",
    "opening_text",
    "closing_text",
    "lines",
    "discount_pct",
    "tax_treatment",
    "tax_rate_pct",
    "service_start",
    "service_end",
}


def negate_fields(model: ModelT, *field_names: str) -> ModelT:
    negated_values: dict[str, Decimal] = {name: -getattr(model, name) for name in field_names}
    return model.model_copy(update=negated_values, deep=True)


def negate_amounts(invoice: CalcDocContent) -> CalcDocContent:
    negated = negate_fields(invoice, *TOTAL_FIELDS, "amount_due")
    negated.lines = [negate_fields(line, "qty", "total") for line in invoice.lines]
    negated.snapshot.prepayments = [
        negate_fields(prepayment, "net", "tax", "gross")
        for prepayment in invoice.snapshot.prepayments
    ]
    return negated


def copy_to_draft(
    transaction: WriteTransaction, invoice: CalcDocContent, *, draft_id: UUID
) -> CalcDoc:
    return CalcDoc(
        **invoice.model_dump(include=COPIED_FIELDS),
        id=draft_id,
        status=CalcDocStatus.DRAFT,
        created_at=transaction.now,
        version_id=uuid4(),
        original_id=invoice.id,
    )


async def build_cancellation(transaction: WriteTransaction, invoice: CalcDocContent) -> CalcDoc:
    """Reuse the original's parties. Its texts have been printed once, so they cannot fail now."""
    company = await load_company(transaction)
    negated = negate_amounts(invoice)
    reference = invoice.model_dump(include={"number", "issue_date"})
    cancellation = copy_to_draft(transaction, negated, draft_id=uuid4())
    cancellation.invoice_type = InvoiceType.CANCELLATION
    cancellation.opening_text = cancellation.closing_text = ""
    cancellation.status = CalcDocStatus.FINAL
    cancellation.number = await take_next_number(transaction, company, invoice.kind)
    cancellation.issue_date = get_company_date(transaction)
    cancellation.finalised_by = transaction.member.id
    snapshot = negated.snapshot.model_dump(exclude={"transferred_amount"})
    cancellation.snapshot = snapshot | {"original": reference}
    cancellation.amount_due = negated.amount_due
    cancellation.logo_ref = company.logo_ref
    return cancellation


async def reopen_progress_invoices(transaction: WriteTransaction, invoice: CalcDoc) -> None:
    settled_invoices = await find_visible_records(
        transaction,
        CalcDoc,
        CalcDoc.project_id == invoice.project_id,
        CalcDoc.settled_by_id == invoice.id,
    )
    for settled_invoice in settled_invoices:
        await update_record(transaction, settled_invoice, {"settled_by_id": None})


async def cancel_invoice(
    transaction: WriteTransaction, *, calcdoc_id: UUID, draft_id: UUID
) -> tuple[CalcDoc, CalcDoc]:
    """Return the cancellation and the draft of the corrected invoice."""
    invoice = await get_unsettled_invoice(transaction, calcdoc_id)
    reject_cancelled_invoice(invoice)
    await get_writable_project(transaction, invoice.project_id)

    content = serialize_record(transaction, CalcDocContent, invoice)
    cancellation = await build_cancellation(transaction, content)
    draft = copy_to_draft(transaction, content, draft_id=draft_id)
    await insert_records(transaction, [cancellation, draft])
    await update_record(transaction, invoice, {"cancelled_by_id": cancellation.id})
    await reopen_progress_invoices(transaction, invoice)
    return cancellation, draft
