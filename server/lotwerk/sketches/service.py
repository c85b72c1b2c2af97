from typing import Any
from uuid import UUID

from lotwerk.records.queries import count_visible_records
from lotwerk.records.transactions import Transaction
from lotwerk.structure_nodes.models import StructureNode


async def complete_fields(
    transaction: Transaction, fields: dict[str, Any], *, project_id: UUID
) -> dict[str, Any]:
    """Return `fields` with `updated_at`, and untagged if their node was deleted meanwhile."""
    completed_fields = fields | {"updated_at": fields.get("updated_at") or transaction.now}
    if fields.get("node_id") and not await count_visible_records(
        transaction,
        StructureNode,
        StructureNode.id == fields["node_id"],
        StructureNode.project_id == project_id,
    ):
        completed_fields["node_id"] = None
    return completed_fields
