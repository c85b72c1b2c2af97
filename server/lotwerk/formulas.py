"""Parses and evaluates quantity formulas. Mirrors the app's domain/formula.ts.

sum     = product { ("+" | "-") product }
product = factor { ("*" | "/") factor }
factor  = [ "-" ] ( number | variable | "(" sum ")" )
"""

import operator
import re
from collections import deque
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from decimal import Decimal
from typing import Literal, TypeAlias, get_args

from lotwerk.errors import ErrorCode, InvalidInputError
from lotwerk.fields import Unit
from lotwerk.input_limits import MAX_FORMULA_DEPTH, MAX_FORMULA_LENGTH

Variable = Literal["l", "w", "h", "n"]

DEFAULT_FORMULAS = {Unit.M: "l", Unit.M2: "l*w", Unit.M3: "l*w*h"}
OPERATIONS: dict[str, Callable[[Decimal, Decimal], Decimal]] = {
    "+": operator.add,
    "-": operator.sub,
    "*": operator.mul,
    "/": operator.truediv,
}
OPERATOR_ALIASES = {"\N{MULTIPLICATION SIGN}": "*", "\N{DIVISION SIGN}": "/", "\N{MINUS SIGN}": "-"}
NUMBER_PATTERN = re.compile(r"[0-9]*[.,]?[0-9]+")
NAME_PATTERN = re.compile(r"[A-Za-z]+")
TOKEN_PATTERN = re.compile(rf"{NUMBER_PATTERN.pattern}|{NAME_PATTERN.pattern}|\S")


@dataclass(frozen=True)
class Operation:
    symbol: str
    left: "Expression"
    right: "Expression"


# A string is the name of a variable.
Expression: TypeAlias = Decimal | str | Operation


class FormulaError(InvalidInputError):
    def __init__(self, reason: str, token: str = "") -> None:
        super().__init__(
            ErrorCode.FORMULA_INVALID,
            f"formula is invalid: reason={reason}, token={token!r}",
            details={"reason": reason, "token": token},
        )


def reject_zero_divisor(symbol: str, operand: Expression) -> None:
    if symbol == "/" and operand == Decimal(0):
        raise InvalidInputError(ErrorCode.DIVISION_BY_ZERO, "formula has a divisor of 0")


class FormulaParser:
    """A recursive descent parser. `depth` counts the enclosing parentheses."""

    def __init__(self, formula: str) -> None:
        self.tokens: deque[str] = deque(TOKEN_PATTERN.findall(formula))

    def consume_symbol(self, *symbols: str) -> str | None:
        symbol = OPERATOR_ALIASES.get(self.tokens[0], self.tokens[0]) if self.tokens else None
        if symbol not in symbols:
            return None
        self.tokens.popleft()
        return symbol

    def reject_remaining_tokens(self) -> None:
        if self.tokens:
            raise FormulaError("unexpected_token", self.tokens[0])

    def parse_sum(self, depth: int) -> Expression:
        expression = self.parse_product(depth)
        while symbol := self.consume_symbol("+", "-"):
            expression = Operation(symbol, expression, self.parse_product(depth))
        return expression

    def parse_product(self, depth: int) -> Expression:
        expression = self.parse_factor(depth)
        while symbol := self.consume_symbol("*", "/"):
            factor = self.parse_factor(depth)
            reject_zero_divisor(symbol, factor)
            expression = Operation(symbol, expression, factor)
        return expression

    def parse_factor(self, depth: int) -> Expression:
        sign = self.consume_symbol("-")
        operand = self.parse_group(depth + 1) if self.consume_symbol("(") else self.parse_value()
        return Operation(sign, Decimal(0), operand) if sign else operand

    def parse_group(self, depth: int) -> Expression:
        if depth > MAX_FORMULA_DEPTH:
            raise FormulaError("too_deep", str(MAX_FORMULA_DEPTH))
        expression = self.parse_sum(depth)
        if not self.consume_symbol(")"):
            self.reject_remaining_tokens()
            raise FormulaError("unclosed_parenthesis")
        return expression

    def parse_value(self) -> Expression:
        if not self.tokens:
            raise FormulaError("unexpected_end")
        token = self.tokens.popleft()
        if NUMBER_PATTERN.fullmatch(token):
            return Decimal(token.replace(",", "."))
        if token.lower() in get_args(Variable):
            return token.lower()
        reason = "unknown_variable" if NAME_PATTERN.fullmatch(token) else "unexpected_token"
        raise FormulaError(reason, token)


def parse_formula(formula: str) -> Expression:
    """Raise `FormulaError` unless `formula` follows the grammar and is within the limits."""
    if len(formula) > MAX_FORMULA_LENGTH:
        raise FormulaError("too_long", str(MAX_FORMULA_LENGTH))
    parser = FormulaParser(formula)
    expression = parser.parse_sum(depth=0)
    parser.reject_remaining_tokens()
    return expression


def evaluate_expression(expression: Expression, dims: Mapping[str, float]) -> Decimal:
    if isinstance(expression, Decimal):
        return expression
    if isinstance(expression, str):
        if expression not in dims:
            raise FormulaError("missing_dimension", expression)
        return Decimal(str(dims[expression]))
    left = evaluate_expression(expression.left, dims)
    right = evaluate_expression(expression.right, dims)
    reject_zero_divisor(expression.symbol, right)
    return OPERATIONS[expression.symbol](left, right)


def evaluate_formula(formula: str, dims: Mapping[str, float]) -> Decimal:
    return evaluate_expression(parse_formula(formula), dims)


def get_default_formula(unit: Unit) -> str:
    return DEFAULT_FORMULAS.get(unit, "n")


def resolve_formula(formula: str, *, unit: Unit) -> str:
    """Return the validated `formula`, or the default of `unit` when `formula` is empty."""
    if not formula:
        return get_default_formula(unit)
    parse_formula(formula)
    return formula
