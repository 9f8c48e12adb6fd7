"""The signed-in user and their memberships."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from vozi.models.memberships import Role
from vozi.models.users import Locale
from vozi.schemas.base import InputSchema, Name, Phone, Schema, SocketEvent, Text
from vozi.schemas.events import EventOutput


class UserOutput(Schema):
    id: UUID
    display_name: str | None
    email: str | None
    phone: str | None
    photo_id: UUID | None
    locale: Locale
    share_location_default: bool
    deletion_due_at: datetime | None


class MembershipOutput(Schema):
    id: UUID
    role: Role
    active: bool
    event: EventOutput


class AccountOutput(Schema):
    user: UserOutput
    memberships: list[MembershipOutput]


class LocaleInput(InputSchema):
    locale: Locale


class ProfileInput(InputSchema):
    display_name: Name
    phone: Phone | None


class LocationDefaultInput(InputSchema):
    share_location_default: bool


class InviteCodeInput(InputSchema):
    code: Annotated[Text, Field(min_length=1, max_length=32)]


class AccountUpdated(SocketEvent):
    event_name = "account.updated"

    account: AccountOutput
