"""Chat messages, read markers and their socket events."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from vozi.models.memberships import Role
from vozi.models.messages import MAX_MESSAGE_LENGTH, QuickReply
from vozi.schemas.base import InputSchema, Schema, SocketEvent, Text
from vozi.schemas.pagination import LimitQuery, OptionalLimitQuery, TimeCursor
from vozi.schemas.people import PersonOutput

SequenceNumber = Annotated[int, Field(ge=0, lt=2**31)]


class MessageInput(InputSchema):
    """Repeating a `clientId` returns the stored message and changes nothing."""

    client_id: UUID
    body: Annotated[Text, Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)]
    quick_reply: QuickReply | None = None


class SocketMessageInput(MessageInput):
    ride_id: UUID


class MessageListQuery(LimitQuery):
    """With `after`, the page holds the oldest matching messages; without it, the newest."""

    after: SequenceNumber | None = None
    before: SequenceNumber | None = None


class ReadMarkerInput(InputSchema):
    sequence: SequenceNumber


class MessageOutput(Schema):
    """`body` is empty once the sender's data was erased."""

    id: UUID
    ride_id: UUID
    sequence: int
    client_id: UUID
    sender: PersonOutput
    sender_role: Role
    body: str
    quick_reply: QuickReply | None
    sent_at: datetime


class MessagePageOutput(Schema):
    """`items` are in ascending order. `hasMore` refers to the direction of the query."""

    items: list[MessageOutput]
    has_more: bool


class UnreadMessagesQuery(OptionalLimitQuery):
    cursor: TimeCursor | None = None


class UnreadMessagesOutput(Schema):
    """The sequence numbers of unread messages, so that a repeated event is not counted twice."""

    sequences_by_ride_id: dict[UUID, list[int]]
    next_cursor: str | None


class MessageCreated(SocketEvent):
    event_name = "message.new"

    message: MessageOutput
