"""Stops."""

from typing import Annotated
from uuid import UUID

from pydantic import Field

from vozi.models.stops import StopKind
from vozi.schemas.base import InputSchema, Latitude, Longitude, Name, Schema, Text


class StopInput(InputSchema):
    name: Name
    lat: Latitude
    lng: Longitude
    kind: StopKind = StopKind.OTHER
    meeting_note: Annotated[Text, Field(max_length=280)] = ""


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
