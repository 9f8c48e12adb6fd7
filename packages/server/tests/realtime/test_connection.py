from datetime import timedelta

import pytest

from dev.factories import create_event, create_member, create_ride
from tests.support.chat import build_message
from tests.support.clients import post_action, sign_in
from tests.support.generation import DOCUMENT
from tests.support.pings import build_ping
from tests.support.sockets import (
    connect_member,
    deliver_events,
    open_socket,
    receive_events,
    send_event,
)
from vozi.models.memberships import Role
from vozi.models.rides import RideStatus

CLIENT_EVENT_NAMES = list(DOCUMENT["components"]["schemas"]["ClientEventPayloads"]["properties"])


def fetch_socket_token(client):
    return client.post("/auth/socket-token").json["token"]


def connect_client(client):
    return open_socket(fetch_socket_token(client))


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(59, True), (61, False)])
def test_socket_token_is_valid_for_one_minute(rider, time_machine, elapsed_seconds, expected):
    token = fetch_socket_token(sign_in(rider))
    time_machine.shift(elapsed_seconds)

    assert open_socket(token).is_connected() is expected


def test_handshake_without_a_token_is_refused():
    assert not open_socket("").is_connected()


def test_session_token_is_no_socket_token(rider):
    token = sign_in(rider).environ_base["HTTP_AUTHORIZATION"].removeprefix("Bearer ")

    assert not open_socket(token).is_connected()


def test_socket_token_of_a_revoked_session_is_refused(rider):
    client = sign_in(rider)
    token = fetch_socket_token(client)
    client.delete("/auth/session")

    assert not open_socket(token).is_connected()


def test_sign_out_disconnects_only_the_sessions_socket(rider):
    client = sign_in(rider)
    sockets = [connect_client(client), connect_client(sign_in(rider))]

    client.delete("/auth/session")
    deliver_events()

    assert [socket.is_connected() for socket in sockets] == [False, True]


def test_new_socket_replaces_the_sessions_previous_one(rider):
    client = sign_in(rider)

    sockets = [connect_client(client), connect_client(client)]
    deliver_events()

    assert [socket.is_connected() for socket in sockets] == [False, True]


@pytest.mark.parametrize("event_name", CLIENT_EVENT_NAMES)
@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(1, 200), (31, 401)])
def test_each_event_is_authenticated_by_the_sockets_session(
    event, rider, time_machine, event_name, elapsed_days, expected_status
):
    socket, ride = connect_member(rider), create_ride(event, rider)
    time_machine.shift(timedelta(days=elapsed_days))
    payload = build_ping(rider) | build_message(rideId=str(ride.id))

    assert send_event(socket, event_name, payload)["status"] == expected_status


def test_event_subscription_lists_the_versions_of_own_open_rides(event, rider):
    ride = create_ride(event, rider, version=3)
    create_ride(event, rider, status=RideStatus.CANCELLED)
    create_ride(event)

    acknowledgement = send_event(
        connect_member(rider), "event.subscribe", {"eventId": str(event.id)}
    )

    assert acknowledgement["body"] == {"versionsByRideId": {str(ride.id): 3}}


def test_subscription_to_another_event_is_refused(rider):
    payload = {"eventId": str(create_event().id)}

    acknowledgement = send_event(connect_member(rider), "event.subscribe", payload)

    assert (acknowledgement["status"], acknowledgement["body"]["code"]) == (403, "no_access")


@pytest.mark.parametrize(
    ("role", "active", "expected_status"),
    [
        (Role.COORDINATOR, True, 200),
        (Role.DRIVER, True, 200),
        (Role.RIDER, True, 404),
        (Role.COORDINATOR, False, 403),
    ],
)
def test_ride_subscription_is_acknowledged_like_the_http_request(
    event, role, active, expected_status
):
    client, ride = sign_in(create_member(event, role, active=active)), create_ride(event)

    acknowledgement = send_event(connect_client(client), "ride.subscribe", {"rideId": str(ride.id)})

    expected_body = client.get(f"/rides/{ride.id}").json
    assert acknowledgement == {"status": expected_status, "body": expected_body}


def test_ride_subscription_delivers_later_changes(event, rider, driver):
    socket, ride = connect_client(sign_in(rider)), create_ride(event, rider)
    send_event(socket, "ride.subscribe", {"rideId": str(ride.id)})

    post_action(driver, ride, "claim")

    assert [update["action"] for update in receive_events(socket, "ride.updated")] == ["claim"]


def test_event_subscription_replaces_the_previous_one(event, coordinator, driver):
    other_membership = create_member(create_event(), Role.RIDER, user=coordinator.user)
    socket = connect_member(coordinator)
    send_event(socket, "event.subscribe", {"eventId": str(other_membership.event_id)})

    post_action(driver, create_ride(event), "claim")

    assert receive_events(socket) == []


@pytest.mark.parametrize(
    ("payload", "expected_field"), [(None, "body"), ([], "body"), ({"rideId": "x"}, "rideId")]
)
def test_malformed_payload_is_acknowledged_with_its_field(rider, payload, expected_field):
    acknowledgement = send_event(connect_member(rider), "ride.subscribe", payload)

    [violation] = acknowledgement["body"]["details"]["violations"]
    assert (acknowledgement["status"], violation["field"]) == (422, expected_field)
