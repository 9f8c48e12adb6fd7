"""The members who learn of a change. One query serves both socket events and notifications."""

from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select, union

from vozi.database import db
from vozi.models.memberships import DISPATCH_ROLES, Membership, Role, has_role
from vozi.models.rides import Ride
from vozi.models.users import Locale, User
from vozi.services.publishing.rooms import get_membership_room, get_user_room


class Recipient(NamedTuple):
    membership_id: UUID
    role: Role
    user_id: UUID
    locale: Locale


RECIPIENTS = (
    select(Membership.id, Membership.role, User.id, User.locale)
    .join(Membership.user)
    .where(Membership.active)
)
RIDE_RECIPIENTS = union(
    RECIPIENTS.where(Membership.event_id == bindparam("event_id"), has_role(*DISPATCH_ROLES)),
    RECIPIENTS.where(Membership.id.in_([bindparam("rider_id"), bindparam("driver_id")])),
)


def list_recipients(*conditions: ColumnElement[bool]) -> list[Recipient]:
    """List the active members who have a user and match `conditions`."""
    return [Recipient(*row) for row in db.session.execute(RECIPIENTS.where(*conditions)).all()]


def list_ride_recipients(ride: Ride) -> list[Recipient]:
    """List the ride's rider and driver, and the event's dispatchers."""
    parameters = {
        "event_id": ride.event_id,
        "rider_id": ride.rider_membership_id,
        "driver_id": ride.driver_membership_id,
    }
    return [Recipient(*row) for row in db.session.execute(RIDE_RECIPIENTS, parameters).all()]


def list_membership_rooms(recipients: Iterable[Recipient]) -> list[str]:
    return [get_membership_room(recipient.membership_id) for recipient in recipients]


def list_user_rooms(recipients: Iterable[Recipient]) -> list[str]:
    return [get_user_room(recipient.user_id) for recipient in recipients]
