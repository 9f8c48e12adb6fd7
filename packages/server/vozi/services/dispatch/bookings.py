"""Booking a ride for someone else."""

from uuid import UUID

from sqlalchemy import exists, func, select

from vozi.database import db
from vozi.errors.requests import NotFoundError
from vozi.models.memberships import Membership, Role
from vozi.models.rides import OPEN_STATUSES, Ride, RideAction, has_status
from vozi.models.users import User
from vozi.schemas.bookings import BookingInput, GuestInput, RiderOutput
from vozi.schemas.event_changes import EventResource
from vozi.schemas.rides import RideOutput
from vozi.services.access import lock_actor_event
from vozi.services.columns import select_group_names
from vozi.services.event_changes import publish_event_change
from vozi.services.participants.reading import SEARCH_TEXTS, SORT_KEY
from vozi.services.queries import build_search_conditions
from vozi.services.rides.changes import RideChange, find_replayed_ride
from vozi.services.rides.requests import create_ride

MAX_RESULT_COUNT = 30

IS_ACTIVE_RIDER = Membership.active & (Membership.role == Role.RIDER)
HAS_OPEN_RIDE = exists().where(
    Ride.rider_membership_id == Membership.id, has_status(*OPEN_STATUSES)
)
RIDER_OUTPUTS = (
    select(
        Membership.id.label("membership_id"),
        func.coalesce(User.display_name, Membership.name).label("name"),
        func.coalesce(User.phone, Membership.phone).label("phone"),
        User.photo_id,
        select_group_names(Membership.id).label("group_names"),
        HAS_OPEN_RIDE.label("has_open_ride"),
    )
    .outerjoin(Membership.user)
    .where(IS_ACTIVE_RIDER)
    .order_by(SORT_KEY, Membership.id)
    .limit(MAX_RESULT_COUNT)
)


def search_riders(event_id: UUID, search: str) -> list[RiderOutput]:
    conditions = build_search_conditions(search, *SEARCH_TEXTS)
    rows = db.session.execute(RIDER_OUTPUTS.where(Membership.event_id == event_id, *conditions))
    return [RiderOutput.model_validate(row) for row in rows]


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
    rider = db.session.scalar(
        select(Membership).filter_by(id=membership_id, event_id=event_id).where(IS_ACTIVE_RIDER)
    )
    if rider is None:
        raise NotFoundError(resource="Membership")
    return rider
