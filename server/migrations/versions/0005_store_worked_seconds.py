"""Store each time entry's worked seconds, so that the evaluation only has to add them up."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

INDEX_NAME = "ix_time_entries_company_id_start"
COVERED_COLUMNS = ["end", "break_min", "member_id", "project_id"]
WORKED_SECONDS = """date_part('epoch', "end" - start)::bigint - break_min * 60"""


def create_covering_index(covered_columns: list[str]) -> None:
    op.create_index(
        INDEX_NAME, "time_entries", ["company_id", "start"], postgresql_include=covered_columns
    )


def upgrade() -> None:
    op.drop_index(INDEX_NAME)
    computed = sa.Computed(WORKED_SECONDS, persisted=True)
    op.add_column("time_entries", sa.Column("worked_seconds", sa.BigInteger(), computed))
    create_covering_index([*COVERED_COLUMNS, "worked_seconds"])


def downgrade() -> None:
    op.drop_index(INDEX_NAME)
    op.drop_column("time_entries", "worked_seconds")
    create_covering_index(COVERED_COLUMNS)
