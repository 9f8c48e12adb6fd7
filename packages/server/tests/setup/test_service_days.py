import pytest

from dev.factories import create_event, create_member, create_ride
from tests.support.clients import get_error, reload_row, sign_in
from tests.support.times import parse_zagreb_time
from vozi.models.memberships import Role
from vozi.models.rides import RideStatus

MORNING = {"start": "08:00", "end": "12:00"}
NIGHT = {"start": "22:00", "end": "02:00"}
EVENT_DATES = [f"2027-07-{day}" for day in range(12, 19)]


def put_day(organizer, date, windows, **fields):
    body = {"date": date, "windows": windows} | fields
    return sign_in(organizer).put(f"/events/{organizer.event_id}/service-hours", json=body)


def read_windows_by_date(organizer):
    days = sign_in(organizer).get(f"/events/{organizer.event_id}/service-hours").json["items"]
    return {day["date"]: day["windows"] for day in days}


def test_day_lists_its_windows_by_start(organizer):
    put_day(organizer, "2027-07-14", [NIGHT, MORNING])

    assert read_windows_by_date(organizer) == {"2027-07-14": [MORNING, NIGHT]}


def test_saving_replaces_the_windows_of_that_day_only(organizer):
    put_day(organizer, "2027-07-14", [MORNING])
    put_day(organizer, "2027-07-15", [MORNING])

    put_day(organizer, "2027-07-14", [NIGHT])

    assert read_windows_by_date(organizer) == {"2027-07-14": [NIGHT], "2027-07-15": [MORNING]}


def test_window_past_midnight_ends_on_the_next_day(event, organizer, rider):
    put_day(organizer, "2027-07-14", [NIGHT])

    windows = sign_in(rider).get(f"/events/{event.id}/service-schedule").json["windows"]

    assert windows == [{"startsAt": "2027-07-14T20:00:00Z", "endsAt": "2027-07-15T00:00:00Z"}]


def test_copy_replaces_every_event_day_and_keeps_days_outside_the_event(organizer):
    put_day(organizer, "2027-07-10", [NIGHT])
    put_day(organizer, "2027-07-16", [NIGHT])

    put_day(organizer, "2027-07-14", [MORNING], copyToEveryDay=True)

    expected_windows = {"2027-07-10": [NIGHT]} | {date: [MORNING] for date in EVENT_DATES}
    assert read_windows_by_date(organizer) == expected_windows


def test_copy_from_a_day_outside_the_event_also_saves_that_day(organizer):
    put_day(organizer, "2027-07-10", [MORNING], copyToEveryDay=True)

    assert list(read_windows_by_date(organizer)) == ["2027-07-10", *EVENT_DATES]


def test_saving_changes_no_other_event(organizer):
    other_organizer = create_member(create_event(), Role.ORGANIZER)
    put_day(other_organizer, "2027-07-14", [NIGHT])

    put_day(organizer, "2027-07-14", [MORNING])

    assert read_windows_by_date(other_organizer) == {"2027-07-14": [NIGHT]}


def test_deleting_the_only_day_makes_service_unrestricted(event, organizer):
    put_day(organizer, "2027-07-14", [MORNING])
    client = sign_in(organizer)

    client.delete(f"/events/{event.id}/service-hours?date=2027-07-14")

    assert client.get(f"/events/{event.id}/service-schedule").json["isRestricted"] is False


def test_shortening_cancels_no_ride(event, organizer):
    put_day(organizer, "2027-07-14", [MORNING, NIGHT])
    ride = create_ride(event, requested_for=parse_zagreb_time("2027-07-14 23:00"))

    put_day(organizer, "2027-07-14", [MORNING])

    assert reload_row(ride).status is RideStatus.REQUESTED


@pytest.mark.parametrize("end", ["24:00", "8:00", "12:60", "12:00:30", "12:00\n", "12:00Z", 1200])
def test_malformed_time_is_refused(organizer, end):
    response = put_day(organizer, "2027-07-14", [MORNING | {"end": end}])

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize("window_count", [0, 13])
def test_window_count_outside_the_range_is_refused(organizer, window_count):
    response = put_day(organizer, "2027-07-14", [MORNING] * window_count)

    assert get_error(response) == (422, "invalid_input")
