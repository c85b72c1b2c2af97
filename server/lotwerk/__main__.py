"""Runs the server in production: `python -m lotwerk`."""

import argparse
import sys

import uvicorn
from pydantic import ValidationError

from lotwerk.settings import Settings

# Above the proxy's idle timeout, so that the proxy never reuses a closing connection.
KEEP_ALIVE_TIMEOUT_SECONDS = 130
SHUTDOWN_TIMEOUT_SECONDS = 25


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    arguments = parser.parse_args()
    try:
        # With several workers, uvicorn would restart each failing one forever.
        Settings()
    except ValidationError as error:
        sys.exit(str(error))
    uvicorn.run(
        "lotwerk.main:create_app",
        factory=True,
        host=arguments.host,
        port=arguments.port,
        log_level="warning",
        server_header=False,
        # Socket.IO has a heartbeat of its own, and its events are too small to compress.
        ws_ping_interval=None,
        ws_per_message_deflate=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


if __name__ == "__main__":
    main()
