from datetime import timedelta
from uuid import uuid4

import pytest

from dev.factories import create_event, create_group, create_member, save_row
from tests.support.announcements import post_announcement
from tests.support.clients import get_error, sign_in
from tests.support.notifications import take_pushed_kinds
from tests.support.sockets import connect_member, deliver_events, receive_events
from vozi.database import db
from vozi.models.memberships import Role


@pytest.fixture
def group(event, rider):
    """The rider's group."""
    rider.groups = [create_group(event, "Croatia")]
    return save_row(rider).groups[0]


@pytest.fixture(params=["everyone", "role", "group"])
def audience(request, group):
    """The audience fields, and how many announcements the rider and the driver then get."""
    return {
        "everyone": ({}, [1, 1]),
        "role": ({"role": "driver"}, [0, 1]),
        "group": ({"groupId": group.id}, [1, 0]),
    }[request.param]


def list_announcements(member):
    return sign_in(member).get(f"/events/{member.event_id}/announcements").json["items"]


def withdraw_announcement(member, announcement_id):
    return sign_in(member).delete(f"/events/{member.event_id}/announcements/{announcement_id}")


def test_announcement_is_listed_for_its_audience(audience, rider, driver, coordinator):
    fields, expected_counts = audience

    post_announcement(coordinator, **fields)

    assert [len(list_announcements(member)) for member in (rider, driver)] == expected_counts


@pytest.mark.parametrize("event_name", ["announcement.new", "notification.new"])
def test_announcement_arrives_live_for_its_audience(
    audience, rider, driver, coordinator, event_name
):
    fields, expected_counts = audience
    sockets = [connect_member(rider), connect_member(driver)]

    post_announcement(coordinator, **fields)

    assert [len(receive_events(socket, event_name)) for socket in sockets] == expected_counts


def test_announcement_is_pushed_to_its_audience(audience, rider, driver, coordinator):
    fields, expected_counts = audience

    post_announcement(coordinator, **fields)

    assert list(map(len, take_pushed_kinds(rider, driver))) == expected_counts


def test_author_and_deactivated_members_are_not_notified(event, coordinator):
    deactivated_rider = create_member(event, Role.RIDER, active=False)

    post_announcement(coordinator)

    assert take_pushed_kinds(coordinator, deactivated_rider) == [[], []]


def test_dispatcher_outside_the_audience_reads_it_unnotified(group, coordinator, organizer):
    socket = connect_member(organizer)

    announcement = post_announcement(coordinator, groupId=group.id).json

    assert receive_events(socket) == [{"announcement": announcement}]
    assert [item["groupName"] for item in list_announcements(organizer)] == ["Croatia"]


def test_announcement_stays_in_its_event(coordinator):
    other_member = create_member(create_event(), Role.ORGANIZER)
    socket = connect_member(other_member)

    announcement_id = post_announcement(coordinator).json["id"]

    assert receive_events(socket) == list_announcements(other_member) == []
    assert withdraw_announcement(other_member, announcement_id).status_code == 404


def test_list_holds_the_unexpired_announcements_newest_first(rider, coordinator, time_machine):
    for body, hours in [("first", 4), ("expired", 1), ("last", 4)]:
        post_announcement(coordinator, body=body, durationHours=hours)
        time_machine.shift(timedelta(minutes=30))

    assert [item["body"] for item in list_announcements(rider)] == ["last", "first"]


def test_withdrawal_removes_the_announcement_live(event, rider, coordinator, organizer):
    announcement_id = post_announcement(coordinator).json["id"]
    deliver_events()
    socket = connect_member(rider)

    withdraw_announcement(organizer, announcement_id)

    assert receive_events(socket) == [{"eventId": str(event.id), "id": announcement_id}]
    assert list_announcements(rider) == []


def test_repeated_client_id_sends_nothing_again(rider, coordinator):
    client_id = str(uuid4())
    announcement = post_announcement(coordinator, clientId=client_id).json

    assert post_announcement(coordinator, clientId=client_id).json == announcement
    assert take_pushed_kinds(rider) == [["announcement"]]


def test_deleting_the_group_does_not_widen_the_audience(group, driver, coordinator):
    post_announcement(coordinator, groupId=group.id)

    db.session.delete(group)
    db.session.commit()

    assert list_announcements(driver) == []


def test_group_of_another_event_returns_404(coordinator):
    response = post_announcement(coordinator, groupId=create_group(create_event()).id)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    "fields",
    [
        {"body": " "},
        {"body": "x" * 501},
        {"durationHours": 0},
        {"durationHours": 169},
        {"role": "rider", "groupId": str(uuid4())},
    ],
)
def test_invalid_announcement_returns_422(coordinator, fields):
    assert get_error(post_announcement(coordinator, **fields)) == (422, "invalid_input")


def test_deleting_the_group_withdraws_its_announcement_live(group, rider, coordinator, organizer):
    announcement = post_announcement(coordinator, groupId=group.id).json
    deliver_events()
    socket = connect_member(rider)

    sign_in(organizer).delete(f"/events/{group.event_id}/groups/{group.id}")

    [withdrawal] = receive_events(socket, "announcement.withdrawn")
    assert withdrawal["id"] == announcement["id"]
