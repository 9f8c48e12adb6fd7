"""A push gateway that delivers nothing."""

import logging
from uuid import UUID

from vozi.gateways.push import PushPayload

logger = logging.getLogger(__name__)


class FakePushGateway:
    """Stores tokens and payloads. Its log omits their text."""

    def __init__(self) -> None:
        self.user_ids_by_token: dict[str, UUID] = {}
        self.sent_payloads: list[tuple[UUID, PushPayload]] = []

    def register(self, user_id: UUID, token: str) -> None:
        self.user_ids_by_token[token] = user_id

    def send(self, user_id: UUID, payload: PushPayload) -> None:
        self.sent_payloads.append((user_id, payload))
        logger.info("Pushed %s to user %s", payload.notification.kind, user_id)
