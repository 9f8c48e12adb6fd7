"""The board reads each of its lists page by page."""

import pytest

from dev.factories import create_member, create_on_duty_driver, create_ride, create_vehicle
from tests.support.chat import post_message
from tests.support.clients import get_error, post_action, sign_in
from tests.support.pings import post_ping
from vozi.models.memberships import Role
from vozi.models.rides import RideStatus


def get_page(dispatcher, resource, cursor=None):
    path = f"/events/{dispatcher.event_id}/{resource}"
    return sign_in(dispatcher).get(path, query_string={"limit": 2, "cursor": cursor})


def list_pages(dispatcher, resource):
    pages = [get_page(dispatcher, resource).json]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(get_page(dispatcher, resource, cursor).json)
    return pages


def list_page_values(dispatcher, resource, field):
    return [[item[field] for item in page["items"]] for page in list_pages(dispatcher, resource)]


def test_vehicles_continue_by_label_and_plate(event, coordinator):
    for label, plate in [("Van", "1"), ('Bus "Đ"', "4"), ('Bus "Đ"', "3"), ('Bus "Đ"', "2")]:
        create_vehicle(event, label=label, plate=plate)

    assert list_page_values(coordinator, "vehicles", "plate") == [["2", "3"], ["4", "1"]]


def test_drivers_continue_by_name(event, coordinator):
    for name in ("Marko", "Ana", "Marko", None, "Ana"):
        create_member(event, Role.DRIVER, name)

    names = list_page_values(coordinator, "drivers", "name")

    assert names == [[None, "Ana"], ["Ana", "Marko"], ["Marko"]]


def test_positions_list_each_driver_once(event, coordinator):
    drivers = [create_on_duty_driver(event) for _ in range(3)]
    for driver in drivers:
        post_ping(driver)

    first_ids, second_ids = list_page_values(coordinator, "vehicle-positions", "driverMembershipId")

    assert sorted(first_ids + second_ids) == sorted(str(driver.id) for driver in drivers)


@pytest.fixture
def rides_with_messages(event, organizer, time_machine):
    rides = []
    for status in (RideStatus.REQUESTED, RideStatus.CANCELLED) * 2:
        rides.append(create_ride(event, status=status))
        post_message(organizer, rides[-1])
        time_machine.shift(1)
    return rides


def test_unread_messages_continue_over_open_and_finished_rides(coordinator, rides_with_messages):
    expected_ids = [str(ride.id) for ride in rides_with_messages]

    pages = list_pages(coordinator, "unread-messages")

    assert [list(page["sequencesByRideId"]) for page in pages] == [
        expected_ids[:2],
        expected_ids[2:],
    ]


def test_unread_messages_keep_a_ride_that_ends_between_two_pages(coordinator, rides_with_messages):
    cursor, ride = (
        get_page(coordinator, "unread-messages").json["nextCursor"],
        rides_with_messages[2],
    )

    post_action(coordinator, ride, "cancel")

    assert (
        str(ride.id) in get_page(coordinator, "unread-messages", cursor).json["sequencesByRideId"]
    )


@pytest.mark.parametrize("cursor", ["Van", '["Van"]', '["Van", "\\u0000"]', '["\\ud800", "1"]'])
def test_invalid_vehicle_cursor_returns_422(coordinator, cursor):
    assert get_error(get_page(coordinator, "vehicles", cursor)) == (422, "invalid_input")
