"""Creates and migrates the database of DATABASE_URL, or exits with one line that says why not."""

import argparse
import sys

import asyncpg

from lotwerk.provisioning import drop_database, provision_database
from lotwerk.settings import DatabaseSettings

PERMISSION_ERRORS = (
    asyncpg.InvalidAuthorizationSpecificationError,
    asyncpg.InsufficientPrivilegeError,
)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    settings = DatabaseSettings()
    try:
        if parser.parse_args().reset:
            drop_database(settings)
        provision_database(settings)
    except OSError:
        sys.exit("PostgreSQL is not reachable: start it, or set DATABASE_URL in .env.")
    except PERMISSION_ERRORS as error:
        sys.exit(f"PostgreSQL refused ({error}): set DATABASE_URL in .env to a role with CREATEDB.")


if __name__ == "__main__":
    main()
