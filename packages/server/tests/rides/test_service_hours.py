from datetime import date, time

import pytest

from dev.factories import save_row
from tests.support.clients import get_error, sign_in
from tests.support.rides import request_ride
from tests.support.times import format_timestamp, parse_zagreb_time
from vozi.models.events import ServiceHours


def create_windows(event, *windows):
    """Each window has the form "2027-07-14 08:00 20:00"."""
    for day, start, end in map(str.split, windows):
        times = {"start": time.fromisoformat(start), "end": time.fromisoformat(end)}
        save_row(ServiceHours(event_id=event.id, date=date.fromisoformat(day), **times))


def request_at(rider, local_time):
    return request_ride(rider, requestedFor=parse_zagreb_time(local_time).isoformat())


def build_window(local_start, local_end):
    return {
        "startsAt": format_timestamp(parse_zagreb_time(local_start)),
        "endsAt": format_timestamp(parse_zagreb_time(local_end)),
    }


def get_schedule(rider):
    return sign_in(rider).get(f"/events/{rider.event_id}/service-schedule").json


@pytest.mark.parametrize(
    ("hours", "local_time", "expected_status"),
    [
        ("08:00 20:00", "2027-07-14 07:59", 422),
        ("08:00 20:00", "2027-07-14 08:00", 201),
        ("08:00 20:00", "2027-07-14 20:00:59", 201),
        ("08:00 20:00", "2027-07-14 20:01", 422),
        ("22:00 02:00", "2027-07-14 01:00", 422),
        ("22:00 02:00", "2027-07-15 02:00", 201),
        ("22:00 02:00", "2027-07-15 02:01", 422),
        ("06:00 06:00", "2027-07-15 05:00", 201),
    ],
)
def test_window_includes_both_ends_and_may_pass_midnight(
    event, rider, hours, local_time, expected_status
):
    create_windows(event, f"2027-07-14 {hours}")

    assert request_at(rider, local_time).status_code == expected_status


def test_window_may_lie_outside_the_event_dates(event, rider):
    create_windows(event, "2027-08-01 08:00 20:00")

    assert request_at(rider, "2027-08-01 09:00").status_code == 201


def test_request_for_now_is_checked_against_the_server_clock(event, rider):
    create_windows(event, "2027-07-13 08:00 13:00")

    response = request_ride(rider, occurredAt=parse_zagreb_time("2027-07-13 12:00").isoformat())

    assert get_error(response) == (422, "outside_service_hours")


@pytest.mark.parametrize(
    ("local_time", "expected_day"),
    [
        pytest.param("2027-07-13 21:00", "2027-07-14", id="first after the requested time"),
        pytest.param("2027-07-15 21:00", "2027-07-13", id="else the first that has not ended"),
        pytest.param("2027-07-12 07:00", "2027-07-13", id="never one that has ended"),
    ],
)
def test_refusal_names_the_next_window(event, rider, local_time, expected_day):
    create_windows(event, *(f"2027-07-{day} 08:00 20:00" for day in (15, 14, 13, 12)))

    response = request_at(rider, local_time)

    expected_window = build_window(f"{expected_day} 08:00", f"{expected_day} 20:00")
    assert response.json["details"]["nextWindow"] == expected_window


def test_refusal_names_no_window_after_service_has_ended(event, rider):
    create_windows(event, "2027-07-12 08:00 20:00")

    assert request_ride(rider).json["details"]["nextWindow"] is None


def test_schedule_without_windows_is_unrestricted(rider):
    assert get_schedule(rider) == {"isRestricted": False, "windows": []}


def test_schedule_stays_restricted_after_its_last_window(event, rider):
    create_windows(event, "2027-07-13 08:00 13:59")

    assert get_schedule(rider) == {"isRestricted": True, "windows": []}


def test_schedule_merges_overlapping_and_adjoining_windows(event, rider):
    create_windows(
        event,
        "2027-07-14 08:00 23:59",
        "2027-07-14 09:00 10:00",
        "2027-07-15 00:00 02:00",
        "2027-07-15 02:02 04:00",
    )

    assert get_schedule(rider)["windows"] == [
        build_window("2027-07-14 08:00", "2027-07-15 02:00"),
        build_window("2027-07-15 02:02", "2027-07-15 04:00"),
    ]


@pytest.mark.parametrize(
    ("window", "expected_start", "expected_end"),
    [
        ("2027-03-28 08:00 20:00", "2027-03-28T06:00:00Z", "2027-03-28T18:00:00Z"),
        ("2027-03-27 22:00 04:00", "2027-03-27T21:00:00Z", "2027-03-28T02:00:00Z"),
        ("2027-03-27 22:00 02:30", "2027-03-27T21:00:00Z", "2027-03-28T01:00:00Z"),
        ("2027-03-28 02:30 03:15", "2027-03-28T01:00:00Z", "2027-03-28T01:15:00Z"),
        ("2027-10-31 08:00 20:00", "2027-10-31T07:00:00Z", "2027-10-31T19:00:00Z"),
        ("2027-10-30 22:00 02:30", "2027-10-30T20:00:00Z", "2027-10-31T01:30:00Z"),
        ("2027-10-31 02:30 04:00", "2027-10-31T00:30:00Z", "2027-10-31T03:00:00Z"),
    ],
)
def test_schedule_follows_the_wall_clock_across_a_clock_change(
    event, rider, time_machine, window, expected_start, expected_end
):
    time_machine.move_to(parse_zagreb_time("2027-03-01 12:00"))
    create_windows(event, window)

    assert get_schedule(rider)["windows"] == [{"startsAt": expected_start, "endsAt": expected_end}]


@pytest.mark.parametrize("boundary", ["startsAt", "endsAt"])
@pytest.mark.parametrize("day", ["2027-03-28", "2027-10-31"])
def test_advertised_boundary_is_accepted_during_a_clock_change(
    event, rider, time_machine, day, boundary
):
    time_machine.move_to(parse_zagreb_time("2027-03-01 12:00"))
    create_windows(event, f"{day} 02:15 02:45")
    [window] = get_schedule(rider)["windows"]

    assert request_ride(rider, requestedFor=window[boundary]).status_code == 201
