from decimal import Decimal

from lotwerk.calcdocs.models import CalcDoc, InvoiceType
from lotwerk.calcdocs.queries import reject_cancelled_invoice
from lotwerk.calcdocs.totals import sum_amounts
from lotwerk.errors import ConflictError, ErrorCode
from lotwerk.payments.models import Payment
from lotwerk.records.queries import find_visible_records
from lotwerk.records.transactions import Transaction


async def sum_payments(transaction: Transaction, invoice: CalcDoc) -> Decimal:
    payments = await find_visible_records(transaction, Payment, Payment.calcdoc_id == invoice.id)
    return sum_amounts(payment.amount for payment in payments)


def calculate_open_amount(invoice: CalcDoc, *, paid_amount: Decimal) -> Decimal:
    """Return what the customer still owes. A negative amount is owed to the customer."""
    is_superseded = invoice.cancelled_by_id or invoice.settled_by_id
    is_cancellation = invoice.invoice_type is InvoiceType.CANCELLATION
    if invoice.amount_due is None or is_superseded or is_cancellation:
        return Decimal("0.00")
    return invoice.amount_due - paid_amount


async def require_open_amount(
    transaction: Transaction, invoice: CalcDoc, *, added_amount: Decimal
) -> None:
    reject_cancelled_invoice(invoice)
    paid_amount = await sum_payments(transaction, invoice)
    open_amount = calculate_open_amount(invoice, paid_amount=paid_amount)
    if added_amount > open_amount:
        raise ConflictError(
            ErrorCode.PAYMENT_EXCEEDS_OPEN_AMOUNT,
            f"added_amount={added_amount} exceeds open_amount={open_amount}",
            details={"openAmount": open_amount},
        )
