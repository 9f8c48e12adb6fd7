"""A route that gives the browser preview a plausible position for its signed-in user."""

from uuid import UUID

from flask import Blueprint
from sqlalchemy import select

from dev.demo.movement import CITY_CENTRE, compute_next_position
from vozi.database import db
from vozi.models.memberships import Membership
from vozi.models.rides import Ride, RideStatus
from vozi.models.vehicles import DutySession
from vozi.routes.authorization import allow_anonymous
from vozi.services.location.estimates import Coordinates, Point
from vozi.services.location.positions import list_driver_positions
from vozi.services.rides.lookup import find_open_ride

# About 200 m, so that the stop's marker does not cover the rider's.
RIDER_OFFSET_DEGREES = 0.002

blueprint = Blueprint("dev_simulated_location", __name__, url_prefix="/dev")


@blueprint.get("/users/<uuid:user_id>/position")
@allow_anonymous
def get_position(user_id: UUID) -> dict[str, float]:
    position = locate_user(user_id)
    return {"lat": position.lat, "lng": position.lng}


def locate_user(user_id: UUID) -> Coordinates:
    memberships = select(Membership).filter_by(user_id=user_id)
    on_duty_memberships = memberships.join(DutySession).where(DutySession.ended_at.is_(None))
    if driver := db.session.scalar(on_duty_memberships):
        return compute_next_position(driver)
    for membership in db.session.scalars(memberships):
        if ride := find_open_ride(membership):
            return locate_rider(ride)
    return CITY_CENTRE


def locate_rider(ride: Ride) -> Coordinates:
    driver_id = ride.driver_membership_id
    vehicle_positions = list_driver_positions([driver_id] if driver_id else [])
    if ride.status is RideStatus.PICKED_UP and vehicle_positions:
        return vehicle_positions[0]
    return Point(ride.from_stop.lat + RIDER_OFFSET_DEGREES, ride.from_stop.lng)
