"""The positions and arrival estimates of rides, and their live changes."""

from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import bindparam, func, select

from vozi.database import db
from vozi.models.memberships import Membership
from vozi.models.pings import LatestPing, LocationPing
from vozi.models.rides import ACTIVE_STATUSES, Ride, has_status
from vozi.schemas.positions import PositionOutput, PositionsChanged, RideTrackingOutput
from vozi.services.columns import build_outputs, read_outputs, select_object
from vozi.services.location.estimates import get_event_speed_kmh, select_travel_minutes
from vozi.services.location.positions import (
    LATEST_POSITIONS,
    RETENTION_CUTOFF,
    VEHICLE_POSITIONS,
    list_driver_positions,
)
from vozi.services.publishing.batches import Batch
from vozi.services.publishing.emitter import Delivery
from vozi.services.publishing.rooms import get_membership_room, list_dispatcher_rooms
from vozi.services.queries import is_any_of
from vozi.services.rides.lookup import get_actor_ride
from vozi.services.rides.reading import FROM_STOP, TO_STOP

DRIVER_POSITION = VEHICLE_POSITIONS.subquery()
RIDER_POSITION = LATEST_POSITIONS.add_columns(
    LatestPing.membership_id, LatestPing.ride_id
).subquery()
RECIPIENT_IDS = select(Membership.id).where(
    Membership.id.in_([Ride.rider_membership_id, Ride.driver_membership_id]),
    Membership.active,
    Membership.user_id.is_not(None),
)
ACTIVE_RIDE_POSITIONS = (
    select(
        Ride.id.label("ride_id"),
        Ride.version.label("ride_version"),
        Ride.driver_membership_id,
        select_object("driver_position", DRIVER_POSITION.c, PositionOutput),
        select_object("rider_position", RIDER_POSITION.c, PositionOutput),
        select_travel_minutes(DRIVER_POSITION.c, FROM_STOP).label("minutes_to_pickup"),
        select_travel_minutes(DRIVER_POSITION.c, TO_STOP).label("minutes_to_destination"),
    )
    .join_from(Ride, FROM_STOP, FROM_STOP.id == Ride.from_stop_id)
    .join(TO_STOP, TO_STOP.id == Ride.to_stop_id)
    .outerjoin(DRIVER_POSITION, DRIVER_POSITION.c.driver_membership_id == Ride.driver_membership_id)
    .outerjoin(
        RIDER_POSITION,
        (RIDER_POSITION.c.membership_id == Ride.rider_membership_id)
        & (RIDER_POSITION.c.ride_id == Ride.id),
    )
    .where(has_status(*ACTIVE_STATUSES))
)
RIDE_POSITIONS_BY_ID = ACTIVE_RIDE_POSITIONS.where(Ride.id == bindparam("ride_id"))
RIDE_POSITIONS_BY_SENDERS = ACTIVE_RIDE_POSITIONS.add_columns(
    func.array(RECIPIENT_IDS.scalar_subquery()).label("recipient_ids")
).where(
    is_any_of(Ride.driver_membership_id, "sender_ids")
    | is_any_of(Ride.rider_membership_id, "sender_ids")
)
LAST_POSITION_DURING_RIDE = (
    select(LocationPing.lat, LocationPing.lng, LocationPing.at)
    .join(Ride, Ride.driver_membership_id == LocationPing.membership_id)
    .where(
        Ride.id == bindparam("ride_id"),
        LocationPing.at > RETENTION_CUTOFF,
        LocationPing.at.between(Ride.assigned_at, Ride.status_changed_at),
    )
    .order_by(LocationPing.at.desc())
    .limit(1)
)


def read_ride_tracking(actor: Membership, ride_id: UUID) -> RideTrackingOutput:
    """A finished ride keeps the driver's last position before its end, and no later one."""
    ride = get_actor_ride(actor, ride_id)
    parameters = {"ride_id": ride.id, "speed_kmh": get_event_speed_kmh(ride.event_id)}
    if active_rides := read_outputs(RideTrackingOutput, RIDE_POSITIONS_BY_ID, **parameters):
        return active_rides[0]
    return RideTrackingOutput(
        ride_id=ride.id,
        ride_version=ride.version,
        driver_membership_id=ride.driver_membership_id,
        driver_position=db.session.execute(LAST_POSITION_DURING_RIDE, {"ride_id": ride.id}).first(),
        rider_position=None,
        minutes_to_pickup=None,
        minutes_to_destination=None,
    )


def build_position_deliveries(event_id: UUID, sender_ids: list[UUID]) -> Iterator[Delivery]:
    """Dispatchers get one payload with every change; a ride's rider and driver get that ride."""
    parameters = {"sender_ids": sender_ids, "speed_kmh": get_event_speed_kmh(event_id)}
    rows = db.session.execute(RIDE_POSITIONS_BY_SENDERS, parameters).all()
    rides = build_outputs(RideTrackingOutput, rows)
    vehicles = list_driver_positions(sender_ids)
    if vehicles or rides:
        changes = PositionsChanged(event_id=event_id, vehicles=vehicles, rides=rides)
        yield changes, list_dispatcher_rooms(event_id)
    for row, tracking in zip(rows, rides, strict=True):
        yield (
            PositionsChanged(event_id=event_id, vehicles=[], rides=[tracking]),
            [get_membership_room(membership_id) for membership_id in row.recipient_ids],
        )


position_changes = Batch(build_position_deliveries, interval_seconds=0.5)
