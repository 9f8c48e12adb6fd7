"""The chat of a ride."""

from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from vozi.models.memberships import Membership, Role
from vozi.rate_limits import limit_message_rate
from vozi.routes.api import define_operation
from vozi.routes.authorization import require_role
from vozi.schemas.messages import (
    MessageInput,
    MessageListQuery,
    MessageOutput,
    MessagePageOutput,
    ReadMarkerInput,
    UnreadMessagesOutput,
    UnreadMessagesQuery,
)
from vozi.services.chat import reading, sending, unread

blueprint = Blueprint("messages", __name__)


@blueprint.get("/rides/<uuid:ride_id>/messages")
@require_role(*Role)
@define_operation()
def list_messages(actor: Membership, ride_id: UUID, query: MessageListQuery) -> MessagePageOutput:
    """List the newest messages, or those before or after a sequence number."""
    return reading.list_messages(actor, ride_id, query)


@blueprint.post("/rides/<uuid:ride_id>/messages")
@require_role(*Role)
@limit_message_rate
@define_operation(HTTPStatus.CREATED)
def send_message(actor: Membership, ride_id: UUID, json: MessageInput) -> MessageOutput:
    """Send a message, like the socket's `message.send`."""
    return sending.send_message(actor, ride_id, json)


@blueprint.put("/rides/<uuid:ride_id>/read-marker")
@require_role(*Role)
@define_operation()
def move_read_marker(actor: Membership, ride_id: UUID, json: ReadMarkerInput) -> None:
    """Mark the messages up to a sequence number as read."""
    unread.move_read_marker(actor, ride_id, json.sequence)


@blueprint.get("/events/<uuid:event_id>/unread-messages")
@require_role(*Role)
@define_operation()
def list_unread_messages(actor: Membership, query: UnreadMessagesQuery) -> UnreadMessagesOutput:
    """List the unread messages of all rides whose chat is writable."""
    return unread.list_unread_messages(actor, query)
