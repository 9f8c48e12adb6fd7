from dev.factories import create_event, create_member
from tests.support.clients import sign_in
from tests.support.duty import end_duty
from vozi.models.memberships import Role


def list_drivers(coordinator):
    return sign_in(coordinator).get(f"/events/{coordinator.event_id}/drivers").json["items"]


def test_driver_on_duty_has_a_phone_and_a_vehicle(coordinator, driver):
    [item] = list_drivers(coordinator)

    assert (item["phone"], item["dutyVehicle"]["label"]) == ("+385 91 555 0102", "Van")


def test_ended_duty_session_is_not_reported(coordinator, driver):
    end_duty(driver)

    [item] = list_drivers(coordinator)

    assert (item["dutyVehicle"], item["dutyStartedAt"]) == (None, None)


def test_list_has_only_active_drivers_of_the_event(event, coordinator, rider):
    create_member(event, Role.DRIVER, active=False)
    create_member(create_event(), Role.DRIVER)

    assert list_drivers(coordinator) == []
