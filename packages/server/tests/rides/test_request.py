from datetime import timedelta

import pytest

from dev.factories import create_event, create_member, create_ride, create_stop, create_user
from tests.support.clients import get_error
from tests.support.rides import create_ride_in_status, request_ride
from tests.support.times import NOW, format_timestamp
from vozi.models.memberships import Role
from vozi.models.rides import FINISHED_STATUSES, OPEN_STATUSES


def test_request_creates_a_requested_ride(rider):
    response = request_ride(rider, passengers=3, note=" Two kit bags ")

    ride = response.json
    assert (response.status_code, ride["status"], ride["version"]) == (201, "requested", 1)
    assert (ride["passengers"], ride["note"]) == (3, "Two kit bags")


def test_request_for_now_uses_the_server_clock(rider):
    ride = request_ride(rider, occurredAt=format_timestamp(NOW - timedelta(hours=3))).json

    assert (ride["requestedFor"], ride["isScheduled"]) == (format_timestamp(NOW), False)


def test_scheduled_time_may_have_the_offset_of_another_timezone(rider):
    ride = request_ride(rider, requestedFor="2027-07-14T01:00:00-07:00").json

    assert (ride["requestedFor"], ride["isScheduled"]) == ("2027-07-14T08:00:00Z", True)


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected"), [(59, (201, None)), (60, (422, "time_in_past"))]
)
def test_scheduled_time_is_past_once_its_minute_ends(
    rider, time_machine, elapsed_seconds, expected
):
    time_machine.shift(elapsed_seconds)

    assert get_error(request_ride(rider, requestedFor=format_timestamp(NOW))) == expected


def test_stops_must_differ(event, rider):
    stop = create_stop(event)

    response = request_ride(rider, fromStopId=stop.id, toStopId=stop.id)

    assert get_error(response) == (422, "same_stops")


def test_archived_stop_is_not_found(event, rider):
    response = request_ride(rider, toStopId=create_stop(event, archived=True).id)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("field", ["fromStopId", "toStopId"])
def test_stop_of_another_event_is_not_found(rider, field):
    response = request_ride(rider, **{field: create_stop(create_event()).id})

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    ("passenger_count", "expected"),
    [(0, (422, "invalid_input")), (8, (201, None)), (9, (422, "too_many_passengers"))],
)
def test_passenger_count_lies_between_one_and_the_event_limit(rider, passenger_count, expected):
    assert get_error(request_ride(rider, passengers=passenger_count)) == expected


def test_note_length_counts_characters(rider):
    assert request_ride(rider, note="🎾" * 280).status_code == 201


@pytest.mark.parametrize("status", OPEN_STATUSES)
def test_open_ride_blocks_another_request(rider, driver, status):
    create_ride_in_status(status, rider, driver)

    assert get_error(request_ride(rider)) == (409, "open_ride_exists")


@pytest.mark.parametrize("status", FINISHED_STATUSES)
def test_finished_ride_permits_another_request(rider, driver, status):
    create_ride_in_status(status, rider, driver)

    assert request_ride(rider).status_code == 201


def test_open_ride_in_another_event_permits_a_request(rider):
    other_event = create_event()
    create_ride(other_event, create_member(other_event, Role.RIDER, user=rider.user))

    assert request_ride(rider).status_code == 201


@pytest.mark.parametrize(
    ("user_values", "expected"), [({}, False), ({"share_location_default": True}, True)]
)
def test_location_sharing_starts_from_the_users_default(event, user_values, expected):
    rider = create_member(event, Role.RIDER, user=create_user(**user_values))

    assert request_ride(rider).json["shareLocation"] is expected
