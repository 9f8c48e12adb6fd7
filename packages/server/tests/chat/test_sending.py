from datetime import timedelta
from functools import partial

import pytest

from dev.factories import create_member, create_on_duty_driver, create_ride, save_row
from tests.support.chat import build_message, get_messages, post_message
from tests.support.clients import get_error, post_action, run_in_parallel, sign_in
from tests.support.rides import create_ride_in_status
from tests.support.sockets import connect_member, receive_events, send_event
from vozi.models.memberships import Role
from vozi.models.rides import FINISHED_STATUSES
from vozi.services.access import lock_event


def emit_message(socket, ride, **fields):
    return send_event(socket, "message.send", build_message(rideId=str(ride.id), **fields))


def prepare_post(member, ride, message):
    return partial(sign_in(member).post, f"/rides/{ride.id}/messages", json=message)


def test_acknowledgement_carries_the_stored_message(ride, rider, driver):
    acknowledgement = emit_message(connect_member(rider), ride)

    assert get_messages(driver, ride).json["items"] == [acknowledgement["body"]]


def test_message_names_its_sender_and_their_role(ride, driver):
    message = post_message(driver, ride).json

    assert (message["sender"]["name"], message["senderRole"]) == ("Marko Babić", "driver")


def test_quick_reply_keeps_its_key(ride, rider):
    assert post_message(rider, ride, quickReply="at_stop").json["quickReply"] == "at_stop"


def test_message_reaches_only_the_rider_the_driver_and_dispatchers(
    event, ride, rider, driver, coordinator, organizer
):
    readers = [rider, driver, coordinator, organizer]
    others = [create_member(event, Role.RIDER), create_on_duty_driver(event)]
    sockets = [connect_member(member) for member in readers + others]

    post_message(rider, ride)

    assert [len(receive_events(socket, "message.new")) for socket in sockets] == [1, 1, 1, 1, 0, 0]


def test_unassigned_driver_receives_no_further_message(ride, rider, driver, coordinator):
    socket = connect_member(driver)
    post_action(coordinator, ride, "unassign", expectedVersion=ride.version)
    receive_events(socket)

    post_message(rider, ride)

    assert receive_events(socket) == []


def test_deactivated_driver_receives_no_further_message(ride, rider, driver):
    socket = connect_member(driver)
    driver.active = False
    save_row(driver)

    post_message(rider, ride)

    assert receive_events(socket) == []


@pytest.mark.parametrize("call_route", [post_message, get_messages])
def test_other_rider_has_no_access_to_the_chat(event, ride, call_route):
    assert get_error(call_route(create_member(event, Role.RIDER), ride)) == (404, "not_found")


@pytest.mark.parametrize("call_route", [post_message, get_messages])
def test_driver_has_no_access_to_the_chat_of_an_available_ride(event, driver, call_route):
    assert get_error(call_route(driver, create_ride(event))) == (409, "not_ride_driver")


def test_socket_message_repeated_over_http_arrives_once(ride, rider):
    socket = connect_member(rider)
    message = emit_message(socket, ride)["body"]

    response = post_message(rider, ride, clientId=message["clientId"])

    assert response.json == message
    assert len(receive_events(socket, "message.new")) == 1


def test_replay_succeeds_after_the_driver_lost_the_ride(ride, driver, coordinator):
    message = post_message(driver, ride).json
    post_action(coordinator, ride, "unassign", expectedVersion=ride.version)

    assert post_message(driver, ride, clientId=message["clientId"]).json == message


def test_client_id_of_another_ride_returns_409(event, ride, coordinator):
    client_id = post_message(coordinator, ride).json["clientId"]

    response = post_message(coordinator, create_ride(event), clientId=client_id)

    assert get_error(response) == (409, "client_id_reused")


def test_parallel_messages_get_consecutive_sequence_numbers(ride, rider, driver, coordinator):
    senders = [rider, driver, coordinator] * 4

    responses = run_in_parallel([prepare_post(member, ride, build_message()) for member in senders])

    assert sorted(response.json["sequence"] for response in responses) == list(range(1, 13))


def test_parallel_replays_store_one_message(ride, rider):
    message = build_message()

    responses = run_in_parallel([prepare_post(rider, ride, message) for _ in range(6)])

    assert [response.json["sequence"] for response in responses] == [1] * 6


def test_message_does_not_wait_for_the_event_lock(event, ride, rider):
    post = prepare_post(rider, ride, build_message())
    lock_event(event.id)

    assert post().status_code == 201


@pytest.mark.parametrize("status", FINISHED_STATUSES)
@pytest.mark.parametrize(
    ("elapsed_hours", "expected"), [(23.9, (201, None)), (24, (409, "chat_closed"))]
)
def test_chat_closes_24_hours_after_the_ride_ends(
    rider, driver, time_machine, status, elapsed_hours, expected
):
    ride = create_ride_in_status(status, rider, driver)
    time_machine.shift(timedelta(hours=elapsed_hours))

    assert get_error(post_message(rider, ride)) == expected


def test_chat_of_an_open_ride_stays_writable(ride, rider, time_machine):
    time_machine.shift(timedelta(days=2))

    assert post_message(rider, ride).status_code == 201


@pytest.mark.parametrize(
    "fields", [{"body": " \n"}, {"body": "x" * 1001}, {"body": "a\x00"}, {"quickReply": "unknown"}]
)
def test_invalid_message_returns_422(ride, rider, fields):
    assert get_error(post_message(rider, ride, **fields)) == (422, "invalid_input")


def test_rate_limit_counts_both_transports_for_each_user(ride, rider, driver):
    socket = connect_member(rider)
    for _ in range(20):
        emit_message(socket, ride)

    assert emit_message(socket, ride)["status"] == 429
    assert post_message(rider, ride).status_code == 429
    assert post_message(driver, ride).status_code == 201


def test_message_does_not_reach_a_former_driver_who_is_now_a_rider(event, rider, driver):
    ride = create_ride(event, rider, driver, status="arrived")
    driver.role = Role.RIDER
    socket = connect_member(save_row(driver))

    post_message(rider, ride)

    assert receive_events(socket) == []
