from uuid import UUID

from fastapi import APIRouter

from lotwerk.measurements.models import Measurement
from lotwerk.measurements.schemas import MeasurementRead
from lotwerk.records.dependencies import MemberSnapshot
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import get_visible_record
from lotwerk.records.schemas import Page
from lotwerk.records.serialization import serialize_record

router = APIRouter(prefix="/measurements", tags=["measurements"], route_class=IdempotentRoute)


@router.get("")
async def list_measurements(query: PageQuery, transaction: MemberSnapshot) -> Page[MeasurementRead]:
    return await load_page(transaction, Measurement, MeasurementRead, query)


@router.get("/{measurement_id}")
async def get_measurement(measurement_id: UUID, transaction: MemberSnapshot) -> MeasurementRead:
    measurement = await get_visible_record(transaction, Measurement, measurement_id)
    return serialize_record(transaction, MeasurementRead, measurement)
