"""Notifies the people in a ride's conversation of a new message."""

from uuid import UUID

from sqlalchemy import bindparam, select

from vozi.database import db
from vozi.models.memberships import DISPATCH_ROLES
from vozi.models.messages import Message
from vozi.schemas.messages import MessageOutput
from vozi.schemas.notifications import NotificationKind, UserNotificationOutput
from vozi.services.notifications.delivery import send_notification
from vozi.services.publishing.recipients import Recipient

WRITER_IDS = (
    select(Message.sender_membership_id).where(Message.ride_id == bindparam("ride_id")).distinct()
)


def notify_conversation(event_id: UUID, message: MessageOutput, readers: list[Recipient]) -> None:
    notification = UserNotificationOutput(
        kind=NotificationKind.MESSAGE,
        event_id=event_id,
        subject_id=message.ride_id,
        body=message.body,
        person_name=message.sender.name,
        quick_reply=message.quick_reply,
    )
    send_notification(notification, choose_recipients(message, readers))


def choose_recipients(message: MessageOutput, readers: list[Recipient]) -> list[Recipient]:
    """Dispatchers are notified of chats that they wrote in, and of those nobody else can answer."""
    writer_ids = set(db.session.scalars(WRITER_IDS, {"ride_id": message.ride_id}).all())
    others = [reader for reader in readers if reader.membership_id != message.sender.membership_id]
    participants = [
        reader
        for reader in others
        if reader.role not in DISPATCH_ROLES or reader.membership_id in writer_ids
    ]
    return participants if participants or message.sender_role in DISPATCH_ROLES else others
