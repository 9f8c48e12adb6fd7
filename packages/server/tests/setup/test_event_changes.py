import pytest

from dev.factories import create_event, create_match, create_member, create_stop, create_vehicle
from tests.support.clients import sign_in
from tests.support.sockets import connect_member, receive_events
from vozi.database import commit_transaction
from vozi.models.memberships import Role
from vozi.schemas.event_changes import EventResource
from vozi.services.event_changes import DELAY_PER_RECIPIENT_MS, publish_event_change


def publish_changes(event, *resources):
    for resource in resources:
        publish_event_change(event.id, resource)
    commit_transaction()


def receive_resources(socket):
    return [change["resources"] for change in receive_events(socket, "event.changed")]


@pytest.mark.parametrize(
    ("role", "expected_resources"),
    [
        (Role.RIDER, ["event", "matches", "serviceHours", "stops", "vehicles"]),
        (Role.DRIVER, ["event", "serviceHours", "stops", "vehicles"]),
        (
            Role.COORDINATOR,
            ["event", "groups", "participants", "serviceHours", "stops", "vehicles"],
        ),
        (Role.ORGANIZER, sorted(EventResource)),
    ],
)
def test_role_receives_only_the_resources_that_it_can_read(event, role, expected_resources):
    socket = connect_member(create_member(event, role))

    publish_changes(event, *EventResource)

    assert receive_resources(socket) == [expected_resources]


def test_repeated_changes_are_sent_once(event, rider):
    socket = connect_member(rider)

    publish_changes(event, EventResource.STOPS, EventResource.STOPS)

    assert receive_resources(socket) == [["stops"]]


def test_member_of_another_event_receives_nothing(rider):
    socket = connect_member(rider)

    publish_changes(create_event(), EventResource.STOPS)

    assert receive_resources(socket) == []


def test_deactivated_member_receives_nothing(event, rider):
    socket = connect_member(rider)
    rider.active = False

    publish_changes(event, EventResource.STOPS)

    assert receive_resources(socket) == []


def test_refetch_delay_grows_with_the_recipient_count(event, rider):
    create_member(event, Role.RIDER)
    socket = connect_member(rider)

    publish_changes(event, EventResource.STOPS)

    assert receive_events(socket, "event.changed")[0]["maxDelayMs"] == 2 * DELAY_PER_RECIPIENT_MS


@pytest.mark.parametrize(
    ("path", "expected_resource"),
    [
        ("", "event"),
        ("/code", "eventCode"),
        ("/stops/{stop.id}", "stops"),
        ("/vehicles/{vehicle.id}", "vehicles"),
        ("/matches/{match.id}", "matches"),
        ("/service-hours?date=2027-07-14", "serviceHours"),
    ],
)
def test_deletion_publishes_its_resource(event, organizer, path, expected_resource):
    path = path.format(
        stop=create_stop(event), vehicle=create_vehicle(event), match=create_match(event)
    )
    socket = connect_member(organizer)

    sign_in(organizer).delete(f"/events/{event.id}{path}")

    assert receive_resources(socket) == [[expected_resource]]
