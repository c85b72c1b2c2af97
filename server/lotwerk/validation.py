"""Checks that depend on stored values, so that a request schema cannot make them."""

from datetime import date

from lotwerk.errors import ErrorCode, InvalidInputError


def require_count_within_limit(name: str, count: int, *, limit: int) -> None:
    if count > limit:
        raise InvalidInputError(
            ErrorCode.LIMIT_EXCEEDED,
            f"{name}={count} exceeds limit={limit}",
            details={"limit": limit},
        )


def require_ordered_dates(*, start: date | None, end: date | None) -> None:
    if start and end and end < start:
        raise InvalidInputError(ErrorCode.END_BEFORE_START, f"end={end} is before start={start}")
