from contextlib import suppress
from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from lotwerk.errors import InvalidInputError
from lotwerk.fields import Unit
from lotwerk.formulas import evaluate_formula, get_default_formula
from lotwerk.input_limits import MAX_DECIMAL_VALUE
from lotwerk.measurements.quantities import calculate_quantity
from lotwerk.measurements.schemas import Deduction
from tests.vectors import parametrize_vectors

DIMS = {"l": 4, "w": 3, "h": 2, "n": 7}


def combine_terms(left, right):
    (left_text, left_value), (right_text, right_value) = left, right
    return st.sampled_from(
        [
            (f"({left_text}+{right_text})", left_value + right_value),
            (f"({left_text}-{right_text})", left_value - right_value),
            (f"{left_text}*{right_text}", left_value * right_value),
        ]
    )


# Pairs of a formula and its value for DIMS.
TERMS = st.recursive(
    st.sampled_from(list(DIMS.items())) | st.integers(0, 99).map(lambda value: (str(value), value)),
    lambda terms: st.tuples(terms, terms).flatmap(lambda pair: combine_terms(*pair)),
    max_leaves=12,
)


def calculate_vector(vector):
    return calculate_quantity(
        formula=vector["formula"],
        dims=vector["dims"],
        deductions=[Deduction(**deduction) for deduction in vector.get("deductions", [])],
        deduction_threshold=Decimal(vector.get("deductionThreshold") or 0) or None,
    )


@parametrize_vectors("quantities.json")
def test_quantity_matches_vector(vector):
    assert str(calculate_vector(vector)) == vector["quantity"]


@parametrize_vectors("quantityErrors.json")
def test_error_matches_vector(vector):
    with pytest.raises(InvalidInputError) as raised:
        calculate_vector(vector)

    details = {"reason": raised.value.code, "token": ""} | raised.value.details
    assert details == {"reason": vector["reason"], "token": vector["token"]}


@parametrize_vectors("defaultFormulas.json")
def test_default_formula_matches_vector(vector):
    assert get_default_formula(Unit(vector["unit"])) == vector["formula"]


@settings(deadline=None)
@given(TERMS)
def test_formula_agrees_with_integer_arithmetic(term):
    formula, expected_value = term

    assert evaluate_formula(formula, DIMS) == expected_value


@settings(deadline=None)
@given(
    formula=st.text() | st.text("lwhn019.,+-*/() ", max_size=12) | TERMS.map(lambda term: term[0]),
    dims=st.fixed_dictionaries(dict.fromkeys(DIMS, st.floats(0, MAX_DECIMAL_VALUE))),
)
def test_any_input_gives_a_storable_quantity_or_an_input_error(formula, dims):
    with suppress(InvalidInputError):
        assert 0 < calculate_quantity(formula=formula, dims=dims) <= MAX_DECIMAL_VALUE
