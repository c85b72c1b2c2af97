import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from lotwerk.fields import CalendarDate, Money, ShortText
from lotwerk.records.schemas import OMITTED, ProjectRecordCreate, ProjectRecordRead, RecordUpdate

PaymentAmount = Annotated[Money, Field(gt=0)]


class PaymentCreate(ProjectRecordCreate):
    calcdoc_id: UUID
    date: CalendarDate
    amount: PaymentAmount
    note: ShortText = ""


class PaymentUpdate(RecordUpdate):
    date: CalendarDate = OMITTED
    amount: PaymentAmount = OMITTED
    note: ShortText = OMITTED


class PaymentRead(ProjectRecordRead):
    calcdoc_id: UUID
    date: datetime.date
    amount: Money
    note: str
