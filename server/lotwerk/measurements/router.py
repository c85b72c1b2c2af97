from uuid import UUID

from fastapi import APIRouter, Response

from lotwerk.measurements.models import Measurement
from lotwerk.measurements.schemas import (
    MeasurementCreate,
    MeasurementGroupCreate,
    MeasurementGroupUpdate,
    MeasurementRead,
    MeasurementUpdate,
)
from lotwerk.measurements.service import (
    apply_group_update,
    change_measurement,
    insert_measurements,
    propagate_group_dims,
)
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
from lotwerk.records.writes import delete_record
from lotwerk.resources import AppResources

router = APIRouter(prefix="/measurements", tags=["measurements"], route_class=IdempotentRoute)


@router.get("", response_model=Page[MeasurementRead])
async def list_measurements(
    query: PageQuery, resources: AppResources, claims: AccessClaims
) -> Response:
    return await load_page(resources, claims, Measurement, MeasurementRead, query)


@router.get("/{measurement_id}")
async def get_measurement(measurement_id: UUID, transaction: MemberSnapshot) -> MeasurementRead:
    measurement = await get_visible_record(transaction, Measurement, measurement_id)
    return serialize_record(transaction, MeasurementRead, measurement)


@router.post("", status_code=201)
async def create_measurement(
    payload: MeasurementCreate, transaction: MemberTransaction
) -> MeasurementRead:
    [measurement] = await insert_measurements(
        transaction,
        project_id=payload.project_id,
        group_id=payload.group_id,
        dims=payload.dims,
        payloads=[payload],
    )
    await propagate_group_dims(transaction, measurement)
    return serialize_record(transaction, MeasurementRead, measurement)


@router.post("/groups", status_code=201)
async def create_measurement_group(
    payload: MeasurementGroupCreate, transaction: MemberTransaction
) -> WriteResult[MeasurementRead]:
    group = await insert_measurements(
        transaction,
        project_id=payload.project_id,
        group_id=payload.id,
        dims=payload.dims,
        payloads=payload.measurements,
    )
    items = [serialize_record(transaction, MeasurementRead, measurement) for measurement in group]
    return WriteResult(revision=transaction.revision, items=items)


@router.patch("/groups/{group_id}")
async def update_measurement_group(
    group_id: UUID, payload: MeasurementGroupUpdate, transaction: MemberTransaction
) -> WriteResult[MeasurementRead]:
    group = await apply_group_update(transaction, group_id=group_id, payload=payload)
    items = [serialize_record(transaction, MeasurementRead, measurement) for measurement in group]
    return WriteResult(revision=transaction.revision, items=items)


@router.patch("/{measurement_id}")
async def update_measurement(
    measurement_id: UUID, payload: MeasurementUpdate, transaction: MemberTransaction
) -> MeasurementRead:
    measurement = await get_writable_record(transaction, Measurement, measurement_id)
    await change_measurement(transaction, measurement, changes=payload.get_changes())
    await propagate_group_dims(transaction, measurement)
    return serialize_record(transaction, MeasurementRead, measurement)


@router.delete("/{measurement_id}")
async def delete_measurement(measurement_id: UUID, transaction: MemberTransaction) -> DeletedRecord:
    measurement = await get_writable_record(transaction, Measurement, measurement_id)
    return await delete_record(transaction, measurement)
