"""Stores and publishes a chat message."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, insert, select

from vozi.clock import get_now
from vozi.database import db
from vozi.errors.chat import ChatClosedError
from vozi.errors.rides import ClientIdReusedError
from vozi.models.memberships import Membership
from vozi.models.messages import Message
from vozi.models.rides import OPEN_STATUSES, Ride
from vozi.schemas.messages import MessageCreated, MessageInput, MessageOutput
from vozi.services.access import lock_actor
from vozi.services.chat.reading import LAST_SEQUENCE, MESSAGE_OUTPUTS
from vozi.services.notifications.messages import notify_conversation
from vozi.services.publishing.emitter import publish_event
from vozi.services.publishing.recipients import list_membership_rooms, list_ride_recipients
from vozi.services.rides.lookup import check_ride_access, has_ride_access

# How long the chat of a finished ride stays writable, for example to ask about a lost bag.
CHAT_GRACE_PERIOD = timedelta(hours=24)

LOCKED_RIDE = (
    select(Ride)
    .where(Ride.id == bindparam("ride_id"), Ride.event_id == bindparam("event_id"))
    .with_for_update(key_share=True)
)
MESSAGE_BY_CLIENT_ID = MESSAGE_OUTPUTS.where(
    Message.sender_membership_id == bindparam("sender_id"),
    Message.client_id == bindparam("client_id"),
)
INSERT_MESSAGE = insert(Message).values(sequence=LAST_SEQUENCE.scalar_subquery() + 1)


def send_message(sender: Membership, ride_id: UUID, details: MessageInput) -> MessageOutput:
    lock_actor(sender)
    # The ride's row lock serializes its sequence numbers, and blocks no other ride.
    ride = db.session.scalars(LOCKED_RIDE, {"ride_id": ride_id, "event_id": sender.event_id}).one()
    parameters = {"sender_id": sender.id, "client_id": details.client_id}
    if replayed_row := db.session.execute(MESSAGE_BY_CLIENT_ID, parameters).first():
        if replayed_row.ride_id != ride_id:
            raise ClientIdReusedError(client_id=details.client_id)
        return MessageOutput.model_validate(replayed_row)

    check_ride_access(sender, ride)
    check_chat_writable(ride)
    insert_message(sender, ride, details)
    row = db.session.execute(MESSAGE_BY_CLIENT_ID, parameters).one()
    message = MessageOutput.model_validate(row)
    # The rider or driver of a finished ride may have another role by now.
    readers = [
        recipient
        for recipient in list_ride_recipients(ride)
        if has_ride_access(ride, recipient.membership_id, recipient.role)
    ]
    publish_event(MessageCreated(message=message), list_membership_rooms(readers))
    notify_conversation(ride.event_id, message, readers)
    return message


def check_chat_writable(ride: Ride) -> None:
    if ride.status not in OPEN_STATUSES and get_now() >= ride.status_changed_at + CHAT_GRACE_PERIOD:
        raise ChatClosedError(ride_id=ride.id)


def insert_message(sender: Membership, ride: Ride, details: MessageInput) -> None:
    values = {
        "ride_id": ride.id,
        "thread_id": ride.id,
        "sender_membership_id": sender.id,
        "sender_role": sender.role,
        "client_id": details.client_id,
        "body": details.body,
        "quick_reply": details.quick_reply,
    }
    db.session.connection().execute(INSERT_MESSAGE, values)
