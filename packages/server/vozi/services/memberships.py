"""Role changes and deactivation. Callers hold the event lock."""

from sqlalchemy import exists, select, update

from vozi.database import db
from vozi.errors.access import LastOrganizerError, RoleInUseError
from vozi.models.memberships import Membership, Role
from vozi.models.rides import RideAction, RideStatus
from vozi.models.vehicles import Vehicle
from vozi.services.accounts import publish_account
from vozi.services.duty import close_duty_session
from vozi.services.fleet import find_driver_duty_session, vehicle_changes
from vozi.services.rides.changes import RideChange, RideSnapshot, record_change
from vozi.services.rides.lookup import find_open_ride, list_driver_rides
from vozi.services.rides.transitions import apply_status


def change_role(membership: Membership, role: Role) -> None:
    if membership.role is role:
        return
    check_not_last_organizer(membership)
    if (
        find_open_ride(membership)
        or list_driver_rides(membership)
        or find_driver_duty_session(membership.id)
    ):
        raise RoleInUseError(membership_id=membership.id)
    clear_default_driver(membership)
    membership.role = role
    publish_account(membership.user_id)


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
    has_other_organizer = exists().where(
        Membership.event_id == membership.event_id,
        Membership.role == Role.ORGANIZER,
        Membership.active,
        Membership.user_id != membership.user_id,
    )
    if not db.session.scalar(select(has_other_organizer)):
        raise LastOrganizerError(membership_id=membership.id)


def clear_default_driver(membership: Membership) -> None:
    vehicle_ids = db.session.scalars(
        update(Vehicle)
        .where(Vehicle.driver_membership_id == membership.id)
        .values(driver_membership_id=None)
        .returning(Vehicle.id)
    )
    for vehicle_id in vehicle_ids:
        vehicle_changes.add(membership.event_id, vehicle_id)
