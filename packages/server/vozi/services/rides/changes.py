"""What accompanies every change of a ride: replay detection, version, audit entry and events."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import NamedTuple, Self
from uuid import UUID

from sqlalchemy import bindparam, insert, select

from vozi.clock import get_now
from vozi.database import db
from vozi.errors.rides import ClientIdReusedError
from vozi.models.memberships import Membership
from vozi.models.rides import Ride, RideAction, RideAuditEntry, RideStatus
from vozi.schemas.notifications import NotificationKind
from vozi.schemas.rides import RideActionInput, RideOutput, RideRevoked, RideUpdated
from vozi.services.fleet.vehicle_state import vehicle_changes
from vozi.services.notifications.rides import notify_ride_member, notify_ride_members
from vozi.services.publishing.emitter import publish_event
from vozi.services.publishing.recipients import (
    list_membership_rooms,
    list_recipients,
    list_ride_recipients,
)
from vozi.services.rides.available import available_ride_changes
from vozi.services.rides.reading import has_full_access, read_ride, redact_ride

ENTRY_BY_CLIENT_ID = select(RideAuditEntry.ride_id, RideAuditEntry.action).where(
    RideAuditEntry.actor_membership_id == bindparam("actor_id"),
    RideAuditEntry.client_id == bindparam("client_id"),
)
INSERT_ENTRY = insert(RideAuditEntry)


@dataclass(frozen=True)
class RideChange:
    """Who changes a ride, how and when. `actor` is None for a scheduled job."""

    action: RideAction
    actor: Membership | None
    client_action: RideActionInput | None = None
    received_at: datetime = field(default_factory=get_now)

    @property
    def actor_id(self) -> UUID | None:
        return self.actor.id if self.actor else None

    def clamp_time(self, ride: Ride) -> datetime:
        """Return the time of the tap, between the ride's last transition and the server's clock."""
        reported_at = self.client_action.occurred_at if self.client_action else self.received_at
        return max(min(reported_at, self.received_at), ride.status_changed_at)


class RideSnapshot(NamedTuple):
    """The state before a change; it determines who else must learn of the change."""

    status: RideStatus
    vehicle_id: UUID | None
    driver_membership_id: UUID | None

    @classmethod
    def from_ride(cls, ride: Ride) -> Self:
        return cls(ride.status, ride.vehicle_id, ride.driver_membership_id)


def find_replayed_ride(change: RideChange, ride_id: UUID | None = None) -> RideOutput | None:
    """Return the current ride if the change's client id was already applied."""
    if change.actor is None or change.client_action is None:
        return None
    client_id = change.client_action.client_id
    parameters = {"actor_id": change.actor.id, "client_id": client_id}
    entry = db.session.connection().execute(ENTRY_BY_CLIENT_ID, parameters).first()
    if entry is None:
        return None
    if entry.action is not change.action or ride_id not in (None, entry.ride_id):
        raise ClientIdReusedError(client_id=client_id)
    ride = read_ride(change.actor.event_id, entry.ride_id)
    return ride if has_full_access(change.actor, ride) else redact_ride(ride)


def record_change(ride: Ride, previous: RideSnapshot, change: RideChange) -> RideOutput:
    """Version, audit and publish a change that the caller has applied to `ride`."""
    ride.version += 1
    db.session.flush()
    insert_audit_entry(ride, previous, change)
    output = read_ride(ride.event_id, ride.id)
    update = RideUpdated(ride=output, action=change.action, actor_membership_id=change.actor_id)
    recipients = list_ride_recipients(ride)
    publish_event(update, list_membership_rooms(recipients))
    notify_ride_members(update, recipients, previous.driver_membership_id)
    publish_revocation(ride, previous, update)
    if RideStatus.REQUESTED in (previous.status, ride.status):
        available_ride_changes.add(ride.event_id, ride.id)
    for vehicle_id in filter(None, {previous.vehicle_id, ride.vehicle_id}):
        vehicle_changes.add(ride.event_id, vehicle_id)
    return output


def insert_audit_entry(ride: Ride, previous: RideSnapshot, change: RideChange) -> None:
    values = {
        "ride_id": ride.id,
        "version": ride.version,
        "action": change.action,
        "actor_membership_id": change.actor_id,
        "vehicle_id": ride.vehicle_id or previous.vehicle_id,
        "driver_membership_id": ride.driver_membership_id or previous.driver_membership_id,
        "client_id": change.client_action.client_id if change.client_action else None,
        "occurred_at": change.clamp_time(ride),
    }
    db.session.connection().execute(INSERT_ENTRY, values)


def publish_revocation(ride: Ride, previous: RideSnapshot, update: RideUpdated) -> None:
    """Tell a driver who lost the ride, so that it leaves their list."""
    if previous.driver_membership_id in (None, ride.driver_membership_id):
        return
    for driver in list_recipients(Membership.id == previous.driver_membership_id):
        publish_event(RideRevoked(ride=ride), list_membership_rooms([driver]))
        notify_ride_member(update, driver, NotificationKind.RIDE_REVOKED)
