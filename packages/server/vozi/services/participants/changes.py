"""Sends a changed name, phone number, photo or access to the open apps that show the member."""

from sqlalchemy import or_, select, union

from vozi.database import db
from vozi.models.memberships import Membership
from vozi.models.rides import OPEN_STATUSES, Ride, has_status
from vozi.models.vehicles import DutySession, Vehicle
from vozi.schemas.event_changes import EventResource
from vozi.schemas.rides import RideUpdated
from vozi.services.event_changes import publish_event_change
from vozi.services.fleet.vehicle_state import vehicle_changes
from vozi.services.publishing.emitter import publish_event
from vozi.services.publishing.recipients import list_membership_rooms, list_ride_recipients
from vozi.services.rides.reading import read_ride


def publish_participant_change(membership: Membership) -> None:
    publish_event_change(membership.event_id, EventResource.PARTICIPANTS)
    publish_open_rides(membership)
    publish_vehicles(membership)


def publish_open_rides(membership: Membership) -> None:
    """The version stays, so that a dispatcher's pending edit gets no version conflict."""
    statement = select(Ride).where(
        has_status(*OPEN_STATUSES),
        or_(Ride.rider_membership_id == membership.id, Ride.driver_membership_id == membership.id),
    )
    for ride in db.session.scalars(statement).all():
        output = read_ride(ride.event_id, ride.id)
        update = RideUpdated(ride=output, action=None, actor_membership_id=None)
        publish_event(update, list_membership_rooms(list_ride_recipients(ride)))


def publish_vehicles(membership: Membership) -> None:
    statement = union(
        select(Vehicle.id).filter_by(driver_membership_id=membership.id),
        select(DutySession.vehicle_id).filter_by(membership_id=membership.id, ended_at=None),
    )
    for vehicle_id in db.session.scalars(statement):
        vehicle_changes.add(membership.event_id, vehicle_id)
