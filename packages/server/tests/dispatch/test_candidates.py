from datetime import timedelta

import pytest

from dev.factories import create_member, create_on_duty_driver, create_ride, create_vehicle
from tests.support.clients import get_error, sign_in
from tests.support.pings import post_ping
from tests.support.queries import count_queries
from tests.support.times import NOW
from vozi.models.memberships import Role
from vozi.models.rides import RideStatus
from vozi.services.dispatch.ranking import MAX_RESULT_COUNT


def get_ranking(coordinator, ride, **query):
    return sign_in(coordinator).get(f"/rides/{ride.id}/vehicle-ranking", query_string=query)


def list_reasons(coordinator, ride, **query):
    items = get_ranking(coordinator, ride, **query).json["items"]
    return [(item["vehicle"]["label"], item["reason"]) for item in items]


def test_overdue_ride_shares_a_pickup_with_one_for_now(event, coordinator, driver):
    ride = create_ride(event, requested_for=NOW - timedelta(minutes=40))
    create_ride(event, driver=driver, from_stop=ride.from_stop, to_stop=ride.to_stop)

    assert list_reasons(coordinator, ride) == [("Van", "same_route")]


def test_ride_picked_up_early_makes_its_vehicle_busy(event, coordinator, driver):
    later = NOW + timedelta(hours=3)
    create_ride(event, driver=driver, status=RideStatus.PICKED_UP, requested_for=later)

    assert list_reasons(coordinator, create_ride(event)) == [("Van", "busy")]


@pytest.mark.parametrize(("age_seconds", "expected_minutes"), [(120, 4), (121, None)])
def test_estimate_needs_a_recent_position(
    event, coordinator, driver, time_machine, age_seconds, expected_minutes
):
    ride = create_ride(event)
    post_ping(driver, lat=ride.from_stop.lat + 0.01, lng=ride.from_stop.lng)
    time_machine.shift(age_seconds)

    [item] = get_ranking(coordinator, ride).json["items"]

    assert item["minutesToPickup"] == expected_minutes


def test_free_seats_of_the_current_vehicle_ignore_the_ride(event, coordinator, driver):
    ride = create_ride(event, driver=driver, passengers=8)

    [item] = get_ranking(coordinator, ride).json["items"]

    assert (item["reason"], item["freeSeatCount"]) == ("current", 8)


@pytest.mark.parametrize(("active", "expected_reason"), [(True, "off_duty"), (False, "no_driver")])
def test_default_driver_counts_only_while_active(event, coordinator, active, expected_reason):
    create_vehicle(event, driver_membership_id=create_member(event, Role.DRIVER, active=active).id)

    assert list_reasons(coordinator, create_ride(event)) == [("Van", expected_reason)]


def test_default_driver_on_duty_in_another_vehicle_does_not_count(event, coordinator, driver):
    create_vehicle(event, label="Bus", driver_membership_id=driver.id)

    assert list_reasons(coordinator, create_ride(event)) == [("Van", "idle"), ("Bus", "no_driver")]


def test_vehicle_of_a_named_driver_ranks_first(event, coordinator, driver):
    named_driver = create_member(event, Role.DRIVER)
    create_vehicle(event, label="Bus", driver_membership_id=named_driver.id)

    reasons = list_reasons(coordinator, create_ride(event), driverMembershipId=named_driver.id)

    assert reasons == [("Bus", "named_driver"), ("Van", "idle")]


@pytest.mark.parametrize("search", ["bus 7", "st 123", "duric"])
def test_search_matches_label_plate_or_driver(event, coordinator, search):
    create_vehicle(event)
    bus = create_vehicle(event, label="Bus 7", plate="ST 123-AB")
    create_on_duty_driver(event, bus, name="Petra Đurić")

    assert list_reasons(coordinator, create_ride(event), search=search) == [("Bus 7", "idle")]


def test_large_fleet_is_truncated_and_counted(event, coordinator):
    for _ in range(MAX_RESULT_COUNT + 1):
        create_vehicle(event)

    ranking = get_ranking(coordinator, create_ride(event)).json

    assert len(ranking["items"]) == MAX_RESULT_COUNT
    assert ranking["totalCount"] == MAX_RESULT_COUNT + 1


def test_query_count_does_not_depend_on_the_fleet_size(event, coordinator, driver):
    client, path = sign_in(coordinator), f"/rides/{create_ride(event).id}/vehicle-ranking"
    # The first request caches the event's speed.
    client.get(path)
    expected_count = count_queries(client, path)
    for _ in range(3):
        create_ride(event, driver=create_on_duty_driver(event))

    assert count_queries(client, path) == expected_count


def test_ranking_returns_409_for_a_finished_ride(event, coordinator):
    response = get_ranking(coordinator, create_ride(event, status=RideStatus.CANCELLED))

    assert get_error(response) == (409, "invalid_ride_status")
