"""Annotated field types for API schemas. Every text field of a request uses one of them."""

from datetime import UTC, date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    EmailStr,
    Field,
    PlainSerializer,
    WithJsonSchema,
)

from lotwerk.input_limits import (
    MAX_DECIMAL_VALUE,
    MAX_LIST_LENGTH,
    MAX_NAME_LENGTH,
    MAX_NOTE_LENGTH,
)
from lotwerk.text import normalize_text

ItemT = TypeVar("ItemT")


class Language(StrEnum):
    DE = auto()
    EN = auto()


class Unit(StrEnum):
    M = auto()
    M2 = auto()
    M3 = auto()
    PC = auto()
    H = auto()
    KG = auto()
    L = auto()


def normalize_text_input(value: object) -> object:
    return normalize_text(value) if isinstance(value, str) else value


def format_unit_price(unit_price: Decimal) -> str:
    """Format with two decimal places, or with as many as a fraction of a cent needs."""
    integer_digits, _, fraction_digits = f"{unit_price:.5f}".partition(".")
    return f"{integer_digits}.{fraction_digits.rstrip('0'):0<2}"


NORMALIZED = BeforeValidator(normalize_text_input)

Name = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH), NORMALIZED]
ShortText = Annotated[str, Field(max_length=MAX_NAME_LENGTH), NORMALIZED]
Note = Annotated[str, Field(max_length=MAX_NOTE_LENGTH), NORMALIZED]
Email = Annotated[EmailStr, NORMALIZED, AfterValidator(str.lower)]
CountryCode = Annotated[str, Field(pattern=r"^[A-Z]{2}$"), NORMALIZED]

BoundedList = Annotated[list[ItemT], Field(max_length=MAX_LIST_LENGTH)]
SortOrder = Annotated[int, Field(ge=0, le=1_000_000)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]

CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), lt=date(2100, 1, 1))]
Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda instant: instant.astimezone(UTC)),
]

# Pydantic's default for Decimal is "number or string", and it may serialize with an exponent.
DECIMAL_STRING = WithJsonSchema({"type": "string", "pattern": r"^-?[0-9]+(\.[0-9]+)?$"})

Money = Annotated[
    Decimal,
    Field(ge=-MAX_DECIMAL_VALUE, le=MAX_DECIMAL_VALUE, decimal_places=2),
    PlainSerializer(lambda amount: f"{amount:z.2f}", when_used="json"),
    DECIMAL_STRING,
]
UnitPrice = Annotated[
    Decimal,
    Field(ge=-MAX_DECIMAL_VALUE, le=MAX_DECIMAL_VALUE, decimal_places=5),
    PlainSerializer(format_unit_price, when_used="json"),
    DECIMAL_STRING,
]
Quantity = Annotated[
    Decimal,
    Field(ge=-MAX_DECIMAL_VALUE, le=MAX_DECIMAL_VALUE, decimal_places=3),
    PlainSerializer(lambda quantity: f"{quantity:z.3f}", when_used="json"),
    DECIMAL_STRING,
]
Percentage = Annotated[
    Decimal,
    Field(ge=0, le=1000, decimal_places=2),
    PlainSerializer(lambda percentage: f"{percentage:z.2f}", when_used="json"),
    DECIMAL_STRING,
]

NonNegativeMoney = Annotated[Money, Field(ge=0)]
NonNegativeUnitPrice = Annotated[UnitPrice, Field(ge=0)]
NonNegativeQuantity = Annotated[Quantity, Field(ge=0)]
PositiveQuantity = Annotated[Quantity, Field(gt=0)]
RatePercentage = Annotated[Percentage, Field(le=100)]
