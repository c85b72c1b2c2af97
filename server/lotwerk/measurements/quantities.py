"""The quantity of a measurement. Mirrors the app's domain/measurements.ts."""

from collections.abc import Mapping, Sequence
from decimal import Decimal

from lotwerk.errors import ErrorCode, InvalidInputError
from lotwerk.formulas import evaluate_formula
from lotwerk.input_limits import MAX_DECIMAL_VALUE
from lotwerk.measurements.schemas import Deduction
from lotwerk.money import round_quantity


def calculate_deducted_area(deduction: Deduction, *, threshold: Decimal | None) -> Decimal:
    """Return the openings' full area if a single one is larger than `threshold`, otherwise 0."""
    opening_area = Decimal(str(deduction.width)) * Decimal(str(deduction.height))
    if opening_area <= (threshold or 0):
        return Decimal(0)
    # Rounded, so that the printed lines of a measurement sheet add up exactly.
    return round_quantity(opening_area * deduction.count)


def calculate_quantity(
    *,
    formula: str,
    dims: Mapping[str, float],
    deductions: Sequence[Deduction] = (),
    deduction_threshold: Decimal | None = None,
) -> Decimal:
    exact_quantity = evaluate_formula(formula, dims) - sum(
        calculate_deducted_area(deduction, threshold=deduction_threshold)
        for deduction in deductions
    )
    if exact_quantity > MAX_DECIMAL_VALUE:
        raise InvalidInputError(
            ErrorCode.VALIDATION_FAILED,
            f"quantity={exact_quantity} exceeds limit={MAX_DECIMAL_VALUE}",
            details={"reason": "quantity_too_large"},
        )
    # Rounding raises for more than 28 digits, which a negative result may have.
    quantity = round_quantity(max(exact_quantity, Decimal(0)))
    if quantity == 0:
        raise InvalidInputError(
            ErrorCode.QUANTITY_NOT_POSITIVE, f"quantity={exact_quantity} must round to above 0"
        )
    return quantity
