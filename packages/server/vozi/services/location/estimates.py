"""Travel times without a directions service: straight-line distance at the event's median speed."""

from functools import lru_cache
from statistics import median
from typing import Any, NamedTuple, Protocol
from uuid import UUID

from sqlalchemy import ColumnElement, Double, Integer, bindparam, func, select

from vozi.clock import get_now
from vozi.database import db
from vozi.models.rides import Ride, RideStatus, has_status
from vozi.models.stops import Stop
from vozi.services.rides.reading import FROM_STOP, TO_STOP

EARTH_RADIUS_KM = 6371
DEFAULT_SPEED_KMH = 20.0
MIN_SAMPLE_COUNT = 10
MAX_SAMPLE_COUNT = 200
# Shorter rides measure the driver's taps rather than the traffic.
MIN_SAMPLE_SECONDS = 60
MIN_SAMPLE_DISTANCE_KM = 0.3
SPEED_CACHE_SECONDS = 300

SPEED_KMH = bindparam("speed_kmh", type_=Double)


class Coordinates(Protocol):
    """Numbers or SQL columns, in degrees."""

    @property
    def lat(self) -> Any: ...

    @property
    def lng(self) -> Any: ...


class Point(NamedTuple):
    lat: Any
    lng: Any


Location = Coordinates | type[Stop]


def select_distance_km(start: Location, end: Location) -> ColumnElement[float]:
    """Select the great-circle distance, by the haversine formula. It is null if an end is."""
    lat_term = func.power(func.sin(func.radians(end.lat - start.lat) * 0.5), 2)
    lng_term = func.power(func.sin(func.radians(end.lng - start.lng) * 0.5), 2)
    lng_scale = func.cos(func.radians(start.lat)) * func.cos(func.radians(end.lat))
    haversine = lat_term + lng_scale * lng_term
    # Rounding can raise the haversine of antipodes above 1, where asin fails.
    half_angle = func.asin(func.sqrt(haversine * (1 - 1e-12)), type_=Double)
    return 2 * EARTH_RADIUS_KM * half_angle


def select_travel_minutes(start: Location, end: Location) -> ColumnElement[int]:
    """Count every started minute at the `speed_kmh` parameter, and so at least one."""
    return func.floor(60 * select_distance_km(start, end) / SPEED_KMH).cast(Integer) + 1


RECENT_RIDES = (
    select(
        select_distance_km(FROM_STOP, TO_STOP),
        func.date_part("epoch", Ride.arrived_at - Ride.picked_up_at, type_=Double),
    )
    .join_from(Ride, FROM_STOP, FROM_STOP.id == Ride.from_stop_id)
    .join(TO_STOP, TO_STOP.id == Ride.to_stop_id)
    .where(Ride.event_id == bindparam("event_id"), has_status(RideStatus.ARRIVED))
    .order_by(Ride.requested_for.desc())
    .limit(MAX_SAMPLE_COUNT)
)


def get_event_speed_kmh(event_id: UUID) -> float:
    """Return the median straight-line speed of the event's recent rides, or the default."""
    return compute_median_speed(event_id, get_now().timestamp() // SPEED_CACHE_SECONDS)


@lru_cache(maxsize=256)
def compute_median_speed(event_id: UUID, _cache_period: float) -> float:
    """A new `_cache_period` is a new cache key, which expires the previous result."""
    speeds: list[float] = [
        3600 * distance_km / seconds
        for distance_km, seconds in db.session.execute(RECENT_RIDES, {"event_id": event_id})
        if seconds >= MIN_SAMPLE_SECONDS and distance_km >= MIN_SAMPLE_DISTANCE_KM
    ]
    return median(speeds) if len(speeds) >= MIN_SAMPLE_COUNT else DEFAULT_SPEED_KMH
