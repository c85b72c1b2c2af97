"""One row of an imported table, addressed by the fields that its columns are mapped to."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from pydantic import ValidationError

from lotwerk.csv_export import FORMULA_PREFIXES
from lotwerk.imports.problems import RowError, RowProblem
from lotwerk.imports.schemas import ImportField
from lotwerk.imports.sheets import Cell
from lotwerk.imports.values import ValueT, normalize_keyword
from lotwerk.text import normalize_text

# What Excel leaves of a long number, or of a phone number that it took for a formula.
SPREADSHEET_DAMAGE_PATTERN = re.compile(r"\d([.,]\d+)?E\+\d+|#(NAME\?|[A-Z/0]+!|N/?[AV])")


def get_cell_text(cell: Cell) -> str:
    text = normalize_text(f"{cell:f}" if isinstance(cell, Decimal) else str(cell))
    # Exports protect text from a spreadsheet with a leading apostrophe, or as ="text".
    if text.startswith("'") and text.lstrip("'").startswith(FORMULA_PREFIXES):
        return text[1:]
    return text[2:-1].strip() if text.startswith('="') and text.endswith('"') else text


@dataclass(frozen=True)
class MappedCell:
    column: str
    value: Cell
    text: str

    def create_error(self, problem: RowProblem) -> RowError:
        return RowError(problem, column=self.column, value=self.text)


@dataclass(frozen=True)
class Row:
    number: int
    cells_by_field: Mapping[ImportField, list[MappedCell]]

    def list_texts(self, field: ImportField) -> list[str]:
        """Return the text of each column that is mapped to `field`, including empty ones."""
        cells = self.cells_by_field.get(field, [])
        for cell in cells:
            if isinstance(cell.value, date) or SPREADSHEET_DAMAGE_PATTERN.fullmatch(cell.text):
                raise cell.create_error(RowProblem.DAMAGED_BY_SPREADSHEET)
        return [cell.text for cell in cells]

    def get_text(self, field: ImportField, *, separator: str = " ") -> str:
        return separator.join(dict.fromkeys(filter(None, self.list_texts(field))))

    def find_filled_cell(self, field: ImportField) -> MappedCell | None:
        return next((cell for cell in self.cells_by_field.get(field, []) if cell.text), None)

    def parse_keyword(self, field: ImportField, vocabulary: Mapping[str, ValueT]) -> ValueT | None:
        cell = self.find_filled_cell(field)
        if cell is None:
            return None
        keyword = normalize_keyword(cell.text)
        if keyword not in vocabulary:
            raise cell.create_error(RowProblem.UNKNOWN_VALUE)
        return vocabulary[keyword]

    def explain_validation_error(self, error: ValidationError) -> RowError:
        """Name the longest cell of a value that exceeds its length limit.

        No other error reaches validation: the readers drop blank values and parse all but texts.
        """
        cells = [cell for cells in self.cells_by_field.values() for cell in cells]
        rejected_text = str(error.errors()[0]["input"])
        candidates = [cell for cell in cells if cell.text in rejected_text]
        return max(candidates or cells, key=lambda cell: len(cell.text)).create_error(
            RowProblem.TOO_LONG
        )
