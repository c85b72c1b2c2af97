from uuid import UUID

from fastapi import APIRouter

from lotwerk.records.dependencies import MemberSnapshot
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import get_visible_record
from lotwerk.records.schemas import Page
from lotwerk.records.serialization import serialize_record
from lotwerk.structure_nodes.models import StructureNode
from lotwerk.structure_nodes.schemas import StructureNodeRead

router = APIRouter(prefix="/structure-nodes", tags=["structure-nodes"], route_class=IdempotentRoute)


@router.get("")
async def list_structure_nodes(
    query: PageQuery, transaction: MemberSnapshot
) -> Page[StructureNodeRead]:
    return await load_page(transaction, StructureNode, StructureNodeRead, query)


@router.get("/{structure_node_id}")
async def get_structure_node(
    structure_node_id: UUID, transaction: MemberSnapshot
) -> StructureNodeRead:
    structure_node = await get_visible_record(transaction, StructureNode, structure_node_id)
    return serialize_record(transaction, StructureNodeRead, structure_node)
