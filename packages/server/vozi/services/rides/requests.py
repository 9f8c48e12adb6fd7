"""Requesting, editing and cancelling a ride."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select

from vozi.clock import truncate_to_minute
from vozi.database import db
from vozi.errors.requests import NotFoundError
from vozi.errors.rides import SameStopsError, TimeInPastError, TooManyPassengersError
from vozi.models.events import Event
from vozi.models.memberships import Membership, Role
from vozi.models.rides import Ride, RideAction, RideStatus
from vozi.models.stops import Stop
from vozi.models.users import User
from vozi.models.vehicles import Vehicle
from vozi.schemas.rides import RideActionInput, RideEditInput, RideInput, RideOutput
from vozi.services.access import lock_actor_event
from vozi.services.fleet.vehicle_state import check_capacity
from vozi.services.queries import is_any_of
from vozi.services.rides.cancellation_mail import mail_cancellation
from vozi.services.rides.changes import RideChange, RideSnapshot, find_replayed_ride, record_change
from vozi.services.rides.lookup import check_no_open_ride, get_actor_ride
from vozi.services.rides.transitions import apply_status, check_status, check_version
from vozi.services.setup.service_windows import check_service_hours

STOP_COUNT = select(func.count()).where(
    Stop.event_id == bindparam("event_id"), is_any_of(Stop.id, "stop_ids"), ~Stop.archived
)
SHARING_DEFAULT = select(User.share_location_default).where(User.id == bindparam("user_id"))


def request_ride(rider: Membership, details: RideInput) -> RideOutput:
    event = lock_actor_event(rider)
    change = RideChange(RideAction.REQUEST, rider, details)
    return find_replayed_ride(change) or create_ride(event, rider, details, change)


def create_ride(
    event: Event, rider: Membership, details: RideInput, change: RideChange
) -> RideOutput:
    """Create a `requested` ride for `rider`. The caller holds the lock on `event`."""
    now = change.received_at
    check_stops(event, details)
    check_passenger_limit(event, details.passengers)
    check_pickup_time(event, details.requested_for or now, now)
    check_no_open_ride(rider)
    ride = Ride(
        event_id=event.id,
        rider_membership_id=rider.id,
        from_stop_id=details.from_stop_id,
        to_stop_id=details.to_stop_id,
        passengers=details.passengers,
        requested_for=details.requested_for or now,
        is_scheduled=details.requested_for is not None,
        note=details.note,
        share_location=bool(db.session.scalar(SHARING_DEFAULT, {"user_id": rider.user_id})),
        status=RideStatus.REQUESTED,
        version=0,
        created_at=now,
        status_changed_at=now,
    )
    db.session.add(ride)
    return record_change(ride, RideSnapshot.from_ride(ride), change)


def edit_ride(actor: Membership, ride_id: UUID, details: RideEditInput) -> RideOutput:
    """Riders edit a `requested` ride; dispatchers also an `assigned` one."""
    event = lock_actor_event(actor)
    change = RideChange(RideAction.EDIT, actor, details)
    if replayed_ride := find_replayed_ride(change, ride_id):
        return replayed_ride
    ride = get_actor_ride(actor, ride_id)
    if actor.role is Role.RIDER:
        check_status(ride, RideStatus.REQUESTED)
    else:
        check_status(ride, RideStatus.REQUESTED, RideStatus.ASSIGNED)
    check_version(ride, details.expected_version)
    check_stops(event, details)

    set_passenger_count(event, ride, details.passengers)
    set_pickup_time(event, ride, details.requested_for, change.received_at)
    ride.from_stop_id, ride.to_stop_id = details.from_stop_id, details.to_stop_id
    ride.note = details.note
    return record_change(ride, RideSnapshot.from_ride(ride), change)


def cancel_ride(actor: Membership, ride_id: UUID, client_action: RideActionInput) -> RideOutput:
    lock_actor_event(actor)
    change = RideChange(RideAction.CANCEL, actor, client_action)
    if replayed_ride := find_replayed_ride(change, ride_id):
        return replayed_ride
    ride = get_actor_ride(actor, ride_id)
    check_status(ride, RideStatus.REQUESTED, RideStatus.ASSIGNED)
    if actor.role is not Role.RIDER:
        mail_cancellation(ride)
    return apply_status(ride, RideStatus.CANCELLED, change)


def set_passenger_count(event: Event, ride: Ride, passenger_count: int) -> None:
    """Only added passengers are checked, since the limit or capacity may have been lowered."""
    added_passenger_count = passenger_count - ride.passengers
    if added_passenger_count > 0:
        check_passenger_limit(event, passenger_count)
        if ride.vehicle_id is not None:
            check_capacity(db.session.get_one(Vehicle, ride.vehicle_id), added_passenger_count)
    ride.passengers = passenger_count


def set_pickup_time(
    event: Event, ride: Ride, scheduled_for: datetime | None, now: datetime
) -> None:
    """Only a moved time is checked. `scheduled_for` is None for a ride that leaves now."""
    if scheduled_for == ride.requested_for or (scheduled_for is None and not ride.is_scheduled):
        return
    check_pickup_time(event, scheduled_for or now, now)
    ride.requested_for = scheduled_for or now
    ride.is_scheduled = scheduled_for is not None


def check_stops(event: Event, details: RideInput) -> None:
    if details.from_stop_id == details.to_stop_id:
        raise SameStopsError
    stop_ids = [details.from_stop_id, details.to_stop_id]
    if db.session.scalar(STOP_COUNT, {"event_id": event.id, "stop_ids": stop_ids}) != len(stop_ids):
        raise NotFoundError(resource=Stop.__name__)


def check_passenger_limit(event: Event, passenger_count: int) -> None:
    if passenger_count > event.max_passengers_per_request:
        raise TooManyPassengersError(limit=event.max_passengers_per_request)


def check_pickup_time(event: Event, requested_for: datetime, now: datetime) -> None:
    check_service_hours(event, requested_for)
    # Pickers have minute precision, so the current minute is not in the past.
    if requested_for < truncate_to_minute(now):
        raise TimeInPastError(requested_for=requested_for)
