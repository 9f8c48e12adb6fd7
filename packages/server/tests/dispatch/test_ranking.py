from datetime import timedelta

import pytest

from dev.factories import (
    create_member,
    create_on_duty_driver,
    create_ride,
    create_stop,
    create_vehicle,
)
from tests.support.pings import post_ping
from tests.support.times import NOW
from vozi.models.memberships import Role
from vozi.models.rides import RideStatus
from vozi.schemas.ranking import RankingQuery
from vozi.services.dispatch.ranking import rank_vehicles


@pytest.fixture
def hotel(event):
    return create_stop(event, lat=45.80, lng=15.96)


@pytest.fixture
def venue(event):
    """11 minutes from the hotel."""
    return create_stop(event, lat=45.77, lng=15.96)


@pytest.fixture
def airport(event):
    """24 minutes from the venue, and 34 from the hotel."""
    return create_stop(event, lat=45.70, lng=15.96)


@pytest.fixture
def trip(hotel, venue):
    """The values of the ranked ride, which are also the defaults of every other ride."""
    return {"from_stop": hotel, "to_stop": venue, "passengers": 2}


@pytest.fixture
def add_vehicle(event, trip):
    def create_vehicle_on_duty(label="Van", capacity=8, position=None, rides=()):
        vehicle = create_vehicle(event, label=label, capacity_override=capacity)
        driver = create_on_duty_driver(event, vehicle)
        if position:
            post_ping(driver, lat=position.lat, lng=position.lng)
        for values in rides:
            create_ride(event, driver=driver, **trip | values)
        return driver

    return create_vehicle_on_duty


@pytest.fixture
def rank_fleet(event, coordinator, trip):
    def rank_for_new_ride(**values):
        ride = create_ride(event, **trip | values)
        return rank_vehicles(coordinator, ride.id, RankingQuery()).items

    return rank_for_new_ride


def list_labels(ranking):
    return [ranked.vehicle.label for ranked in ranking]


def test_reason_outweighs_distance(event, add_vehicle, rank_fleet, hotel, venue, airport):
    add_vehicle("too small", capacity=1, position=hotel)
    create_vehicle(event, label="no driver")
    create_vehicle(
        event, label="off duty", driver_membership_id=create_member(event, Role.DRIVER).id
    )
    add_vehicle("busy", position=hotel, rides=[{"to_stop": airport}])
    add_vehicle("idle", position=venue)
    add_vehicle("same route", position=airport, rides=[{}])

    labels = list_labels(rank_fleet())

    assert labels == ["same route", "idle", "busy", "off duty", "no driver", "too small"]


def test_idle_vehicles_rank_by_estimate_with_unknown_positions_last(
    add_vehicle, rank_fleet, venue, airport
):
    add_vehicle("unknown")
    add_vehicle("far", position=airport)
    add_vehicle("near", position=venue)

    assert list_labels(rank_fleet()) == ["near", "far", "unknown"]


def test_smaller_vehicle_ranks_first_at_equal_estimates(add_vehicle, rank_fleet):
    add_vehicle("bus", capacity=50)
    add_vehicle("car", capacity=4)

    assert list_labels(rank_fleet()) == ["car", "bus"]


@pytest.mark.parametrize(
    ("values", "expected_reason"),
    [
        ({"requested_for": NOW + timedelta(minutes=15)}, "same_route"),
        ({"requested_for": NOW + timedelta(minutes=16)}, "busy"),
        ({"requested_for": NOW + timedelta(minutes=61)}, "idle"),
        ({"status": RideStatus.PICKED_UP}, "busy"),
    ],
)
def test_reason_follows_from_the_other_ride(add_vehicle, rank_fleet, values, expected_reason):
    add_vehicle(rides=[values])

    assert rank_fleet()[0].reason == expected_reason


def test_opposite_direction_is_not_the_same_route(add_vehicle, rank_fleet, hotel, venue):
    add_vehicle(rides=[{"from_stop": venue, "to_stop": hotel}])

    assert rank_fleet()[0].reason == "busy"


def test_vehicle_with_a_ride_now_is_idle_for_a_later_one(add_vehicle, rank_fleet):
    add_vehicle(rides=[{}])

    assert rank_fleet(requested_for=NOW + timedelta(minutes=61))[0].reason == "idle"


def test_estimate_includes_a_shared_drop_off_once(add_vehicle, rank_fleet, hotel):
    add_vehicle(position=hotel, rides=[{"status": RideStatus.PICKED_UP}] * 2)

    assert rank_fleet()[0].minutes_to_pickup == 11 + 11


def test_estimate_visits_pickups_before_destinations(add_vehicle, rank_fleet, hotel, airport):
    on_board = {"status": RideStatus.PICKED_UP, "requested_for": NOW - timedelta(minutes=5)}
    add_vehicle(position=hotel, rides=[on_board, {"from_stop": airport}])

    assert rank_fleet()[0].minutes_to_pickup == 34 + 24 + 11


def test_estimate_ignores_a_ride_that_shares_the_pickup(add_vehicle, rank_fleet, venue):
    add_vehicle(position=venue, rides=[{}])

    assert rank_fleet()[0].minutes_to_pickup == 11


def test_busy_vehicle_without_a_position_has_no_estimate(add_vehicle, rank_fleet, airport):
    add_vehicle(rides=[{"from_stop": airport}])

    assert rank_fleet()[0].minutes_to_pickup is None


@pytest.mark.parametrize(
    ("capacity", "expected"), [(4, (2, True)), (3, (1, False)), (0, (0, False))]
)
def test_later_ride_reserves_its_seats(add_vehicle, rank_fleet, capacity, expected):
    add_vehicle(capacity=capacity, rides=[{"requested_for": NOW + timedelta(days=1)}])

    [ranked] = rank_fleet()

    assert (ranked.free_seat_count, ranked.has_enough_seats) == expected


def test_current_vehicle_stays_usable_above_its_capacity(add_vehicle, rank_fleet):
    [ranked] = rank_fleet(driver=add_vehicle(capacity=1))

    assert (ranked.reason, ranked.has_enough_seats) == ("current", True)
