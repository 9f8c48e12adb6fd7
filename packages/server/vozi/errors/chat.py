"""Refusals of chat messages."""

from dataclasses import dataclass
from uuid import UUID

from vozi.errors.base import ApiError


@dataclass
class ChatClosedError(ApiError):
    status_code = 409
    code = "chat_closed"
    template = "The chat of ride {ride_id} is read-only, because the ride ended too long ago."

    ride_id: UUID
