"""Configuration, read from environment variables of the same names in upper case."""

from pathlib import Path
from typing import Literal

from pydantic import EmailStr, HttpUrl, PositiveFloat, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTER_COUNT = 8
PLACEHOLDER_MARKERS = ("change", "replace", "secret", "example", "placeholder")


class DatabaseSettings(BaseSettings):
    """The subset that migrations and operator commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: PositiveInt = 10

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, value: str) -> str:
        if not value.startswith(("postgresql://", "postgres://")):
            raise ValueError("DATABASE_URL must start with postgresql://")
        return value


class Settings(DatabaseSettings):
    secret_key: SecretStr
    public_url: HttpUrl
    media_directory: Path

    # Rate limits, in requests an hour. A table of friends shares one address.
    code_request_limit_per_email: PositiveInt = 5
    code_request_limit_per_address: PositiveInt = 60
    verification_limit_per_address: PositiveInt = 120
    join_limit_per_user: PositiveInt = 20
    join_limit_per_address: PositiveInt = 120

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, value: SecretStr) -> SecretStr:
        key = value.get_secret_value()
        if (
            len(key) < MIN_SECRET_KEY_LENGTH
            or len(set(key)) < MIN_SECRET_KEY_DISTINCT_CHARACTER_COUNT
            or any(marker in key.lower() for marker in PLACEHOLDER_MARKERS)
        ):
            raise ValueError(
                f"SECRET_KEY must be at least {MIN_SECRET_KEY_LENGTH} random characters and not a "
                "placeholder; generate one with `openssl rand -hex 32`"
            )
        return value


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="SMTP_", env_ignore_empty=True, hide_input_in_errors=True
    )

    host: str
    port: PositiveInt = 587
    sender: EmailStr
    username: str | None = None
    password: SecretStr | None = None
    security: Literal["starttls", "tls", "none"] = "starttls"
    # Below the app's 15-second request timeout, so that the user sees the server's error.
    timeout_seconds: PositiveFloat = 10
