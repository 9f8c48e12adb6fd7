"""Participants, as their event's organizers see them."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from vozi.models.memberships import Role
from vozi.models.users import Locale
from vozi.schemas.base import (
    MAX_EMAIL_LENGTH,
    Email,
    InputSchema,
    Name,
    Phone,
    Schema,
    Text,
)
from vozi.schemas.groups import GroupReferenceOutput
from vozi.schemas.pagination import LimitQuery

MAX_PARTICIPANT_GROUP_COUNT = 200


class ParticipantStatus(StrEnum):
    NOT_MAILED = auto()
    INVITED = auto()
    UNDELIVERABLE = auto()
    CODE_REVOKED = auto()
    JOINED = auto()
    DEACTIVATED = auto()
    DELETION_REQUESTED = auto()


class ParticipantInput(InputSchema):
    name: Name
    email: Email | None = None
    phone: Phone | None = None
    locale: Locale
    role: Role
    group_ids: list[UUID] = Field(default_factory=list, max_length=MAX_PARTICIPANT_GROUP_COUNT)


class NewParticipantInput(ParticipantInput):
    """Requests with the same `clientId` concern the same participant."""

    client_id: UUID


class ParticipantListQuery(LimitQuery):
    """Every word of `search` must occur in the name or the email address."""

    search: Text = Field(default="", max_length=MAX_EMAIL_LENGTH)
    role: Role | None = None
    status: ParticipantStatus | None = None
    group_id: UUID | None = None
    cursor: UUID | None = None


class ParticipantOutput(Schema):
    """`name` and `email` come from the roster entry, or else from the user's profile."""

    id: UUID
    name: str | None
    email: str | None
    role: Role
    status: ParticipantStatus
    groups: list[GroupReferenceOutput]


class ParticipantPageOutput(Schema):
    items: list[ParticipantOutput]
    total_count: int
    next_cursor: UUID | None


class InvitationOutput(Schema):
    code: str
    url: str


class InvitationCountOutput(Schema):
    invitation_count: int


class ParticipantUserOutput(Schema):
    display_name: str | None
    email: str | None
    phone: str | None
    photo_id: UUID | None
    deletion_requested_at: datetime | None
    deletion_due_at: datetime | None


class ParticipantDetailOutput(ParticipantOutput):
    """`email` and `phone` are the roster entry's own; `invitation` is the unredeemed code."""

    phone: str | None
    locale: Locale
    active: bool
    user: ParticipantUserOutput | None
    invitation: InvitationOutput | None
