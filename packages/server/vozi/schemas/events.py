"""Events."""

from datetime import date
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, ValidationInfo, field_validator

from vozi.models.events import DEFAULT_PASSENGER_LIMIT
from vozi.schemas.base import CalendarDate, InputSchema, Name, Schema, SeatCount


@cache
def list_timezones() -> list[str]:
    """List the IANA names in Area/Location form, and UTC."""
    return sorted(name for name in available_timezones() if "/" in name or name == "UTC")


def check_timezone(name: str) -> str:
    if name not in list_timezones():
        raise ValueError("expected an IANA timezone name such as Europe/Zagreb")
    return name


class EventInput(InputSchema):
    name: Name
    start_date: CalendarDate
    end_date: CalendarDate
    timezone: Annotated[str, AfterValidator(check_timezone)]
    max_passengers_per_request: SeatCount = DEFAULT_PASSENGER_LIMIT

    @field_validator("end_date")
    @classmethod
    def check_date_order(cls, end_date: date, info: ValidationInfo) -> date:
        if end_date < info.data.get("start_date", end_date):
            raise ValueError("endDate is before startDate")
        return end_date


class EventOutput(Schema):
    id: UUID
    name: str
    start_date: date
    end_date: date
    timezone: str
    max_passengers_per_request: int


class EventSubscriptionInput(InputSchema):
    event_id: UUID
