"""The optional node with which a photo or a sketch is tagged."""

from uuid import UUID

from sqlalchemy import select

from lotwerk.records.models import Tombstone
from lotwerk.records.queries import RecordNotFoundError, check_project_reference
from lotwerk.records.transactions import Transaction
from lotwerk.structure_nodes.models import StructureNode


async def resolve_node_tag(
    transaction: Transaction, node_id: UUID | None, *, project_id: UUID
) -> UUID | None:
    """Return `node_id`, or None if that node was deleted while the phone was offline.

    Raise if the project never had such a node.
    """
    try:
        await check_project_reference(transaction, StructureNode, node_id, project_id=project_id)
    except RecordNotFoundError:
        tombstone = select(Tombstone).filter_by(
            company_id=transaction.company_id,
            scope_id=project_id,
            table_name=StructureNode.__tablename__,
            record_id=node_id,
        )
        if await transaction.session.scalar(select(tombstone.exists())):
            return None
        raise
    return node_id
