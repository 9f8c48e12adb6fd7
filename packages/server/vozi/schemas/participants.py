"""Participants, as their event's organizers see them."""

from uuid import UUID

from pydantic import Field

from vozi.models.memberships import Role
from vozi.models.users import Locale
from vozi.schemas.base import Email, InputSchema, Name, Phone


class ParticipantInput(InputSchema):
    name: Name
    email: Email | None = None
    phone: Phone | None = None
    locale: Locale
    role: Role
    group_ids: list[UUID] = Field(default_factory=list, max_length=200)
