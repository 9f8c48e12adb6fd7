"""Resolves the acting membership, and confines it to its event."""

from collections.abc import Collection
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import aliased

from vozi.database import db
from vozi.errors.access import NoAccessError, RoleForbiddenError
from vozi.errors.requests import NotFoundError
from vozi.models.base import EventRecord
from vozi.models.events import Event
from vozi.models.memberships import Membership, Role
from vozi.models.rides import Ride
from vozi.models.users import UserSession
from vozi.services.queries import AnySelect
from vozi.services.sessions import VALID_SESSION, check_session_row

Record = TypeVar("Record", bound=EventRecord)

ALL_ROLES = tuple(Role)
USER_MEMBERSHIPS = select(Membership).where(Membership.user_id == bindparam("user_id"))
IS_OWN_MEMBERSHIP = Membership.user_id == UserSession.user_id
RIDE_EVENT_ID = select(Ride.event_id).where(Ride.id == bindparam("ride_id")).scalar_subquery()
SESSION_ACTOR = VALID_SESSION.add_columns(Membership)
SESSION_ACTOR_BY_EVENT = SESSION_ACTOR.outerjoin(
    Membership, IS_OWN_MEMBERSHIP & (Membership.event_id == bindparam("event_id"))
)
SESSION_ACTOR_BY_RIDE = SESSION_ACTOR.outerjoin(
    Membership, IS_OWN_MEMBERSHIP & (Membership.event_id == RIDE_EVENT_ID)
)
# FOR NO KEY UPDATE does not block inserts of rows that reference the event.
LOCKED_EVENT = (
    select(Event).where(Event.id == bindparam("event_id")).with_for_update(key_share=True)
)
ACTOR_EVENT = aliased(Event, LOCKED_EVENT.cte("locked_event"))
# A locking read returns a row's newest version, even if it changed while the statement waited.
LOCKED_EVENT_WITH_ACTOR = (
    select(ACTOR_EVENT, Membership)
    .join(Membership, Membership.event_id == ACTOR_EVENT.id)
    .where(Membership.id == bindparam("actor_id"))
    .with_for_update(read=True, of=Membership)
)
LOCKED_ACTOR = (
    select(Membership)
    .where(Membership.id == bindparam("actor_id"))
    .with_for_update(read=True, key_share=True)
    .execution_options(populate_existing=True)
)


def find_membership(user_id: UUID, event_id: UUID) -> Membership | None:
    return db.session.scalar(select(Membership).filter_by(user_id=user_id, event_id=event_id))


def authenticate_event_actor(
    session_id: UUID, event_id: UUID, roles: Collection[Role] = ALL_ROLES
) -> Membership:
    """Check the session, and return its user's membership in the event."""
    actor = find_session_actor(SESSION_ACTOR_BY_EVENT, session_id, event_id=event_id)
    if actor is None:
        raise NoAccessError(event_id=event_id)
    check_access(actor, roles)
    return actor


def authenticate_ride_actor(
    session_id: UUID, ride_id: UUID, roles: Collection[Role] = ALL_ROLES
) -> Membership:
    """Return the membership in the ride's event. This does not authorize the ride."""
    actor = find_session_actor(SESSION_ACTOR_BY_RIDE, session_id, ride_id=ride_id)
    if actor is None:
        raise NotFoundError(resource="Ride")
    check_access(actor, roles)
    return actor


def find_session_actor(
    statement: AnySelect, session_id: UUID, **parameters: UUID
) -> Membership | None:
    row = db.session.execute(statement, parameters | {"session_id": session_id}).first()
    actor: Membership | None = check_session_row(session_id, row).Membership
    return actor


def check_access(actor: Membership, roles: Collection[Role]) -> None:
    if not actor.active:
        raise NoAccessError(event_id=actor.event_id)
    if actor.role not in roles:
        raise RoleForbiddenError(role=actor.role)


def lock_event(event_id: UUID) -> Event:
    """Serialize changes to the event's rides, duty, capacity and memberships until the commit."""
    return acquire_event_lock(LOCKED_EVENT, event_id)


def lock_actor_event(actor: Membership) -> Event:
    """Lock the actor's event, and check that the actor kept their access while waiting."""
    authorized_role = actor.role
    event = acquire_event_lock(LOCKED_EVENT_WITH_ACTOR, actor.event_id, actor_id=actor.id)
    check_access(actor, [authorized_role])
    return event


def acquire_event_lock(statement: AnySelect, event_id: UUID, **parameters: UUID) -> Event:
    """Rows that were loaded before the lock may be stale, so they are expired."""
    db.session.flush()
    db.session.expire_all()
    event: Event | None = db.session.scalar(statement, parameters | {"event_id": event_id})
    if event is None:
        raise NoAccessError(event_id=event_id)
    return event


def lock_actor(actor: Membership) -> None:
    """Order a write that takes no event lock before or after the erasure of the actor's data.

    FOR KEY SHARE conflicts only with the erasure's update of `user_id`. Take it before other locks.
    """
    authorized_role = actor.role
    current_actor = db.session.scalars(LOCKED_ACTOR, {"actor_id": actor.id}).one()
    check_access(current_actor, [authorized_role])


def get_event_record(model: type[Record], event_id: UUID, record_id: UUID) -> Record:
    """Load a row by id. One that is archived or belongs to another event does not exist."""
    record: Record | None = db.session.scalar(select_by_id(model), {"id": record_id})
    if record is None or record.event_id != event_id or getattr(record, "archived", False):
        raise NotFoundError(resource=model.__name__)
    return record


@cache
def select_by_id(model: type[EventRecord]) -> Select[Any]:
    """`Session.get` builds this statement for each call, which takes as long as running it."""
    return select(model).where(model.id == bindparam("id"))
