from datetime import timedelta

import pytest

from dev.factories import (
    create_event,
    create_member,
    create_on_duty_driver,
    create_ride,
    create_vehicle,
)
from tests.support.clients import get_error, post_action, sign_in
from tests.support.duty import end_duty, get_duty, start_duty
from tests.support.pings import get_tracking, get_vehicle_positions, post_ping
from vozi.models.memberships import Role
from vozi.models.rides import RideStatus


@pytest.fixture
def ride(event, rider, driver):
    return create_ride(event, rider, driver, share_location=True, status=RideStatus.PICKED_UP)


@pytest.mark.parametrize("reader", ["rider", "driver", "coordinator"])
def test_tracking_has_the_latest_positions(request, ride, rider, driver, time_machine, reader):
    post_ping(driver, lat=44)
    time_machine.shift(10)
    post_ping(driver, lat=45)
    post_ping(rider, lat=46)

    tracking = get_tracking(request.getfixturevalue(reader), ride)

    assert (tracking["driverPosition"]["lat"], tracking["riderPosition"]["lat"]) == (45, 46)


def test_tracking_is_hidden_from_another_rider(event, ride):
    response = sign_in(create_member(event, Role.RIDER)).get(f"/rides/{ride.id}/tracking")

    assert get_error(response) == (404, "not_found")


def test_tracking_is_hidden_from_another_driver(event, ride):
    response = sign_in(create_on_duty_driver(event)).get(f"/rides/{ride.id}/tracking")

    assert get_error(response) == (409, "not_ride_driver")


def test_tracking_omits_a_driver_who_went_off_duty(event, rider, driver):
    ride = create_ride(event, rider, driver)
    post_ping(driver)

    end_duty(driver, keepAssignedRides=True)

    assert get_tracking(rider, ride)["driverPosition"] is None


def test_finished_ride_keeps_the_last_position_before_its_end(ride, rider, driver, time_machine):
    post_ping(driver, lat=44)
    time_machine.shift(10)
    post_ping(driver, lat=45)
    post_action(driver, ride, "arrive")
    time_machine.shift(timedelta(hours=3))

    post_ping(driver, lat=46)

    assert get_tracking(rider, ride)["driverPosition"]["lat"] == 45


def test_finished_ride_omits_a_position_from_before_it(event, rider, driver, time_machine):
    post_ping(driver)
    time_machine.shift(10)

    ride = create_ride(event, rider, driver, status=RideStatus.ARRIVED)

    assert get_tracking(rider, ride)["driverPosition"] is None


def test_finished_ride_omits_the_rider_position(ride, rider, driver):
    post_ping(rider)

    post_action(driver, ride, "arrive")

    assert get_tracking(driver, ride)["riderPosition"] is None


def test_rider_position_does_not_carry_over_to_the_next_ride(event, ride, rider, driver):
    post_ping(rider)
    post_action(driver, ride, "arrive")

    next_ride = create_ride(event, rider, driver)

    assert get_tracking(driver, next_ride)["riderPosition"] is None


def test_vehicle_positions_list_only_the_events_vehicles(ride, rider, driver, coordinator):
    for member in (driver, rider, create_on_duty_driver(create_event())):
        post_ping(member)

    [position] = get_vehicle_positions(coordinator)

    assert position["vehicleId"] == get_duty(driver)["vehicle"]["id"]


def test_vehicle_positions_omit_an_earlier_duty_session(event, driver, coordinator, time_machine):
    post_ping(driver)
    end_duty(driver)
    time_machine.shift(10)

    start_duty(driver, create_vehicle(event))

    assert get_vehicle_positions(coordinator) == []
