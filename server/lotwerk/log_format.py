"""One JSON object per log line, without personal data, tokens or query strings."""

import json
import logging
import sys
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime

APP_LOGGER_NAME = "lotwerk"
MAX_CAUSE_COUNT = 5

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)


def describe_exception(error: BaseException) -> dict[str, object]:
    """Omit the exception's text, which may quote user input or a database row."""
    description: dict[str, object] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "frames": [
            f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
    if constraint_name := getattr(error, "constraint_name", None):
        description["constraint"] = constraint_name
    if isinstance(error, BaseExceptionGroup):
        description["exceptions"] = [describe_exception(inner) for inner in error.exceptions]
    return description


def describe_exception_chain(error: BaseException | None) -> list[dict[str, object]]:
    descriptions: list[dict[str, object]] = []
    while error is not None and len(descriptions) <= MAX_CAUSE_COUNT:
        descriptions.append(describe_exception(error))
        error = error.__cause__ or error.__context__
    return descriptions


def get_safe_message(record: logging.LogRecord) -> str:
    """Return a library's message without its arguments and details, which we do not control."""
    if record.name.partition(".")[0] == APP_LOGGER_NAME:
        return record.getMessage()
    return record.msg.partition("\n")[0] if isinstance(record.msg, str) else ""


class JsonFormatter(logging.Formatter):
    """Adds the entries of `extra={"fields": {...}}` to the line."""

    def format(self, record: logging.LogRecord) -> str:
        line: dict[str, object] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": get_safe_message(record),
            "requestId": current_request_id.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info:
            line["exceptions"] = describe_exception_chain(record.exc_info[1])
        return json.dumps(line)


def configure_logging(level: str) -> None:
    """Write the app's logs from `level` up, and all other loggers' warnings, to standard output."""
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger(APP_LOGGER_NAME).setLevel(level)
    # At INFO, uvicorn logs the client address and the query string of each request and socket.
    for logger_name in ("uvicorn", "uvicorn.access", "uvicorn.error"):
        uvicorn_logger = logging.getLogger(logger_name)
        uvicorn_logger.handlers.clear()
        uvicorn_logger.setLevel(logging.WARNING)
        uvicorn_logger.propagate = logger_name != "uvicorn.access"
