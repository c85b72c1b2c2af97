import datetime
from uuid import UUID

from lotwerk.fields import Money
from lotwerk.records.schemas import ProjectRecordRead


class PaymentRead(ProjectRecordRead):
    calcdoc_id: UUID
    date: datetime.date
    amount: Money
