"""Refusals of ride requests, assignments and status changes."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from vozi.errors.base import ApiError
from vozi.models.rides import RideStatus
from vozi.schemas.service_hours import ServiceWindowOutput


class SameStopsError(ApiError):
    status_code = 422
    code = "same_stops"
    template = "fromStopId and toStopId must differ."


@dataclass
class TooManyPassengersError(ApiError):
    status_code = 422
    code = "too_many_passengers"
    template = "passengers exceeds the event's limit of {limit}."

    limit: int


@dataclass
class OutsideServiceHoursError(ApiError):
    status_code = 422
    code = "outside_service_hours"
    template = "requestedFor {requested_for} is outside the event's service hours."

    requested_for: datetime
    # None when service has ended.
    next_window: ServiceWindowOutput | None


@dataclass
class TimeInPastError(ApiError):
    status_code = 422
    code = "time_in_past"
    template = "requestedFor {requested_for} is in the past."

    requested_for: datetime


@dataclass
class OpenRideExistsError(ApiError):
    status_code = 409
    code = "open_ride_exists"
    template = "The rider already has the open ride {ride_id}."

    ride_id: UUID


@dataclass
class RideAlreadyTakenError(ApiError):
    status_code = 409
    code = "ride_already_taken"
    template = "Ride already taken: ride {ride_id} has status {status}."

    ride_id: UUID
    status: RideStatus


@dataclass
class InvalidRideStatusError(ApiError):
    status_code = 409
    code = "invalid_ride_status"
    template = "Ride {ride_id} has status {status}, which does not permit this action."

    ride_id: UUID
    status: RideStatus


@dataclass
class NotRideDriverError(ApiError):
    status_code = 409
    code = "not_ride_driver"
    template = "Ride {ride_id} is not assigned to this driver."

    ride_id: UUID


@dataclass
class VersionConflictError(ApiError):
    status_code = 409
    code = "version_conflict"
    template = "expectedVersion does not match the ride's version {version}."

    version: int


@dataclass
class ClientIdReusedError(ApiError):
    status_code = 409
    code = "client_id_reused"
    template = "clientId {client_id} identifies a different action."

    client_id: UUID


@dataclass
class CapacityExceededError(ApiError):
    status_code = 409
    code = "capacity_exceeded"
    template = (
        "Vehicle {vehicle_id} has {free_seat_count} free seats; {passenger_count} are needed."
    )

    vehicle_id: UUID
    free_seat_count: int
    passenger_count: int


class DriverRequiredError(ApiError):
    status_code = 422
    code = "driver_required"
    template = "driverMembershipId must name an active driver; the vehicle does not supply one."


class VehicleRequiredError(ApiError):
    status_code = 422
    code = "vehicle_required"
    template = "vehicleId is required unless the driver is on duty or has a default vehicle."
