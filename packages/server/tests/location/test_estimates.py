from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.factories import (
    create_event,
    create_member,
    create_on_duty_driver,
    create_ride,
    create_stop,
)
from tests.support.pings import get_tracking, post_ping
from tests.support.times import NOW
from vozi.database import db
from vozi.models.memberships import Role
from vozi.models.rides import RideStatus
from vozi.services.location.estimates import (
    DEFAULT_SPEED_KMH,
    SPEED_CACHE_SECONDS,
    Point,
    get_event_speed_kmh,
    select_distance_km,
)


def create_route(event):
    """Create two stops that are 10 km apart."""
    return {
        "from_stop": create_stop(event, lat=45, lng=16),
        "to_stop": create_stop(event, lat=45.0899, lng=16),
    }


def create_arrived_rides(event, durations_minutes):
    rider, driver = create_member(event, Role.RIDER), create_on_duty_driver(event)
    values = create_route(event) | {"status": RideStatus.ARRIVED}
    for minutes in durations_minutes:
        create_ride(event, rider, driver, picked_up_at=NOW - timedelta(minutes=minutes), **values)


@pytest.mark.parametrize(
    ("end", "expected_km"),
    [(Point(52.52, 13.405), 769), (Point(-45.815, -164.018), 20_015)],
    ids=["Berlin", "antipode"],
)
def test_distance_from_zagreb(end, expected_km):
    distance_km = db.session.scalar(select(select_distance_km(Point(45.815, 15.982), end)))

    assert distance_km == pytest.approx(expected_km, abs=1)


def test_speed_is_the_median_of_the_events_arrived_rides(event):
    create_arrived_rides(event, [5, *[15] * 8, 600])

    assert get_event_speed_kmh(event.id) == pytest.approx(40, abs=0.1)


def test_speed_is_the_default_until_the_event_has_ten_rides(event):
    create_arrived_rides(event, [15] * 9)
    create_arrived_rides(create_event(), [15])

    assert get_event_speed_kmh(event.id) == DEFAULT_SPEED_KMH


def test_speed_ignores_rides_shorter_than_a_minute(event):
    create_arrived_rides(event, [0, 0.5] * 5)

    assert get_event_speed_kmh(event.id) == DEFAULT_SPEED_KMH


def test_cached_speed_expires(event, time_machine):
    get_event_speed_kmh(event.id)
    create_arrived_rides(event, [15] * 10)

    time_machine.shift(SPEED_CACHE_SECONDS)

    assert get_event_speed_kmh(event.id) == pytest.approx(40, abs=0.1)


@pytest.mark.parametrize(("lat", "expected_minutes"), [(44.98, (7, 37)), (45, (1, 30))])
def test_tracking_estimates_the_minutes_to_both_stops(event, rider, driver, lat, expected_minutes):
    ride = create_ride(event, rider, driver, **create_route(event))
    post_ping(driver, lat=lat, lng=16)

    tracking = get_tracking(rider, ride)

    assert (tracking["minutesToPickup"], tracking["minutesToDestination"]) == expected_minutes


def test_tracking_has_no_estimate_without_a_position(event, rider, driver):
    assert get_tracking(rider, create_ride(event, rider, driver))["minutesToPickup"] is None
