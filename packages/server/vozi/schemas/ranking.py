"""Vehicles in the order in which they suit a ride."""

from enum import StrEnum, auto
from uuid import UUID

from vozi.schemas.base import InputSchema, Schema, SearchText
from vozi.schemas.people import PersonOutput
from vozi.schemas.vehicles import VehicleOutput


class RankingReason(StrEnum):
    """Why a vehicle has its rank. The members are in ranking order."""

    NAMED_DRIVER = auto()
    CURRENT = auto()
    SAME_ROUTE = auto()
    IDLE = auto()
    BUSY = auto()
    OFF_DUTY = auto()
    NO_DRIVER = auto()


class RankingQuery(InputSchema):
    """`search` matches label, plate and driver. The vehicle of `driverMembershipId` ranks first."""

    search: SearchText = ""
    driver_membership_id: UUID | None = None


class RankedVehicleOutput(Schema):
    """`driver` gets the ride unless another is named. `freeSeatCount` ignores the ride itself."""

    vehicle: VehicleOutput
    driver: PersonOutput | None
    reason: RankingReason
    minutes_to_pickup: int | None
    free_seat_count: int
    has_enough_seats: bool


class VehicleRankingOutput(Schema):
    """`items` holds the best of the `totalCount` vehicles that match the search."""

    items: list[RankedVehicleOutput]
    total_count: int
