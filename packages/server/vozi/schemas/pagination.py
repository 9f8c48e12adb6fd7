"""Keyset pagination."""

from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import UUID

from pydantic import Field

from vozi.schemas.base import InputSchema

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

TimeCursor = Annotated[str, Field(pattern=r"^[0-9]{1,16}-[0-9a-f]{32}$")]


class LimitQuery(InputSchema):
    limit: int = Field(default=50, ge=1, le=200)


class PageQuery(LimitQuery):
    """A page of a list that is ordered by a time and an id."""

    cursor: TimeCursor | None = None


class OptionalLimitQuery(InputSchema):
    limit: int | None = Field(default=None, ge=1, le=1000, description="Omit it for all items.")


class IdPageQuery(OptionalLimitQuery):
    cursor: UUID | None = None


def encode_cursor(time: datetime, record_id: UUID) -> str:
    return f"{(time - EPOCH) // MICROSECOND}-{record_id.hex}"


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    microseconds, record_id = cursor.split("-")
    return EPOCH + int(microseconds) * MICROSECOND, UUID(record_id)
