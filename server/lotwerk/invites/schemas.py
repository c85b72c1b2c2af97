from datetime import datetime
from uuid import UUID

from lotwerk.auth.schemas import NewPassword
from lotwerk.fields import Email, Name
from lotwerk.members.models import Role
from lotwerk.schemas import ApiModel


class InviteCreate(ApiModel):
    role: Role


class CreatedInvite(ApiModel):
    id: UUID
    role: Role
    expires_at: datetime
    # Returned only here; the server keeps its hash.
    code: str


class JoinRequest(ApiModel):
    invite_code: Name
    email: Email
    password: NewPassword
    name: Name
