import datetime
from uuid import UUID

from lotwerk.fields import Quantity, Unit, UnitPrice
from lotwerk.records.schemas import ProjectRecordRead
from lotwerk.usages.models import UsageKind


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
