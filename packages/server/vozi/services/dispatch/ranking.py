"""Orders vehicles by how well they suit a ride. Nothing here reads the database or the clock."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import pairwise
from math import inf
from typing import NamedTuple
from uuid import UUID

from vozi.models.rides import RideStatus
from vozi.schemas.people import PersonOutput
from vozi.schemas.ranking import RankedVehicleOutput, RankingReason
from vozi.schemas.vehicles import VehicleOutput
from vozi.services.location.estimates import Coordinates, estimate_travel_minutes

# Rides on one route can share a vehicle if their pickup times differ by at most this.
SHARED_PICKUP_WINDOW = timedelta(minutes=15)
# A ride outside this window reserves seats, but does not make its vehicle busy.
BUSY_WINDOW = timedelta(minutes=60)

REASON_RANKS = {reason: rank for rank, reason in enumerate(RankingReason)}


class Waypoint(NamedTuple):
    id: UUID
    lat: float
    lng: float


class Trip(NamedTuple):
    """An open ride. `due_at` is its pickup time, or the current time once that has passed."""

    status: RideStatus
    from_stop: Waypoint
    to_stop: Waypoint
    passengers: int
    due_at: datetime
    vehicle_id: UUID | None


@dataclass(frozen=True)
class Candidate:
    """A vehicle. `trips` excludes the ride being ranked; `position` is None unless it is recent."""

    vehicle: VehicleOutput
    driver: PersonOutput | None
    position: Coordinates | None
    trips: Sequence[Trip]
    has_named_driver: bool


def rank_vehicles(
    trip: Trip, candidates: Iterable[Candidate], speed_kmh: float
) -> list[RankedVehicleOutput]:
    """Return the candidates best first. Those without enough free seats come last."""
    ranked_vehicles = (evaluate_candidate(trip, candidate, speed_kmh) for candidate in candidates)
    return sorted(ranked_vehicles, key=get_sort_key)


def get_sort_key(ranked: RankedVehicleOutput) -> tuple[bool, int, float, int]:
    # At equal estimates the tightest fit wins, which keeps large vehicles for large groups.
    return (
        not ranked.has_enough_seats,
        REASON_RANKS[ranked.reason],
        ranked.minutes_to_pickup or inf,
        ranked.free_seat_count,
    )


def evaluate_candidate(trip: Trip, candidate: Candidate, speed_kmh: float) -> RankedVehicleOutput:
    vehicle = candidate.vehicle
    free_seat_count = max(vehicle.capacity - sum(other.passengers for other in candidate.trips), 0)
    concurrent_trips = [
        other for other in candidate.trips if abs(other.due_at - trip.due_at) <= BUSY_WINDOW
    ]
    preceding_trips = [other for other in concurrent_trips if not can_share_pickup(trip, other)]
    return RankedVehicleOutput(
        vehicle=vehicle,
        driver=candidate.driver,
        reason=get_reason(trip, candidate, concurrent_trips),
        minutes_to_pickup=estimate_pickup_minutes(
            trip, candidate.position, preceding_trips, speed_kmh
        ),
        free_seat_count=free_seat_count,
        # A change of driver adds no load to the ride's current vehicle.
        has_enough_seats=trip.passengers <= free_seat_count or vehicle.id == trip.vehicle_id,
    )


def get_reason(trip: Trip, candidate: Candidate, concurrent_trips: list[Trip]) -> RankingReason:
    if candidate.has_named_driver:
        return RankingReason.NAMED_DRIVER
    if candidate.vehicle.id == trip.vehicle_id:
        return RankingReason.CURRENT
    if candidate.driver is None:
        return RankingReason.NO_DRIVER
    if candidate.vehicle.duty_driver is None:
        return RankingReason.OFF_DUTY
    if any(can_share_pickup(trip, other) for other in concurrent_trips):
        return RankingReason.SAME_ROUTE
    return RankingReason.BUSY if concurrent_trips else RankingReason.IDLE


def can_share_pickup(trip: Trip, other: Trip) -> bool:
    return (
        other.status is RideStatus.ASSIGNED
        and (other.from_stop, other.to_stop) == (trip.from_stop, trip.to_stop)
        and abs(other.due_at - trip.due_at) <= SHARED_PICKUP_WINDOW
    )


def estimate_pickup_minutes(
    trip: Trip, position: Coordinates | None, preceding_trips: list[Trip], speed_kmh: float
) -> int | None:
    """Estimate the drive from `position` to the pickup, through the stops of `preceding_trips`."""
    if position is None:
        return None
    pickups = [other.from_stop for other in preceding_trips if other.status is RideStatus.ASSIGNED]
    destinations = [other.to_stop for other in preceding_trips]
    path = [position, *dict.fromkeys(pickups), *dict.fromkeys(destinations), trip.from_stop]
    return sum(estimate_travel_minutes(start, end, speed_kmh) for start, end in pairwise(path))
