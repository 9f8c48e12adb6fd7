"""A dispatcher's assignment of rides to vehicles and drivers."""

from uuid import UUID

from vozi.errors.rides import DriverRequiredError, VehicleRequiredError
from vozi.models.memberships import Membership, Role
from vozi.models.rides import ACTIVE_STATUSES, RideAction, RideStatus
from vozi.models.vehicles import Vehicle
from vozi.schemas.rides import AssignmentInput, ReassignmentInput, RideOutput, VersionedActionInput
from vozi.services.access import get_event_record, lock_actor_event
from vozi.services.fleet.vehicle_state import (
    check_capacity,
    find_driver_vehicle,
    find_vehicle_driver_id,
)
from vozi.services.rides.changes import RideChange, find_replayed_ride
from vozi.services.rides.lookup import get_actor_ride
from vozi.services.rides.transitions import (
    apply_assignment,
    apply_status,
    check_assignable,
    check_status,
    check_version,
)


def assign_ride(dispatcher: Membership, ride_id: UUID, target: AssignmentInput) -> RideOutput:
    lock_actor_event(dispatcher)
    change = RideChange(RideAction.ASSIGN, dispatcher, target)
    if replayed_ride := find_replayed_ride(change, ride_id):
        return replayed_ride
    ride = get_actor_ride(dispatcher, ride_id)
    check_assignable(ride)
    vehicle, driver = resolve_target(dispatcher.event_id, target)
    check_capacity(vehicle, added_passenger_count=ride.passengers)
    return apply_assignment(ride, vehicle, driver, change)


def reassign_ride(dispatcher: Membership, ride_id: UUID, target: ReassignmentInput) -> RideOutput:
    """Move an `assigned` or `picked_up` ride to another vehicle or driver; its status stays."""
    lock_actor_event(dispatcher)
    change = RideChange(RideAction.REASSIGN, dispatcher, target)
    if replayed_ride := find_replayed_ride(change, ride_id):
        return replayed_ride
    ride = get_actor_ride(dispatcher, ride_id)
    check_version(ride, target.expected_version)
    check_status(ride, *ACTIVE_STATUSES)
    vehicle, driver = resolve_target(dispatcher.event_id, target)
    if vehicle.id != ride.vehicle_id:
        check_capacity(vehicle, added_passenger_count=ride.passengers)
    return apply_assignment(ride, vehicle, driver, change)


def unassign_ride(
    dispatcher: Membership, ride_id: UUID, client_action: VersionedActionInput
) -> RideOutput:
    lock_actor_event(dispatcher)
    change = RideChange(RideAction.UNASSIGN, dispatcher, client_action)
    if replayed_ride := find_replayed_ride(change, ride_id):
        return replayed_ride
    ride = get_actor_ride(dispatcher, ride_id)
    check_version(ride, client_action.expected_version)
    check_status(ride, RideStatus.ASSIGNED)
    return apply_status(ride, RideStatus.REQUESTED, change)


def resolve_target(event_id: UUID, target: AssignmentInput) -> tuple[Vehicle, Membership]:
    """Complete an assignment that names only the vehicle or only the driver."""
    if target.vehicle_id is not None:
        vehicle = get_event_record(Vehicle, event_id, target.vehicle_id)
        driver_id = target.driver_membership_id or find_vehicle_driver_id(vehicle)
        return vehicle, get_active_driver(event_id, driver_id)

    driver = get_active_driver(event_id, target.driver_membership_id)
    driver_vehicle = find_driver_vehicle(driver.id)
    if driver_vehicle is None:
        raise VehicleRequiredError
    return driver_vehicle, driver


def get_active_driver(event_id: UUID, membership_id: UUID | None) -> Membership:
    if membership_id is None:
        raise DriverRequiredError
    driver = get_event_record(Membership, event_id, membership_id)
    if driver.role is not Role.DRIVER or not driver.active:
        raise DriverRequiredError
    return driver
