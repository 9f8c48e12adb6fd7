"""Configuration, read from environment variables of the same names in upper case."""

from typing import Annotated, Literal, cast

from flask import current_app
from pydantic import BeforeValidator, EmailStr, Field, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def split_at_commas(value: str | list[str]) -> list[str]:
    return value.replace(",", " ").split() if isinstance(value, str) else value


CommaSeparatedList = Annotated[
    list[str], NoDecode, Field(min_length=1), BeforeValidator(split_at_commas)
]
HttpUrl = Annotated[str, Field(pattern=r"^https?://\S+$")]
RedisUrl = Annotated[str, Field(pattern="^rediss?://")]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class Settings(EnvironmentSettings):
    database_url: str = Field(pattern="^postgres.*://")
    secret_key: SecretStr = Field(min_length=32)
    public_url: HttpUrl
    oidc_issuers: CommaSeparatedList
    oidc_audiences: CommaSeparatedList
    # Without Redis, one process holds all sockets and rate limits, and runs tasks itself.
    redis_url: RedisUrl | None = None
    socket_async_mode: Literal["gevent", "threading"] = "gevent"


class ProductionSettings(Settings):
    redis_url: RedisUrl
    # The number of reverse proxies that append to X-Forwarded-For.
    proxy_count: int = Field(default=1, ge=0)


class S3Settings(EnvironmentSettings):
    """The production bucket. These variables start with S3_."""

    model_config = SettingsConfigDict(env_prefix="S3_")

    endpoint_url: HttpUrl
    region: str = "us-east-1"
    bucket: str
    access_key_id: str
    secret_access_key: SecretStr


class SmtpSettings(EnvironmentSettings):
    """`security` is "starttls" on port 587, "tls" on port 465, or "none" for a local relay."""

    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: int = Field(default=587, ge=1, le=65_535)
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str = ""
    password: SecretStr = SecretStr("")
    sender: EmailStr


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])
