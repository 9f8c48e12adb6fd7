"""Role changes and deactivation. Callers hold the event lock."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, union, update

from vozi.database import db
from vozi.errors.access import LastOrganizerError, RoleInUseError
from vozi.models.memberships import Membership, Role
from vozi.models.rides import (
    ACTIVE_STATUSES,
    OPEN_STATUSES,
    Ride,
    RideAction,
    RideStatus,
    has_status,
)
from vozi.models.vehicles import DutySession, Vehicle
from vozi.services.accounts.profiles import publish_account
from vozi.services.fleet.duty import close_duty_session
from vozi.services.fleet.vehicle_state import find_driver_duty_session, vehicle_changes
from vozi.services.queries import has_row
from vozi.services.rides.changes import RideChange, RideSnapshot, record_change
from vozi.services.rides.lookup import find_open_ride, list_driver_rides
from vozi.services.rides.transitions import apply_status


def change_role(membership: Membership, role: Role) -> None:
    if membership.role is role:
        return
    check_not_last_organizer(membership)
    if membership.id in list_role_in_use_ids(membership.event_id):
        raise RoleInUseError(membership_id=membership.id)
    membership.role = role
    complete_role_changes(membership.event_id, [membership.id])


def list_role_in_use_ids(event_id: UUID) -> set[UUID]:
    """List the members who cannot change role: those with an open ride or duty session."""
    statement = union(
        select(Ride.rider_membership_id)
        .filter_by(event_id=event_id)
        .where(has_status(*OPEN_STATUSES)),
        select(Membership.id)
        .join(Ride, Ride.driver_membership_id == Membership.id)
        .where(Ride.event_id == event_id, has_status(*ACTIVE_STATUSES)),
        select(DutySession.membership_id).filter_by(event_id=event_id, ended_at=None),
    )
    return set(db.session.scalars(statement))


def complete_role_changes(event_id: UUID, membership_ids: Collection[UUID]) -> None:
    """Clear the members' default vehicles, and send their new roles to their devices."""
    clear_default_drivers(event_id, membership_ids)
    user_ids = db.session.scalars(
        select(Membership.user_id).where(Membership.id.in_(membership_ids))
    )
    for user_id in user_ids.all():
        publish_account(user_id)


def deactivate_membership(actor: Membership, membership: Membership) -> None:
    check_not_last_organizer(membership)
    revoke_access(actor, membership)


def revoke_access(actor: Membership | None, membership: Membership) -> None:
    """Deactivate the membership, end its duty and release its rides; `picked_up` rides go on.

    `actor` is None for a scheduled job.
    """
    membership.active = False
    if duty_session := find_driver_duty_session(membership.id):
        close_duty_session(duty_session)
    for ride in list_driver_rides(membership):
        if ride.status is RideStatus.ASSIGNED:
            apply_status(ride, RideStatus.REQUESTED, RideChange(RideAction.UNASSIGN, actor))
        else:
            change = RideChange(RideAction.FLAG_FOR_REASSIGNMENT, actor)
            record_change(ride, RideSnapshot.from_ride(ride), change)
    own_ride = find_open_ride(membership)
    if own_ride is not None and own_ride.status is not RideStatus.PICKED_UP:
        apply_status(own_ride, RideStatus.CANCELLED, RideChange(RideAction.CANCEL, actor))
    publish_account(membership.user_id)


def check_not_last_organizer(membership: Membership) -> None:
    """A pending organizer cannot sign in, and so does not count."""
    if membership.role is not Role.ORGANIZER or membership.user_id is None:
        return
    has_other_organizer = has_row(
        Membership.event_id == membership.event_id,
        Membership.role == Role.ORGANIZER,
        Membership.active,
        Membership.user_id != membership.user_id,
    )
    if not has_other_organizer:
        raise LastOrganizerError(membership_id=membership.id)


def clear_default_drivers(event_id: UUID, membership_ids: Collection[UUID]) -> None:
    vehicle_ids = db.session.scalars(
        update(Vehicle)
        .where(Vehicle.driver_membership_id.in_(membership_ids))
        .values(driver_membership_id=None)
        .returning(Vehicle.id)
    )
    for vehicle_id in vehicle_ids:
        vehicle_changes.add(event_id, vehicle_id)
