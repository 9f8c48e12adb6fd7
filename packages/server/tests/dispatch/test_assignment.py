import pytest

from dev.factories import (
    create_event,
    create_member,
    create_on_duty_driver,
    create_ride,
    create_vehicle,
)
from tests.support.clients import get_error, post_action, reload_row
from tests.support.times import NOW
from vozi.models.memberships import Role
from vozi.models.rides import RideStatus


def get_assignment(ride):
    return reload_row(ride).vehicle_id, ride.driver_membership_id


def test_assignment_stores_the_named_vehicle_and_driver(event, coordinator, driver):
    ride, vehicle = create_ride(event), create_vehicle(event)

    post_action(coordinator, ride, "assign", vehicleId=vehicle.id, driverMembershipId=driver.id)

    assert get_assignment(ride) == (vehicle.id, driver.id)


@pytest.mark.parametrize("field", ["vehicleId", "driverMembershipId"])
def test_duty_session_completes_an_assignment_before_any_default(event, coordinator, field):
    vehicle = create_vehicle(event, driver_membership_id=create_member(event, Role.DRIVER).id)
    driver = create_on_duty_driver(event, vehicle)
    create_vehicle(event, driver_membership_id=driver.id)
    ids = {"vehicleId": vehicle.id, "driverMembershipId": driver.id}
    ride = create_ride(event)

    post_action(coordinator, ride, "assign", **{field: ids[field]})

    assert get_assignment(ride) == (vehicle.id, driver.id)


@pytest.mark.parametrize("field", ["vehicleId", "driverMembershipId"])
def test_default_driver_completes_an_assignment_off_duty(event, coordinator, field):
    driver = create_member(event, Role.DRIVER)
    vehicle = create_vehicle(event, driver_membership_id=driver.id)
    ids = {"vehicleId": vehicle.id, "driverMembershipId": driver.id}
    ride = create_ride(event)

    post_action(coordinator, ride, "assign", **{field: ids[field]})

    assert get_assignment(ride) == (vehicle.id, driver.id)


@pytest.mark.parametrize(
    ("field", "expected_code"),
    [("vehicleId", "driver_required"), ("driverMembershipId", "vehicle_required")],
)
def test_incomplete_assignment_returns_422(event, coordinator, field, expected_code):
    driver = create_member(event, Role.DRIVER)
    ids = {"vehicleId": create_vehicle(event).id, "driverMembershipId": driver.id}

    response = post_action(coordinator, create_ride(event), "assign", **{field: ids[field]})

    assert get_error(response) == (422, expected_code)


@pytest.mark.parametrize(("role", "active"), [(Role.RIDER, True), (Role.DRIVER, False)])
def test_only_an_active_driver_can_be_assigned(event, coordinator, role, active):
    member = create_member(event, role, active=active)
    ids = {"vehicleId": create_vehicle(event).id, "driverMembershipId": member.id}

    response = post_action(coordinator, create_ride(event), "assign", **ids)

    assert get_error(response) == (422, "driver_required")


@pytest.mark.parametrize("field", ["vehicleId", "driverMembershipId"])
def test_id_of_another_event_is_not_found(event, coordinator, driver, field):
    other_event = create_event()
    other_ids = {
        "vehicleId": create_vehicle(other_event).id,
        "driverMembershipId": create_member(other_event, Role.DRIVER).id,
    }
    ids = {"vehicleId": create_vehicle(event).id, "driverMembershipId": driver.id}
    ids[field] = other_ids[field]

    response = post_action(coordinator, create_ride(event), "assign", **ids)

    assert get_error(response) == (404, "not_found")


def test_override_below_the_load_refuses_new_assignments(event, coordinator):
    vehicle = create_vehicle(event, capacity_override=2)
    create_ride(event, driver=create_on_duty_driver(event, vehicle), passengers=3)

    response = post_action(coordinator, create_ride(event), "assign", vehicleId=vehicle.id)

    assert get_error(response) == (409, "capacity_exceeded")
    assert response.json["details"]["freeSeatCount"] == 0


def test_reassignment_moves_the_ride_and_keeps_its_times(event, coordinator, driver, time_machine):
    ride = create_ride(event, driver=driver, status=RideStatus.PICKED_UP)
    vehicle = create_vehicle(event)
    other_driver = create_on_duty_driver(event, vehicle)
    time_machine.shift(60)

    post_action(coordinator, ride, "reassign", vehicleId=vehicle.id, expectedVersion=1)

    assert get_assignment(ride) == (vehicle.id, other_driver.id)
    assert (ride.assigned_at, ride.picked_up_at) == (NOW, NOW)


def test_reassignment_checks_the_capacity_of_another_vehicle(event, coordinator, driver):
    ride = create_ride(event, driver=driver, passengers=3)
    ids = {"vehicleId": create_vehicle(event, seats=2).id, "driverMembershipId": driver.id}

    response = post_action(coordinator, ride, "reassign", expectedVersion=1, **ids)

    assert get_error(response) == (409, "capacity_exceeded")


def test_overloaded_vehicle_can_change_its_driver(event, coordinator, driver):
    vehicle = create_vehicle(event, capacity_override=0)
    ride = create_ride(event, driver=create_on_duty_driver(event, vehicle))
    ids = {"vehicleId": vehicle.id, "driverMembershipId": driver.id}

    post_action(coordinator, ride, "reassign", expectedVersion=1, **ids)

    assert get_assignment(ride) == (vehicle.id, driver.id)


def test_unassignment_clears_vehicle_driver_and_time(event, coordinator, driver):
    ride = create_ride(event, driver=driver)

    body = post_action(coordinator, ride, "unassign", expectedVersion=1).json

    assert (body["vehicle"], body["driver"], body["assignedAt"]) == (None, None, None)


@pytest.mark.parametrize("action", ["reassign", "unassign"])
def test_outdated_version_is_refused(event, coordinator, driver, action):
    ride = create_ride(event, driver=driver, version=2)

    response = post_action(
        coordinator, ride, action, driverMembershipId=driver.id, expectedVersion=1
    )

    assert get_error(response) == (409, "version_conflict")
