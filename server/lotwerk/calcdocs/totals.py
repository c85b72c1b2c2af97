"""The arithmetic of a document. Mirrors the app's domain/billing/totals.ts."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal

from lotwerk.calcdocs.models import TaxTreatment
from lotwerk.errors import ErrorCode, InvalidInputError
from lotwerk.input_limits import MAX_DECIMAL_VALUE
from lotwerk.money import calculate_percentage, round_money


@dataclass(frozen=True)
class Totals:
    subtotal: Decimal
    discount: Decimal
    net: Decimal
    tax: Decimal
    gross: Decimal


def sum_amounts(amounts: Iterable[Decimal]) -> Decimal:
    return sum(amounts, Decimal("0.00"))


def get_applied_tax_rate(tax_treatment: TaxTreatment, tax_rate_pct: Decimal) -> Decimal:
    return tax_rate_pct if tax_treatment is TaxTreatment.STANDARD else Decimal(0)


def calculate_totals(
    line_totals: Iterable[Decimal], *, discount_pct: Decimal, tax_rate_pct: Decimal
) -> Totals:
    """Round discount and tax once each, on the sum and not per line."""
    subtotal = sum_amounts(line_totals)
    discount = calculate_percentage(amount=subtotal, percentage=discount_pct)
    net = subtotal - discount
    tax = calculate_percentage(amount=net, percentage=tax_rate_pct)
    return Totals(subtotal=subtotal, discount=discount, net=net, tax=tax, gross=net + tax)


def calculate_included_tax(*, paid_amount: Decimal, tax: Decimal, gross: Decimal) -> Decimal:
    """Return the share of an invoice's `tax` in a payment. Full payment includes exactly `tax`."""
    return round_money(paid_amount * tax / gross) if gross else Decimal("0.00")


def require_amount_in_range(amount: Decimal, *, field_name: str) -> None:
    if abs(amount) > MAX_DECIMAL_VALUE:
        raise InvalidInputError(
            ErrorCode.VALIDATION_FAILED, f"{field_name}={amount} exceeds {MAX_DECIMAL_VALUE}"
        )
