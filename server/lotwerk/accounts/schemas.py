from lotwerk.auth.schemas import NewPassword, Password
from lotwerk.schemas import ApiModel


class PasswordConfirmation(ApiModel):
    password: Password


class PasswordChange(PasswordConfirmation):
    new_password: NewPassword
