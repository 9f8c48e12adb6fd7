"""Refusals of duty changes."""

from dataclasses import dataclass
from uuid import UUID

from vozi.errors.base import ApiError
from vozi.schemas.people import PersonOutput


class NotOnDutyError(ApiError):
    status_code = 409
    code = "not_on_duty"
    template = "The driver has no open duty session."


@dataclass
class VehicleInUseError(ApiError):
    status_code = 409
    code = "vehicle_in_use"
    template = "Vehicle {vehicle_id} holds another driver's picked_up ride."

    vehicle_id: UUID


@dataclass
class HandoverRequiredError(ApiError):
    status_code = 409
    code = "handover_required"
    template = "handover is required: another driver has a duty session or rides on the vehicle."

    drivers: list[PersonOutput]
    ride_count: int


@dataclass
class PassengersOnBoardError(ApiError):
    status_code = 409
    code = "passengers_on_board"
    template = "The duty session cannot end while ride {ride_id} is picked_up."

    ride_id: UUID


@dataclass
class AssignedRidesRemainError(ApiError):
    status_code = 409
    code = "assigned_rides_remain"
    template = "keepAssignedRides is required: the driver holds {ride_count} assigned rides."

    ride_count: int
