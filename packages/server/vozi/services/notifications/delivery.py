"""Sends a notification through the socket and the push gateway, after the commit."""

from collections.abc import Sequence
from functools import partial
from uuid import UUID

from vozi.database import run_after_commit
from vozi.gateways import get_gateways
from vozi.gateways.push import PushPayload
from vozi.schemas.notifications import NotificationCreated, UserNotificationOutput
from vozi.services.publishing.emitter import publish_event
from vozi.services.publishing.recipients import Recipient, list_user_rooms


def register_push_token(user_id: UUID, token: str) -> None:
    get_gateways().push.register(user_id, token)


def send_notification(
    notification: UserNotificationOutput, recipients: Sequence[Recipient]
) -> None:
    publish_event(NotificationCreated(notification=notification), list_user_rooms(recipients))
    push_notification(notification, recipients)


def push_notification(
    notification: UserNotificationOutput, recipients: Sequence[Recipient]
) -> None:
    for recipient in recipients:
        payload = PushPayload(notification, recipient.locale)
        run_after_commit(partial(get_gateways().push.send, recipient.user_id, payload))
