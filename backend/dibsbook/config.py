from typing import Annotated

from pydantic import (
    AnyUrl,
    Field,
    NameEmail,
    PositiveFloat,
    PositiveInt,
    RedisDsn,
    SecretStr,
    UrlConstraints,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

DatabaseUrl = Annotated[
    AnyUrl, UrlConstraints(allowed_schemes=["mysql+pymysql"], host_required=True)
]
SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]

PLACEHOLDER_MARKERS = (
    "changeme",
    "change-me",
    "change_me",
    "changethis",
    "placeholder",
    "insecure",
)
MIN_DISTINCT_SECRET_CHARACTERS = 8


class EnvironmentSettings(BaseSettings):
    """Each field is read from the environment variable of its upper-case name."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: DatabaseUrl
    database_pool_size: PositiveInt = 8


class RedisSettings(EnvironmentSettings):
    redis_url: RedisDsn
    redis_key_prefix: str = "dibsbook"


class ApiSettings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    sync_epoch: PositiveInt = 1

    code_limit_per_address_per_hour: PositiveInt = 5
    code_limit_per_address_per_day: PositiveInt = 10
    code_limit_per_ip_per_hour: PositiveInt = 60
    password_failure_limit_per_address: PositiveInt = 10
    verify_limit_per_ip_per_hour: PositiveInt = 600

    bcrypt_rounds: int = Field(default=12, ge=4, le=31)
    heartbeat_interval_seconds: PositiveFloat = 20


class ProductionSettings(ApiSettings, RedisSettings):
    smtp_url: SmtpUrl
    mail_from: NameEmail

    @field_validator("database_url", "redis_url", "smtp_url", "mail_from", "jwt_secret")
    @classmethod
    def reject_placeholder(cls, value: object) -> object:
        text = value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for marker in PLACEHOLDER_MARKERS:
            if marker in text.lower():
                raise ValueError(f"must not be a placeholder, but contains {marker!r}")
        return value

    @field_validator("jwt_secret")
    @classmethod
    def reject_repetitive_secret(cls, secret: SecretStr) -> SecretStr:
        if len(set(secret.get_secret_value())) < MIN_DISTINCT_SECRET_CHARACTERS:
            raise ValueError("must be random: use the output of `openssl rand -hex 32`")
        return secret
