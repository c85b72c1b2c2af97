"""Limits the size of request bodies by path."""

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from lotwerk.error_handlers import create_error_response
from lotwerk.errors import PayloadTooLargeError
from lotwerk.input_limits import MAX_IMPORT_BYTES, MAX_JSON_BODY_BYTES, MAX_UPLOAD_BYTES

MULTIPART_OVERHEAD_BYTES = 16 * 1024


def get_max_body_bytes(path: str) -> int:
    if path.startswith("/imports/"):
        return MAX_IMPORT_BYTES + MULTIPART_OVERHEAD_BYTES
    if path == "/files":
        return MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES
    return MAX_JSON_BODY_BYTES


class BodyLimitMiddleware:
    """Wraps Starlette's limit, whose answer to an excessive Content-Length is plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        max_bytes = get_max_body_bytes(scope["path"])
        content_length = Headers(scope=scope).get("content-length", "")
        if content_length.isdecimal() and int(content_length) > max_bytes:
            error = PayloadTooLargeError(max_bytes=max_bytes)
            response = create_error_response(error.status_code, error.to_response())
            return await response(scope, receive, send)
        return await RequestBodyLimitMiddleware(self.app, max_bytes)(scope, receive, send)
