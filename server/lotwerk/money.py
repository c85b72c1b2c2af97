"""Decimal arithmetic for amounts and quantities. Mirrors the app's domain/money.ts."""

from decimal import ROUND_HALF_UP, Decimal


def round_money(amount: Decimal) -> Decimal:
    """Round half away from zero to two decimal places; Python's default is half to even."""
    return amount.quantize(Decimal("0.01"), ROUND_HALF_UP)


def round_quantity(quantity: Decimal) -> Decimal:
    return quantity.quantize(Decimal("0.001"), ROUND_HALF_UP)


def calculate_line_total(*, qty: Decimal, unit_price: Decimal) -> Decimal:
    return round_money(qty * unit_price)


def calculate_percentage(*, amount: Decimal, percentage: Decimal) -> Decimal:
    return round_money(amount * percentage / 100)
