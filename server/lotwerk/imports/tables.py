"""Finds the header of a grid and maps its columns to fields."""

import re
from collections import defaultdict
from collections.abc import Callable, Iterator, Mapping, Sequence

from pydantic import ValidationError

from lotwerk.imports.problems import FileProblem, RowError, RowProblem, UnreadableFileError
from lotwerk.imports.rows import MappedCell, Row, get_cell_text
from lotwerk.imports.schemas import (
    MAX_QUOTED_VALUE_LENGTH,
    ImportColumn,
    ImportField,
    ImportReport,
    TableOptions,
)
from lotwerk.imports.sheets import Cell, Grid, check_row_count, read_grids
from lotwerk.imports.values import ValueT, normalize_keyword

HEADER_SEARCH_ROW_COUNT = 30

HeaderVocabulary = Mapping[str, ImportField]


def recognize_headers(
    cells: Sequence[Cell], vocabulary: HeaderVocabulary
) -> list[ImportField | None]:
    # "Phone 2 - Value" and "Preis (EUR)" are recognized like "Phone Value" and "Preis".
    keywords = (re.sub(r"\d|(in)?euro?$", "", normalize_keyword(str(cell))) for cell in cells)
    return [vocabulary.get(keyword) for keyword in keywords]


def score_header_rows(grid: Grid, vocabulary: HeaderVocabulary) -> list[tuple[int, int]]:
    """Score the first rows by their recognized fields, and then by their filled cells."""
    return [
        (
            len(set(filter(None, recognize_headers(row, vocabulary)))),
            sum(cell != "" for cell in row),
        )
        for row in grid[:HEADER_SEARCH_ROW_COUNT]
    ]


def build_row(number: int, cells: Sequence[Cell], columns: Sequence[ImportColumn]) -> Row:
    if any(map(get_cell_text, cells[len(columns) :])):
        raise RowError(RowProblem.EXTRA_CELLS, value=get_cell_text(cells[0]))
    cells_by_field: defaultdict[ImportField, list[MappedCell]] = defaultdict(list)
    for column, cell in zip(columns, cells, strict=False):
        text = get_cell_text(cell)
        column.example = column.example or text[:MAX_QUOTED_VALUE_LENGTH]
        if column.field:
            cells_by_field[column.field].append(MappedCell(column.header, cell, text))
    return Row(number, cells_by_field)


def read_table(
    content: bytes, report: ImportReport, *, vocabulary: HeaderVocabulary, options: TableOptions
) -> list[Row]:
    """Return the rows below the header, and describe the sheets and columns in `report`."""
    grids = {name: grid for name, grid in read_grids(content).items() if grid}
    if not grids:
        raise UnreadableFileError(FileProblem.NO_ROWS)
    scores = {name: score_header_rows(grid, vocabulary) for name, grid in grids.items()}
    best_sheet_name = max(grids, key=lambda name: max(scores[name]))
    sheet_name = options.sheet_name if options.sheet_name in grids else best_sheet_name
    header_index = scores[sheet_name].index(max(scores[sheet_name]))
    header, *body = grids[sheet_name][header_index:]

    fields = dict(enumerate(recognize_headers(header, vocabulary))) | options.column_fields
    report.sheet_names, report.sheet_name = [name for name in grids if name], sheet_name or None
    report.columns = [
        ImportColumn(header=get_cell_text(cell), field=fields[index], example="")
        for index, cell in enumerate(header)
    ]

    cells_by_number = {
        number: cells
        for number, cells in enumerate(body, start=header_index + 2)
        if cells != header and any(map(get_cell_text, cells))
    }
    check_row_count(len(cells_by_number))
    rows: list[Row] = []
    for number, cells in cells_by_number.items():
        try:
            rows.append(build_row(number, cells, report.columns))
        except RowError as error:
            report.add_skipped_row(number, error)
    return rows


def convert_rows(
    rows: Sequence[Row], report: ImportReport, convert_row: Callable[[Row], ValueT]
) -> Iterator[tuple[int, ValueT]]:
    """Yield each row's number and result, and list the rows that fail in `report`."""
    for row in rows:
        try:
            yield row.number, convert_row(row)
        except RowError as error:
            report.add_skipped_row(row.number, error)
        except ValidationError as error:
            report.add_skipped_row(row.number, row.explain_validation_error(error))
