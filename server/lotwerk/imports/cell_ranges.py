"""Limits a workbook's cell count. One value in a distant column widens every row of its sheet."""

import re
from collections.abc import Iterator
from functools import cache
from string import ascii_uppercase
from typing import IO
from xml.etree.ElementTree import iterparse
from zipfile import ZipFile

from lotwerk.imports.problems import FileProblem, UnreadableFileError
from lotwerk.input_limits import MAX_IMPORT_ROWS

# Counts the empty cells between A1 and each worksheet's last filled row and column too.
MAX_WORKBOOK_CELL_COUNT = 250 * MAX_IMPORT_ROWS
WORKSHEET_PATH_PATTERN = re.compile(r"xl/worksheets/[^/]+\.xml")
CELL_REFERENCE_PATTERN = re.compile(r"(?P<column>[A-Z]{1,3})(?P<row>\d+)")


def check_cell_count(cell_count: int) -> None:
    if cell_count > MAX_WORKBOOK_CELL_COUNT:
        raise UnreadableFileError(FileProblem.TOO_MANY_CELLS, limit=MAX_WORKBOOK_CELL_COUNT)


@cache
def parse_column_number(column_name: str) -> int:
    """Return 1 for "A" and 27 for "AA"."""
    number = 0
    for letter in column_name:
        number = number * len(ascii_uppercase) + ascii_uppercase.index(letter) + 1
    return number


def read_filled_positions(worksheet: IO[bytes]) -> Iterator[tuple[int, int]]:
    """Yield the row and column number of each cell that has content and a reference."""
    # The <dimension> element is not used because it includes cells that have only a style.
    for _, element in iterparse(worksheet):
        is_filled_cell = element.tag.endswith("}c") and len(element) > 0
        if is_filled_cell and (match := CELL_REFERENCE_PATTERN.fullmatch(element.get("r", ""))):
            yield int(match["row"]), parse_column_number(match["column"])
        element.clear()


def check_xlsx_cell_count(archive: ZipFile) -> None:
    """Stream the XML, because calamine allocates a worksheet's range before it reports the size."""
    cell_count = 0
    for path in filter(WORKSHEET_PATH_PATTERN.fullmatch, archive.namelist()):
        row_count = column_count = 0
        with archive.open(path) as worksheet:
            for row_number, column_number in read_filled_positions(worksheet):
                row_count = max(row_count, row_number)
                column_count = max(column_count, column_number)
                check_cell_count(cell_count + row_count * column_count)
        cell_count += row_count * column_count
