"""Socket rooms. Recipients come from the database, so that lost access applies on every worker."""

from uuid import UUID

from sqlalchemy import bindparam, select

from vozi.database import db
from vozi.models.memberships import DISPATCH_ROLES, Membership, has_role
from vozi.models.vehicles import DutySession

ACTIVE_MEMBER_IDS = select(Membership.id).where(Membership.active, Membership.user_id.is_not(None))
DISPATCHER_IDS = ACTIVE_MEMBER_IDS.where(
    Membership.event_id == bindparam("event_id"), has_role(*DISPATCH_ROLES)
)
ON_DUTY_DRIVER_IDS = select(DutySession.membership_id).where(
    DutySession.event_id == bindparam("event_id"), DutySession.ended_at.is_(None)
)


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_membership_room(membership_id: UUID) -> str:
    return f"membership:{membership_id}"


def list_dispatcher_rooms(event_id: UUID) -> list[str]:
    membership_ids = db.session.scalars(DISPATCHER_IDS, {"event_id": event_id}).all()
    return [get_membership_room(membership_id) for membership_id in membership_ids]


def list_on_duty_driver_rooms(event_id: UUID) -> list[str]:
    membership_ids = db.session.scalars(ON_DUTY_DRIVER_IDS, {"event_id": event_id}).all()
    return [get_membership_room(membership_id) for membership_id in membership_ids]
