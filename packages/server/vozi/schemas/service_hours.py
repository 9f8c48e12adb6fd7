"""Service hours."""

from datetime import datetime

from vozi.schemas.base import Schema


class ServiceWindowOutput(Schema):
    starts_at: datetime
    ends_at: datetime


class ServiceScheduleOutput(Schema):
    """`windows` holds those that have not ended, in order, with adjoining ones merged."""

    is_restricted: bool
    windows: list[ServiceWindowOutput]
