"""Vehicles."""

from typing import Annotated
from uuid import UUID

from pydantic import Field, Json

from vozi.schemas.base import InputSchema, Name, Schema, SeatCount, SocketEvent, Text
from vozi.schemas.pagination import OptionalLimitQuery
from vozi.schemas.people import PersonOutput


class VehicleInput(InputSchema):
    """`seats` excludes the driver; `driverMembershipId` is the default driver."""

    plate: Annotated[Text, Field(min_length=1, max_length=16)]
    label: Name
    seats: SeatCount
    driver_membership_id: UUID | None = None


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


class VehicleListQuery(OptionalLimitQuery):
    # The label and plate of the previous page's last vehicle.
    cursor: Json[tuple[Text, Text]] | None = None


class VehicleListOutput(Schema):
    items: list[VehicleOutput]
    next_cursor: str | None


class VehiclesUpdated(SocketEvent):
    event_name = "vehicles.updated"

    event_id: UUID
    vehicles: list[VehicleOutput]
    removed_ids: list[UUID]
