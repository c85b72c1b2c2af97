"""Limits the size of request bodies by path."""

from typing import NamedTuple

from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import Request
from starlette.types import ASGIApp, Receive, Scope, Send

from lotwerk.error_handlers import create_error_response
from lotwerk.errors import PayloadTooLargeError
from lotwerk.input_limits import MAX_IMPORT_BYTES, MAX_JSON_BODY_BYTES, MAX_UPLOAD_BYTES

MULTIPART_OVERHEAD_BYTES = 16 * 1024


class BodyLimit(NamedTuple):
    # The limit that an error names.
    content_bytes: int
    overhead_bytes: int = 0


def get_body_limit(path: str) -> BodyLimit:
    if path.startswith("/imports/"):
        return BodyLimit(MAX_IMPORT_BYTES, MULTIPART_OVERHEAD_BYTES)
    if path == "/files":
        return BodyLimit(MAX_UPLOAD_BYTES, MULTIPART_OVERHEAD_BYTES)
    return BodyLimit(MAX_JSON_BODY_BYTES)


class BodyLimitMiddleware:
    """Wraps Starlette's limit, whose answer to an excessive Content-Length is plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        # No GET endpoint reads a body.
        if scope["type"] != "http" or scope["method"] == "GET":
            return await self.app(scope, receive, send)

        request = Request(scope)
        limit = get_body_limit(scope["path"])
        # For the error handler, when a body without a Content-Length exceeds the limit.
        request.state.max_content_bytes = limit.content_bytes
        max_bytes = limit.content_bytes + limit.overhead_bytes
        content_length = request.headers.get("content-length", "")
        if content_length.isdecimal() and int(content_length) > max_bytes:
            error = PayloadTooLargeError(max_bytes=limit.content_bytes)
            response = create_error_response(error.status_code, error.to_response())
            return await response(scope, receive, send)
        return await RequestBodyLimitMiddleware(self.app, max_bytes)(scope, receive, send)
