"""The positions and arrival estimates of rides, and their live changes."""

from collections.abc import Iterator
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Uuid, any_, bindparam, func, literal, or_, select
from sqlalchemy.dialects.postgresql import ARRAY

from vozi.database import db
from vozi.models.memberships import Membership
from vozi.models.pings import LatestPing, LocationPing
from vozi.models.rides import ACTIVE_STATUSES, Ride, has_status
from vozi.models.vehicles import DutySession
from vozi.schemas.positions import PositionOutput, PositionsChanged, RideTrackingOutput
from vozi.services.columns import select_object
from vozi.services.location.estimates import (
    RIDE_ROUTES,
    estimate_travel_minutes,
    get_event_speed_kmh,
)
from vozi.services.location.positions import (
    LATEST_POSITIONS,
    RETAINED_POSITIONS,
    VEHICLE_POSITIONS,
    read_vehicle_positions,
)
from vozi.services.publishing.batches import Batch, Delivery
from vozi.services.publishing.rooms import get_membership_room, list_dispatcher_rooms
from vozi.services.rides.lookup import get_actor_ride

DRIVER_POSITION = VEHICLE_POSITIONS.subquery()
RIDER_POSITION = LATEST_POSITIONS.add_columns(
    LatestPing.membership_id, LocationPing.ride_id
).subquery()
RECIPIENT_IDS = select(Membership.id).where(
    Membership.id.in_([Ride.rider_membership_id, Ride.driver_membership_id]),
    Membership.active,
    Membership.user_id.is_not(None),
)
ACTIVE_RIDE_POSITIONS = (
    RIDE_ROUTES.add_columns(
        Ride.id.label("ride_id"),
        Ride.version.label("ride_version"),
        Ride.driver_membership_id,
        select_object("driver_position", DRIVER_POSITION.c, PositionOutput),
        select_object("rider_position", RIDER_POSITION.c, PositionOutput),
        func.array(RECIPIENT_IDS.scalar_subquery()).label("recipient_ids"),
    )
    .outerjoin(DRIVER_POSITION, DRIVER_POSITION.c.driver_membership_id == Ride.driver_membership_id)
    .outerjoin(
        RIDER_POSITION,
        (RIDER_POSITION.c.membership_id == Ride.rider_membership_id)
        & (RIDER_POSITION.c.ride_id == Ride.id),
    )
    .where(has_status(*ACTIVE_STATUSES))
)
RIDE_POSITIONS_BY_ID = ACTIVE_RIDE_POSITIONS.where(Ride.id == bindparam("ride_id"))
ANY_SENDER_ID = any_(bindparam("sender_ids", type_=ARRAY(Uuid)))
RIDE_POSITIONS_BY_SENDERS = ACTIVE_RIDE_POSITIONS.where(
    or_(Ride.driver_membership_id == ANY_SENDER_ID, Ride.rider_membership_id == ANY_SENDER_ID)
)
LAST_POSITION_DURING_RIDE = (
    RETAINED_POSITIONS.join(Ride, Ride.driver_membership_id == LocationPing.membership_id)
    .where(
        Ride.id == bindparam("ride_id"),
        LocationPing.at.between(Ride.assigned_at, Ride.status_changed_at),
    )
    .order_by(LocationPing.at.desc())
    .limit(1)
)


def read_ride_tracking(actor: Membership, ride_id: UUID) -> RideTrackingOutput:
    """A finished ride keeps the driver's last position before its end, and no later one."""
    ride = get_actor_ride(actor, ride_id)
    if row := db.session.execute(RIDE_POSITIONS_BY_ID, {"ride_id": ride.id}).first():
        return build_tracking(row, get_event_speed_kmh(ride.event_id))
    return RideTrackingOutput(
        ride_id=ride.id,
        ride_version=ride.version,
        driver_membership_id=ride.driver_membership_id,
        driver_position=db.session.execute(LAST_POSITION_DURING_RIDE, {"ride_id": ride.id}).first(),
        rider_position=None,
        minutes_to_pickup=None,
        minutes_to_destination=None,
    )


def build_tracking(row: Row[*tuple[Any, ...]], speed_kmh: float) -> RideTrackingOutput:
    """Convert a row of `ACTIVE_RIDE_POSITIONS`."""
    tracking = RideTrackingOutput(
        **row._asdict(), minutes_to_pickup=None, minutes_to_destination=None
    )
    if position := tracking.driver_position:
        tracking.minutes_to_pickup = estimate_travel_minutes(position, row.from_stop, speed_kmh)
        tracking.minutes_to_destination = estimate_travel_minutes(position, row.to_stop, speed_kmh)
    return tracking


def build_position_deliveries(event_id: UUID, membership_ids: list[UUID]) -> Iterator[Delivery]:
    """Dispatchers get one payload with every change; a ride's rider and driver get that ride."""
    speed_kmh = get_event_speed_kmh(event_id)
    rows = db.session.execute(RIDE_POSITIONS_BY_SENDERS, {"sender_ids": membership_ids}).all()
    rides = [build_tracking(row, speed_kmh) for row in rows]
    vehicles = read_vehicle_positions(
        DutySession.membership_id == any_(literal(membership_ids, ARRAY(Uuid)))
    )
    if vehicles or rides:
        changes = PositionsChanged(event_id=event_id, vehicles=vehicles, rides=rides)
        yield changes, list_dispatcher_rooms(event_id)
    for row, tracking in zip(rows, rides, strict=True):
        yield (
            PositionsChanged(event_id=event_id, vehicles=[], rides=[tracking]),
            [get_membership_room(membership_id) for membership_id in row.recipient_ids],
        )


position_changes = Batch(build_position_deliveries, interval_seconds=0.5)
