"""Converts every exception to an `ErrorResponse`, so that the app can tell ours from a proxy's."""

import logging
from http import HTTPStatus

import asyncpg
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from lotwerk.errors import ApiError, ErrorCode, ErrorResponse, FieldError, ServiceUnavailableError
from lotwerk.text import normalize_text

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_COUNT = 20
ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
}
DATABASE_CONNECTION_ERRORS = (
    ConnectionError,
    sqlalchemy_errors.TimeoutError,
    asyncpg.OperatorInterventionError,
    asyncpg.PostgresConnectionError,
)


def create_error_response(status_code: int, body: ErrorResponse) -> Response:
    return Response(body.model_dump_json(), status_code, media_type="application/json")


async def handle_api_error(request: Request, error: ApiError) -> Response:
    return create_error_response(error.status_code, error.to_response())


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
    code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
    response = create_error_response(error.status_code, ApiError(code, error.detail).to_response())
    response.headers.update(error.headers or {})
    return response


async def handle_connection_error(request: Request, error: Exception) -> Response:
    """Answer 503, which the app retries indefinitely, whereas it gives up after repeated 500s."""
    logger.warning("database is unavailable: %s", type(error).__name__)
    unavailable = ServiceUnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "database is unavailable")
    return await handle_api_error(request, unavailable)


async def handle_database_error(request: Request, error: sqlalchemy_errors.DBAPIError) -> Response:
    if error.connection_invalidated or isinstance(error, sqlalchemy_errors.OperationalError):
        return await handle_connection_error(request, error)
    raise error


async def handle_unexpected_error(request: Request, error: Exception) -> Response:
    body = ApiError(ErrorCode.INTERNAL_ERROR, "internal server error").to_response()
    return create_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, body)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(sqlalchemy_errors.DBAPIError)(handle_database_error)
    for error_class in DATABASE_CONNECTION_ERRORS:
        app.exception_handler(error_class)(handle_connection_error)
    app.exception_handler(Exception)(handle_unexpected_error)
