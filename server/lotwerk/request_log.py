"""Logs each HTTP request by its route template, and gives it an id."""

import logging
import secrets
import time

from fastapi import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from lotwerk.error_handlers import handle_unexpected_error
from lotwerk.log_format import current_request_id

logger = logging.getLogger(__name__)


def log_request(scope: Scope, *, status_code: int | None, duration_seconds: float) -> None:
    fields = {
        "method": scope["method"],
        # None for an unknown path, which is the client's text and therefore not logged.
        "route": getattr(scope.get("route"), "path", None),
        "status": status_code,
        "durationMs": round(duration_seconds * 1000, 1),
    }
    logger.info("request", extra={"fields": fields})


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        # Not reset afterwards: uvicorn logs an unhandled exception later in the same task.
        current_request_id.set(request_id)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                id_header = (b"x-request-id", request_id.encode())
                message["headers"] = [*message.get("headers", []), id_header]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception as error:
            # Starlette would answer outside of all middleware, and so without the request id.
            if status_code is None:
                response = await handle_unexpected_error(Request(scope), error)
                await response(scope, receive, send_with_request_id)
            raise
        finally:
            duration_seconds = time.perf_counter() - start_time
            log_request(scope, status_code=status_code, duration_seconds=duration_seconds)
