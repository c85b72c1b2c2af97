"""Gathers everything that a document prints. The PDF and the XML are made from this alone."""

from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from lotwerk.calcdocs.models import CalcDoc, CalcDocKind, InvoiceType
from lotwerk.calcdocs.queries import list_invoices_to_settle, list_payments_to_transfer
from lotwerk.calcdocs.schemas import CalcDocRead
from lotwerk.calcdocs.snapshot import (
    Buyer,
    CalcDocSnapshot,
    DocumentReference,
    NamedAddress,
    Prepayment,
    Seller,
)
from lotwerk.calcdocs.totals import (
    calculate_included_tax,
    get_applied_tax_rate,
    require_amount_in_range,
    sum_amounts,
)
from lotwerk.companies.models import Company
from lotwerk.companies.numbering import get_company_date
from lotwerk.contacts.models import Contact
from lotwerk.fields import Money
from lotwerk.payments.service import sum_payments
from lotwerk.projects.models import Project
from lotwerk.records.queries import get_visible_record
from lotwerk.records.serialization import serialize_record
from lotwerk.records.transactions import Transaction


class CalcDocContent(CalcDocRead):
    """A final document, or a draft as it would be if it were finalised now, without a number."""

    issue_date: date
    amount_due: Money
    snapshot: CalcDocSnapshot
    logo_ref: UUID | None

    @property
    def is_cancellation(self) -> bool:
        return self.invoice_type is InvoiceType.CANCELLATION

    @property
    def balance(self) -> Decimal:
        """What the customer owes on the issue date. A negative amount is owed to the customer."""
        return self.amount_due - self.snapshot.transferred_amount

    @property
    def is_payable(self) -> bool:
        return self.kind is CalcDocKind.INVOICE and not self.is_cancellation and self.balance > 0

    @property
    def applied_tax_rate(self) -> Decimal:
        return get_applied_tax_rate(self.tax_treatment, self.tax_rate_pct)


async def find_reference(
    transaction: Transaction, calcdoc_id: UUID | None
) -> DocumentReference | None:
    if calcdoc_id is None:
        return None
    calcdoc = await get_visible_record(transaction, CalcDoc, calcdoc_id)
    return DocumentReference.model_validate(calcdoc)


async def list_prepayments(transaction: Transaction, draft: CalcDoc) -> list[Prepayment]:
    """Return what a final invoice deducts: the payments actually received (§ 14(5) UStG)."""
    prepayments = []
    for invoice in await list_invoices_to_settle(transaction, draft):
        paid_amount = await sum_payments(transaction, invoice)
        tax = calculate_included_tax(paid_amount=paid_amount, tax=invoice.tax, gross=invoice.gross)
        reference = DocumentReference.model_validate(invoice)
        prepayments.append(
            Prepayment(**dict(reference), net=paid_amount - tax, tax=tax, gross=paid_amount)
        )
    return prepayments


def resolve_dates(
    transaction: Transaction, draft: CalcDoc, company: Company
) -> dict[str, date | None]:
    issue_date = get_company_date(transaction)
    if draft.kind is CalcDocKind.QUOTE:
        valid_until = draft.valid_until or issue_date + timedelta(company.quote_validity_days)
        return {"issue_date": issue_date, "valid_until": valid_until, "due_date": None}
    due_date = draft.due_date or issue_date + timedelta(company.payment_term_days)
    return {"issue_date": issue_date, "valid_until": None, "due_date": due_date}


async def resolve_draft_content(
    transaction: Transaction, draft: CalcDoc, project: Project, company: Company
) -> CalcDocContent:
    contact = await get_visible_record(transaction, Contact, project.contact_id)
    transferred_payments = await list_payments_to_transfer(transaction, draft)
    snapshot = CalcDocSnapshot(
        seller=Seller.model_validate(company),
        buyer=Buyer.model_validate(contact),
        site=NamedAddress.model_validate(project),
        quote=await find_reference(transaction, draft.quote_id),
        original=await find_reference(transaction, draft.original_id),
        prepayments=await list_prepayments(transaction, draft),
        transferred_amount=sum_amounts(payment.amount for payment in transferred_payments),
    )
    amount_due = draft.gross - sum_amounts(prepayment.gross for prepayment in snapshot.prepayments)
    require_amount_in_range(amount_due, field_name="amount_due")
    return CalcDocContent.model_validate(
        {
            **dict(serialize_record(transaction, CalcDocRead, draft)),
            **resolve_dates(transaction, draft, company),
            "snapshot": snapshot,
            "amount_due": amount_due,
            "logo_ref": company.logo_ref,
        }
    )
