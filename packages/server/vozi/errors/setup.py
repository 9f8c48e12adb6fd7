"""Refusals of changes to events, stops and vehicles."""

from dataclasses import dataclass
from uuid import UUID

from vozi.errors.base import ApiError


class OrganizerRequiredError(ApiError):
    status_code = 403
    code = "organizer_required"
    template = "Only an active organizer of an existing event can create an event."


class EventHasRidesError(ApiError):
    status_code = 409
    code = "event_has_rides"
    template = "An event that has rides cannot be deleted."


@dataclass
class StopNameTakenError(ApiError):
    status_code = 409
    code = "stop_name_taken"
    template = "Another stop of the event has the name {name!r}."

    name: str


@dataclass
class PlateTakenError(ApiError):
    status_code = 409
    code = "plate_taken"
    template = "Another vehicle of the event has the plate {plate!r}."

    plate: str


@dataclass
class UsedByOpenRideError(ApiError):
    status_code = 409
    code = "used_by_open_ride"
    template = "The open ride {ride_id} uses this record."

    ride_id: UUID
    from_stop_name: str
    to_stop_name: str


@dataclass
class UsedByDutySessionError(ApiError):
    status_code = 409
    code = "used_by_duty_session"
    template = "The open duty session of membership {membership_id} uses this vehicle."

    membership_id: UUID


@dataclass
class UsedByMatchError(ApiError):
    status_code = 409
    code = "used_by_match"
    template = "The match {title!r} uses this stop."

    title: str
