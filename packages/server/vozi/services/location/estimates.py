"""Travel times without a directions service: straight-line distance at the event's median speed."""

from functools import lru_cache
from math import asin, ceil, cos, radians, sin, sqrt
from statistics import median
from typing import Any, Protocol
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import Bundle

from vozi.clock import get_now
from vozi.database import db
from vozi.models.rides import Ride, RideStatus, has_status
from vozi.services.rides.reading import FROM_STOP, TO_STOP

EARTH_RADIUS_KM = 6371
DEFAULT_SPEED_KMH = 20.0
MIN_SAMPLE_COUNT = 10
MAX_SAMPLE_COUNT = 200
# Shorter rides measure the driver's taps rather than the traffic.
MIN_SAMPLE_SECONDS = 60
MIN_SAMPLE_DISTANCE_KM = 0.3
SPEED_CACHE_SECONDS = 300

RIDE_ROUTES: Select[Any, Any] = (
    select(
        Bundle("from_stop", FROM_STOP.lat, FROM_STOP.lng),
        Bundle("to_stop", TO_STOP.lat, TO_STOP.lng),
    )
    .select_from(Ride)
    .join(FROM_STOP, FROM_STOP.id == Ride.from_stop_id)
    .join(TO_STOP, TO_STOP.id == Ride.to_stop_id)
)
RECENT_ARRIVED_RIDES = (
    RIDE_ROUTES.add_columns(Ride.picked_up_at, Ride.arrived_at)
    .where(Ride.event_id == bindparam("event_id"), has_status(RideStatus.ARRIVED))
    .order_by(Ride.requested_for.desc())
    .limit(MAX_SAMPLE_COUNT)
)


class Coordinates(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


def get_distance_km(start: Coordinates, end: Coordinates) -> float:
    """Return the great-circle distance, by the haversine formula."""
    lat_term = sin(radians(end.lat - start.lat) / 2) ** 2
    lng_term = sin(radians(end.lng - start.lng) / 2) ** 2
    haversine = lat_term + cos(radians(start.lat)) * cos(radians(end.lat)) * lng_term
    return 2 * EARTH_RADIUS_KM * asin(sqrt(min(haversine, 1)))


def estimate_travel_minutes(start: Coordinates, end: Coordinates, speed_kmh: float) -> int:
    """Round up to a whole minute, and to at least one."""
    return max(ceil(60 * get_distance_km(start, end) / speed_kmh), 1)


def get_event_speed_kmh(event_id: UUID) -> float:
    """Return the median straight-line speed of the event's recent rides, or the default."""
    return compute_median_speed(event_id, get_now().timestamp() // SPEED_CACHE_SECONDS)


@lru_cache(maxsize=256)
def compute_median_speed(event_id: UUID, _cache_period: float) -> float:
    """A new `_cache_period` is a new cache key, which expires the previous result."""
    speeds = []
    for ride in db.session.execute(RECENT_ARRIVED_RIDES, {"event_id": event_id}):
        distance_km = get_distance_km(ride.from_stop, ride.to_stop)
        seconds: float = (ride.arrived_at - ride.picked_up_at).total_seconds()
        if seconds >= MIN_SAMPLE_SECONDS and distance_km >= MIN_SAMPLE_DISTANCE_KM:
            speeds.append(3600 * distance_km / seconds)
    return median(speeds) if len(speeds) >= MIN_SAMPLE_COUNT else DEFAULT_SPEED_KMH
