"""Notifications, which reach a user through the socket and the push gateway."""

from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from vozi.models.messages import QuickReply
from vozi.schemas.base import InputSchema, Schema, SocketEvent, Text


class NotificationKind(StrEnum):
    RIDE_BOOKED = auto()
    DRIVER_ASSIGNED = auto()
    DRIVER_CHANGED = auto()
    DRIVER_UNASSIGNED = auto()
    VEHICLE_CHANGED = auto()
    RIDE_ASSIGNED = auto()
    RIDE_REVOKED = auto()
    RIDE_EDITED = auto()
    RIDE_CANCELLED = auto()
    NO_SHOW = auto()
    MESSAGE = auto()
    ANNOUNCEMENT = auto()


class UserNotificationOutput(Schema):
    """`subjectId` is the id of the ride or announcement; `personName` is its driver or sender.

    `body` is the text of the message or announcement, and otherwise the ride's route.
    """

    kind: NotificationKind
    event_id: UUID
    subject_id: UUID
    body: str
    person_name: str | None = None
    quick_reply: QuickReply | None = None


class NotificationCreated(SocketEvent):
    """Sent to the user, whichever event their app has open."""

    event_name = "notification.new"

    notification: UserNotificationOutput


class PushTokenInput(InputSchema):
    token: Annotated[Text, Field(min_length=1, max_length=4096)]
