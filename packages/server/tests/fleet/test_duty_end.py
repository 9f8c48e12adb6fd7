from dev.factories import create_event, create_member, create_on_duty_driver, create_ride
from tests.support.clients import get_error, reload_row, sign_in
from tests.support.duty import end_duty, get_duty
from tests.support.sockets import connect_member, receive_events
from vozi.models.memberships import Role
from vozi.models.rides import RideStatus


def end_driver_duty(coordinator, driver):
    return sign_in(coordinator).delete(f"/events/{coordinator.event_id}/drivers/{driver.id}/duty")


def test_end_of_duty_frees_the_vehicle_for_dispatchers(driver, coordinator):
    socket = connect_member(coordinator)

    end_duty(driver)

    [update] = receive_events(socket, "vehicles.updated")
    assert [vehicle["dutyDriver"] for vehicle in update["vehicles"]] == [None]


def test_end_of_duty_succeeds_off_duty(event):
    assert end_duty(create_member(event, Role.DRIVER)).status_code == 200


def test_picked_up_ride_blocks_the_end_of_duty(event, driver):
    create_ride(event, driver=driver, status=RideStatus.PICKED_UP)

    assert get_error(end_duty(driver, keepAssignedRides=True)) == (409, "passengers_on_board")


def test_assigned_ride_requires_a_confirmation(event, driver):
    create_ride(event, driver=driver)

    assert get_error(end_duty(driver)) == (409, "assigned_rides_remain")


def test_confirmed_end_of_duty_keeps_rides_assigned(event, driver):
    ride = create_ride(event, driver=driver)

    duty = end_duty(driver, keepAssignedRides=True).json

    assert (duty["startedAt"], reload_row(ride).driver_membership_id) == (None, driver.id)


def test_coordinator_ends_duty_and_keeps_rides_assigned(event, driver, coordinator):
    ride = create_ride(event, driver=driver)

    end_driver_duty(coordinator, driver)

    assert get_duty(driver)["startedAt"] is None
    assert reload_row(ride).driver_membership_id == driver.id


def test_coordinator_cannot_end_duty_with_passengers_on_board(event, driver, coordinator):
    create_ride(event, driver=driver, status=RideStatus.PICKED_UP)

    assert get_error(end_driver_duty(coordinator, driver)) == (409, "passengers_on_board")


def test_coordinator_cannot_end_duty_in_another_event(coordinator):
    response = end_driver_duty(coordinator, create_on_duty_driver(create_event()))

    assert get_error(response) == (404, "not_found")
