"""Reads rides as the API presents them, and applies each role's visibility."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import aliased

from vozi.database import db
from vozi.errors.requests import NotFoundError
from vozi.models.memberships import DISPATCH_ROLES, Membership, Role
from vozi.models.rides import OPEN_STATUSES, Ride, RideStatus
from vozi.models.stops import Stop
from vozi.models.vehicles import Vehicle
from vozi.schemas.people import ContactOutput
from vozi.schemas.rides import RideOutput
from vozi.schemas.stops import StopOutput
from vozi.schemas.vehicles import VehicleSummaryOutput
from vozi.services.columns import (
    PersonColumns,
    build_outputs,
    join_people,
    select_group_names,
    select_object,
)
from vozi.services.queries import AnyRow

FROM_STOP = aliased(Stop)
TO_STOP = aliased(Stop)
RIDER = PersonColumns(Ride.rider_membership_id)
DRIVER = PersonColumns(Ride.driver_membership_id)

RIDE_OUTPUTS = join_people(
    select(
        *(column for column in Ride.__table__.columns if column.name in RideOutput.model_fields),
        select_group_names(Ride.rider_membership_id).label("rider_group_names"),
        select_object("from_stop", FROM_STOP, StopOutput),
        select_object("to_stop", TO_STOP, StopOutput),
        select_object("rider", RIDER, ContactOutput),
        select_object("driver", DRIVER, ContactOutput),
        select_object("vehicle", Vehicle, VehicleSummaryOutput),
    )
    .select_from(Ride)
    .join(FROM_STOP, FROM_STOP.id == Ride.from_stop_id)
    .join(TO_STOP, TO_STOP.id == Ride.to_stop_id)
    .outerjoin(Vehicle, Vehicle.id == Ride.vehicle_id),
    RIDER,
    DRIVER,
)
RIDE_OUTPUT_BY_ID = RIDE_OUTPUTS.where(
    Ride.id == bindparam("ride_id"), Ride.event_id == bindparam("event_id")
)


def build_ride_outputs(rows: Sequence[AnyRow]) -> list[RideOutput]:
    """Convert rows of `RIDE_OUTPUTS`. Phone numbers are visible only while a ride is open."""
    rides = build_outputs(RideOutput, rows)
    for ride in rides:
        if ride.status not in OPEN_STATUSES:
            for contact in filter(None, (ride.rider, ride.driver)):
                contact.phone = None
    return rides


def read_ride(event_id: UUID, ride_id: UUID) -> RideOutput:
    """Read a ride in full, without regard to who will see it."""
    rows = db.session.execute(RIDE_OUTPUT_BY_ID, {"ride_id": ride_id, "event_id": event_id})
    rides = build_ride_outputs(rows.all())
    if not rides:
        raise NotFoundError(resource="Ride")
    return rides[0]


def read_visible_ride(actor: Membership, ride_id: UUID) -> RideOutput:
    ride = read_ride(actor.event_id, ride_id)
    if has_full_access(actor, ride):
        return ride
    if actor.role is Role.DRIVER and ride.status is RideStatus.REQUESTED:
        return redact_ride(ride)
    raise NotFoundError(resource="Ride")


def has_full_access(actor: Membership, ride: RideOutput) -> bool:
    if actor.role in DISPATCH_ROLES:
        return True
    contact = ride.driver if actor.role is Role.DRIVER else ride.rider
    return contact is not None and contact.membership_id == actor.id


def redact_ride(ride: RideOutput) -> RideOutput:
    """Keep what a driver who does not hold the ride may see: stops, time, count and note."""
    return ride.model_copy(
        update={
            "rider": None,
            "rider_group_names": [],
            "share_location": False,
            "driver": None,
            "vehicle": None,
            "cancelled_by": None,
        }
    )
