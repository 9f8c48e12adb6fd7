"""The notice that an organizer changed an event's set-up."""

from enum import StrEnum
from uuid import UUID

from vozi.schemas.base import SocketEvent


class EventResource(StrEnum):
    EVENT = "event"
    EVENT_CODE = "eventCode"
    STOPS = "stops"
    VEHICLES = "vehicles"
    SERVICE_HOURS = "serviceHours"
    MATCHES = "matches"
    GROUPS = "groups"
    PARTICIPANTS = "participants"


class EventChanged(SocketEvent):
    """An app refetches `resources` after a random delay of at most `maxDelayMs`."""

    event_name = "event.changed"

    event_id: UUID
    resources: list[EventResource]
    max_delay_ms: int
