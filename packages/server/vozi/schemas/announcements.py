"""Announcements and their socket events."""

from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from vozi.models.announcements import MAX_ANNOUNCEMENT_LENGTH
from vozi.models.memberships import Role
from vozi.schemas.base import InputSchema, Schema, SocketEvent, Text


class AnnouncementInput(InputSchema):
    """Without `role` and `groupId` it addresses everyone. A repeated `clientId` sends nothing."""

    client_id: UUID
    body: Annotated[Text, Field(min_length=1, max_length=MAX_ANNOUNCEMENT_LENGTH)]
    role: Role | None = None
    group_id: UUID | None = None
    duration_hours: int = Field(ge=1, le=7 * 24)

    @model_validator(mode="after")
    def check_single_audience(self) -> Self:
        if self.role is not None and self.group_id is not None:
            raise ValueError("role and groupId are mutually exclusive")
        return self


class AnnouncementOutput(Schema):
    id: UUID
    event_id: UUID
    author_membership_id: UUID
    body: str
    role: Role | None
    group_name: str | None
    created_at: datetime
    expires_at: datetime


class AnnouncementListOutput(Schema):
    items: list[AnnouncementOutput]


class AnnouncementCreated(SocketEvent):
    event_name = "announcement.new"

    announcement: AnnouncementOutput


class AnnouncementWithdrawn(SocketEvent):
    event_name = "announcement.withdrawn"

    event_id: UUID
    id: UUID
