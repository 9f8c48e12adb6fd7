"""Starting and ending duty, including the handover of a vehicle between shifts."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from vozi.clock import get_now
from vozi.database import db
from vozi.errors.duty import (
    AssignedRidesRemainError,
    HandoverRequiredError,
    PassengersOnBoardError,
    VehicleInUseError,
)
from vozi.models.memberships import Membership
from vozi.models.rides import Ride, RideAction, RideStatus
from vozi.models.vehicles import DutySession, Vehicle
from vozi.schemas.duty import DutyOutput, DutyUpdated, Handover
from vozi.schemas.people import PersonOutput
from vozi.services.access import get_event_record, lock_actor_event
from vozi.services.columns import PersonColumns, join_people, select_object
from vozi.services.fleet.vehicle_state import (
    check_capacity,
    find_default_vehicle,
    find_driver_duty_session,
    find_vehicle_duty_session,
    read_vehicle,
    vehicle_changes,
)
from vozi.services.publishing.emitter import publish_event
from vozi.services.publishing.rooms import get_membership_room
from vozi.services.rides.changes import RideChange
from vozi.services.rides.lookup import list_driver_rides, list_vehicle_rides
from vozi.services.rides.transitions import apply_assignment


def read_duty(driver: Membership) -> DutyOutput:
    duty_session = find_driver_duty_session(driver.id)
    vehicle = duty_session.vehicle if duty_session else find_default_vehicle(driver.id)
    return DutyOutput(
        started_at=duty_session.started_at if duty_session else None,
        vehicle=read_vehicle(vehicle.id) if vehicle else None,
    )


def start_duty(driver: Membership, vehicle_id: UUID, handover: Handover | None) -> DutyOutput:
    """Open a duty session on the vehicle, and move the driver's open rides to it."""
    lock_actor_event(driver)
    vehicle = get_event_record(Vehicle, driver.event_id, vehicle_id)
    own_session = find_driver_duty_session(driver.id)
    if own_session is not None and own_session.vehicle_id == vehicle.id:
        return read_duty(driver)

    moved_rides = [ride for ride in list_driver_rides(driver) if ride.vehicle_id != vehicle.id]
    check_capacity(vehicle, sum(ride.passengers for ride in moved_rides))
    moved_rides += take_over_vehicle(driver, vehicle, handover)
    for ride in moved_rides:
        apply_assignment(ride, vehicle, driver, RideChange(RideAction.REASSIGN, driver))

    if own_session is not None:
        release_vehicle(own_session)
    db.session.add(DutySession(event_id=driver.event_id, membership=driver, vehicle=vehicle))
    vehicle_changes.add(driver.event_id, vehicle.id)
    return publish_duty(driver)


def take_over_vehicle(
    driver: Membership, vehicle: Vehicle, handover: Handover | None
) -> list[Ride]:
    """End another driver's session on the vehicle, and return the rides that `driver` accepts."""
    other_session = find_vehicle_duty_session(vehicle.id)
    other_rides = [
        ride for ride in list_vehicle_rides(vehicle) if ride.driver_membership_id != driver.id
    ]
    if any(ride.status is RideStatus.PICKED_UP for ride in other_rides):
        raise VehicleInUseError(vehicle_id=vehicle.id)
    if handover is None and (other_session or other_rides):
        raise HandoverRequiredError(
            drivers=read_drivers(other_session, other_rides), ride_count=len(other_rides)
        )
    if other_session is not None:
        close_duty_session(other_session)
    return other_rides if handover is Handover.VEHICLE_AND_RIDES else []


def read_drivers(duty_session: DutySession | None, rides: list[Ride]) -> list[PersonOutput]:
    driver_ids = {ride.driver_membership_id for ride in rides}
    if duty_session is not None:
        driver_ids.add(duty_session.membership_id)
    driver = PersonColumns(Membership.id)
    statement = select(select_object("driver", driver, PersonOutput)).select_from(Membership)
    rows = db.session.scalars(join_people(statement, driver).where(Membership.id.in_(driver_ids)))
    return [PersonOutput.model_validate(row) for row in rows]


def end_own_duty(driver: Membership, keep_assigned_rides: bool) -> DutyOutput:
    lock_actor_event(driver)
    duty_session = find_driver_duty_session(driver.id)
    if duty_session is None:
        return read_duty(driver)
    rides = list_driver_rides(driver)
    check_no_passengers(rides)
    if rides and not keep_assigned_rides:
        raise AssignedRidesRemainError(ride_count=len(rides))
    return close_duty_session(duty_session)


def end_driver_duty(dispatcher: Membership, driver_membership_id: UUID) -> None:
    lock_actor_event(dispatcher)
    driver = get_event_record(Membership, dispatcher.event_id, driver_membership_id)
    if duty_session := find_driver_duty_session(driver.id):
        check_no_passengers(list_driver_rides(driver))
        close_duty_session(duty_session)


def check_no_passengers(rides: Sequence[Ride]) -> None:
    for ride in rides:
        if ride.status is RideStatus.PICKED_UP:
            raise PassengersOnBoardError(ride_id=ride.id)


def close_duty_session(duty_session: DutySession) -> DutyOutput:
    release_vehicle(duty_session)
    return publish_duty(duty_session.membership)


def release_vehicle(duty_session: DutySession) -> None:
    duty_session.ended_at = get_now()
    # The unique indexes on open sessions need this update before the next insert.
    db.session.flush()
    vehicle_changes.add(duty_session.event_id, duty_session.vehicle_id)


def publish_duty(driver: Membership) -> DutyOutput:
    duty = read_duty(driver)
    if driver.active:
        update = DutyUpdated(event_id=driver.event_id, duty=duty)
        publish_event(update, [get_membership_room(driver.id)])
    return duty
