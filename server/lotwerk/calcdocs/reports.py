"""Company-wide views of the documents: the app's list and the tax adviser's CSV."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from sqlalchemy import func, select
from sqlalchemy.orm import defer

from lotwerk.calcdocs.models import CalcDoc, CalcDocKind, InvoiceType
from lotwerk.calcdocs.schemas import CalcDocHeader, CalcDocSummary
from lotwerk.calcdocs.snapshot import CalcDocSnapshot
from lotwerk.calcdocs.totals import get_applied_tax_rate, sum_amounts
from lotwerk.csv_export import CsvCell
from lotwerk.fields import Language
from lotwerk.letters.texts import load_texts
from lotwerk.money import round_money
from lotwerk.payments.models import Payment
from lotwerk.payments.service import calculate_open_amount
from lotwerk.records.permissions import build_visibility
from lotwerk.records.queries import select_visible
from lotwerk.records.transactions import Transaction

PAID_AMOUNT = (
    select(func.coalesce(func.sum(Payment.amount), 0))
    .where(Payment.calcdoc_id == CalcDoc.id)
    .label("paid_amount")
)


async def list_summaries(transaction: Transaction) -> list[CalcDocSummary]:
    header_columns = [CalcDoc.__table__.c[name] for name in CalcDocHeader.model_fields]
    buyer = CalcDoc.snapshot["buyer"]
    buyer_name = func.coalesce(func.nullif(buyer["company"].astext, ""), buyer["name"].astext)
    statement = select(*header_columns, PAID_AMOUNT, buyer_name.label("buyer_name")).where(
        build_visibility(CalcDoc, transaction.member)
    )
    rows = (await transaction.session.execute(statement)).mappings()
    return [CalcDocSummary.model_validate(dict(row)) for row in rows]


def build_export_row(
    invoice: CalcDoc, paid_amount: Decimal, language: Language
) -> dict[str, CsvCell]:
    texts = load_texts(language)
    snapshot = CalcDocSnapshot.model_validate(invoice.snapshot)
    return {
        "number": invoice.number,
        "type": texts["titles"][invoice.invoice_type or InvoiceType.STANDARD],
        "issue_date": invoice.issue_date,
        "service_start": invoice.service_start,
        "service_end": invoice.service_end,
        "customer": snapshot.buyer.legal_name,
        "customer_vat_id": snapshot.buyer.vat_id,
        "project": snapshot.site.name,
        "tax_treatment": texts["tax_treatments"][invoice.tax_treatment],
        "tax_rate": get_applied_tax_rate(invoice.tax_treatment, invoice.tax_rate_pct),
        "net": invoice.net,
        "tax": invoice.tax,
        "gross": invoice.gross,
        "prepaid_net": sum_amounts(prepayment.net for prepayment in snapshot.prepayments),
        "prepaid_tax": sum_amounts(prepayment.tax for prepayment in snapshot.prepayments),
        "amount_due": invoice.amount_due,
        "due_date": invoice.due_date,
        "paid_amount": round_money(paid_amount),
        "open_amount": round_money(calculate_open_amount(invoice, paid_amount=paid_amount)),
        "original": snapshot.original.number if snapshot.original else None,
    }


async def list_export_rows(
    transaction: Transaction, *, start: date, end: date, language: Language
) -> list[Sequence[CsvCell]]:
    """Return a header and a row for each invoice issued from `start` to `end`, both included."""
    statement = (
        select_visible(transaction, CalcDoc)
        .add_columns(PAID_AMOUNT)
        .options(defer(CalcDoc.lines))
        .where(CalcDoc.kind == CalcDocKind.INVOICE, CalcDoc.issue_date.between(start, end))
        .order_by(CalcDoc.issue_date, CalcDoc.number)
    )
    headers_by_key = load_texts(language)["export_columns"]
    rows: list[Sequence[CsvCell]] = [list(headers_by_key.values())]
    for invoice, paid_amount in await transaction.session.execute(statement):
        cells_by_key = build_export_row(invoice, paid_amount, language)
        rows.append([cells_by_key[key] for key in headers_by_key])
    return rows
