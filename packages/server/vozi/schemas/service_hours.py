"""Service hours."""

from datetime import datetime
from typing import Annotated

from pydantic import Field

from vozi.schemas.base import CalendarDate, InputSchema, Schema

ClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class ClockWindow(InputSchema):
    """Wall-clock times in the event's timezone. `end <= start` ends on the next day."""

    start: ClockTime
    end: ClockTime


class ServiceDayQuery(InputSchema):
    date: CalendarDate


class ServiceDayInput(ServiceDayQuery):
    """`copyToEveryDay` also replaces the windows of each day between the event's dates."""

    windows: list[ClockWindow] = Field(min_length=1, max_length=12)
    copy_to_every_day: bool = False


class ServiceDayOutput(Schema):
    date: CalendarDate
    windows: list[ClockWindow]


class ServiceDayListOutput(Schema):
    items: list[ServiceDayOutput]


class ServiceWindowOutput(Schema):
    starts_at: datetime
    ends_at: datetime


class ServiceScheduleOutput(Schema):
    """`windows` holds those that have not ended, in order, with adjoining ones merged."""

    is_restricted: bool
    windows: list[ServiceWindowOutput]
