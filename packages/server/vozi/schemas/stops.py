"""Stops."""

from uuid import UUID

from vozi.models.stops import StopKind
from vozi.schemas.base import Schema


class StopOutput(Schema):
    id: UUID
    name: str
    lat: float
    lng: float
    kind: StopKind
    meeting_note: str
    photo_id: UUID | None


class StopListOutput(Schema):
    items: list[StopOutput]
