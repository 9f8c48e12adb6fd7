import pytest

from dev.factories import create_member, create_on_duty_driver, create_ride, create_vehicle
from tests.support.clients import get_error, post_action
from vozi.models.memberships import Role
from vozi.models.rides import RideStatus


def test_claim_assigns_the_driver_and_the_duty_vehicle(event):
    vehicle = create_vehicle(event)
    driver = create_on_duty_driver(event, vehicle)

    ride = post_action(driver, create_ride(event), "claim").json

    assert ride["status"] == "assigned"
    assert ride["driver"]["membershipId"] == str(driver.id)
    assert ride["vehicle"]["id"] == str(vehicle.id)


def test_claim_returns_409_off_duty(event):
    response = post_action(create_member(event, Role.DRIVER), create_ride(event), "claim")

    assert get_error(response) == (409, "not_on_duty")


def test_claim_returns_409_for_the_ride_of_another_driver(event, driver):
    ride = create_ride(event, driver=create_on_duty_driver(event))

    assert get_error(post_action(driver, ride, "claim")) == (409, "ride_already_taken")


def test_claim_of_a_cancelled_ride_names_its_status(event, driver):
    ride = create_ride(event, status=RideStatus.CANCELLED)

    response = post_action(driver, ride, "claim")

    assert get_error(response) == (409, "invalid_ride_status")
    assert response.json["details"]["status"] == "cancelled"


def test_claim_succeeds_for_a_ride_already_assigned_to_the_driver(event, driver):
    ride = create_ride(event, driver=driver)

    response = post_action(driver, ride, "claim")

    assert (response.status_code, response.json["version"]) == (200, ride.version)


@pytest.mark.parametrize("status", [RideStatus.ASSIGNED, RideStatus.PICKED_UP])
def test_claim_returns_409_when_load_would_exceed_capacity(event, status):
    driver = create_on_duty_driver(event, create_vehicle(event, seats=4))
    create_ride(event, driver=driver, passengers=2, status=status)

    response = post_action(driver, create_ride(event, passengers=3), "claim")

    assert get_error(response) == (409, "capacity_exceeded")


def test_claim_may_fill_the_last_seat(event):
    driver = create_on_duty_driver(event, create_vehicle(event, seats=4))
    create_ride(event, driver=driver, passengers=2)

    assert post_action(driver, create_ride(event, passengers=2), "claim").status_code == 200


@pytest.mark.parametrize("status", [RideStatus.ARRIVED, RideStatus.CANCELLED, RideStatus.NO_SHOW])
def test_finished_ride_adds_no_load(event, driver, status):
    create_ride(event, driver=driver, passengers=8, status=status)

    assert post_action(driver, create_ride(event, passengers=8), "claim").status_code == 200


@pytest.mark.parametrize(
    ("seats", "override", "expected_status"), [(8, 0, 409), (8, 4, 409), (4, 5, 200)]
)
def test_capacity_override_replaces_the_seat_count(event, seats, override, expected_status):
    vehicle = create_vehicle(event, seats=seats, capacity_override=override)
    driver = create_on_duty_driver(event, vehicle)

    response = post_action(driver, create_ride(event, passengers=5), "claim")

    assert response.status_code == expected_status
