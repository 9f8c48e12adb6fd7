"""Selects how each vehicle of an event suits the ride that is being ranked.

Loading a large fleet would block the worker's other requests, so PostgreSQL evaluates it.
"""

from datetime import timedelta

from sqlalchemy import ColumnElement, DateTime, and_, bindparam, case, exists, func, select
from sqlalchemy.orm import aliased

from vozi.models.memberships import Membership
from vozi.models.pings import LatestPing
from vozi.models.rides import ACTIVE_STATUSES, Ride, RideStatus, has_status
from vozi.models.vehicles import DutySession, Vehicle
from vozi.schemas.ranking import RankingReason
from vozi.services.dispatch.drivers import IS_ACTIVE_DRIVER
from vozi.services.fleet.vehicle_state import IS_VEHICLE_DUTY_SESSION
from vozi.services.location.positions import IS_DUTY_POSITION, MAX_POSITION_AGE
from vozi.services.queries import NOW, bind_past_time

# Rides on one route can share a vehicle if their pickup times differ by at most this.
SHARED_PICKUP_WINDOW = timedelta(minutes=15)
# A ride outside this window reserves seats, but does not make its vehicle busy.
BUSY_WINDOW = timedelta(minutes=60)

REASONS = list(RankingReason)

# The pickup time, or the current time once that has passed.
DUE_AT = case((has_status(RideStatus.PICKED_UP), NOW), else_=func.greatest(Ride.requested_for, NOW))
RANKED_RIDE_DUE_AT = bindparam("due_at", type_=DateTime(timezone=True))


def is_due_within(window: timedelta) -> ColumnElement[bool]:
    return DUE_AT.between(RANKED_RIDE_DUE_AT - window, RANKED_RIDE_DUE_AT + window)


IS_OTHER_RIDE = has_status(*ACTIVE_STATUSES) & (Ride.id != bindparam("ride_id"))
CAN_SHARE_PICKUP = and_(
    has_status(RideStatus.ASSIGNED),
    Ride.from_stop_id == bindparam("from_stop_id"),
    Ride.to_stop_id == bindparam("to_stop_id"),
    is_due_within(SHARED_PICKUP_WINDOW),
)
IS_PRECEDING = is_due_within(BUSY_WINDOW) & ~CAN_SHARE_PICKUP
OTHER_RIDES = (
    select(
        Ride.vehicle_id,
        func.sum(Ride.passengers).label("load"),
        func.bool_or(IS_PRECEDING).label("has_preceding_ride"),
        func.bool_or(CAN_SHARE_PICKUP).label("can_share_pickup"),
    )
    .where(Ride.event_id == bindparam("event_id"), IS_OTHER_RIDE)
    .group_by(Ride.vehicle_id)
    .subquery()
)

OTHER_DUTY_SESSION = aliased(DutySession)
# A default driver who is deactivated, or on duty in another vehicle, is not available.
HAS_DRIVER = DutySession.id.is_not(None) | exists().where(
    Membership.id == Vehicle.driver_membership_id,
    IS_ACTIVE_DRIVER,
    ~exists().where(
        OTHER_DUTY_SESSION.membership_id == Membership.id, OTHER_DUTY_SESSION.ended_at.is_(None)
    ),
)
IS_CURRENT_VEHICLE = Vehicle.id.is_not_distinct_from(bindparam("current_vehicle_id"))
# A vehicle has the first reason that applies, and is otherwise idle.
REASON_CONDITIONS = {
    RankingReason.NAMED_DRIVER: Vehicle.id == bindparam("named_vehicle_id"),
    RankingReason.CURRENT: IS_CURRENT_VEHICLE,
    RankingReason.NO_DRIVER: ~HAS_DRIVER,
    RankingReason.OFF_DUTY: DutySession.id.is_(None),
    RankingReason.SAME_ROUTE: OTHER_RIDES.c.can_share_pickup,
    RankingReason.BUSY: OTHER_RIDES.c.has_preceding_ride,
}
REASON_INDEX = case(
    *((condition, REASONS.index(reason)) for reason, condition in REASON_CONDITIONS.items()),
    else_=REASONS.index(RankingReason.IDLE),
)
FREE_SEAT_COUNT = func.greatest(Vehicle.capacity - func.coalesce(OTHER_RIDES.c.load, 0), 0)
# A change of driver adds no load to the ride's current vehicle.
HAS_ENOUGH_SEATS = (bindparam("passenger_count") <= FREE_SEAT_COUNT) | IS_CURRENT_VEHICLE
IS_RECENT_POSITION = LatestPing.at >= bind_past_time("position_cutoff", MAX_POSITION_AGE)

CANDIDATES = (
    select(
        Vehicle.id.label("vehicle_id"),
        Vehicle.label,
        Vehicle.plate,
        HAS_DRIVER.label("has_driver"),
        REASON_INDEX.label("reason_index"),
        FREE_SEAT_COUNT.label("free_seat_count"),
        HAS_ENOUGH_SEATS.label("has_enough_seats"),
        OTHER_RIDES.c.has_preceding_ride,
        # A null latitude marks the position as unknown.
        case((IS_RECENT_POSITION, LatestPing.lat)).label("lat"),
        LatestPing.lng,
    )
    .outerjoin_from(Vehicle, DutySession, IS_VEHICLE_DUTY_SESSION)
    .outerjoin(LatestPing, IS_DUTY_POSITION)
    .outerjoin(OTHER_RIDES, OTHER_RIDES.c.vehicle_id == Vehicle.id)
    .where(Vehicle.event_id == bindparam("event_id"), ~Vehicle.archived)
)
