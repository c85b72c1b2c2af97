from lotwerk.auth.schemas import NewPassword, Password
from lotwerk.fields import Email
from lotwerk.schemas import ApiModel


class PasswordConfirmation(ApiModel):
    password: Password


class PasswordChange(PasswordConfirmation):
    new_password: NewPassword


class EmailChange(PasswordConfirmation):
    email: Email


class ChangedEmail(ApiModel):
    # The address as it was normalized and stored.
    email: str
