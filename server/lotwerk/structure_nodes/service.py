from collections.abc import Sequence
from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import select

from lotwerk.errors import ConflictError, ErrorCode
from lotwerk.measurements.models import Measurement
from lotwerk.photos.models import Photo
from lotwerk.records.permissions import build_visibility
from lotwerk.records.queries import (
    RecordNotFoundError,
    find_visible_records,
    get_visible_records,
    get_writable_project,
)
from lotwerk.records.schemas import DeletedRecord
from lotwerk.records.transactions import Transaction, WriteTransaction
from lotwerk.records.writes import delete_records, insert_records, update_record
from lotwerk.sketches.models import Sketch
from lotwerk.structure_nodes.models import StructureNode
from lotwerk.structure_nodes.schemas import NewNode
from lotwerk.structure_nodes.tree import list_descendant_levels, validate_tree
from lotwerk.survey_entries.models import SurveyEntry


async def load_parent_ids(transaction: Transaction, *, project_id: UUID) -> dict[UUID, UUID | None]:
    statement = select(StructureNode.id, StructureNode.parent_id).where(
        build_visibility(StructureNode, transaction.member), StructureNode.project_id == project_id
    )
    return {row.id: row.parent_id for row in await transaction.session.execute(statement)}


async def insert_nodes(
    transaction: WriteTransaction, *, project_id: UUID, payloads: Sequence[NewNode]
) -> list[StructureNode]:
    await get_writable_project(transaction, project_id)
    nodes = [
        StructureNode(**payload.model_dump() | {"project_id": project_id}) for payload in payloads
    ]
    parent_ids = await load_parent_ids(transaction, project_id=project_id)
    for node in nodes:
        if node.id in parent_ids:
            raise ConflictError(ErrorCode.DUPLICATE_ID, f"a node with id={node.id} exists")
        parent_ids[node.id] = node.parent_id
    validate_tree(parent_ids)
    await insert_records(transaction, nodes)
    return nodes


async def apply_node_changes(
    transaction: WriteTransaction, node: StructureNode, *, changes: dict[str, Any]
) -> None:
    if "parent_id" in changes:
        parent_ids = await load_parent_ids(transaction, project_id=node.project_id)
        validate_tree(parent_ids | {node.id: changes["parent_id"]})
    await update_record(transaction, node, changes)


async def apply_node_order(
    transaction: WriteTransaction, *, project_id: UUID, node_ids: Sequence[UUID]
) -> Sequence[StructureNode]:
    """Set each node's order to its index in `node_ids`. Nodes deleted meanwhile are skipped."""
    await get_writable_project(transaction, project_id)
    indexes = {node_id: index for index, node_id in enumerate(node_ids)}
    nodes = await find_visible_records(
        transaction,
        StructureNode,
        StructureNode.project_id == project_id,
        StructureNode.id.in_(node_ids),
    )
    if not nodes:
        raise RecordNotFoundError(StructureNode, node_ids[0])
    for node in nodes:
        await update_record(transaction, node, {"order": indexes[node.id]})
    return nodes


async def release_node_records(transaction: WriteTransaction, *, node_ids: list[UUID]) -> None:
    """Delete the nodes' measurements and survey entries, and untag their photos and sketches."""
    measurements = await find_visible_records(
        transaction, Measurement, Measurement.node_id.in_(node_ids)
    )
    await delete_records(transaction, measurements)
    survey_entries = await find_visible_records(
        transaction, SurveyEntry, SurveyEntry.node_id.in_(node_ids)
    )
    await delete_records(transaction, survey_entries)

    photos = await find_visible_records(transaction, Photo, Photo.node_id.in_(node_ids))
    sketches = await find_visible_records(transaction, Sketch, Sketch.node_id.in_(node_ids))
    for record in (*photos, *sketches):
        await update_record(transaction, record, {"node_id": None})


async def delete_subtree(transaction: WriteTransaction, root: StructureNode) -> DeletedRecord:
    parent_ids = await load_parent_ids(transaction, project_id=root.project_id)
    node_ids = [root.id, *chain.from_iterable(list_descendant_levels(parent_ids, root_id=root.id))]
    await release_node_records(transaction, node_ids=node_ids)
    nodes = await get_visible_records(transaction, StructureNode, node_ids)
    await delete_records(transaction, nodes)
    return DeletedRecord(id=root.id, revision=transaction.revision)
