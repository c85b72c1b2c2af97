"""Creates, migrates and drops the database that a DATABASE_URL names."""

import asyncio
from contextlib import suppress
from pathlib import Path

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from lotwerk.settings import DatabaseSettings

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


async def execute_database_statement(settings: DatabaseSettings, template: str) -> None:
    """Run `template` from the maintenance database, with `{name}` set to the quoted name."""
    url = make_url(str(settings.database_url))
    maintenance_url = url.set(drivername="postgresql", database="postgres")
    quoted_name = '"' + str(url.database).replace('"', '""') + '"'
    connection = await asyncpg.connect(maintenance_url.render_as_string(hide_password=False))
    try:
        await connection.execute(template.format(name=quoted_name))
    finally:
        await connection.close()


def provision_database(settings: DatabaseSettings) -> None:
    """Create the database if it is missing, and apply all migrations."""
    with suppress(asyncpg.DuplicateDatabaseError):
        template = "CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"
        asyncio.run(execute_database_statement(settings, template))
    command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"settings": settings}), "head")


def drop_database(settings: DatabaseSettings) -> None:
    asyncio.run(execute_database_statement(settings, "DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


if __name__ == "__main__":
    provision_database(DatabaseSettings())
