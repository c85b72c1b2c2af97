from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement

from lotwerk.calcdocs.models import CalcDoc, CalcDocKind, CalcDocStatus, InvoiceType
from lotwerk.errors import ConflictError, ErrorCode
from lotwerk.records.queries import get_visible_record, select_visible
from lotwerk.records.transactions import Transaction


async def list_effective_invoices(
    transaction: Transaction, project_id: UUID, *conditions: ColumnElement[bool]
) -> Sequence[CalcDoc]:
    """Return the project's finalised invoices that no cancellation or final invoice supersedes."""
    statement = select_visible(transaction, CalcDoc).where(
        CalcDoc.project_id == project_id,
        CalcDoc.kind == CalcDocKind.INVOICE,
        CalcDoc.status == CalcDocStatus.FINAL,
        CalcDoc.invoice_type != InvoiceType.CANCELLATION,
        CalcDoc.cancelled_by_id.is_(None),
        CalcDoc.settled_by_id.is_(None),
        *conditions,
    )
    ordered_statement = statement.order_by(CalcDoc.issue_date, CalcDoc.number)
    return (await transaction.session.scalars(ordered_statement)).all()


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
