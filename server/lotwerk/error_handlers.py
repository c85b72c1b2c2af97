"""Converts every exception to an `ErrorResponse`, so that the app can tell ours from a proxy's."""

import errno
import logging
import socket
from http import HTTPStatus

import asyncpg
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from obstore.exceptions import GenericError as ObjectStoreRequestError
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from lotwerk.errors import (
    ApiError,
    ErrorCode,
    ErrorResponse,
    FieldError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)
from lotwerk.records.idempotency import RepeatedWriteError
from lotwerk.text import normalize_text

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_COUNT = 20
# Failures of the database or the file store that end without any change to the request.
OUTAGE_ERROR_NUMBERS = {errno.EHOSTUNREACH, errno.ENETUNREACH, errno.ENOSPC}
OUTAGE_ERRORS = (
    ConnectionError,
    TimeoutError,
    # The name of a stopped database container does not resolve.
    socket.gaierror,
    ObjectStoreRequestError,
    sqlalchemy_errors.TimeoutError,
    asyncpg.OperatorInterventionError,
    asyncpg.PostgresConnectionError,
    # SQLAlchemy does not wrap this when a connection closes during its set-up.
    asyncpg.InterfaceError,
)


def create_error_response(status_code: int, body: ErrorResponse) -> Response:
    return Response(body.model_dump_json(), status_code, media_type="application/json")


async def handle_api_error(request: Request, error: ApiError) -> Response:
    return create_error_response(error.status_code, error.to_response())


async def handle_repeated_write(request: Request, error: RepeatedWriteError) -> Response:
    return error.response


async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
    # FastAPI's own handler echoes the input, which may be a password or not serializable.
    fields = [
        FieldError(
            field=normalize_text(".".join(str(part) for part in issue["loc"][1:])),
            message=normalize_text(issue["msg"]),
        )
        for issue in error.errors()[:MAX_REPORTED_FIELD_COUNT]
    ]
    message = "; ".join(f"{field.field}: {field.message}" for field in fields)
    return create_error_response(
        HTTPStatus.UNPROCESSABLE_ENTITY,
        ErrorResponse(code=ErrorCode.VALIDATION_FAILED, message=message, details={}, fields=fields),
    )


async def handle_http_exception(request: Request, error: HTTPException) -> Response:
    if error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        too_large = PayloadTooLargeError(max_bytes=request.state.max_content_bytes)
        return await handle_api_error(request, too_large)
    is_not_found = error.status_code == HTTPStatus.NOT_FOUND
    code = ErrorCode.NOT_FOUND if is_not_found else ErrorCode.BAD_REQUEST
    response = create_error_response(error.status_code, ApiError(code, error.detail).to_response())
    response.headers.update(error.headers or {})
    return response


async def handle_outage(request: Request, error: Exception) -> Response:
    """Answer 503, which the app retries indefinitely, whereas it gives up after repeated 500s."""
    message = "database or file store is unavailable"
    logger.warning("%s: %s.%s", message, type(error).__module__, type(error).__name__)
    unavailable = ServiceUnavailableError(ErrorCode.SERVICE_UNAVAILABLE, message)
    return await handle_api_error(request, unavailable)


async def handle_database_error(request: Request, error: sqlalchemy_errors.DBAPIError) -> Response:
    if error.connection_invalidated or isinstance(error, sqlalchemy_errors.OperationalError):
        return await handle_outage(request, error)
    raise error


async def handle_os_error(request: Request, error: OSError) -> Response:
    if error.errno in OUTAGE_ERROR_NUMBERS:
        return await handle_outage(request, error)
    raise error


async def handle_unexpected_error(request: Request, error: Exception) -> Response:
    body = ApiError(ErrorCode.INTERNAL_ERROR, "internal server error").to_response()
    return create_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, body)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RepeatedWriteError)(handle_repeated_write)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(sqlalchemy_errors.DBAPIError)(handle_database_error)
    app.exception_handler(OSError)(handle_os_error)
    for error_class in OUTAGE_ERRORS:
        app.exception_handler(error_class)(handle_outage)
    app.exception_handler(Exception)(handle_unexpected_error)
