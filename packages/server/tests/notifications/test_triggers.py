"""Each expectation lists the rider's, the driver's and the coordinator's notifications."""

import pytest

from dev.factories import create_member, create_on_duty_driver, create_ride, create_vehicle
from tests.support.chat import post_message
from tests.support.clients import post_action
from tests.support.notifications import take_pushed_kinds
from tests.support.rides import edit_ride, request_ride
from vozi.models.memberships import Role


@pytest.fixture
def members(rider, driver, coordinator):
    return rider, driver, coordinator


@pytest.fixture
def ride(event, rider, driver):
    return create_ride(event, rider, driver)


def test_own_request_notifies_nobody(members, rider):
    request_ride(rider)

    assert take_pushed_kinds(*members) == [[], [], []]


def test_claim_notifies_the_rider(members, event, rider, driver):
    post_action(driver, create_ride(event, rider), "claim")

    assert take_pushed_kinds(*members) == [["driver_assigned"], [], []]


def test_assignment_notifies_rider_and_driver(members, event, rider, driver, organizer):
    post_action(organizer, create_ride(event, rider), "assign", driverMembershipId=driver.id)

    assert take_pushed_kinds(*members) == [["driver_assigned"], ["ride_assigned"], []]


def test_reassignment_notifies_the_rider_and_both_drivers(members, event, ride, organizer):
    new_driver = create_on_duty_driver(event)

    post_action(organizer, ride, "reassign", driverMembershipId=new_driver.id, expectedVersion=1)

    expected_kinds = [["driver_changed"], ["ride_revoked"], [], ["ride_assigned"]]
    assert take_pushed_kinds(*members, new_driver) == expected_kinds


def test_reassignment_with_the_same_driver_is_a_vehicle_change(
    members, event, ride, driver, organizer
):
    target = {"vehicleId": create_vehicle(event).id, "driverMembershipId": driver.id}

    post_action(organizer, ride, "reassign", expectedVersion=1, **target)

    assert take_pushed_kinds(*members) == [["vehicle_changed"], ["vehicle_changed"], []]


def test_unassignment_notifies_rider_and_driver(members, ride, organizer):
    post_action(organizer, ride, "unassign", expectedVersion=1)

    assert take_pushed_kinds(*members) == [["driver_unassigned"], ["ride_revoked"], []]


def test_dispatchers_edit_notifies_rider_and_driver(members, ride, organizer):
    edit_ride(organizer, ride, passengers=2)

    assert take_pushed_kinds(*members) == [["ride_edited"], ["ride_edited"], []]


def test_dispatchers_cancellation_notifies_rider_and_driver(members, ride, organizer):
    post_action(organizer, ride, "cancel")

    assert take_pushed_kinds(*members) == [["ride_cancelled"], ["ride_cancelled"], []]


def test_riders_cancellation_notifies_the_driver(members, ride, rider):
    post_action(rider, ride, "cancel")

    assert take_pushed_kinds(*members) == [[], ["ride_cancelled"], []]


def test_no_show_notifies_the_rider(members, ride, driver):
    post_action(driver, ride, "no-show")

    assert take_pushed_kinds(*members) == [["no_show"], [], []]


def test_pickup_and_arrival_notify_nobody(members, ride, driver):
    post_action(driver, ride, "pick-up")
    post_action(driver, ride, "arrive")

    assert take_pushed_kinds(*members) == [[], [], []]


def test_chat_between_rider_and_driver_notifies_no_dispatcher(members, ride, rider):
    post_message(rider, ride)

    assert take_pushed_kinds(*members) == [[], ["message"], []]


def test_dispatchers_message_notifies_rider_and_driver(members, ride, organizer):
    post_message(organizer, ride)

    assert take_pushed_kinds(*members) == [["message"], ["message"], []]


def test_reply_notifies_only_the_dispatcher_who_wrote(members, ride, rider, coordinator, organizer):
    post_message(coordinator, ride)
    take_pushed_kinds()

    post_message(rider, ride)

    assert take_pushed_kinds(*members, organizer) == [[], ["message"], ["message"], []]


def test_message_on_a_ride_without_a_driver_notifies_dispatchers(members, event, rider):
    post_message(rider, create_ride(event, rider))

    assert take_pushed_kinds(*members) == [[], [], ["message"]]


def test_drivers_message_to_a_guest_without_the_app_notifies_dispatchers(members, event, driver):
    guest = create_member(event, Role.RIDER, user=None)

    post_message(driver, create_ride(event, guest, driver))

    assert take_pushed_kinds(*members) == [[], [], ["message"]]


def test_dispatchers_message_to_a_guest_notifies_no_other_dispatcher(members, event, organizer):
    guest = create_member(event, Role.RIDER, user=None)

    post_message(organizer, create_ride(event, guest))

    assert take_pushed_kinds(*members) == [[], [], []]
