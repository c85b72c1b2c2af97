"""Runs the API for development and end-to-end tests, with stand-ins and a fixed secret."""

import argparse
import sys
from email.message import EmailMessage
from pathlib import Path

import asyncpg
import uvicorn

from lotwerk.main import create_app
from lotwerk.provisioning import drop_database, provision_database
from lotwerk.settings import Settings

DEVELOPMENT_SECRET_KEY = "development-only-4f1c9a7e52b8d306c1e7a94b"


async def print_mail(message: EmailMessage) -> None:
    print(f"Mail to {message['To']}: {message['Subject']}\n{message.get_content()}", flush=True)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", required=True)
    parser.add_argument("--port", type=int, required=True)
    parser.add_argument("--file-directory", type=Path, required=True)
    parser.add_argument("--reset-database", action="store_true")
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
    try:
        if arguments.reset_database:
            drop_database(settings)
        provision_database(settings)
    except OSError:
        sys.exit("PostgreSQL is not reachable: start it, or set DATABASE_URL in .env.")
    except (
        asyncpg.InvalidAuthorizationSpecificationError,
        asyncpg.InsufficientPrivilegeError,
    ) as error:
        sys.exit(f"PostgreSQL refused ({error}): set DATABASE_URL in .env to a role with CREATEDB.")
    app = create_app(settings, send_mail=print_mail)
    uvicorn.run(app, host=arguments.host, port=arguments.port, log_level="warning")


if __name__ == "__main__":
    main()
