"""An organizer's changes to vehicles."""

from uuid import UUID

from sqlalchemy import and_

from vozi.database import db
from vozi.errors.setup import PlateTakenError, UsedByDutySessionError
from vozi.models.memberships import Membership
from vozi.models.rides import Ride, RideAuditEntry
from vozi.models.vehicles import DutySession, Vehicle
from vozi.schemas.event_changes import EventResource
from vozi.schemas.vehicles import VehicleInput, VehicleOutput
from vozi.services.access import get_event_record, lock_actor_event
from vozi.services.dispatch.assignment import get_active_driver
from vozi.services.event_changes import publish_event_change
from vozi.services.fleet.vehicle_state import (
    find_vehicle_duty_session,
    read_vehicle,
    vehicle_changes,
)
from vozi.services.queries import has_row, is_text_taken
from vozi.services.setup.usage import check_not_used_by_open_ride


def create_vehicle(organizer: Membership, details: VehicleInput) -> VehicleOutput:
    lock_actor_event(organizer)
    return save_vehicle(Vehicle(event_id=organizer.event_id), details)


def update_vehicle(organizer: Membership, vehicle_id: UUID, details: VehicleInput) -> VehicleOutput:
    lock_actor_event(organizer)
    return save_vehicle(get_event_record(Vehicle, organizer.event_id, vehicle_id), details)


def save_vehicle(vehicle: Vehicle, details: VehicleInput) -> VehicleOutput:
    is_other_vehicle = and_(
        Vehicle.event_id == vehicle.event_id, Vehicle.id != vehicle.id, ~Vehicle.archived
    )
    if is_text_taken(details.plate, Vehicle.plate, is_other_vehicle):
        raise PlateTakenError(plate=details.plate)
    # A default driver who was deactivated must not block other edits.
    if details.driver_membership_id not in (None, vehicle.driver_membership_id):
        get_active_driver(vehicle.event_id, details.driver_membership_id)
    for field, value in details:
        setattr(vehicle, field, value)
    db.session.add(vehicle)
    db.session.flush()
    publish_vehicle_change(vehicle)
    return read_vehicle(vehicle.id)


def delete_vehicle(organizer: Membership, vehicle_id: UUID) -> None:
    """Delete a vehicle that nothing uses, or archive it if past rides or duty sessions show it."""
    lock_actor_event(organizer)
    vehicle = get_event_record(Vehicle, organizer.event_id, vehicle_id)
    check_not_used_by_open_ride(Ride.event_id == vehicle.event_id, Ride.vehicle_id == vehicle.id)
    if duty_session := find_vehicle_duty_session(vehicle.id):
        raise UsedByDutySessionError(membership_id=duty_session.membership_id)
    if has_history(vehicle):
        vehicle.archived = True
        vehicle.driver_membership_id = None
    else:
        db.session.delete(vehicle)
    publish_vehicle_change(vehicle)


def has_history(vehicle: Vehicle) -> bool:
    columns = (DutySession.vehicle_id, Ride.vehicle_id, RideAuditEntry.vehicle_id)
    return any(has_row(column == vehicle.id) for column in columns)


def publish_vehicle_change(vehicle: Vehicle) -> None:
    vehicle_changes.add(vehicle.event_id, vehicle.id)
    publish_event_change(vehicle.event_id, EventResource.VEHICLES)
