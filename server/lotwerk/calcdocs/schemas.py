from uuid import UUID

from lotwerk.calcdocs.models import CalcDocKind, CalcDocStatus
from lotwerk.fields import Money
from lotwerk.records.schemas import ProjectRecordRead


class CalcDocRead(ProjectRecordRead):
    kind: CalcDocKind
    status: CalcDocStatus
    number: str | None
    net: Money
    tax: Money
    gross: Money
    pdf_ref: UUID | None
