from typing import ClassVar
from uuid import UUID

from lotwerk.fields import Name
from lotwerk.members.models import Role
from lotwerk.records.schemas import OMITTED, RecordRead, RecordUpdate


class MemberUpdate(RecordUpdate):
    name: Name = OMITTED
    role: Role = OMITTED
    active: bool = OMITTED


class MemberRead(RecordRead):
    OFFICE_ONLY_FIELDS: ClassVar[tuple[str, ...]] = ("email",)

    company_id: UUID
    name: str
    role: Role
    active: bool
    email: str | None
