"""Let a tombstone name the workers who may learn of the deletion."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0004"
down_revision = "0003"

# The other existing tombstones stay unrestricted: their members are unknown, and may still hold the
# records. A worker's phone drops projects and contacts by the feed's lists of visible ids.
RESTRICT_EXISTING = """
UPDATE tombstones SET worker_ids = '{}'
WHERE table_name IN ('calcdocs', 'payments', 'projects', 'contacts')
"""


def upgrade() -> None:
    op.add_column("tombstones", sa.Column("worker_ids", ARRAY(sa.Uuid())))
    op.execute(RESTRICT_EXISTING)


def downgrade() -> None:
    op.drop_column("tombstones", "worker_ids")
