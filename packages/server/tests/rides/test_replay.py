from datetime import timedelta
from uuid import uuid4

import pytest

from dev.factories import create_on_duty_driver, create_ride
from tests.support.clients import get_error, post_action
from tests.support.rides import create_ride_in_status, edit_ride, request_ride
from tests.support.times import NOW, format_timestamp
from vozi.models.rides import RideStatus

CLIENT_ID = uuid4()


@pytest.mark.parametrize(
    ("actor_name", "action", "status"),
    [
        ("driver", "pick-up", RideStatus.ASSIGNED),
        ("rider", "cancel", RideStatus.REQUESTED),
        ("coordinator", "assign", RideStatus.REQUESTED),
        ("coordinator", "reassign", RideStatus.ASSIGNED),
        ("coordinator", "unassign", RideStatus.ASSIGNED),
    ],
)
def test_replayed_action_succeeds_without_a_second_change(
    request, rider, driver, actor_name, action, status
):
    actor = request.getfixturevalue(actor_name)
    ride = create_ride_in_status(status, rider, driver)
    fields = {"clientId": CLIENT_ID, "driverMembershipId": driver.id, "expectedVersion": 1}
    post_action(actor, ride, action, **fields)

    response = post_action(actor, ride, action, **fields)

    assert (response.status_code, response.json["version"]) == (200, 2)


def test_replayed_request_returns_the_same_ride(rider):
    first_response = request_ride(rider, clientId=CLIENT_ID)

    response = request_ride(rider, clientId=CLIENT_ID)

    assert (response.status_code, response.json) == (201, first_response.json)


def test_replayed_edit_is_no_version_conflict(event, rider):
    ride = create_ride(event, rider)
    edit_ride(rider, ride, clientId=CLIENT_ID)

    response = edit_ride(rider, ride, clientId=CLIENT_ID, expectedVersion=1)

    assert (response.status_code, response.json["version"]) == (200, 2)


def test_replayed_claim_returns_the_current_ride(event, driver):
    ride = create_ride(event)
    post_action(driver, ride, "claim", clientId=CLIENT_ID)
    post_action(driver, ride, "no-show")

    assert post_action(driver, ride, "claim", clientId=CLIENT_ID).json["status"] == "no_show"


def test_replay_by_a_replaced_driver_reveals_no_person(event, driver, coordinator):
    ride, other_driver = create_ride(event), create_on_duty_driver(event)
    post_action(driver, ride, "claim", clientId=CLIENT_ID)
    post_action(
        coordinator, ride, "reassign", driverMembershipId=other_driver.id, expectedVersion=2
    )

    body = post_action(driver, ride, "claim", clientId=CLIENT_ID).json

    assert (body["rider"], body["driver"], body["vehicle"]) == (None, None, None)


def test_client_id_of_another_member_is_no_replay(event, driver):
    ride = create_ride(event)
    post_action(create_on_duty_driver(event), ride, "claim", clientId=CLIENT_ID)

    response = post_action(driver, ride, "claim", clientId=CLIENT_ID)

    assert get_error(response) == (409, "ride_already_taken")


@pytest.mark.parametrize(("ride_index", "action"), [(0, "pick-up"), (1, "claim")])
def test_client_id_identifies_one_action_on_one_ride(event, driver, ride_index, action):
    rides = [create_ride(event), create_ride(event)]
    post_action(driver, rides[0], "claim", clientId=CLIENT_ID)

    response = post_action(driver, rides[ride_index], action, clientId=CLIENT_ID)

    assert get_error(response) == (409, "client_id_reused")


@pytest.mark.parametrize(("reported_minutes", "expected_minutes"), [(-5, 0), (10, 10), (45, 30)])
def test_reported_time_is_clamped_between_the_last_transition_and_the_server_clock(
    event, driver, time_machine, reported_minutes, expected_minutes
):
    ride = create_ride(event, driver=driver)
    time_machine.shift(timedelta(minutes=30))
    occurred_at = format_timestamp(NOW + timedelta(minutes=reported_minutes))

    body = post_action(driver, ride, "pick-up", occurredAt=occurred_at).json

    assert body["pickedUpAt"] == format_timestamp(NOW + timedelta(minutes=expected_minutes))
