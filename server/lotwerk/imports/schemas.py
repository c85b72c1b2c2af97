from enum import StrEnum, auto

from pydantic import Field

from lotwerk.imports.problems import RowError, RowProblem
from lotwerk.schemas import ApiModel
from lotwerk.text import normalize_text

MAX_LISTED_ROW_COUNT = 500
MAX_QUOTED_VALUE_LENGTH = 80


class ContactField(StrEnum):
    TYPE = auto()
    NAME = auto()
    FIRST_NAME = auto()
    LAST_NAME = auto()
    COMPANY = auto()
    EMAIL = auto()
    PHONE = auto()
    PHONE_LABEL = auto()
    MOBILE_PHONE = auto()
    WORK_PHONE = auto()
    HOME_PHONE = auto()
    FAX = auto()
    STREET = auto()
    HOUSE_NUMBER = auto()
    POSTAL_CODE = auto()
    CITY = auto()
    COUNTRY = auto()
    IS_BUSINESS = auto()
    VAT_ID = auto()
    BUYER_REFERENCE = auto()
    NOTES = auto()


class CatalogField(StrEnum):
    CODE = auto()
    ITEM_NAME = auto()
    DESCRIPTION = auto()
    KIND = auto()
    TRADE = auto()
    UNIT = auto()
    UNIT_PRICE = auto()
    FORMULA = auto()
    DEDUCTION_THRESHOLD = auto()
    ACTIVE = auto()


ImportField = ContactField | CatalogField


class TableOptions(ApiModel):
    """The user's corrections to what a dry run recognized."""

    sheet_name: str | None = None
    # By column index. None leaves a column out.
    column_fields: dict[int, ImportField | None] = Field(default_factory=dict)


class ImportColumn(ApiModel):
    header: str
    # None for a column that is not imported.
    field: ImportField | None
    example: str


class SkippedRow(ApiModel):
    # Counts from 1: a row of a table, a card of a vCard file or a line of a DATANORM file.
    row: int
    column: str
    value: str
    problem: RowProblem


class ImportReport(ApiModel):
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    deleted_count: int = 0
    skipped_count: int = 0
    # The first MAX_LISTED_ROW_COUNT of `skipped_count` rows.
    skipped_rows: list[SkippedRow] = Field(default_factory=list)
    columns: list[ImportColumn] = Field(default_factory=list)
    # The worksheets that have content, and the one that was read.
    sheet_names: list[str] = Field(default_factory=list)
    sheet_name: str | None = None
    # Set for a DATANORM file.
    supplier_name: str | None = None
    price_block_count: int = 0

    def count_match(self, *, has_changes: bool) -> None:
        if has_changes:
            self.updated_count += 1
        else:
            self.unchanged_count += 1

    def add_skipped_row(self, row_number: int, error: RowError) -> None:
        self.skipped_count += 1
        if len(self.skipped_rows) < MAX_LISTED_ROW_COUNT:
            value = normalize_text(error.value[:MAX_QUOTED_VALUE_LENGTH])
            self.skipped_rows.append(
                SkippedRow(row=row_number, column=error.column, value=value, problem=error.problem)
            )
