"""Push notifications, which can wake an app that has no socket."""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from vozi.models.users import Locale
from vozi.schemas.notifications import UserNotificationOutput


@dataclass(frozen=True)
class PushPayload:
    notification: UserNotificationOutput
    locale: Locale


class PushGateway(Protocol):
    def register(self, user_id: UUID, token: str) -> None:
        """Address the user's notifications to the device that has `token`."""

    def send(self, user_id: UUID, payload: PushPayload) -> None:
        """Called after the commit and before the response, so it must not wait for delivery."""


class NoVendorPushGateway:
    """Discards everything. Without APNs or FCM, notifications arrive through the socket only."""

    def register(self, user_id: UUID, token: str) -> None:
        pass

    def send(self, user_id: UUID, payload: PushPayload) -> None:
        pass
