"""Reads numbers and keywords as people write them in spreadsheets."""

import re
import unicodedata
from collections.abc import Iterable, Mapping
from decimal import Decimal
from typing import TypeVar

from lotwerk.fields import Unit
from lotwerk.imports.problems import RowError, RowProblem

ValueT = TypeVar("ValueT")

DECORATION_PATTERN = re.compile(r"[\s€'’]|euro?|(?<=[.,])[-–]+", re.IGNORECASE)
NUMBER_PATTERNS_BY_DECIMAL_SEPARATOR = {
    ",": re.compile(r"[-+]?(([1-9]\d{0,2}(\.\d{3})+|\d+)(,\d*)?|,\d+)(E[-+]?\d\d?)?", re.ASCII),
    ".": re.compile(r"[-+]?(([1-9]\d{0,2}(,\d{3})+|\d+)(\.\d*)?|\.\d+)(E[-+]?\d\d?)?", re.ASCII),
}
UMLAUT_TRANSCRIPTIONS = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue"})


def normalize_keyword(text: str) -> str:
    """Reduce `text` to lower-case letters and digits: "E-Mail" gives "email", "m²" gives "m2"."""
    folded_text = unicodedata.normalize("NFKC", text).casefold().translate(UMLAUT_TRANSCRIPTIONS)
    return re.sub(r"[\W_]", "", folded_text)


def build_vocabulary(spellings_by_value: Mapping[ValueT, str]) -> dict[str, ValueT]:
    """Invert a mapping from each value to its comma-separated spellings."""
    return {
        normalize_keyword(spelling): value
        for value, spellings in spellings_by_value.items()
        for spelling in spellings.split(",")
    }


BOOLEANS = build_vocabulary(
    {True: "ja, j, x, wahr, yes, y, true, 1", False: "nein, n, falsch, no, false, 0"}
)
UNITS = build_vocabulary(
    {
        Unit.M: "m, lfm, lfdm, lm, Meter, metre, metres, MTR",
        Unit.M2: "m², qm, sqm, Quadratmeter, MTK",
        Unit.M3: "m³, cbm, kbm, Kubikmeter, MTQ",
        Unit.PC: "Stk, St, Stck, Stück, pc, pcs, piece, pieces, each, ea, PCE, C62, H87,"
        " psch, pauschal, Pauschale, Satz, Set, Paar, Sack, Rolle, Eimer, Karton, Packung, Gebinde",
        Unit.H: "h, Std, Stunde, Stunden, hr, hrs, hour, hours, HUR",
        Unit.KG: "kg, Kilo, Kilogramm, KGM",
        Unit.L: "l, ltr, Liter, litre, litres",
    }
)


def list_number_readings(text: str) -> dict[str, Decimal]:
    """Return the value of `text` for each decimal separator under which it is a number."""
    plain_text = DECORATION_PATTERN.sub("", unicodedata.normalize("NFKC", text).replace("−", "-"))
    return {
        separator: Decimal(re.sub(rf"[^-\dE{separator}]", "", plain_text).replace(",", "."))
        for separator, pattern in NUMBER_PATTERNS_BY_DECIMAL_SEPARATOR.items()
        if pattern.fullmatch(plain_text)
    }


def infer_decimal_separator(texts: Iterable[str]) -> str | None:
    """Return the separator on which all unambiguous numbers of a column agree."""
    all_readings = map(list_number_readings, texts)
    separators = {next(iter(readings)) for readings in all_readings if len(readings) == 1}
    return separators.pop() if len(separators) == 1 else None


def parse_number(text: str, *, decimal_separator: str | None) -> Decimal:
    """Parse `text`. `decimal_separator` decides a value such as "1.234"."""
    readings = list_number_readings(text)
    if not readings:
        raise RowError(RowProblem.INVALID_NUMBER)
    if len(set(readings.values())) == 1:
        return next(iter(readings.values()))
    if decimal_separator is None:
        raise RowError(RowProblem.AMBIGUOUS_NUMBER)
    return readings[decimal_separator]
