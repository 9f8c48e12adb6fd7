"""Drivers, as dispatchers see them."""

from datetime import datetime
from uuid import UUID

from vozi.schemas.base import Schema
from vozi.schemas.people import PersonOutput
from vozi.schemas.vehicles import VehicleSummaryOutput


class DriverOutput(PersonOutput):
    """`dutyVehicle` and `dutyStartedAt` are null while the driver is off duty."""

    phone: str | None
    duty_vehicle: VehicleSummaryOutput | None
    duty_started_at: datetime | None


class DriverListOutput(Schema):
    items: list[DriverOutput]
    next_cursor: UUID | None
