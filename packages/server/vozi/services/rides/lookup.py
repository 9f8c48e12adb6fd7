"""Loads ride rows for the services that change them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select

from vozi.database import db
from vozi.errors.requests import NotFoundError
from vozi.errors.rides import NotRideDriverError, OpenRideExistsError
from vozi.models.memberships import DISPATCH_ROLES, Membership, Role
from vozi.models.rides import ACTIVE_STATUSES, OPEN_STATUSES, Ride, has_status
from vozi.models.vehicles import Vehicle
from vozi.services.access import get_event_record

ACTIVE_RIDES = select(Ride).where(has_status(*ACTIVE_STATUSES)).order_by(Ride.requested_for)
ACTIVE_RIDES_BY_DRIVER = ACTIVE_RIDES.where(Ride.driver_membership_id == bindparam("id"))
ACTIVE_RIDES_BY_VEHICLE = ACTIVE_RIDES.where(Ride.vehicle_id == bindparam("id"))
OPEN_RIDE_BY_RIDER = select(Ride).where(
    has_status(*OPEN_STATUSES), Ride.rider_membership_id == bindparam("id")
)


def get_actor_ride(actor: Membership, ride_id: UUID) -> Ride:
    """Load a ride of which the actor is the rider, the driver or a dispatcher."""
    ride = get_event_record(Ride, actor.event_id, ride_id)
    check_ride_access(actor, ride)
    return ride


def check_ride_access(actor: Membership, ride: Ride) -> None:
    if has_ride_access(ride, actor.id, actor.role):
        return
    if actor.role is Role.DRIVER:
        raise NotRideDriverError(ride_id=ride.id)
    raise NotFoundError(resource="Ride")


def has_ride_access(ride: Ride, membership_id: UUID, role: Role) -> bool:
    member_id = ride.driver_membership_id if role is Role.DRIVER else ride.rider_membership_id
    return role in DISPATCH_ROLES or member_id == membership_id


def find_open_ride(rider: Membership) -> Ride | None:
    return db.session.scalar(OPEN_RIDE_BY_RIDER, {"id": rider.id})


def check_no_open_ride(rider: Membership) -> None:
    if open_ride := find_open_ride(rider):
        raise OpenRideExistsError(ride_id=open_ride.id)


def list_driver_rides(driver: Membership) -> Sequence[Ride]:
    """List the driver's `assigned` and `picked_up` rides."""
    return db.session.scalars(ACTIVE_RIDES_BY_DRIVER, {"id": driver.id}).all()


def list_vehicle_rides(vehicle: Vehicle) -> Sequence[Ride]:
    """List the vehicle's `assigned` and `picked_up` rides."""
    return db.session.scalars(ACTIVE_RIDES_BY_VEHICLE, {"id": vehicle.id}).all()
