"""Estimates a vehicle's drive to the ranked ride, through the stops of the rides before it."""

from sqlalchemy import ColumnElement, Double, Subquery, bindparam, case, func, select

from vozi.models.rides import Ride, RideStatus, has_status
from vozi.models.stops import Stop
from vozi.services.dispatch.candidates import IS_OTHER_RIDE, IS_PRECEDING
from vozi.services.location.estimates import Point, select_travel_minutes

PICKUP = Point(bindparam("pickup_lat", type_=Double), bindparam("pickup_lng", type_=Double))

IS_PENDING_PICKUP = (Stop.id == Ride.from_stop_id) & has_status(RideStatus.ASSIGNED)
IS_DESTINATION = Stop.id == Ride.to_stop_id
# A vehicle collects all of its riders before it drops any off.
VISIT_ORDER = (IS_DESTINATION, func.min(Ride.requested_for), Stop.id)


def select_pickup_minutes(candidates: Subquery) -> ColumnElement[int]:
    """The result is null for a candidate without a recent position."""
    legs = select_legs(candidates)
    return case(
        (candidates.c.lat.is_(None), None),
        (candidates.c.has_preceding_ride, select(func.sum(legs.c.minutes)).scalar_subquery()),
        else_=select_travel_minutes(candidates.c, PICKUP),
    )


def select_legs(candidates: Subquery) -> Subquery:
    """Select the minutes to each stop on the way. The last one adds the drive to the pickup."""
    start = Point(
        func.lag(Stop.lat, 1, candidates.c.lat).over(order_by=VISIT_ORDER),
        func.lag(Stop.lng, 1, candidates.c.lng).over(order_by=VISIT_ORDER),
    )
    is_last_stop = func.lead(Stop.id).over(order_by=VISIT_ORDER).is_(None)
    onward_minutes = case((is_last_stop, select_travel_minutes(Stop, PICKUP)), else_=0)
    return (
        select((select_travel_minutes(start, Stop) + onward_minutes).label("minutes"))
        .join_from(Ride, Stop, IS_PENDING_PICKUP | IS_DESTINATION)
        .where(Ride.vehicle_id == candidates.c.vehicle_id, IS_OTHER_RIDE, IS_PRECEDING)
        .group_by(Stop.id, IS_DESTINATION)
        .correlate(candidates)
        .subquery()
    )
