from datetime import datetime
from uuid import UUID

from lotwerk.fields import Quantity, ShortText, Unit
from lotwerk.records.schemas import ProjectRecordRead
from lotwerk.schemas import ApiModel


class Deduction(ApiModel):
    label: ShortText
    width: float
    height: float
    count: int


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
