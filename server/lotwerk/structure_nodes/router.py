from uuid import UUID

from fastapi import APIRouter, Response

from lotwerk.records.dependencies import (
    AccessClaims,
    MemberSnapshot,
    MemberTransaction,
)
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import get_visible_record, get_writable_record
from lotwerk.records.schemas import DeletedRecord, Page, WriteResult
from lotwerk.records.serialization import serialize_record
from lotwerk.resources import AppResources
from lotwerk.structure_nodes.models import StructureNode
from lotwerk.structure_nodes.schemas import (
    StructureNodeBatch,
    StructureNodeCreate,
    StructureNodeOrder,
    StructureNodeRead,
    StructureNodeUpdate,
)
from lotwerk.structure_nodes.service import (
    apply_node_changes,
    apply_node_order,
    delete_subtree,
    insert_nodes,
)

router = APIRouter(prefix="/structure-nodes", tags=["structure-nodes"], route_class=IdempotentRoute)


@router.get("", response_model=Page[StructureNodeRead])
async def list_structure_nodes(
    query: PageQuery, resources: AppResources, claims: AccessClaims
) -> Response:
    return await load_page(resources, claims, StructureNode, StructureNodeRead, query)


@router.get("/{structure_node_id}")
async def get_structure_node(
    structure_node_id: UUID, transaction: MemberSnapshot
) -> StructureNodeRead:
    structure_node = await get_visible_record(transaction, StructureNode, structure_node_id)
    return serialize_record(transaction, StructureNodeRead, structure_node)


@router.post("", status_code=201)
async def create_structure_node(
    payload: StructureNodeCreate, transaction: MemberTransaction
) -> StructureNodeRead:
    [node] = await insert_nodes(transaction, project_id=payload.project_id, payloads=[payload])
    return serialize_record(transaction, StructureNodeRead, node)


@router.post("/batch", status_code=201)
async def create_structure_nodes(
    payload: StructureNodeBatch, transaction: MemberTransaction
) -> WriteResult[StructureNodeRead]:
    """Create several nodes at once, such as the copy of a floor with its rooms."""
    nodes = await insert_nodes(transaction, project_id=payload.project_id, payloads=payload.nodes)
    items = [serialize_record(transaction, StructureNodeRead, node) for node in nodes]
    return WriteResult(revision=transaction.revision, items=items)


@router.post("/reorder")
async def reorder_structure_nodes(
    payload: StructureNodeOrder, transaction: MemberTransaction
) -> WriteResult[StructureNodeRead]:
    nodes = await apply_node_order(
        transaction, project_id=payload.project_id, node_ids=payload.node_ids
    )
    items = [serialize_record(transaction, StructureNodeRead, node) for node in nodes]
    return WriteResult(revision=transaction.revision, items=items)


@router.patch("/{structure_node_id}")
async def update_structure_node(
    structure_node_id: UUID, payload: StructureNodeUpdate, transaction: MemberTransaction
) -> StructureNodeRead:
    node = await get_writable_record(transaction, StructureNode, structure_node_id)
    await apply_node_changes(transaction, node, changes=payload.get_changes())
    return serialize_record(transaction, StructureNodeRead, node)


@router.delete("/{structure_node_id}")
async def delete_structure_node(
    structure_node_id: UUID, transaction: MemberTransaction
) -> DeletedRecord:
    node = await get_writable_record(transaction, StructureNode, structure_node_id)
    return await delete_subtree(transaction, node)
