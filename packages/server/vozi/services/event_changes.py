"""Tells open apps which parts of an event's set-up they must refetch."""

from collections.abc import Iterator
from uuid import UUID

from vozi.database import db
from vozi.models.memberships import DISPATCH_ROLES, Membership, Role
from vozi.schemas.event_changes import EventChanged, EventResource
from vozi.services.access import ALL_ROLES
from vozi.services.publishing.batches import Batch
from vozi.services.publishing.emitter import Delivery, publish_event
from vozi.services.publishing.rooms import ACTIVE_MEMBER_IDS, get_membership_room

# Spreads the refetches. Beside a large fleet, two cores serve those of about 30 apps a second.
DELAY_PER_RECIPIENT_MS = 30
# Of a larger audience, most members have no open socket.
MAX_DELAY_MS = 120_000

READER_ROLES = {
    EventResource.EVENT: ALL_ROLES,
    EventResource.EVENT_CODE: (Role.ORGANIZER,),
    EventResource.STOPS: ALL_ROLES,
    # A rider reads the plate on their ride.
    EventResource.VEHICLES: ALL_ROLES,
    EventResource.SERVICE_HOURS: ALL_ROLES,
    EventResource.MATCHES: (Role.RIDER, Role.ORGANIZER),
    EventResource.GROUPS: DISPATCH_ROLES,
    EventResource.PARTICIPANTS: DISPATCH_ROLES,
}


def publish_event_change(event_id: UUID, resource: EventResource) -> None:
    """Notify the roles that can read `resource`, once the transaction has committed."""
    event_changes.add(event_id, resource)


def publish_member_resource_change(membership: Membership, resource: EventResource) -> None:
    """Notify one member that their view of `resource` changed. No other app needs to refetch."""
    change = EventChanged(event_id=membership.event_id, resources=[resource], max_delay_ms=0)
    publish_event(change, [get_membership_room(membership.id)] if membership.active else [])


def publish_event_deletion(event_id: UUID) -> None:
    """List the recipients now: by the time of a batch, their memberships no longer exist."""
    publish_event(*build_delivery(event_id, [EventResource.EVENT], list(Role)))


def build_change_deliveries(event_id: UUID, resources: list[EventResource]) -> Iterator[Delivery]:
    for role in Role:
        readable = sorted({resource for resource in resources if role in READER_ROLES[resource]})
        if readable:
            yield build_delivery(event_id, readable, [role])


def build_delivery(event_id: UUID, resources: list[EventResource], roles: list[Role]) -> Delivery:
    statement = ACTIVE_MEMBER_IDS.where(Membership.event_id == event_id, Membership.role.in_(roles))
    rooms = [get_membership_room(membership_id) for membership_id in db.session.scalars(statement)]
    max_delay_ms = min(len(rooms) * DELAY_PER_RECIPIENT_MS, MAX_DELAY_MS)
    return EventChanged(event_id=event_id, resources=resources, max_delay_ms=max_delay_ms), rooms


event_changes = Batch(build_change_deliveries, interval_seconds=1)
