"""An event's stops."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, or_, select

from vozi.database import db
from vozi.errors.setup import StopNameTakenError, UsedByMatchError
from vozi.models.memberships import Membership
from vozi.models.rides import Ride
from vozi.models.stops import Match, Stop
from vozi.schemas.event_changes import EventResource
from vozi.schemas.stops import StopInput
from vozi.services.access import get_event_record, lock_actor_event
from vozi.services.event_changes import publish_event_change
from vozi.services.queries import has_row, is_text_taken
from vozi.services.setup.usage import check_not_used_by_open_ride


def list_stops(event_id: UUID) -> Sequence[Stop]:
    statement = select(Stop).where(Stop.event_id == event_id, ~Stop.archived).order_by(Stop.name)
    return db.session.scalars(statement).all()


def create_stop(organizer: Membership, details: StopInput) -> Stop:
    lock_actor_event(organizer)
    return save_stop(Stop(event_id=organizer.event_id), details)


def update_stop(organizer: Membership, stop_id: UUID, details: StopInput) -> Stop:
    lock_actor_event(organizer)
    return save_stop(get_event_record(Stop, organizer.event_id, stop_id), details)


def save_stop(stop: Stop, details: StopInput) -> Stop:
    is_other_stop = and_(Stop.event_id == stop.event_id, Stop.id != stop.id, ~Stop.archived)
    if is_text_taken(details.name, Stop.name, is_other_stop):
        raise StopNameTakenError(name=details.name)
    for field, value in details:
        setattr(stop, field, value)
    db.session.add(stop)
    db.session.flush()
    publish_event_change(stop.event_id, EventResource.STOPS)
    return stop


def delete_stop(organizer: Membership, stop_id: UUID) -> None:
    """Delete a stop that nothing uses, or archive it if finished rides show it."""
    lock_actor_event(organizer)
    stop = get_event_record(Stop, organizer.event_id, stop_id)
    is_stop_ride = and_(
        Ride.event_id == stop.event_id,
        or_(Ride.from_stop_id == stop.id, Ride.to_stop_id == stop.id),
    )
    check_not_used_by_open_ride(is_stop_ride)
    if title := db.session.scalar(select(Match.title).where(Match.stop_id == stop.id).limit(1)):
        raise UsedByMatchError(title=title)
    if has_row(is_stop_ride):
        stop.archived = True
    else:
        db.session.delete(stop)
    publish_event_change(stop.event_id, EventResource.STOPS)
