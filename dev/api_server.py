"""Runs the API for development and end-to-end tests, with stand-ins and a fixed secret."""

import argparse
from email.message import EmailMessage
from pathlib import Path

import uvicorn

from lotwerk.main import create_app
from lotwerk.settings import Settings

DEVELOPMENT_SECRET_KEY = "development-only-4f1c9a7e52b8d306c1e7a94b"


async def print_mail(message: EmailMessage) -> None:
    print(f"Mail to {message['To']}: {message['Subject']}\n{message.get_content()}", flush=True)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", required=True)
    parser.add_argument("--port", type=int, required=True)
    parser.add_argument("--file-directory", type=Path, required=True)
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    settings = Settings(
        secret_key=DEVELOPMENT_SECRET_KEY,
        file_directory=arguments.file_directory,
        cors_origins=["*"],
        log_level="WARNING",
        password_hash_rounds=4,
        auth_requests_per_minute=100_000,
    )
    app = create_app(settings, send_mail=print_mail)
    uvicorn.run(app, host=arguments.host, port=arguments.port, log_level="warning")


if __name__ == "__main__":
    main()
