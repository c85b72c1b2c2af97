"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import (
    AnyUrl,
    Field,
    PositiveInt,
    PostgresDsn,
    SecretStr,
    UrlConstraints,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: PostgresDsn
    database_pool_size: PositiveInt = 16

    @field_validator("database_url")
    @classmethod
    def reject_tls_parameters(cls, database_url: PostgresDsn) -> PostgresDsn:
        """The engine and the event listener would need different ones."""
        if any(name.startswith("ssl") for name, _value in database_url.query_params()):
            raise ValueError("DATABASE_URL must have no TLS parameter; set PGSSLMODE instead")
        return database_url


class Settings(DatabaseSettings):
    secret_key: SecretStr
    # Files go to `s3_bucket` when it is set; its endpoint and keys come from the AWS_* variables.
    s3_bucket: str | None = None
    file_directory: Path = Path(".data/files")
    smtp_url: SmtpUrl | None = None
    mail_sender: str = "Lotwerk <no-reply@localhost>"
    # INFO writes one line per request.
    log_level: Literal["INFO", "WARNING"] = "INFO"
    cors_origins: list[str] = []
    password_hash_rounds: int = Field(default=12, ge=4, le=31)
    auth_requests_per_minute: PositiveInt = 60

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret(cls, secret_key: SecretStr) -> SecretStr:
        secret = secret_key.get_secret_value()
        if len(secret) < MIN_SECRET_LENGTH or len(set(secret)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"SECRET_KEY must be a random string of at least {MIN_SECRET_LENGTH} characters;"
                " generate one with `openssl rand -hex 32`"
            )
        return secret_key
