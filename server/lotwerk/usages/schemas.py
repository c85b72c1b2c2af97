import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from lotwerk.fields import (
    CalendarDate,
    Name,
    NonNegativeUnitPrice,
    PositiveQuantity,
    Quantity,
    Unit,
    UnitPrice,
)
from lotwerk.input_limits import MAX_DECIMAL_VALUE
from lotwerk.records.schemas import OMITTED, ProjectRecordCreate, ProjectRecordRead, RecordUpdate
from lotwerk.schemas import ApiModel
from lotwerk.usages.models import UsageKind

# The bounds are those of a quantity, because the hours of a machine can become its `qty`.
Hours = Annotated[float, Field(ge=0.001, le=MAX_DECIMAL_VALUE)]


class UsageFields(ApiModel):
    item_id: UUID | None = None
    free_name: Name | None = None
    hours: Hours | None = None
    # Only owner and office may set it. Without it, a catalogue item's price applies.
    unit_price: NonNegativeUnitPrice | None = None


class UsageCreate(UsageFields, ProjectRecordCreate):
    date: CalendarDate
    kind: UsageKind
    qty: PositiveQuantity
    unit: Unit


class UsageUpdate(UsageFields, RecordUpdate):
    date: CalendarDate = OMITTED
    kind: UsageKind = OMITTED
    qty: PositiveQuantity = OMITTED
    unit: Unit = OMITTED


class UsageRead(ProjectRecordRead):
    OFFICE_ONLY_FIELDS = ("unit_price",)

    date: datetime.date
    kind: UsageKind
    item_id: UUID | None
    free_name: str | None
    qty: Quantity
    unit: Unit
    hours: float | None
    unit_price: UnitPrice | None
    member_id: UUID
