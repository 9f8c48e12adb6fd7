"""A dispatcher's override of a vehicle's capacity."""

from uuid import UUID

from vozi.models.memberships import Membership
from vozi.models.vehicles import Vehicle
from vozi.schemas.vehicles import VehicleOutput
from vozi.services.access import get_event_record, lock_actor_event
from vozi.services.fleet.vehicle_state import read_vehicle, vehicle_changes


def set_capacity_override(
    dispatcher: Membership, vehicle_id: UUID, capacity_override: int | None
) -> VehicleOutput:
    """The vehicle keeps its rides, even if their load exceeds `capacity_override`."""
    lock_actor_event(dispatcher)
    vehicle = get_event_record(Vehicle, dispatcher.event_id, vehicle_id)
    vehicle.capacity_override = capacity_override
    vehicle_changes.add(vehicle.event_id, vehicle.id)
    return read_vehicle(vehicle.id)
