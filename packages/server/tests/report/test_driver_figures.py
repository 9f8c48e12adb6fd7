import pytest

from dev.factories import create_duty_session, create_member, create_vehicle
from tests.support.report import create_arrived_ride, get_report
from tests.support.times import parse_zagreb_time
from vozi.models.memberships import Role


def create_driver(event, *periods, name="Marko Babić", **values):
    """Each period is the start and the end of a duty session; an open one ends with None."""
    driver = create_member(event, Role.DRIVER, name, **values)
    for start, end in periods:
        create_duty_session(
            driver,
            create_vehicle(event),
            started_at=parse_zagreb_time(start),
            ended_at=end and parse_zagreb_time(end),
        )
    return driver


def list_drivers(organizer, date=None):
    """List the name, the ride count and the duty hours of each driver."""
    drivers = get_report(organizer, date)["drivers"]
    return [(row["name"], row["rideCount"], row["dutySeconds"] / 3600) for row in drivers]


def test_drivers_are_ordered_by_rides_with_their_sessions_summed(event, organizer):
    create_driver(event, ("2027-07-12 06:00", "2027-07-12 18:00"), name="Ante")
    petra = create_driver(
        event,
        ("2027-07-12 08:00", "2027-07-12 11:30"),
        ("2027-07-12 14:00", "2027-07-12 16:00"),
        name="Petra",
    )
    for _ in range(3):
        create_arrived_ride(petra)

    assert list_drivers(organizer) == [("Petra", 3, 5.5), ("Ante", 0, 12)]


@pytest.mark.parametrize(
    ("date", "expected_hours"), [("2027-07-11", 2), ("2027-07-12", 3.5), (None, 5.5)]
)
def test_night_session_is_clipped_to_the_day(event, organizer, date, expected_hours):
    create_driver(event, ("2027-07-11 22:00", "2027-07-12 03:30"))

    assert list_drivers(organizer, date) == [("Marko Babić", 0, expected_hours)]


@pytest.mark.parametrize(
    ("date", "expected_hours"), [("2027-07-12", 1), ("2027-07-13", 14), (None, 15)]
)
def test_open_session_counts_until_now(event, organizer, date, expected_hours):
    create_driver(event, ("2027-07-12 23:00", None))

    assert list_drivers(organizer, date) == [("Marko Babić", 0, expected_hours)]


@pytest.mark.parametrize("date", ["2027-07-11", "2027-07-14"])
def test_driver_is_not_listed_on_a_day_without_duty_or_rides(event, organizer, date):
    create_arrived_ride(create_driver(event, ("2027-07-12 00:00", None)))

    assert list_drivers(organizer, date) == []


@pytest.mark.parametrize(("date", "expected_hours"), [("2027-03-28", 5), ("2027-10-31", 7)])
def test_duty_across_a_clock_change_is_the_elapsed_time(event, organizer, date, expected_hours):
    create_driver(event, (f"{date} 00:00", f"{date} 06:00"))

    assert list_drivers(organizer, date) == [("Marko Babić", 0, expected_hours)]


def test_erased_driver_keeps_their_rides_without_a_name(event, organizer):
    create_arrived_ride(create_driver(event, name=None, user=None, active=False))

    assert list_drivers(organizer) == [(None, 1, 0)]
