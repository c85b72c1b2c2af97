"""Rules of a project's tree, given as a mapping from each node's id to its parent's id."""

from collections import defaultdict
from collections.abc import Mapping
from uuid import UUID

from lotwerk.errors import ErrorCode, InvalidInputError
from lotwerk.input_limits import MAX_STRUCTURE_DEPTH, MAX_STRUCTURE_NODES
from lotwerk.records.queries import RecordNotFoundError
from lotwerk.structure_nodes.models import StructureNode
from lotwerk.validation import require_count_within_limit

ParentIds = Mapping[UUID, UUID | None]


def list_descendant_levels(parent_ids: ParentIds, *, root_id: UUID | None) -> list[list[UUID]]:
    """Return the children of `root_id`, then its grandchildren, and so on."""
    child_ids = defaultdict(list)
    for node_id, parent_id in parent_ids.items():
        child_ids[parent_id].append(node_id)

    levels = []
    level = child_ids[root_id]
    while level:
        levels.append(level)
        level = [child_id for node_id in level for child_id in child_ids[node_id]]
    return levels


def validate_tree(parent_ids: ParentIds) -> None:
    for parent_id in parent_ids.values():
        if parent_id is not None and parent_id not in parent_ids:
            raise RecordNotFoundError(StructureNode, parent_id)
    require_count_within_limit("node_count", len(parent_ids), limit=MAX_STRUCTURE_NODES)

    levels = list_descendant_levels(parent_ids, root_id=None)
    # The nodes of a cycle cannot be reached from the top level.
    unreachable_count = len(parent_ids) - sum(len(level) for level in levels)
    if unreachable_count > 0:
        raise InvalidInputError(
            ErrorCode.STRUCTURE_CYCLE,
            f"parent_id creates a cycle that disconnects {unreachable_count} nodes",
        )
    if len(levels) > MAX_STRUCTURE_DEPTH:
        raise InvalidInputError(
            ErrorCode.STRUCTURE_TOO_DEEP,
            f"depth={len(levels)} exceeds limit={MAX_STRUCTURE_DEPTH}",
            details={"limit": MAX_STRUCTURE_DEPTH},
        )
