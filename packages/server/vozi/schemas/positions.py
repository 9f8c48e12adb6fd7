"""Location pings, and the positions that members see."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from vozi.schemas.base import InputSchema, Latitude, Longitude, Schema, SocketEvent, Timestamp
from vozi.schemas.rides import RideActionInput


class LocationSharingInput(RideActionInput):
    share_location: bool


class PingInput(InputSchema):
    event_id: UUID
    lat: Latitude
    lng: Longitude
    accuracy_m: Annotated[float, Field(ge=0)]
    at: Timestamp


class PingResultOutput(Schema):
    """`isTracked` is false once the member's duty or location sharing has ended."""

    is_tracked: bool
    server_time: datetime


class PositionOutput(Schema):
    lat: float
    lng: float
    at: datetime


class VehiclePositionOutput(PositionOutput):
    vehicle_id: UUID
    driver_membership_id: UUID


class RideTrackingOutput(Schema):
    """The minutes are estimated from `driverPosition`, and are null for a finished ride."""

    ride_id: UUID
    ride_version: int
    driver_membership_id: UUID | None
    driver_position: PositionOutput | None
    rider_position: PositionOutput | None
    minutes_to_pickup: int | None
    minutes_to_destination: int | None


class RideTrackingResultOutput(Schema):
    tracking: RideTrackingOutput
    server_time: datetime


class VehiclePositionListOutput(Schema):
    items: list[VehiclePositionOutput]
    next_cursor: UUID | None
    server_time: datetime


class PositionsChanged(SocketEvent):
    """Only dispatchers receive `vehicles`."""

    event_name = "vehicle.ping"

    event_id: UUID
    vehicles: list[VehiclePositionOutput]
    rides: list[RideTrackingOutput]
