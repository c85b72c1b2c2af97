from uuid import UUID

from lotwerk.members.models import Role
from lotwerk.records.schemas import RecordRead


class MemberRead(RecordRead):
    OFFICE_ONLY_FIELDS = ("email",)

    company_id: UUID
    name: str
    role: Role
    active: bool
    email: str | None
