"""Redeeming an invite code."""

from uuid import UUID

from sqlalchemy import update

from vozi.clock import get_now
from vozi.database import db
from vozi.errors.access import (
    AlreadyMemberError,
    CodeAlreadyUsedError,
    InvalidCodeError,
    NoAccessError,
)
from vozi.models.memberships import Invitation, Membership, Role
from vozi.models.rides import Ride, RideAction, RideAuditEntry
from vozi.models.users import User
from vozi.models.vehicles import Vehicle
from vozi.services.access import find_membership, lock_event
from vozi.services.accounts.profiles import publish_account
from vozi.services.fleet.duty import publish_duty
from vozi.services.invite_codes import find_code_event_id, normalize_code
from vozi.services.participants.changes import publish_participant_change
from vozi.services.participants.groups import get_group_ids, set_member_groups
from vozi.services.participants.memberships import change_role
from vozi.services.queries import has_row
from vozi.services.rides.changes import RideChange, RideSnapshot, record_change
from vozi.services.rides.lookup import check_no_open_ride, find_open_ride, list_driver_rides

# Every column through which a pending membership can be referenced, apart from its groups.
PENDING_MEMBERSHIP_REFERENCES = (
    Invitation.membership_id,
    Ride.rider_membership_id,
    Ride.driver_membership_id,
    RideAuditEntry.driver_membership_id,
    Vehicle.driver_membership_id,
)


def redeem_code(user_id: UUID, typed_code: str) -> Membership:
    """Grant the access that an event code or a personal code carries."""
    code = normalize_code(typed_code)
    event_id = find_code_event_id(code)
    if event_id is None:
        raise InvalidCodeError
    event = lock_event(event_id)
    user = db.session.get_one(User, user_id)
    existing = find_membership(user_id, event_id)
    if existing is not None and not existing.active:
        raise NoAccessError(event_id=event_id)

    if code == event.invite_code:
        membership = existing or bind_user(Membership(event=event, role=Role.RIDER), user)
    else:
        membership = redeem_invitation(code, user, existing)
    publish_account(user_id)
    publish_participant_change(membership)
    return membership


def redeem_invitation(code: str, user: User, existing: Membership | None) -> Membership:
    invitation = db.session.get(Invitation, code)
    if invitation is None:
        raise InvalidCodeError
    invited = invitation.membership
    if invited is existing:
        return invited
    if invitation.redeemed_at is not None or invited.user_id is not None:
        raise CodeAlreadyUsedError
    if not invited.active:
        raise NoAccessError(event_id=invited.event_id)

    invitation.redeemed_at = get_now()
    return bind_user(invited, user) if existing is None else merge_memberships(invited, existing)


def bind_user(membership: Membership, user: User) -> Membership:
    """Give the membership to `user`, and complete its roster entry from the profile."""
    membership.name = membership.name or user.display_name
    membership.locale = user.locale
    user.display_name = user.display_name or membership.name
    membership.user = user
    db.session.add(membership)
    return membership


def merge_memberships(invited: Membership, existing: Membership) -> Membership:
    """Move the role, roster entry, groups and rides of the pending `invited` to `existing`."""
    # A coach who receives a whole squad's codes must not absorb the squad. An organizer code
    # is exempt, because it is how an event regains an organizer.
    if invited.role is not Role.ORGANIZER and has_row(Invitation.membership_id == existing.id):
        raise AlreadyMemberError(event_id=existing.event_id)
    if find_open_ride(invited) is not None:
        check_no_open_ride(existing)
    change_role(existing, invited.role)

    existing.name = invited.name or existing.name
    existing.email = invited.email or existing.email
    existing.phone = invited.phone or existing.phone
    set_member_groups(existing, get_group_ids(existing) | get_group_ids(invited))
    move_references(invited, existing)
    db.session.delete(invited)
    if existing.role is Role.DRIVER:
        publish_duty(existing)
    return existing


def move_references(invited: Membership, existing: Membership) -> None:
    open_rides = [find_open_ride(invited), *list_driver_rides(invited)]
    for column in PENDING_MEMBERSHIP_REFERENCES:
        db.session.execute(
            update(column.class_).where(column == invited.id).values({column: existing.id})
        )
    change = RideChange(RideAction.MERGE_MEMBERSHIP, existing)
    for ride in filter(None, open_rides):
        record_change(ride, RideSnapshot.from_ride(ride), change)
