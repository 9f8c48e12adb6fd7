from datetime import timedelta

import pytest

from dev.factories import create_event, create_member, create_ride
from tests.support.chat import get_messages, post_message
from tests.support.clients import post_action, sign_in
from tests.support.queries import count_queries
from vozi.models.memberships import Role


def post_messages(member, ride, message_count):
    for _ in range(message_count):
        post_message(member, ride)


def get_unread(member):
    response = sign_in(member).get(f"/events/{member.event_id}/unread-messages")
    return response.json["sequencesByRideId"]


def move_marker(member, ride, sequence):
    return sign_in(member).put(f"/rides/{ride.id}/read-marker", json={"sequence": sequence})


@pytest.mark.parametrize(
    ("query", "expected_page"),
    [
        ({}, ([4, 5], True)),
        ({"before": 4}, ([2, 3], True)),
        ({"before": 3}, ([1, 2], False)),
        ({"after": 0}, ([1, 2], True)),
        ({"after": 3}, ([4, 5], False)),
        ({"after": 5}, ([], False)),
    ],
)
def test_page_holds_the_adjacent_messages_in_order(ride, rider, query, expected_page):
    post_messages(rider, ride, 5)

    page = get_messages(rider, ride, limit=2, **query).json

    assert ([item["sequence"] for item in page["items"]], page["hasMore"]) == expected_page


def test_unread_messages_exclude_the_members_own(ride, rider, driver):
    for sender in (driver, rider, driver):
        post_message(sender, ride)

    assert get_unread(rider) == {str(ride.id): [1, 3]}


def test_read_marker_applies_to_its_member_only(ride, rider, driver, coordinator):
    post_messages(driver, ride, 2)

    move_marker(rider, ride, 1)

    assert get_unread(rider) == {str(ride.id): [2]}
    assert get_unread(coordinator) == {str(ride.id): [1, 2]}


def test_read_marker_never_moves_back(ride, rider, driver):
    post_messages(driver, ride, 2)
    move_marker(rider, ride, 2)

    move_marker(rider, ride, 1)

    assert get_unread(rider) == {}


def test_read_marker_does_not_cover_future_messages(ride, rider, driver):
    move_marker(rider, ride, 99)

    post_message(driver, ride)

    assert get_unread(rider) == {str(ride.id): [1]}


def test_read_marker_of_another_riders_ride_returns_404(event, ride):
    assert move_marker(create_member(event, Role.RIDER), ride, 1).status_code == 404


def test_unread_messages_omit_rides_that_the_member_cannot_read(event, ride, rider):
    post_message(rider, ride)
    members = [
        create_member(event, Role.RIDER),
        create_member(event, Role.DRIVER),
        create_member(create_event(), Role.COORDINATOR),
    ]

    assert [get_unread(member) for member in members] == [{}, {}, {}]


@pytest.mark.parametrize(("elapsed_hours", "expected_ride_count"), [(23, 1), (24, 0)])
def test_finished_ride_counts_as_unread_until_its_chat_closes(
    ride, rider, driver, time_machine, elapsed_hours, expected_ride_count
):
    post_message(rider, ride)
    post_action(rider, ride, "cancel")

    time_machine.shift(timedelta(hours=elapsed_hours))

    assert len(get_unread(driver)) == expected_ride_count


def test_unread_query_count_does_not_depend_on_the_ride_count(event, coordinator, organizer):
    path = f"/events/{event.id}/unread-messages"
    initial_query_count = count_queries(sign_in(coordinator), path)
    for _ in range(3):
        post_message(organizer, create_ride(event))

    assert count_queries(sign_in(coordinator), path) == initial_query_count
