"""Loads the state of the fleet, and ranks it for one ride."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, case, func, select
from sqlalchemy.orm import Bundle

from vozi.database import db
from vozi.errors.rides import InvalidRideStatusError
from vozi.models.memberships import Membership
from vozi.models.rides import ACTIVE_STATUSES, OPEN_STATUSES, Ride, RideStatus, has_status
from vozi.models.search import build_search_text
from vozi.models.vehicles import DutySession, Vehicle
from vozi.schemas.people import PersonOutput
from vozi.schemas.ranking import RankingQuery, VehicleRankingOutput
from vozi.schemas.vehicles import VehicleOutput
from vozi.services.dispatch.drivers import IS_ACTIVE_DRIVER
from vozi.services.dispatch.ranking import Candidate, Trip, rank_vehicles
from vozi.services.fleet.vehicle_state import (
    DEFAULT_DRIVER,
    DUTY_DRIVER,
    OPEN_DUTY_SESSIONS,
    find_driver_vehicle_id,
    read_vehicles,
)
from vozi.services.location.estimates import get_event_speed_kmh
from vozi.services.location.positions import is_recent, list_vehicle_positions
from vozi.services.queries import NOW, build_search_conditions
from vozi.services.rides.lookup import get_actor_ride
from vozi.services.rides.reading import FROM_STOP, TO_STOP

MAX_RESULT_COUNT = 20

OPEN_TRIPS: Select[*tuple[Any, ...]] = (
    select(
        Ride.id,
        Ride.status,
        Bundle("from_stop", FROM_STOP.id, FROM_STOP.lat, FROM_STOP.lng),
        Bundle("to_stop", TO_STOP.id, TO_STOP.lat, TO_STOP.lng),
        Ride.passengers,
        case((has_status(RideStatus.PICKED_UP), NOW), else_=func.greatest(Ride.requested_for, NOW)),
        Ride.vehicle_id,
    )
    .join(FROM_STOP, FROM_STOP.id == Ride.from_stop_id)
    .join(TO_STOP, TO_STOP.id == Ride.to_stop_id)
    .where(has_status(*OPEN_STATUSES))
    .order_by(Ride.requested_for)
)
OFF_DUTY_DRIVER_IDS = select(Membership.id).where(
    IS_ACTIVE_DRIVER,
    ~OPEN_DUTY_SESSIONS.where(DutySession.membership_id == Membership.id).exists(),
)
VEHICLE_SEARCH_TEXT = build_search_text(
    func.concat_ws(
        " ",
        Vehicle.label,
        Vehicle.plate,
        func.coalesce(DUTY_DRIVER.name, DEFAULT_DRIVER.name),
    )
)


def read_ranking(
    dispatcher: Membership, ride_id: UUID, query: RankingQuery
) -> VehicleRankingOutput:
    ride = get_actor_ride(dispatcher, ride_id)
    trips = read_trips(ride)
    trip = trips.pop(ride.id, None)
    if trip is None:
        raise InvalidRideStatusError(ride_id=ride.id, status=ride.status)
    candidates = list_candidates(ride.event_id, list(trips.values()), query)
    ranking = rank_vehicles(trip, candidates, get_event_speed_kmh(ride.event_id))
    return VehicleRankingOutput(items=ranking[:MAX_RESULT_COUNT], total_count=len(ranking))


def read_trips(ride: Ride) -> dict[UUID, Trip]:
    """Map ride ids to trips, for the event's active rides and for `ride` if it is open."""
    statement = OPEN_TRIPS.where(
        Ride.event_id == ride.event_id, has_status(*ACTIVE_STATUSES) | (Ride.id == ride.id)
    )
    return {ride_id: Trip(*values) for ride_id, *values in db.session.execute(statement)}


def list_candidates(event_id: UUID, trips: list[Trip], query: RankingQuery) -> list[Candidate]:
    trips_by_vehicle = defaultdict(list)
    for trip in trips:
        trips_by_vehicle[trip.vehicle_id].append(trip)
    positions = {
        position.vehicle_id: position
        for position in list_vehicle_positions(event_id)
        if is_recent(position.at)
    }
    off_duty_ids = set(db.session.scalars(OFF_DUTY_DRIVER_IDS, {"event_id": event_id}))
    driver_id = query.driver_membership_id
    named_vehicle_id = find_driver_vehicle_id(driver_id) if driver_id else None
    return [
        Candidate(
            vehicle=vehicle,
            driver=find_available_driver(vehicle, off_duty_ids),
            position=positions.get(vehicle.id),
            trips=trips_by_vehicle[vehicle.id],
            has_named_driver=vehicle.id == named_vehicle_id,
        )
        for vehicle in read_vehicles(build_vehicle_condition(event_id, query.search))
    ]


def build_vehicle_condition(event_id: UUID, search: str) -> ColumnElement[bool]:
    return and_(Vehicle.event_id == event_id, *build_search_conditions(search, VEHICLE_SEARCH_TEXT))


def find_available_driver(vehicle: VehicleOutput, off_duty_ids: set[UUID]) -> PersonOutput | None:
    """A default driver who is deactivated, or on duty in another vehicle, is not available."""
    if vehicle.duty_driver is not None:
        return vehicle.duty_driver
    driver = vehicle.default_driver
    return driver if driver and driver.membership_id in off_duty_ids else None
