"""Resolves the acting membership, and confines it to its event."""

from collections.abc import Collection
from typing import TypeVar
from uuid import UUID

from sqlalchemy import bindparam, select

from vozi.database import db
from vozi.errors.access import NoAccessError, RoleForbiddenError
from vozi.errors.requests import NotFoundError
from vozi.models.base import EventRecord
from vozi.models.events import Event
from vozi.models.memberships import Membership, Role
from vozi.models.rides import Ride

Record = TypeVar("Record", bound=EventRecord)

ALL_ROLES = tuple(Role)
USER_MEMBERSHIPS = select(Membership).where(Membership.user_id == bindparam("user_id"))
MEMBERSHIP_BY_EVENT = USER_MEMBERSHIPS.where(Membership.event_id == bindparam("event_id"))
MEMBERSHIP_BY_RIDE = USER_MEMBERSHIPS.join(Ride, Ride.event_id == Membership.event_id).where(
    Ride.id == bindparam("ride_id")
)
# FOR NO KEY UPDATE does not block inserts of rows that reference the event.
LOCKED_EVENT = (
    select(Event).where(Event.id == bindparam("event_id")).with_for_update(key_share=True)
)


def find_membership(user_id: UUID, event_id: UUID) -> Membership | None:
    return db.session.scalar(MEMBERSHIP_BY_EVENT, {"user_id": user_id, "event_id": event_id})


def get_event_actor(
    user_id: UUID, event_id: UUID, roles: Collection[Role] = ALL_ROLES
) -> Membership:
    actor = find_membership(user_id, event_id)
    if actor is None:
        raise NoAccessError(event_id=event_id)
    check_access(actor, roles)
    return actor


def get_ride_actor(user_id: UUID, ride_id: UUID, roles: Collection[Role] = ALL_ROLES) -> Membership:
    """Return the user's membership in the ride's event. This does not authorize the ride."""
    actor = db.session.scalar(MEMBERSHIP_BY_RIDE, {"user_id": user_id, "ride_id": ride_id})
    if actor is None:
        raise NotFoundError(resource="Ride")
    check_access(actor, roles)
    return actor


def check_access(actor: Membership, roles: Collection[Role]) -> None:
    if not actor.active:
        raise NoAccessError(event_id=actor.event_id)
    if actor.role not in roles:
        raise RoleForbiddenError(role=actor.role)


def lock_event(event_id: UUID) -> Event:
    """Serialize changes to the event's rides, duty, capacity and memberships until the commit.

    Rows that were loaded before the lock may be stale, so they are expired.
    """
    db.session.flush()
    db.session.expire_all()
    event = db.session.scalar(LOCKED_EVENT, {"event_id": event_id})
    if event is None:
        raise NoAccessError(event_id=event_id)
    return event


def lock_actor_event(actor: Membership) -> Event:
    """Lock the actor's event, and check that the actor kept their access while waiting."""
    authorized_role = actor.role
    event = lock_event(actor.event_id)
    check_access(actor, [authorized_role])
    return event


def lock_actor(actor: Membership) -> None:
    """Order a write that takes no event lock before or after the erasure of the actor's data.

    FOR KEY SHARE conflicts only with the erasure's update of `user_id`. Take it before other locks.
    """
    authorized_role = actor.role
    db.session.refresh(actor, with_for_update={"read": True, "key_share": True})
    check_access(actor, [authorized_role])


def get_event_record(model: type[Record], event_id: UUID, record_id: UUID) -> Record:
    """Load a row by id. One that is archived or belongs to another event does not exist."""
    record = db.session.get(model, record_id)
    if record is None or record.event_id != event_id or getattr(record, "archived", False):
        raise NotFoundError(resource=model.__name__)
    return record
