from collections.abc import Sequence
from typing import Any
from uuid import UUID

from lotwerk.catalog_items.models import CatalogItem
from lotwerk.errors import ConflictError, ErrorCode, InvalidInputError, NotFoundError
from lotwerk.fields import Unit
from lotwerk.formulas import get_default_formula
from lotwerk.measurements.models import Measurement
from lotwerk.measurements.quantities import calculate_quantity
from lotwerk.measurements.schemas import (
    Deduction,
    Dimensions,
    MeasurementGroupUpdate,
    NewMeasurement,
)
from lotwerk.records.queries import (
    check_project_reference,
    check_reference,
    find_visible_records,
    get_visible_records,
    get_writable_project,
)
from lotwerk.records.transactions import Transaction, WriteTransaction
from lotwerk.records.writes import delete_records, insert_records, update_record
from lotwerk.structure_nodes.models import StructureNode


def apply_measurement_rules(measurement: Measurement) -> None:
    """Validate the measurement's fields together, and set those that are derived."""
    if measurement.item_id is not None:
        measurement.free_name = None
    elif not (measurement.free_name and measurement.unit):
        raise InvalidInputError(
            ErrorCode.VALIDATION_FAILED, "expected item_id, or free_name together with unit"
        )
    if measurement.deductions and measurement.unit is not Unit.M2:
        raise InvalidInputError(
            ErrorCode.VALIDATION_FAILED, f"deductions require unit=m2, got unit={measurement.unit}"
        )
    measurement.formula = measurement.formula or get_default_formula(measurement.unit)
    measurement.quantity = calculate_quantity(
        formula=measurement.formula,
        dims=measurement.dims,
        deductions=[Deduction.model_validate(deduction) for deduction in measurement.deductions],
        deduction_threshold=measurement.deduction_threshold,
    )


def merge_item_defaults(payload: NewMeasurement, item: CatalogItem | None) -> dict[str, Any]:
    fields = payload.model_dump()
    if item is not None:
        fields["unit"] = payload.unit or item.unit
        fields["formula"] = payload.formula or item.formula
        if "deduction_threshold" not in payload.model_fields_set:
            fields["deduction_threshold"] = item.deduction_threshold
    return fields


async def insert_measurements(
    transaction: WriteTransaction,
    *,
    project_id: UUID,
    group_id: UUID | None,
    dims: Dimensions | dict[str, float],
    payloads: Sequence[NewMeasurement],
) -> list[Measurement]:
    await get_writable_project(transaction, project_id)
    if len({payload.id for payload in payloads}) < len(payloads):
        raise ConflictError(ErrorCode.DUPLICATE_ID, "two measurements have the same id")
    node_ids = {payload.node_id for payload in payloads}
    await get_visible_records(
        transaction, StructureNode, node_ids, StructureNode.project_id == project_id
    )
    item_ids = {payload.item_id for payload in payloads if payload.item_id}
    items = {
        item.id: item for item in await get_visible_records(transaction, CatalogItem, item_ids)
    }

    measurements = []
    for payload in payloads:
        item = items[payload.item_id] if payload.item_id else None
        fields = merge_item_defaults(payload, item) | {
            "project_id": project_id,
            "group_id": group_id,
            "dims": dims,
            "created_by": transaction.member.id,
            "created_at": payload.created_at or transaction.now,
        }
        measurement = Measurement(**fields)
        apply_measurement_rules(measurement)
        measurements.append(measurement)
    await insert_records(transaction, measurements)
    return measurements


async def change_measurement(
    transaction: WriteTransaction, measurement: Measurement, *, changes: dict[str, Any]
) -> None:
    await check_project_reference(
        transaction, StructureNode, changes.get("node_id"), project_id=measurement.project_id
    )
    await check_reference(transaction, CatalogItem, changes.get("item_id"))
    await update_record(transaction, measurement, changes)
    apply_measurement_rules(measurement)


async def propagate_group_dims(transaction: WriteTransaction, source: Measurement) -> None:
    """Copy the dimensions of `source` to the other measurements of its group, if it has one."""
    if source.group_id is None:
        return
    outdated_measurements = await find_visible_records(
        transaction,
        Measurement,
        Measurement.project_id == source.project_id,
        Measurement.group_id == source.group_id,
        Measurement.dims != source.dims,
    )
    for measurement in outdated_measurements:
        await change_measurement(transaction, measurement, changes={"dims": source.dims})


async def get_writable_group(transaction: Transaction, *, group_id: UUID) -> Sequence[Measurement]:
    group = await find_visible_records(transaction, Measurement, Measurement.group_id == group_id)
    if not group:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"no measurement has group_id={group_id}")
    for project_id in {measurement.project_id for measurement in group}:
        await get_writable_project(transaction, project_id)
    return group


async def apply_group_update(
    transaction: WriteTransaction, *, group_id: UUID, payload: MeasurementGroupUpdate
) -> list[Measurement]:
    """Return the measurements that the group has afterwards."""
    group = await get_writable_group(transaction, group_id=group_id)
    dims = group[0].dims if payload.dims is None else payload.dims
    added_measurements = await insert_measurements(
        transaction,
        project_id=group[0].project_id,
        group_id=group_id,
        dims=dims,
        payloads=payload.added_measurements,
    )
    kept_measurements = [record for record in group if record.id not in payload.removed_ids]
    for measurement in kept_measurements:
        update = payload.changes_by_id.get(measurement.id)
        changes = update.get_changes() if update else {}
        await change_measurement(transaction, measurement, changes=changes | {"dims": dims})
    await delete_records(
        transaction, [record for record in group if record.id in payload.removed_ids]
    )
    return [*kept_measurements, *added_measurements]
