from typing import Any
from uuid import UUID

from lotwerk.records.transactions import Transaction
from lotwerk.structure_nodes.tags import resolve_node_tag


async def complete_fields(
    transaction: Transaction, fields: dict[str, Any], *, project_id: UUID
) -> dict[str, Any]:
    """Return `fields` with `updated_at`, and untagged if their node was deleted meanwhile."""
    completed_fields = fields | {"updated_at": fields.get("updated_at") or transaction.now}
    if "node_id" in fields:
        completed_fields["node_id"] = await resolve_node_tag(
            transaction, fields["node_id"], project_id=project_id
        )
    return completed_fields
