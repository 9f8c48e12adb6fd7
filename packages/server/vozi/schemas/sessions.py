"""Sign-in and tokens."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from vozi.models.users import Locale
from vozi.schemas.base import InputSchema, Schema, Text


class NonceOutput(Schema):
    nonce: str


class SignInInput(InputSchema):
    id_token: Annotated[Text, Field(min_length=1, max_length=16_384)]
    nonce: Annotated[Text, Field(min_length=1, max_length=128)]
    locale: Locale = Locale.EN


class SessionOutput(Schema):
    token: str
    user_id: UUID


class SocketTokenOutput(Schema):
    """With `isServerBusy`, many phones are connecting, and the app defers most of its refetch."""

    token: str
    is_server_busy: bool
    server_time: datetime
