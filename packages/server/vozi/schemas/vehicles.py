"""Vehicles."""

from uuid import UUID

from vozi.schemas.base import Schema, SocketEvent
from vozi.schemas.people import PersonOutput


class VehicleSummaryOutput(Schema):
    id: UUID
    plate: str
    label: str


class VehicleOutput(VehicleSummaryOutput):
    """`capacity` is the override if set, else `seats`; `load` can exceed it."""

    seats: int
    capacity_override: int | None
    capacity: int
    load: int
    default_driver: PersonOutput | None
    duty_driver: PersonOutput | None


class VehicleListOutput(Schema):
    items: list[VehicleOutput]


class VehiclesUpdated(SocketEvent):
    event_name = "vehicles.updated"

    event_id: UUID
    vehicles: list[VehicleOutput]
    removed_ids: list[UUID]
