"""Configuration, read from environment variables of the same names in upper case."""

from typing import Literal, cast

from flask import current_app
from pydantic import EmailStr, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    secret_key: SecretStr = Field(min_length=32)
    public_url: str
    oidc_issuers: list[str] = Field(min_length=1)
    oidc_audiences: list[str] = Field(min_length=1)
    # Without Redis, one process holds all sockets and rate limits, and runs tasks itself.
    redis_url: str | None = None
    socket_async_mode: Literal["gevent", "threading"] = "gevent"


class S3Settings(BaseSettings):
    """The production bucket. These variables start with S3_."""

    model_config = SettingsConfigDict(env_prefix="S3_", hide_input_in_errors=True)

    endpoint_url: str
    region: str = "us-east-1"
    bucket: str
    access_key_id: str
    secret_access_key: SecretStr


class SmtpSettings(BaseSettings):
    """`security` is "starttls" on port 587, "tls" on port 465, or "none" for a local relay."""

    model_config = SettingsConfigDict(env_prefix="SMTP_", hide_input_in_errors=True)

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str = ""
    password: SecretStr = SecretStr("")
    sender: EmailStr


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])
