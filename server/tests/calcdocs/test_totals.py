from dataclasses import asdict, astuple
from decimal import Decimal
from fractions import Fraction

from hypothesis import given, settings
from hypothesis import strategies as st

from lotwerk.calcdocs.models import CalcDoc, InvoiceType, TaxTreatment
from lotwerk.calcdocs.totals import calculate_included_tax, calculate_totals, get_applied_tax_rate
from lotwerk.money import calculate_line_total
from lotwerk.payments.service import calculate_open_amount
from tests.vectors import parametrize_vectors

AMOUNTS = st.decimals(-(10**6), 10**6, places=2)
PERCENTAGES = st.decimals(0, 100, places=2)
without_deadline = settings(deadline=None)


@parametrize_vectors("totals.json")
def test_totals_match_shared_vector(vector):
    line_totals = [
        calculate_line_total(qty=Decimal(qty), unit_price=Decimal(unit_price))
        for qty, unit_price in vector["lines"]
    ]
    rate = get_applied_tax_rate(TaxTreatment(vector["taxTreatment"]), Decimal(vector["taxRatePct"]))

    totals = calculate_totals(
        line_totals, discount_pct=Decimal(vector["discountPct"]), tax_rate_pct=rate
    )

    assert asdict(totals) == {name: Decimal(value) for name, value in vector["expected"].items()}


@parametrize_vectors("openAmounts.json")
def test_open_amount_matches_shared_vector(vector):
    fields = vector["invoice"]
    invoice = CalcDoc(
        amount_due=fields["amountDue"] and Decimal(fields["amountDue"]),
        invoice_type=InvoiceType(fields.get("invoiceType", "standard")),
        cancelled_by_id=fields.get("cancelledById"),
        settled_by_id=fields.get("settledById"),
    )

    open_amount = calculate_open_amount(invoice, paid_amount=Decimal(vector["paidAmount"]))

    assert open_amount == Decimal(vector["expected"])


@without_deadline
@given(st.decimals(0, 10**9, places=3), st.decimals(0, 10**9, places=5))
def test_line_total_equals_rational_arithmetic(qty, unit_price):
    expected_cents = int(Fraction(qty) * Fraction(unit_price) * 100 + Fraction(1, 2))

    assert calculate_line_total(qty=qty, unit_price=unit_price) * 100 == expected_cents


@without_deadline
@given(st.lists(AMOUNTS), PERCENTAGES, PERCENTAGES)
def test_negated_lines_negate_every_total(line_totals, discount_pct, tax_rate_pct):
    rates = {"discount_pct": discount_pct, "tax_rate_pct": tax_rate_pct}

    totals = calculate_totals(line_totals, **rates)
    negated_totals = calculate_totals([-total for total in line_totals], **rates)

    assert astuple(negated_totals) == tuple(-amount for amount in astuple(totals))


@without_deadline
@given(AMOUNTS, PERCENTAGES)
def test_full_payment_includes_exactly_the_invoiced_tax(net, tax_rate_pct):
    totals = calculate_totals([net], discount_pct=Decimal(0), tax_rate_pct=tax_rate_pct)

    tax = calculate_included_tax(paid_amount=totals.gross, tax=totals.tax, gross=totals.gross)

    assert tax == totals.tax
