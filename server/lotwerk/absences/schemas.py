from datetime import date
from uuid import UUID

from lotwerk.absences.models import AbsenceKind
from lotwerk.records.schemas import RecordRead


class AbsenceRead(RecordRead):
    member_id: UUID
    kind: AbsenceKind
    start: date
    end: date
