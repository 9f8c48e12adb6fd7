import pytest

from dev.factories import create_event, create_member, create_on_duty_driver, create_ride
from tests.support.clients import post_action
from tests.support.sockets import connect_member, receive_events
from vozi.database import db
from vozi.models.memberships import Role
from vozi.schemas.rides import RideRevoked
from vozi.services.publishing.emitter import ROOMS_PER_CHUNK, emit_events


@pytest.mark.parametrize("recipient", ["rider", "driver", "coordinator", "organizer"])
def test_ride_update_reaches_its_recipient(request, event, rider, driver, recipient):
    socket = connect_member(request.getfixturevalue(recipient))

    post_action(driver, create_ride(event, rider, driver), "pick-up")

    [update] = receive_events(socket, "ride.updated")
    assert (update["action"], update["ride"]["status"]) == ("pick_up", "picked_up")


@pytest.mark.parametrize("role", [Role.RIDER, Role.DRIVER])
def test_ride_update_skips_an_uninvolved_member(event, driver, role):
    socket = connect_member(create_member(event, role))

    post_action(driver, create_ride(event, driver=driver), "pick-up")

    assert receive_events(socket) == []


def test_ride_update_skips_the_coordinator_of_another_event(event, driver):
    socket = connect_member(create_member(create_event(), Role.COORDINATOR))

    post_action(driver, create_ride(event), "claim")

    assert receive_events(socket) == []


def test_ride_update_skips_a_member_deactivated_after_subscribing(event, driver, coordinator):
    socket = connect_member(coordinator)
    coordinator.active = False
    db.session.commit()

    post_action(driver, create_ride(event), "claim")

    assert receive_events(socket) == []


def test_refused_action_emits_nothing(event, rider, driver):
    socket = connect_member(rider)

    post_action(driver, create_ride(event, rider, driver), "arrive")

    assert receive_events(socket) == []


def test_event_without_recipients_reaches_no_socket(event, coordinator):
    socket = connect_member(coordinator)

    emit_events([(RideRevoked(ride=create_ride(event)), [])])

    assert receive_events(socket) == []


def test_replaced_driver_learns_only_id_version_and_status(event, driver, coordinator):
    ride = create_ride(event, driver=driver)
    socket = connect_member(driver)
    other_driver = create_on_duty_driver(event)

    post_action(
        coordinator, ride, "reassign", driverMembershipId=other_driver.id, expectedVersion=1
    )

    reference = {"id": str(ride.id), "eventId": str(event.id), "version": 2, "status": "assigned"}
    assert receive_events(socket, "ride.revoked") == [{"ride": reference}]


def test_unassigned_ride_enters_the_available_list_without_its_rider(event, driver, coordinator):
    ride = create_ride(event, driver=create_on_duty_driver(event))
    socket = connect_member(driver)

    post_action(coordinator, ride, "unassign", expectedVersion=1)

    [changes] = receive_events(socket, "available.changed")
    assert [(item["id"], item["rider"]) for item in changes["rides"]] == [(str(ride.id), None)]


def test_claimed_ride_leaves_the_available_list_as_a_reference(event, driver):
    ride = create_ride(event)
    socket = connect_member(driver)

    post_action(create_on_duty_driver(event), ride, "claim")

    reference = {"id": str(ride.id), "eventId": str(event.id), "version": 2, "status": "assigned"}
    assert receive_events(socket, "available.changed") == [{"rides": [], "removed": [reference]}]


def test_available_changes_reach_every_chunk_of_drivers(event, driver):
    sockets = [connect_member(create_on_duty_driver(event)) for _ in range(ROOMS_PER_CHUNK + 1)]

    post_action(driver, create_ride(event), "claim")

    assert {len(receive_events(socket, "available.changed")) for socket in sockets} == {1}


def test_claim_sends_the_new_load_to_coordinators(event, driver, coordinator):
    socket = connect_member(coordinator)

    post_action(driver, create_ride(event, passengers=3), "claim")

    [update] = receive_events(socket, "vehicles.updated")
    assert [vehicle["load"] for vehicle in update["vehicles"]] == [3]
