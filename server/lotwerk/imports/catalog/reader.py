"""Turns a CSV or Excel file into catalogue items. A field that a row leaves empty stays unset."""

from decimal import ROUND_HALF_UP, Decimal
from functools import partial

from lotwerk.catalog_items.schemas import CatalogItemCreate
from lotwerk.errors import InvalidInputError
from lotwerk.formulas import parse_formula
from lotwerk.imports.catalog.vocabulary import HEADERS, ITEM_KINDS, TRADES
from lotwerk.imports.problems import RowError, RowProblem
from lotwerk.imports.rows import Row
from lotwerk.imports.schemas import CatalogField, ImportReport, TableOptions
from lotwerk.imports.tables import convert_rows, read_table
from lotwerk.imports.values import (
    BOOLEANS,
    UNITS,
    infer_decimal_separator,
    normalize_keyword,
    parse_number,
)
from lotwerk.input_limits import MAX_DECIMAL_VALUE

# A cell that a spreadsheet computed can have more decimal places than the field stores.
PRECISIONS = {
    CatalogField.UNIT_PRICE: Decimal("0.00001"),
    CatalogField.DEDUCTION_THRESHOLD: Decimal("0.001"),
}


def read_number(row: Row, field: CatalogField, *, decimal_separator: str | None) -> Decimal | None:
    cell = row.find_filled_cell(field)
    if cell is None:
        return None
    try:
        separator = "." if isinstance(cell.value, Decimal) else decimal_separator
        number = parse_number(cell.text, decimal_separator=separator)
    except RowError as error:
        raise cell.create_error(error.problem) from None
    if not 0 <= number <= MAX_DECIMAL_VALUE:
        raise cell.create_error(RowProblem.INVALID_NUMBER)
    return number.quantize(PRECISIONS[field], ROUND_HALF_UP)


def read_formula(row: Row) -> str:
    cell = row.find_filled_cell(CatalogField.FORMULA)
    if cell is None:
        return ""
    try:
        parse_formula(cell.text)
    except InvalidInputError:
        raise cell.create_error(RowProblem.INVALID_FORMULA) from None
    return cell.text


def read_item(row: Row, *, decimal_separator: str | None) -> CatalogItemCreate:
    name = row.get_text(CatalogField.ITEM_NAME)
    description = row.get_text(CatalogField.DESCRIPTION, separator="\n")
    if CatalogField.ITEM_NAME not in row.cells_by_field:
        name, _, description = description.partition("\n")
    if not name:
        raise RowError(RowProblem.MISSING_NAME)

    trade = row.get_text(CatalogField.TRADE)
    fields = {
        "code": row.get_text(CatalogField.CODE),
        "name": name,
        "description": description,
        "kind": row.parse_keyword(CatalogField.KIND, ITEM_KINDS),
        "trade": TRADES.get(normalize_keyword(trade), trade),
        "unit": row.parse_keyword(CatalogField.UNIT, UNITS),
        "formula": read_formula(row),
        "active": row.parse_keyword(CatalogField.ACTIVE, BOOLEANS),
        **{
            field.value: read_number(row, field, decimal_separator=decimal_separator)
            for field in PRECISIONS
        },
    }
    if fields["unit"] is None:
        raise RowError(RowProblem.MISSING_UNIT, value=name)
    if fields["unit_price"] is None:
        raise RowError(RowProblem.MISSING_PRICE, value=name)
    return CatalogItemCreate.model_validate(
        {key: value for key, value in fields.items() if value not in (None, "")}
    )


def read_catalog_items(
    content: bytes, report: ImportReport, *, options: TableOptions
) -> dict[int, CatalogItemCreate]:
    """Return the items by row number."""
    rows = read_table(content, report, vocabulary=HEADERS, options=options)
    price_cells = filter(None, (row.find_filled_cell(CatalogField.UNIT_PRICE) for row in rows))
    separator = infer_decimal_separator(
        cell.text for cell in price_cells if isinstance(cell.value, str)
    )
    return dict(convert_rows(rows, report, partial(read_item, decimal_separator=separator)))
