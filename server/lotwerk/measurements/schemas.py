from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from lotwerk.fields import (
    BoundedList,
    Instant,
    Name,
    NonNegativeQuantity,
    Quantity,
    ShortText,
    Unit,
)
from lotwerk.formulas import Variable
from lotwerk.input_limits import MAX_DECIMAL_VALUE, MAX_LIST_LENGTH
from lotwerk.records.schemas import (
    OMITTED,
    ProjectRecordCreate,
    ProjectRecordRead,
    RecordCreate,
    RecordUpdate,
)
from lotwerk.schemas import ApiModel

Dimensions = dict[Variable, Annotated[float, Field(ge=0, le=MAX_DECIMAL_VALUE)]]


class Deduction(ApiModel):
    """An opening such as a window or a door, in metres."""

    label: ShortText
    width: float = Field(gt=0, le=MAX_DECIMAL_VALUE)
    height: float = Field(gt=0, le=MAX_DECIMAL_VALUE)
    count: int = Field(gt=0, le=MAX_LIST_LENGTH)


class NewMeasurement(RecordCreate):
    """An omitted unit, formula or threshold is copied from the catalogue item."""

    node_id: UUID
    item_id: UUID | None = None
    free_name: Name | None = None
    unit: Unit | None = None
    formula: ShortText = ""
    deductions: BoundedList[Deduction] = Field(default_factory=list)
    deduction_threshold: NonNegativeQuantity | None = None
    # Sent by the phone, because a measurement that was taken offline reaches the server later.
    created_at: Instant | None = None


class MeasurementCreate(NewMeasurement, ProjectRecordCreate):
    dims: Dimensions
    group_id: UUID | None = None


class MeasurementChanges(RecordUpdate):
    node_id: UUID = OMITTED
    item_id: UUID | None = None
    free_name: Name | None = None
    unit: Unit = OMITTED
    formula: ShortText = OMITTED
    deductions: BoundedList[Deduction] = OMITTED
    deduction_threshold: NonNegativeQuantity | None = None


class MeasurementUpdate(MeasurementChanges):
    """`dims` apply to the measurement's whole group, unless a null `groupId` detaches it."""

    dims: Dimensions = OMITTED
    group_id: None = None


class MeasurementGroupCreate(ProjectRecordCreate):
    """`id` becomes the `groupId` of the measurements."""

    dims: Dimensions
    measurements: BoundedList[NewMeasurement] = Field(min_length=1)


class MeasurementGroupUpdate(ApiModel):
    """An id that has left the group in the meantime is skipped."""

    dims: Dimensions | None = None
    added_measurements: BoundedList[NewMeasurement] = Field(default_factory=list)
    changes_by_id: dict[UUID, MeasurementChanges] = Field(default_factory=dict)
    removed_ids: BoundedList[UUID] = Field(default_factory=list)


class MeasurementRead(ProjectRecordRead):
    node_id: UUID
    item_id: UUID | None
    free_name: str | None
    unit: Unit
    formula: str
    dims: dict[str, float]
    deductions: list[Deduction]
    deduction_threshold: Quantity | None
    quantity: Quantity
    group_id: UUID | None
    created_by: UUID
    created_at: datetime
