"""Data that an earlier release stored, after an upgrade to the current schema."""

import asyncio
import secrets
from uuid import uuid4

import asyncpg
import pytest
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from lotwerk.provisioning import ALEMBIC_CONFIG_PATH, drop_database, provision_database
from lotwerk.settings import DatabaseSettings

INSERT_TOMBSTONE = """
    INSERT INTO tombstones (company_id, revision, record_id, table_name, scope_id)
    VALUES ($1, 1, $1, $2, $1)
"""
INSERT_TIME_ENTRY = """
    INSERT INTO time_entries (
        id, company_id, revision, project_id, member_id, start, "end", break_min, source, kind,
        note, long_duration_confirmed
    )
    VALUES (
        $1, $1, 1, $1, $1, '2027-01-11 07:00Z', '2027-01-11 09:00Z', 30, 'manual', 'work', '', false
    )
"""
# Lets a test insert a row without its company, project and member.
DROP_FOREIGN_KEYS = [
    "ALTER TABLE tombstones DROP CONSTRAINT fk_tombstones_company_id",
    "ALTER TABLE time_entries DROP CONSTRAINT fk_time_entries_company_id",
    "ALTER TABLE time_entries DROP CONSTRAINT fk_time_entries_company_id_project_id",
    "ALTER TABLE time_entries DROP CONSTRAINT fk_time_entries_member_id",
]


def execute_statement(database, statement, *arguments):
    async def fetch_rows():
        connection = await asyncpg.connect(str(database.database_url))
        try:
            return await connection.fetch(statement, *arguments)
        finally:
            await connection.close()

    return asyncio.run(fetch_rows())


@pytest.fixture(name="database")
def create_database_at_revision_0003(settings):
    url = make_url(str(settings.database_url)).set(database=f"lotwerk_test_{secrets.token_hex(4)}")
    database = DatabaseSettings(database_url=url.render_as_string(hide_password=False))
    provision_database(database)
    command.downgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"settings": database}), "0003")
    for statement in DROP_FOREIGN_KEYS:
        execute_statement(database, statement)
    yield database
    drop_database(database)


def test_upgrade_restricts_only_tombstones_that_no_worker_needs(database):
    for table_name in ("calcdocs", "time_entries"):
        execute_statement(database, INSERT_TOMBSTONE, uuid4(), table_name)

    provision_database(database)

    rows = execute_statement(database, "SELECT table_name, worker_ids FROM tombstones")
    assert dict(rows) == {"calcdocs": [], "time_entries": None}


def test_upgrade_computes_worked_seconds_of_existing_entries(database):
    execute_statement(database, INSERT_TIME_ENTRY, uuid4())

    provision_database(database)

    [entry] = execute_statement(database, "SELECT worked_seconds FROM time_entries")
    assert entry["worked_seconds"] == 90 * 60
