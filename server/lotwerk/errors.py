"""The errors that the API reports, and their JSON format."""

from enum import StrEnum, auto
from http import HTTPStatus
from typing import ClassVar

from lotwerk.schemas import ApiModel


class ErrorCode(StrEnum):
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()
    BAD_REQUEST = auto()
    VALIDATION_FAILED = auto()
    PAYLOAD_TOO_LARGE = auto()
    LIMIT_EXCEEDED = auto()
    NOT_FOUND = auto()
    FORBIDDEN = auto()
    DUPLICATE_ID = auto()

    INVALID_TOKEN = auto()
    SESSION_ENDED = auto()
    INVALID_CREDENTIALS = auto()
    ACCOUNT_DEACTIVATED = auto()
    TOO_MANY_ATTEMPTS = auto()
    EMAIL_TAKEN = auto()
    WRONG_PASSWORD = auto()
    RESET_CODE_INVALID = auto()
    MAIL_UNAVAILABLE = auto()
    INVITE_INVALID = auto()
    INVITE_USED = auto()
    INVITE_EXPIRED = auto()
    LAST_OWNER = auto()

    CONTACT_HAS_PROJECTS = auto()
    PROJECT_READ_ONLY = auto()
    PROJECT_HAS_INVOICES = auto()
    END_BEFORE_START = auto()
    ADDRESS_NOT_FOUND = auto()

    STRUCTURE_CYCLE = auto()
    STRUCTURE_TOO_DEEP = auto()
    FORMULA_INVALID = auto()
    DIVISION_BY_ZERO = auto()
    QUANTITY_NOT_POSITIVE = auto()
    CATALOG_CODE_TAKEN = auto()

    FILE_EMPTY = auto()
    FILE_CORRUPT = auto()
    IMAGE_TOO_LARGE = auto()

    TIME_ENTRY_OVERLAP = auto()
    TIME_ENTRY_TOO_LONG = auto()
    BREAK_TOO_LONG = auto()
    STEP_TEMPLATE_EXISTS = auto()
    DAILY_REPORT_EXISTS = auto()
    DAILY_REPORT_SIGNED = auto()
    DAILY_REPORT_SUBMITTED = auto()

    CALCDOC_FINAL = auto()
    CALCDOC_NOT_FINAL = auto()
    CALCDOC_EMPTY = auto()
    CALCDOC_CHANGED = auto()
    CALCDOC_INCOMPLETE = auto()
    CALCDOC_CANCELLED = auto()
    CALCDOC_SETTLED = auto()
    DUE_DATE_IN_PAST = auto()
    SOURCE_ALREADY_BILLED = auto()
    UNPRINTABLE_CHARACTER = auto()
    NEXT_NUMBER_TOO_LOW = auto()
    PAYMENT_EXCEEDS_OPEN_AMOUNT = auto()

    IMPORT_UNREADABLE = auto()


class FieldError(ApiModel):
    field: str
    message: str


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    # Values that the app interpolates into its translation of `code`.
    details: dict[str, str]
    fields: list[FieldError]


class ApiError(Exception):
    status_code: ClassVar[HTTPStatus]

    def __init__(
        self, code: ErrorCode, message: str, *, details: dict[str, object] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.details = {name: str(value) for name, value in (details or {}).items()}

    def __reduce__(self) -> tuple[object, ...]:
        """Unpickle a worker process's error without `__init__`, whose parameters vary by class."""
        return Exception.__new__, (type(self), *self.args), self.__dict__

    def to_response(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=str(self), details=self.details, fields=[])


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT


class PayloadTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE

    def __init__(self, *, max_bytes: int) -> None:
        super().__init__(
            ErrorCode.PAYLOAD_TOO_LARGE,
            f"request body exceeds max_bytes={max_bytes}",
            details={"limitMb": round(max_bytes / 1024 / 1024)},
        )


class InvalidInputError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class TooManyRequestsError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
