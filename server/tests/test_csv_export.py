import codecs
from datetime import date
from decimal import Decimal

import pytest

from lotwerk.csv_export import create_csv_response, format_cell
from lotwerk.fields import Language


def render_row(row, language):
    return create_csv_response([row], language=language).body.decode("utf-8-sig")


def test_file_starts_with_the_byte_order_mark():
    assert create_csv_response([["Müller"]], language=Language.DE).body.startswith(codecs.BOM_UTF8)


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        (Language.DE, "Müller;7,50;11.01.2027;30;\r\n"),
        (Language.EN, "Müller,7.50,2027-01-11,30,\r\n"),
    ],
)
def test_separators_and_dates_follow_the_language(language, expected):
    row = ["Müller", Decimal("7.50"), date(2027, 1, 11), 30, None]

    assert render_row(row, language) == expected


@pytest.mark.parametrize("text", ["=1+1", "+49 69", "-5 cm", "@Bad", "\t=1", "\r=1", "'=1"])
def test_text_that_looks_like_a_formula_is_escaped(text):
    assert format_cell(text, Language.DE) == f"'{text}"


def test_negative_amount_stays_a_number():
    assert format_cell(Decimal("-60.33"), Language.DE) == "-60,33"


def test_decimal_is_written_without_an_exponent():
    assert format_cell(Decimal("1E+3"), Language.EN) == "1000"


def test_text_with_separator_quote_and_line_break_stays_one_cell():
    assert render_row(['Bad; "oben"\nlinks', 1], Language.DE) == '"Bad; ""oben""\nlinks";1\r\n'
