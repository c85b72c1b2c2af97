"""Turns a CSV or Excel file into grids of cells."""

import csv
import io
import zlib
from datetime import date
from decimal import Decimal
from itertools import accumulate, islice
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile

import charset_normalizer
from python_calamine import CalamineError, CalamineWorkbook, CellError

from lotwerk.imports.cell_ranges import check_cell_count, check_xlsx_cell_count
from lotwerk.imports.problems import FileProblem, UnreadableFileError
from lotwerk.input_limits import MAX_IMPORT_ROWS, MAX_UNPACKED_ARCHIVE_BYTES

# A worksheet's number and date cells keep their type.
Cell = str | Decimal | date
Grid = list[list[Cell]]

ZIP_SIGNATURE = b"PK\x03\x04"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"
# zipfile reports encryption, unknown compression and most damage with built-in errors.
ZIP_ERRORS = (BadZipFile, zlib.error, RuntimeError, EOFError, OSError, ValueError)
DELIMITERS = ";\t,|"
DELIMITER_SAMPLE_ROW_COUNT = 50
# Leaves room for empty rows around MAX_IMPORT_ROWS filled ones.
MAX_GRID_ROW_COUNT = 5 * MAX_IMPORT_ROWS


def decode_text(content: bytes) -> str:
    match = charset_normalizer.from_bytes(content).best()
    if match is None:
        raise UnreadableFileError(FileProblem.UNKNOWN_FORMAT)
    return str(match)


def check_unpacked_size(archive: ZipFile) -> None:
    if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_ARCHIVE_BYTES:
        raise UnreadableFileError(FileProblem.ARCHIVE_TOO_LARGE, limit=MAX_UNPACKED_ARCHIVE_BYTES)


def check_row_count(row_count: int, *, limit: int = MAX_IMPORT_ROWS) -> None:
    if row_count > limit:
        raise UnreadableFileError(FileProblem.TOO_MANY_ROWS, limit=MAX_IMPORT_ROWS)


def check_csv_row_count(content: bytes) -> None:
    """Count the rows in the bytes, because detecting the encoding of 200 MB takes many seconds."""
    # A line ends a row unless it ends inside quotes, that is, after an odd number of them.
    quote_counts = accumulate(line.count(b'"') for line in io.BytesIO(content))
    row_ends = (quote_count for quote_count in quote_counts if quote_count % 2 == 0)
    for row_count, _ in enumerate(row_ends, start=1):
        check_row_count(row_count, limit=MAX_GRID_ROW_COUNT)


def score_delimiter(text: str, delimiter: str) -> int:
    """Return the number of cells in the largest set of sample rows that have the same width."""
    rows = csv.reader(io.StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True)
    widths = [len(row) for row in islice(rows, DELIMITER_SAMPLE_ROW_COUNT) if len(row) > 1]
    return max((width * widths.count(width) for width in widths), default=0)


def read_csv_grid(text: str) -> Grid:
    # csv.Sniffer is not used because a title above the header misleads it.
    sample = text[: csv.field_size_limit()]
    delimiter = max(DELIMITERS, key=lambda candidate: score_delimiter(sample, candidate))
    lines = (line.rstrip(" \n") + "\n" for line in io.StringIO(text, newline=None))
    grid: Grid = []
    try:
        for row in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True):
            grid.append([*row])
            check_row_count(len(grid), limit=MAX_GRID_ROW_COUNT)
    except csv.Error:
        raise UnreadableFileError(FileProblem.BROKEN_QUOTING, row=len(grid) + 1) from None
    return grid


def convert_worksheet_cell(value: object) -> Cell:
    if isinstance(value, CellError):
        return value.value
    if isinstance(value, float):
        # Excel shows 15 significant digits; further ones are binary rounding noise.
        return Decimal(f"{value:.15g}")
    return value if isinstance(value, date) else str(value)


def check_zipped_workbook(content: bytes) -> None:
    try:
        with ZipFile(io.BytesIO(content)) as archive:
            check_unpacked_size(archive)
            check_xlsx_cell_count(archive)
    # The XML parser reports an unknown encoding with a LookupError.
    except (*ZIP_ERRORS, ParseError, LookupError):
        raise UnreadableFileError(FileProblem.UNKNOWN_FORMAT) from None


def read_workbook_grids(content: bytes) -> dict[str, Grid]:
    if content.startswith(ZIP_SIGNATURE):
        check_zipped_workbook(content)
    grids: dict[str, Grid] = {}
    cell_count = 0
    try:
        workbook = CalamineWorkbook.from_filelike(io.BytesIO(content))
        for sheet_name in workbook.sheet_names:
            sheet = workbook.get_sheet_by_name(sheet_name, load_merged_cells=False)
            check_row_count(sheet.total_height, limit=MAX_GRID_ROW_COUNT)
            # Despite their names, these are the zero-based indexes of the last row and column.
            cell_count += (sheet.total_height + 1) * (sheet.total_width + 1)
            # Covers all formats, and the sum of the worksheets.
            check_cell_count(cell_count)
            if sheet.height > 0:
                # By default, calamine reads an error such as #NAME? as an empty cell.
                rows = sheet.to_python(skip_empty_area=False, preserve_errors=True)
                grids[sheet.name] = [
                    [convert_worksheet_cell(value) for value in row] for row in rows
                ]
    except CalamineError:
        raise UnreadableFileError(FileProblem.UNKNOWN_FORMAT) from None
    return grids


def read_grids(content: bytes) -> dict[str, Grid]:
    """Return the file's grids by worksheet name. A CSV file has one, with an empty name."""
    if content.startswith((ZIP_SIGNATURE, XLS_SIGNATURE)):
        return read_workbook_grids(content)
    check_csv_row_count(content)
    return {"": read_csv_grid(decode_text(content))}
