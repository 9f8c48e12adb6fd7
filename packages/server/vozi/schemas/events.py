"""Events."""

from datetime import date
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, ValidationInfo, field_validator

from vozi.models.events import DEFAULT_PASSENGER_LIMIT
from vozi.schemas.base import CalendarDate, InputSchema, Name, Schema, SeatCount

MAX_EVENT_DAY_COUNT = 366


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
    def check_duration(cls, end_date: date, info: ValidationInfo) -> date:
        day_count = (end_date - info.data.get("start_date", end_date)).days + 1
        if not 1 <= day_count <= MAX_EVENT_DAY_COUNT:
            raise ValueError(f"startDate to endDate must span 1 to {MAX_EVENT_DAY_COUNT} days")
        return end_date


class EventOutput(Schema):
    id: UUID
    name: str
    start_date: date
    end_date: date
    timezone: str
    max_passengers_per_request: int


class EventCodeOutput(Schema):
    """Both fields are null while the code is disabled."""

    invite_code: str | None
    join_url: str | None


class EventSummaryOutput(Schema):
    """The counts exclude deactivated members and archived records."""

    participant_count: int
    rider_count: int
    driver_count: int
    group_count: int
    stop_count: int
    vehicle_count: int
    match_count: int
    pending_ride_count: int
    on_duty_vehicle_count: int
    service_dates: list[date]


class TimezoneOutput(Schema):
    """The coordinates are those of the city in `name`."""

    name: str
    lat: float
    lng: float


class TimezoneListOutput(Schema):
    items: list[TimezoneOutput]


class EventSubscriptionInput(InputSchema):
    event_id: UUID
