from datetime import timedelta

import pytest

from dev.factories import (
    create_event,
    create_group,
    create_match,
    create_member,
    create_on_duty_driver,
    create_ride,
    create_stop,
    create_vehicle,
)
from tests.support.clients import sign_in
from tests.support.queries import count_queries
from tests.support.times import NOW, parse_zagreb_time
from vozi.models.memberships import Role
from vozi.models.rides import RideStatus


def get_page(member, resource, **query):
    return sign_in(member).get(f"/events/{member.event_id}/{resource}", query_string=query).json


def list_ids(member, resource, **query):
    """List the ids on all pages."""
    page = get_page(member, resource, **query)
    ids = [item["id"] for item in page["items"]]
    if cursor := page.get("nextCursor"):
        ids += list_ids(member, resource, **query | {"cursor": cursor})
    return ids


def get_ids(*rows):
    return [str(row.id) for row in rows]


@pytest.mark.parametrize("viewer", ["rider", "driver"])
def test_member_lists_only_their_own_rides(request, event, rider, driver, viewer):
    ride = create_ride(event, rider, driver)
    create_ride(event)
    create_ride(event, driver=create_on_duty_driver(event))

    assert list_ids(request.getfixturevalue(viewer), "rides", state="open") == get_ids(ride)


@pytest.mark.parametrize("state", ["open", "finished"])
def test_dispatcher_lists_the_events_rides_by_state(event, coordinator, state):
    rides = {
        "open": create_ride(event),
        "finished": create_ride(event, status=RideStatus.CANCELLED),
    }
    create_ride(create_event())

    assert list_ids(coordinator, "rides", state=state) == get_ids(rides[state])


@pytest.mark.parametrize(
    ("state", "status", "is_descending"),
    [("open", RideStatus.REQUESTED, False), ("finished", RideStatus.CANCELLED, True)],
)
def test_pages_hold_each_ride_once_in_order_of_time(
    event, coordinator, state, status, is_descending
):
    times = [NOW + timedelta(microseconds=offset) for offset in (2, 1, 1, 1, 0)]
    rides = [create_ride(event, status=status, requested_for=time) for time in times]
    rides.sort(key=lambda ride: (ride.requested_for, ride.id), reverse=is_descending)

    assert list_ids(coordinator, "rides", state=state, limit=2) == get_ids(*rides)


@pytest.mark.parametrize(("limit", "has_next_page"), [(1, True), (2, False)])
def test_full_page_has_a_cursor_only_if_rides_remain(event, coordinator, limit, has_next_page):
    create_ride(event)
    create_ride(event)

    page = get_page(coordinator, "rides", state="open", limit=limit)

    assert (len(page["items"]), page["nextCursor"] is not None) == (limit, has_next_page)


def test_date_filter_spans_a_25_hour_day_in_the_event_timezone(event, coordinator):
    times = ["2027-10-30 23:59", "2027-10-31 00:00", "2027-10-31 23:59", "2027-11-01 00:00"]
    rides = [create_ride(event, requested_for=parse_zagreb_time(time)) for time in times]

    assert list_ids(coordinator, "rides", state="open", date="2027-10-31") == get_ids(*rides[1:3])


def test_finished_ride_keeps_its_archived_stop_and_vehicle(event, rider, driver):
    stop, vehicle = create_stop(event, archived=True), create_vehicle(event, archived=True)
    create_ride(
        event, rider, driver, status=RideStatus.ARRIVED, from_stop=stop, vehicle_id=vehicle.id
    )

    [ride] = get_page(rider, "rides", state="finished")["items"]

    assert [ride["fromStop"]["id"], ride["vehicle"]["id"]] == get_ids(stop, vehicle)


@pytest.mark.parametrize(
    ("resource", "create_row"), [("stops", create_stop), ("vehicles", create_vehicle)]
)
def test_list_omits_archived_rows_and_other_events(event, coordinator, resource, create_row):
    row = create_row(event)
    create_row(event, archived=True)
    create_row(create_event())

    assert list_ids(coordinator, resource) == get_ids(row)


def test_available_list_holds_the_events_requests_that_fit_the_free_seats(event):
    driver = create_on_duty_driver(event, create_vehicle(event, seats=4))
    create_ride(event, driver=driver, passengers=2)
    ride = create_ride(event, passengers=2)
    create_ride(event, passengers=3)
    create_ride(create_event())

    assert list_ids(driver, "available-rides") == get_ids(ride)


def test_available_list_omits_the_rider(event, driver):
    create_ride(event)

    assert [ride["rider"] for ride in get_page(driver, "available-rides")["items"]] == [None]


def test_available_list_is_empty_off_duty(event):
    create_ride(event)

    assert list_ids(create_member(event, Role.DRIVER), "available-rides") == []


def test_upcoming_matches_are_those_of_the_riders_groups_or_of_no_group(event):
    groups = [create_group(event, name) for name in ("A", "B", "C")]
    rider = create_member(event, Role.RIDER, groups=groups[:2])
    matches = [create_match(event, title="A – B", groups=groups[:2]), create_match(event)]
    create_match(event, groups=groups[2:])
    create_match(create_event())

    assert list_ids(rider, "upcoming-matches") == get_ids(*matches)


def test_upcoming_matches_are_ordered_from_now(event, rider):
    matches = [create_match(event, starts_at=NOW + timedelta(hours=hours)) for hours in (2, 1, -1)]

    assert list_ids(rider, "upcoming-matches") == get_ids(matches[1], matches[0])


@pytest.mark.parametrize(
    ("viewer", "resource"),
    [
        ("coordinator", "rides?state=open"),
        ("coordinator", "vehicles"),
        ("driver", "available-rides"),
        ("rider", "upcoming-matches"),
    ],
)
def test_query_count_does_not_depend_on_the_row_count(request, event, viewer, resource):
    client = sign_in(request.getfixturevalue(viewer))
    query_counts = set()

    for name in ("A", "B", "C"):
        groups = [create_group(event, name)]
        create_ride(event, create_member(event, Role.RIDER, groups=groups))
        create_ride(event, driver=create_on_duty_driver(event))
        create_match(event)
        query_counts.add(count_queries(client, f"/events/{event.id}/{resource}"))

    assert len(query_counts) == 1
