"""Runs the migrations against DATABASE_URL."""

import asyncio

from alembic import context
from sqlalchemy import Connection

import lotwerk.routers  # noqa: F401 (registers all models in Base.metadata)
from lotwerk.database import Base, create_engine
from lotwerk.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def main() -> None:
    engine = create_engine(context.config.attributes.get("settings") or DatabaseSettings())
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(main())
