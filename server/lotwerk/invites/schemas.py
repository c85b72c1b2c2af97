from datetime import datetime
from uuid import UUID

from lotwerk.auth.schemas import IssuedCode, NewPassword
from lotwerk.fields import Email, Name, ShortText
from lotwerk.members.models import Role
from lotwerk.schemas import ApiModel


class InviteCreate(ApiModel):
    role: Role
    label: ShortText = ""


class InviteRead(ApiModel):
    id: UUID
    role: Role
    label: str
    expires_at: datetime


class CreatedInvite(InviteRead, IssuedCode):
    pass


class JoinRequest(ApiModel):
    invite_code: Name
    email: Email
    password: NewPassword
    name: Name
