import pytest

from dev.factories import create_event, create_member, create_on_duty_driver, create_ride
from tests.support.clients import post_action
from tests.support.pings import get_tracking, post_ping
from tests.support.sockets import connect_member, receive_events
from vozi.database import db
from vozi.models.memberships import Role


@pytest.fixture
def ride(event, rider, driver):
    return create_ride(event, rider, driver, share_location=True)


def test_dispatcher_receives_the_newest_positions_in_one_payload(
    event, driver, coordinator, time_machine
):
    socket = connect_member(coordinator)
    post_ping(driver, lat=44)
    time_machine.shift(0.2)
    post_ping(driver, lat=45)
    post_ping(create_on_duty_driver(event), lat=46)

    [payload] = receive_events(socket, "vehicle.ping")

    assert sorted(position["lat"] for position in payload["vehicles"]) == [45, 46]


def test_rider_receives_only_their_own_ride(event, ride, rider, driver):
    other_rider = create_member(event, Role.RIDER)
    create_ride(event, other_rider, driver, share_location=True)
    socket = connect_member(rider)
    for member in (driver, other_rider, create_on_duty_driver(event)):
        post_ping(member)

    [payload] = receive_events(socket, "vehicle.ping")

    assert (payload["vehicles"], payload["rides"]) == ([], [get_tracking(rider, ride)])


@pytest.mark.parametrize("recipient", ["driver", "coordinator"])
def test_rider_position_reaches_its_recipient(request, ride, rider, recipient):
    socket = connect_member(request.getfixturevalue(recipient))

    post_ping(rider, lat=45)

    [payload] = receive_events(socket, "vehicle.ping")
    assert payload["rides"][0]["riderPosition"]["lat"] == 45


def test_unassigned_driver_receives_no_further_position(ride, rider, driver, coordinator):
    socket = connect_member(driver)
    post_action(coordinator, ride, "unassign", expectedVersion=ride.version)

    post_ping(rider)

    assert receive_events(socket, "vehicle.ping") == []


def test_rider_of_a_finished_ride_receives_no_further_position(ride, rider, driver):
    socket = connect_member(rider)
    post_action(rider, ride, "cancel")

    post_ping(driver)

    assert receive_events(socket, "vehicle.ping") == []


def test_deactivated_rider_receives_no_further_position(ride, rider, driver):
    socket = connect_member(rider)
    rider.active = False
    db.session.commit()

    post_ping(driver)

    assert receive_events(socket) == []


def test_position_skips_the_coordinator_of_another_event(driver):
    socket = connect_member(create_member(create_event(), Role.COORDINATOR))

    post_ping(driver)

    assert receive_events(socket) == []


def test_batched_rider_position_is_dropped_when_sharing_ends(ride, rider, driver):
    socket = connect_member(driver)
    post_ping(rider)

    post_action(rider, ride, "location-sharing", shareLocation=False)

    [payload] = receive_events(socket, "vehicle.ping")
    assert payload["rides"][0]["riderPosition"] is None
