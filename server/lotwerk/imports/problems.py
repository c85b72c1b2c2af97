"""Why a file or one of its rows cannot be imported."""

from enum import StrEnum, auto

from lotwerk.errors import ErrorCode, InvalidInputError


class FileProblem(StrEnum):
    UNKNOWN_FORMAT = auto()
    NO_ROWS = auto()
    BROKEN_QUOTING = auto()
    TOO_MANY_ROWS = auto()
    TOO_MANY_CELLS = auto()
    ARCHIVE_TOO_LARGE = auto()
    NOT_DATANORM = auto()
    NOT_EURO = auto()


class RowProblem(StrEnum):
    MISSING_NAME = auto()
    MISSING_UNIT = auto()
    MISSING_PRICE = auto()
    DUPLICATE = auto()
    EXTRA_CELLS = auto()
    TOO_LONG = auto()
    INVALID_NUMBER = auto()
    AMBIGUOUS_NUMBER = auto()
    DAMAGED_BY_SPREADSHEET = auto()
    UNKNOWN_VALUE = auto()
    INVALID_FORMULA = auto()
    DAMAGED_RECORD = auto()
    UNSUPPORTED_RECORD = auto()
    UNKNOWN_ARTICLE = auto()


class UnreadableFileError(InvalidInputError):
    """Ends the import without any change."""

    def __init__(self, problem: FileProblem, **details: object) -> None:
        super().__init__(
            ErrorCode.IMPORT_UNREADABLE,
            f"file has problem={problem} {details}",
            details={"problem": problem, **details},
        )


class RowError(Exception):
    """Skips one row, which the report then lists."""

    def __init__(self, problem: RowProblem, *, column: str = "", value: str = "") -> None:
        super().__init__(f"row has problem={problem}")
        self.problem = problem
        self.column = column
        self.value = value
