"""Limits a workbook's cell count. One value in a distant column widens every row of its sheet."""

import re
from functools import cache
from math import prod
from string import ascii_uppercase
from typing import IO
from xml.etree.ElementTree import iterparse
from zipfile import ZipFile

from lotwerk.imports.problems import FileProblem, UnreadableFileError
from lotwerk.input_limits import MAX_IMPORT_ROWS

# Counts the empty cells between A1 and each worksheet's last filled row and column too.
MAX_WORKBOOK_CELL_COUNT = 250 * MAX_IMPORT_ROWS
WORKSHEET_PATH_PATTERN = re.compile(r"xl/worksheets/[^/]+\.xml")
CELL_REFERENCE_PATTERN = re.compile(r"(?P<column>[A-Z]{1,3})(?P<row>\d+)$")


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


def parse_position(reference: str) -> tuple[int, int]:
    """Return the row and column number of a cell such as "B7", or of the last cell in "A1:B7"."""
    match = CELL_REFERENCE_PATTERN.search(reference)
    return (int(match["row"]), parse_column_number(match["column"])) if match else (0, 0)


def check_worksheet_range(worksheet: IO[bytes]) -> None:
    row_count = column_count = 0
    for _event, element in iterparse(worksheet):
        # The declared range includes cells that have only a style, so it is just an upper bound.
        if element.tag.endswith("}dimension"):
            if prod(parse_position(element.get("ref", ""))) <= MAX_WORKBOOK_CELL_COUNT:
                return
        elif element.tag.endswith("}c") and len(element) > 0:
            row_number, column_number = parse_position(element.get("r", ""))
            row_count, column_count = max(row_count, row_number), max(column_count, column_number)
            check_cell_count(row_count * column_count)
        element.clear()


def check_xlsx_cell_count(archive: ZipFile) -> None:
    """Stream the XML, because calamine allocates a worksheet's range before it reports the size."""
    for path in filter(WORKSHEET_PATH_PATTERN.fullmatch, archive.namelist()):
        with archive.open(path) as worksheet:
            check_worksheet_range(worksheet)
