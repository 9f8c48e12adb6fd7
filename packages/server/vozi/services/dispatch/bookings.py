"""Booking a ride for someone else."""

from uuid import UUID

from vozi.database import db
from vozi.errors.requests import NotFoundError
from vozi.models.memberships import Membership, Role
from vozi.models.rides import RideAction
from vozi.schemas.bookings import BookingInput, GuestInput
from vozi.schemas.event_changes import EventResource
from vozi.schemas.rides import RideOutput
from vozi.services.access import get_event_record, lock_actor_event
from vozi.services.event_changes import publish_event_change
from vozi.services.rides.changes import RideChange, find_replayed_ride
from vozi.services.rides.requests import create_ride


def book_ride(dispatcher: Membership, booking: BookingInput) -> RideOutput:
    """Request a ride under the rules of a rider's own request."""
    event = lock_actor_event(dispatcher)
    change = RideChange(RideAction.REQUEST, dispatcher, booking)
    if replayed_ride := find_replayed_ride(change):
        return replayed_ride
    if booking.guest is not None:
        rider = create_guest(event.id, booking.guest)
    else:
        rider = get_active_rider(event.id, booking.rider_membership_id)
    return create_ride(event, rider, booking, change)


def create_guest(event_id: UUID, guest: GuestInput) -> Membership:
    """Create a pending rider membership. A refusal of the ride rolls it back."""
    rider = Membership(event_id=event_id, role=Role.RIDER, name=guest.name, phone=guest.phone)
    db.session.add(rider)
    db.session.flush()
    publish_event_change(event_id, EventResource.PARTICIPANTS)
    return rider


def get_active_rider(event_id: UUID, membership_id: UUID | None) -> Membership:
    rider = get_event_record(Membership, event_id, membership_id) if membership_id else None
    if rider is None or rider.role is not Role.RIDER or not rider.active:
        raise NotFoundError(resource="Membership")
    return rider
