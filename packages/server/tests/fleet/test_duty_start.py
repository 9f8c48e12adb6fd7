import pytest

from dev.factories import (
    create_event,
    create_member,
    create_on_duty_driver,
    create_ride,
    create_vehicle,
)
from tests.support.clients import get_error, reload_row
from tests.support.duty import get_duty, start_duty
from tests.support.sockets import connect_member, receive_events
from tests.support.times import NOW, format_timestamp
from vozi.models.memberships import Role
from vozi.models.rides import ACTIVE_STATUSES, RideStatus


@pytest.fixture
def vehicle(event):
    return create_vehicle(event, seats=4)


def test_off_duty_driver_sees_their_default_vehicle(event):
    driver = create_member(event, Role.DRIVER)
    vehicle = create_vehicle(event, driver_membership_id=driver.id)

    duty = get_duty(driver)

    assert (duty["startedAt"], duty["vehicle"]["id"]) == (None, str(vehicle.id))


def test_duty_starts_on_the_free_default_vehicle_of_another_driver(event, driver):
    vehicle = create_vehicle(event, driver_membership_id=driver.id)

    duty = start_duty(create_member(event, Role.DRIVER), vehicle).json

    assert (duty["startedAt"], duty["vehicle"]["id"]) == (format_timestamp(NOW), str(vehicle.id))


def test_repeated_start_keeps_the_session(event, vehicle, time_machine):
    driver = create_on_duty_driver(event, vehicle)
    time_machine.shift(60)

    assert start_duty(driver, vehicle).json["startedAt"] == format_timestamp(NOW)


def test_vehicle_of_another_event_is_not_found(driver):
    assert get_error(start_duty(driver, create_vehicle(create_event()))) == (404, "not_found")


@pytest.mark.parametrize("status", ACTIVE_STATUSES)
def test_open_ride_moves_to_the_new_vehicle(event, driver, vehicle, status):
    ride = create_ride(event, driver=driver, passengers=4, status=status)

    duty = start_duty(driver, vehicle).json

    assert (reload_row(ride).vehicle_id, ride.status) == (vehicle.id, status)
    assert duty["vehicle"]["load"] == 4


def test_finished_ride_keeps_its_vehicle(event, driver, vehicle):
    ride = create_ride(event, driver=driver, status=RideStatus.ARRIVED)
    previous_vehicle_id = ride.vehicle_id

    start_duty(driver, vehicle)

    assert reload_row(ride).vehicle_id == previous_vehicle_id


def test_start_changes_nothing_when_the_open_rides_do_not_fit(event, driver, vehicle):
    previous_driver = create_on_duty_driver(event, vehicle)
    create_ride(event, driver=previous_driver, passengers=2)
    create_ride(event, driver=driver, passengers=3)

    response = start_duty(driver, vehicle, handover="vehicle")

    assert get_error(response) == (409, "capacity_exceeded")
    assert get_duty(previous_driver)["startedAt"] is not None


def test_unconfirmed_handover_names_each_driver_with_a_session_or_ride(event, driver, vehicle):
    create_on_duty_driver(event, vehicle, name="Petra")
    create_ride(event, driver=create_member(event, Role.DRIVER, "Luka"), vehicle_id=vehicle.id)

    response = start_duty(driver, vehicle)

    details = response.json["details"]
    assert get_error(response) == (409, "handover_required")
    assert sorted(person["name"] for person in details["drivers"]) == ["Luka", "Petra"]
    assert details["rideCount"] == 1


def test_own_rides_on_the_vehicle_need_no_handover(event, vehicle):
    driver = create_member(event, Role.DRIVER)
    create_ride(event, driver=driver, vehicle_id=vehicle.id, passengers=4)

    assert start_duty(driver, vehicle).status_code == 200


def test_handover_takes_the_previous_driver_off_duty(event, driver, vehicle):
    socket = connect_member(create_on_duty_driver(event, vehicle))

    start_duty(driver, vehicle, handover="vehicle")

    [update] = receive_events(socket, "duty.updated")
    assert update["duty"]["startedAt"] is None


@pytest.mark.parametrize(
    ("handover", "is_transferred"), [("vehicle", False), ("vehicle_and_rides", True)]
)
def test_handover_transfers_rides_only_on_request(event, driver, vehicle, handover, is_transferred):
    previous_driver = create_on_duty_driver(event, vehicle)
    ride = create_ride(event, driver=previous_driver, passengers=4)

    response = start_duty(driver, vehicle, handover=handover)

    expected_driver = driver if is_transferred else previous_driver
    assert response.status_code == 200
    assert reload_row(ride).driver_membership_id == expected_driver.id


def test_handover_is_refused_with_passengers_on_board(event, driver, vehicle):
    create_ride(event, driver=create_on_duty_driver(event, vehicle), status=RideStatus.PICKED_UP)

    response = start_duty(driver, vehicle, handover="vehicle_and_rides")

    assert get_error(response) == (409, "vehicle_in_use")
