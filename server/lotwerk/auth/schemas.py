from datetime import datetime
from typing import Annotated

from pydantic import Field

from lotwerk.fields import NORMALIZED, Email, Language, Name
from lotwerk.input_limits import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from lotwerk.members.schemas import MemberRead
from lotwerk.schemas import ApiModel

Password = Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH), NORMALIZED]
NewPassword = Annotated[
    str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH), NORMALIZED
]


class SignUpRequest(ApiModel):
    email: Email
    password: NewPassword
    name: Name
    company_name: Name
    language: Language = Language.DE


class SignInRequest(ApiModel):
    email: Email
    password: Password


class ResetMailRequest(ApiModel):
    email: Email
    language: Language = Language.DE


class PasswordResetRequest(ApiModel):
    email: Email
    code: Name
    password: NewPassword


class IssuedCode(ApiModel):
    # Returned only once; the server keeps its hash.
    code: str
    expires_at: datetime


class RefreshTokenRequest(ApiModel):
    refresh_token: Annotated[str, Field(max_length=1000), NORMALIZED]


class AccessTokenResponse(ApiModel):
    access_token: str


class SessionResponse(AccessTokenResponse):
    refresh_token: str
    member: MemberRead
