from typing import Any
from uuid import UUID

from lotwerk.input_limits import MAX_NAME_LENGTH
from lotwerk.records.transactions import Transaction, WriteTransaction
from lotwerk.records.writes import insert_record, update_record
from lotwerk.sketches.models import Sketch
from lotwerk.sketches.schemas import SketchUpdate
from lotwerk.structure_nodes.tags import resolve_node_tag

COPY_SUFFIX = " (2)"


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


def copy_sketch(sketch: Sketch) -> Sketch:
    return Sketch(
        project_id=sketch.project_id,
        node_id=sketch.node_id,
        # The app shows a default name in place of an empty one.
        name=sketch.name and sketch.name[: MAX_NAME_LENGTH - len(COPY_SUFFIX)] + COPY_SUFFIX,
        base_file_ref=sketch.base_file_ref,
        vector_json=sketch.vector_json,
        png_ref=sketch.png_ref,
        updated_at=sketch.updated_at,
    )


async def apply_sketch_update(
    transaction: WriteTransaction, sketch: Sketch, *, payload: SketchUpdate
) -> None:
    is_outdated_edit = payload.previous_png_ref not in (None, sketch.png_ref)
    changes = await complete_fields(
        transaction, payload.get_changes(), project_id=sketch.project_id
    )
    if is_outdated_edit and "vector_json" in changes:
        # Inserted first, so that the stored PNG never loses its last owner.
        await insert_record(transaction, copy_sketch(sketch))
    await update_record(transaction, sketch, changes)
