from datetime import time, timedelta

import pytest

from dev.factories import (
    create_event,
    create_on_duty_driver,
    create_ride,
    create_stop,
    create_vehicle,
    save_row,
)
from tests.support.clients import get_error
from tests.support.rides import create_ride_in_status, edit_ride
from tests.support.times import NOW, format_timestamp
from vozi.models.events import ServiceHours
from vozi.models.rides import FINISHED_STATUSES, RideStatus

EARLIER = NOW - timedelta(hours=1)
LATER = NOW + timedelta(hours=1)


def test_edit_replaces_stops_time_count_and_note(event, rider):
    stop = create_stop(event, name="Airport")
    fields = {"passengers": 4, "note": "Gate B", "requestedFor": format_timestamp(LATER)}

    ride = edit_ride(rider, create_ride(event, rider), toStopId=stop.id, **fields).json

    assert {name: ride[name] for name in fields} == fields
    assert (ride["toStop"]["name"], ride["isScheduled"], ride["version"]) == ("Airport", True, 2)


@pytest.mark.parametrize(
    ("actor_name", "status"),
    [("rider", RideStatus.ASSIGNED)]
    + [("coordinator", status) for status in (RideStatus.PICKED_UP, *FINISHED_STATUSES)],
)
def test_edit_is_refused_in_a_later_status(request, rider, driver, actor_name, status):
    ride = create_ride_in_status(status, rider, driver)

    response = edit_ride(request.getfixturevalue(actor_name), ride)

    assert get_error(response) == (409, "invalid_ride_status")


def test_edit_of_an_outdated_version_is_refused(event, rider):
    response = edit_ride(rider, create_ride(event, rider, version=2), expectedVersion=1)

    assert get_error(response) == (409, "version_conflict")


def test_rider_cannot_edit_the_ride_of_another_rider(event, rider):
    assert get_error(edit_ride(rider, create_ride(event))) == (404, "not_found")


def test_edit_cannot_name_a_stop_of_another_event(event, rider):
    response = edit_ride(rider, create_ride(event, rider), toStopId=create_stop(create_event()).id)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    ("passenger_count", "expected"), [(9, (200, None)), (11, (422, "too_many_passengers"))]
)
def test_event_limit_applies_only_to_added_passengers(event, rider, passenger_count, expected):
    ride = create_ride(event, rider, passengers=10)

    assert get_error(edit_ride(rider, ride, passengers=passenger_count)) == expected


@pytest.mark.parametrize(
    ("capacity", "passenger_count", "expected"),
    [(2, 3, (200, None)), (4, 4, (200, None)), (4, 5, (409, "capacity_exceeded"))],
)
def test_capacity_applies_only_to_added_passengers(
    event, coordinator, capacity, passenger_count, expected
):
    driver = create_on_duty_driver(event, create_vehicle(event, capacity_override=capacity))
    ride = create_ride(event, driver=driver, passengers=3)

    assert get_error(edit_ride(coordinator, ride, passengers=passenger_count)) == expected


@pytest.mark.parametrize(
    ("requested_for", "expected"), [(EARLIER, (200, None)), (LATER, (422, "outside_service_hours"))]
)
def test_service_hours_apply_only_to_a_moved_time(event, rider, requested_for, expected):
    save_row(ServiceHours(event_id=event.id, date=NOW.date(), start=time(20), end=time(22)))
    ride = create_ride(event, rider, requested_for=EARLIER, is_scheduled=True)

    response = edit_ride(rider, ride, requestedFor=format_timestamp(requested_for))

    assert get_error(response) == expected


@pytest.mark.parametrize(("is_scheduled", "expected_time"), [(False, EARLIER), (True, NOW)])
def test_edit_to_now_moves_only_a_scheduled_ride(event, rider, is_scheduled, expected_time):
    ride = create_ride(event, rider, requested_for=EARLIER, is_scheduled=is_scheduled)

    body = edit_ride(rider, ride, requestedFor=None).json

    assert (body["requestedFor"], body["isScheduled"]) == (format_timestamp(expected_time), False)
