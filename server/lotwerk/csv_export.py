"""CSV files that Excel opens correctly in the user's language."""

import csv
import io
from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal

from fastapi import Response

from lotwerk.fields import Language

CsvCell = str | int | Decimal | date | None

# A spreadsheet evaluates a cell that starts with one of these; a leading apostrophe prevents it.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


class CsvResponse(Response):
    media_type = "text/csv"


def format_cell(cell: CsvCell, language: Language) -> str:
    is_german = language is Language.DE
    match cell:
        case None:
            return ""
        case str():
            return f"'{cell}" if cell.lstrip("'").startswith(FORMULA_PREFIXES) else cell
        case Decimal():
            return f"{cell:f}".replace(".", "," if is_german else ".")
        case date():
            return cell.strftime("%d.%m.%Y" if is_german else "%Y-%m-%d")
        case int():
            return str(cell)


def create_csv_response(rows: Iterable[Sequence[CsvCell]], *, language: Language) -> CsvResponse:
    output = io.StringIO()
    writer = csv.writer(output, delimiter=";" if language is Language.DE else ",")
    writer.writerows([format_cell(cell, language) for cell in row] for row in rows)
    # Without the byte order mark, Excel reads UTF-8 as Windows-1252.
    return CsvResponse(output.getvalue().encode("utf-8-sig"))
