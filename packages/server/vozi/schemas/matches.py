"""Matches."""

from datetime import datetime
from uuid import UUID

from vozi.schemas.base import Schema
from vozi.schemas.stops import StopOutput


class MatchOutput(Schema):
    id: UUID
    title: str
    starts_at: datetime
    stop: StopOutput
    group_ids: list[UUID]


class MatchListOutput(Schema):
    items: list[MatchOutput]
