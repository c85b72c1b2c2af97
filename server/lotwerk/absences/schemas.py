from datetime import date
from uuid import UUID

from lotwerk.absences.models import AbsenceKind
from lotwerk.fields import CalendarDate
from lotwerk.records.schemas import OMITTED, RecordCreate, RecordRead, RecordUpdate


class AbsenceCreate(RecordCreate):
    member_id: UUID
    kind: AbsenceKind
    start: CalendarDate
    end: CalendarDate


class AbsenceUpdate(RecordUpdate):
    """Has no `memberId`: the feed could not withdraw the record from its former member."""

    kind: AbsenceKind = OMITTED
    start: CalendarDate = OMITTED
    end: CalendarDate = OMITTED


class AbsenceRead(RecordRead):
    member_id: UUID
    kind: AbsenceKind
    start: date
    end: date
