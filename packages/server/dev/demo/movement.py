"""Sends the pings of the demo's drivers, so that vehicles move on the maps."""

import time
from random import Random
from threading import Thread
from uuid import UUID

from flask import Flask
from sqlalchemy import select

from vozi.clock import get_now
from vozi.database import commit_transaction, db
from vozi.models.memberships import Membership
from vozi.models.rides import RideStatus
from vozi.models.users import User, UserSession
from vozi.models.vehicles import DutySession
from vozi.realtime.delivery import run_operation
from vozi.schemas.positions import PingInput
from vozi.services.location.estimates import Coordinates, Point, select_distance_km
from vozi.services.location.pings import record_ping
from vozi.services.location.positions import list_driver_positions
from vozi.services.rides.lookup import list_driver_rides
from vozi.services.sessions import create_session

PING_INTERVAL_SECONDS = 5
SPEED_KMH = 30
STEP_KM = SPEED_KMH * PING_INTERVAL_SECONDS / 3600
WAYPOINT_INTERVAL_SECONDS = 240
CITY_CENTRE = Point(45.792, 15.965)
WAYPOINT_RADIUS_DEGREES = 0.006

# The simulated drivers start here, and return here when idle.
BASE_POINTS_BY_DRIVER = {
    "Josip Vuković": Point(45.772, 16.035),
    "Dino Matić": Point(45.812, 16.02),
    "Luka Šarić": Point(45.748, 15.972),
    "Sara Knežević": Point(45.746, 15.982),
    "Goran Pavić": Point(45.802, 16.068),
}
SIMULATED_DRIVERS = (
    select(User.id, Membership)
    .join_from(DutySession, Membership)
    .join(User)
    .where(DutySession.ended_at.is_(None), User.display_name.in_(BASE_POINTS_BY_DRIVER))
)


def start_vehicle_simulation(app: Flask) -> None:
    def run_loop() -> None:
        while True:
            run_operation(app, move_vehicles)
            time.sleep(PING_INTERVAL_SECONDS)

    Thread(target=run_loop, daemon=True).start()


def move_vehicles() -> None:
    for user_id, driver in db.session.execute(SIMULATED_DRIVERS).all():
        lat, lng = compute_next_position(driver)
        ping = PingInput(event_id=driver.event_id, lat=lat, lng=lng, accuracy_m=8, at=get_now())
        record_ping(get_session_id(user_id), ping)
    commit_transaction()


def get_session_id(user_id: UUID) -> UUID:
    """Sign the user in, unless they have a session."""
    statement = select(UserSession.id).filter_by(user_id=user_id)
    if db.session.scalar(statement) is None:
        create_session(user_id)
    return db.session.scalars(statement.limit(1)).one()


def compute_next_position(driver: Membership) -> Point:
    positions = list_driver_positions([driver.id])
    start: Coordinates = positions[0] if positions else get_base_point(driver)
    return advance_position(start, choose_destination(driver))


def choose_destination(driver: Membership) -> Coordinates:
    """Return the next stop of the driver's first ride, else a periodically changing waypoint."""
    if rides := list_driver_rides(driver):
        return rides[0].to_stop if rides[0].status is RideStatus.PICKED_UP else rides[0].from_stop
    random = Random(f"{driver.name}/{get_now().timestamp() // WAYPOINT_INTERVAL_SECONDS}")
    base_point = get_base_point(driver)
    return Point(*(value + WAYPOINT_RADIUS_DEGREES * random.uniform(-1, 1) for value in base_point))


def get_base_point(driver: Membership) -> Point:
    return BASE_POINTS_BY_DRIVER.get(str(driver.name), CITY_CENTRE)


def advance_position(start: Coordinates, end: Coordinates) -> Point:
    distance_km = db.session.scalars(select(select_distance_km(start, end))).one()
    fraction = STEP_KM / max(distance_km, STEP_KM)
    return Point(
        start.lat + fraction * (end.lat - start.lat), start.lng + fraction * (end.lng - start.lng)
    )
