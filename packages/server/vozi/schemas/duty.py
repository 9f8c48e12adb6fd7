"""A driver's duty state."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from vozi.schemas.base import InputSchema, Schema, SocketEvent
from vozi.schemas.vehicles import VehicleOutput


class Handover(StrEnum):
    """What a driver confirms taking over from the vehicle's previous driver."""

    VEHICLE = auto()
    VEHICLE_AND_RIDES = auto()


class DutyStartInput(InputSchema):
    vehicle_id: UUID
    handover: Handover | None = None


class DutyEndInput(InputSchema):
    keep_assigned_rides: bool = False


class DutyOutput(Schema):
    """Off duty, `startedAt` is null and `vehicle` is the driver's default vehicle, if any."""

    started_at: datetime | None
    vehicle: VehicleOutput | None


class DutyUpdated(SocketEvent):
    event_name = "duty.updated"

    event_id: UUID
    duty: DutyOutput
