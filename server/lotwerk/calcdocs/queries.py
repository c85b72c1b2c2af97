from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, exists

from lotwerk.calcdocs.models import CalcDoc, CalcDocKind, CalcDocStatus, InvoiceType
from lotwerk.errors import ConflictError, ErrorCode
from lotwerk.payments.models import Payment
from lotwerk.records.queries import find_visible_records, get_visible_record, select_visible
from lotwerk.records.transactions import Transaction

IS_UNCANCELLED = CalcDoc.cancelled_by_id.is_(None)
HAS_PAYMENTS = exists().where(Payment.calcdoc_id == CalcDoc.id)


async def list_unsettled_invoices(
    transaction: Transaction, project_id: UUID, *conditions: ColumnElement[bool]
) -> Sequence[CalcDoc]:
    """Return the project's finalised invoices that no final invoice supersedes."""
    statement = select_visible(transaction, CalcDoc).where(
        CalcDoc.project_id == project_id,
        CalcDoc.kind == CalcDocKind.INVOICE,
        CalcDoc.status == CalcDocStatus.FINAL,
        CalcDoc.invoice_type != InvoiceType.CANCELLATION,
        CalcDoc.settled_by_id.is_(None),
        *conditions,
    )
    ordered_statement = statement.order_by(CalcDoc.issue_date, CalcDoc.number)
    return (await transaction.session.scalars(ordered_statement)).all()


async def list_invoices_to_settle(transaction: Transaction, draft: CalcDoc) -> Sequence[CalcDoc]:
    """Return the progress invoices whose payments `draft` deducts, if it is a final invoice.

    A cancelled one counts while it holds payments, because that money was still received.
    """
    if draft.invoice_type is not InvoiceType.FINAL:
        return []
    return await list_unsettled_invoices(
        transaction,
        draft.project_id,
        CalcDoc.invoice_type == InvoiceType.PROGRESS,
        IS_UNCANCELLED | HAS_PAYMENTS,
    )


async def list_payments_to_transfer(transaction: Transaction, draft: CalcDoc) -> Sequence[Payment]:
    """Return the payments on the invoice that `draft` corrects, unless they are deducted."""
    if draft.original_id is None:
        return []
    original = await get_visible_record(transaction, CalcDoc, draft.original_id)
    if original.settled_by_id or original in await list_invoices_to_settle(transaction, draft):
        return []
    return await find_visible_records(transaction, Payment, Payment.calcdoc_id == original.id)


async def get_unsettled_invoice(transaction: Transaction, calcdoc_id: UUID) -> CalcDoc:
    """Return a finalised invoice, unless a final invoice has already deducted its payments."""
    invoice = await get_visible_record(
        transaction, CalcDoc, calcdoc_id, CalcDoc.kind == CalcDocKind.INVOICE
    )
    if not invoice.is_final:
        raise ConflictError(ErrorCode.CALCDOC_NOT_FINAL, f"calcdoc_id={calcdoc_id} is a draft")
    if invoice.settled_by_id:
        raise ConflictError(
            ErrorCode.CALCDOC_SETTLED,
            f"calcdoc_id={calcdoc_id} has settled_by_id={invoice.settled_by_id}",
        )
    return invoice


def reject_cancelled_invoice(invoice: CalcDoc) -> None:
    if invoice.cancelled_by_id or invoice.invoice_type is InvoiceType.CANCELLATION:
        raise ConflictError(
            ErrorCode.CALCDOC_CANCELLED, f"calcdoc_id={invoice.id} is cancelled or a cancellation"
        )
