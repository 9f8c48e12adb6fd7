from datetime import UTC, datetime

import pytest

from dev.factories import create_event, create_member, create_ride, create_stop
from tests.support.report import create_arrived_ride, get_report
from tests.support.times import parse_zagreb_time
from vozi.models.memberships import Role
from vozi.models.rides import RideStatus


def get_busy_hours(report):
    return {hour: count for hour, count in enumerate(report["hourlyRideCounts"]) if count}


def list_routes(report):
    fields = ("fromStopName", "toStopName", "rideCount", "medianWaitSeconds")
    return [tuple(route[field] for field in fields) for route in report["busiestRoutes"]]


def test_report_without_rides_has_no_wait_and_ignores_other_events(organizer):
    create_arrived_ride(create_member(create_event(), Role.DRIVER))

    assert get_report(organizer) == {
        "totals": {
            "rideCount": 0,
            "passengerCount": 0,
            "noShowCount": 0,
            "cancelledCount": 0,
            "medianWaitSeconds": None,
            "p90WaitSeconds": None,
        },
        "hourlyRideCounts": [0] * 24,
        "busiestRoutes": [],
        "drivers": [],
    }


def test_only_rides_that_were_picked_up_count(event, organizer, driver):
    create_ride(event, passengers=1)
    for status, passengers in [
        (RideStatus.ASSIGNED, 2),
        (RideStatus.PICKED_UP, 4),
        (RideStatus.ARRIVED, 8),
        (RideStatus.NO_SHOW, 16),
        (RideStatus.CANCELLED, 32),
    ]:
        create_ride(event, driver=driver, status=status, passengers=passengers)

    report = get_report(organizer)

    assert (report["totals"]["rideCount"], report["totals"]["passengerCount"]) == (2, 12)
    assert get_busy_hours(report) == {14: 2}
    assert sum(route["rideCount"] for route in report["busiestRoutes"]) == 2
    assert report["drivers"][0]["rideCount"] == 2


def test_no_shows_and_cancellations_count_on_their_requested_day(event, organizer, driver):
    for status, time in [
        (RideStatus.NO_SHOW, "2027-07-11 10:00"),
        (RideStatus.NO_SHOW, "2027-07-12 10:00"),
        (RideStatus.NO_SHOW, "2027-07-12 11:00"),
        (RideStatus.CANCELLED, "2027-07-12 12:00"),
    ]:
        create_ride(event, driver=driver, status=status, requested_for=parse_zagreb_time(time))

    totals = get_report(organizer, "2027-07-12")["totals"]

    assert (totals["noShowCount"], totals["cancelledCount"]) == (2, 1)


@pytest.mark.parametrize(
    ("waits", "expected_median", "expected_p90"),
    [
        ([7], 7, 7),
        ([2, 5], 3.5, 5),
        ([40, 1, 2, 3, 4, 5, 6, 7, 8, 12], 5.5, 12),
        pytest.param([-10, -4, 6], 0, 6, id="an early pickup is no wait"),
    ],
)
def test_wait_percentiles(organizer, driver, waits, expected_median, expected_p90):
    for wait_minutes in waits:
        create_arrived_ride(driver, wait_minutes=wait_minutes)

    totals = get_report(organizer)["totals"]

    assert totals["medianWaitSeconds"] == expected_median * 60
    assert totals["p90WaitSeconds"] == expected_p90 * 60


@pytest.mark.parametrize(
    ("previous_date", "date", "next_date"),
    [
        ("2027-07-11", "2027-07-12", "2027-07-13"),
        pytest.param("2027-03-27", "2027-03-28", "2027-03-29", id="23 hours"),
        pytest.param("2027-10-30", "2027-10-31", "2027-11-01", id="25 hours"),
    ],
)
def test_day_runs_between_local_midnights(organizer, driver, previous_date, date, next_date):
    for time in (f"{previous_date} 23:59", f"{date} 00:00", f"{date} 23:59", f"{next_date} 00:00"):
        create_arrived_ride(driver, time)

    report = get_report(organizer, date)

    assert report["totals"]["rideCount"] == 2
    assert get_busy_hours(report) == {0: 1, 23: 1}


def test_hour_that_a_clock_change_repeats_has_the_rides_of_both(organizer, driver):
    for utc_hour in (0, 1, 2):
        create_arrived_ride(driver, datetime(2027, 10, 31, utc_hour, 30, tzinfo=UTC))

    assert get_busy_hours(get_report(organizer, "2027-10-31")) == {2: 2, 3: 1}


def test_hours_follow_a_timezone_with_a_half_hour_offset():
    event = create_event(timezone="Asia/Kolkata")
    driver = create_member(event, Role.DRIVER)
    for minute in (29, 30):
        create_arrived_ride(driver, datetime(2027, 7, 12, 4, minute, tzinfo=UTC))

    assert get_busy_hours(get_report(create_member(event, Role.ORGANIZER))) == {9: 1, 10: 1}


def test_whole_event_sums_each_hour_and_includes_days_outside_its_dates(organizer, driver):
    for time in ("2027-07-01 09:10", "2027-07-12 09:50", "2027-07-13 11:00"):
        create_arrived_ride(driver, time)

    assert get_busy_hours(get_report(organizer)) == {9: 2, 11: 1}


def test_each_direction_of_a_route_has_its_own_count_and_wait(event, organizer, driver):
    hotel, arena = create_stop(event, name="Hotel"), create_stop(event, name="Arena", archived=True)
    for wait_minutes in (2, 4, 30):
        create_arrived_ride(driver, wait_minutes=wait_minutes, from_stop=hotel, to_stop=arena)
    create_arrived_ride(driver, wait_minutes=8, from_stop=arena, to_stop=hotel)

    assert list_routes(get_report(organizer)) == [
        ("Hotel", "Arena", 3, 240),
        ("Arena", "Hotel", 1, 480),
    ]


def test_report_lists_the_five_busiest_routes(event, organizer, driver):
    hotel = create_stop(event)
    stops = {name: create_stop(event, name=name) for name in "ABCDEF"}
    for name in "ABCDEFF":
        create_arrived_ride(driver, from_stop=hotel, to_stop=stops[name])

    routes = get_report(organizer)["busiestRoutes"]

    assert [route["toStopName"] for route in routes] == list("FABCD")
