"""Matches."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from vozi.schemas.base import InputSchema, Name, Schema, Timestamp
from vozi.schemas.stops import StopOutput


class MatchInput(InputSchema):
    """A match without `groupIds` is for everyone."""

    title: Name
    stop_id: UUID
    starts_at: Timestamp
    group_ids: list[UUID] = Field(default_factory=list, max_length=500)


class MatchOutput(Schema):
    id: UUID
    title: str
    starts_at: datetime
    stop: StopOutput
    group_ids: list[UUID]


class MatchListOutput(Schema):
    items: list[MatchOutput]
