import logging
from unittest.mock import patch
from uuid import uuid4

from sqlalchemy.orm import Session

from dev.factories import (
    create_event,
    create_member,
    create_on_duty_driver,
    create_ride,
    create_user,
)
from tests.support.chat import post_message
from tests.support.clients import build_action, post_action, sign_in
from tests.support.notifications import take_pushed_kinds
from tests.support.sockets import connect_member, receive_events
from vozi.models.memberships import Role
from vozi.models.users import Locale


def test_token_is_registered_for_the_signed_in_user(gateways, rider):
    sign_in(rider).put("/me/push-token", json={"token": "device-token"})

    assert gateways.push.user_ids_by_token == {"device-token": rider.user_id}


def test_notification_reaches_a_socket_that_follows_another_event(event, rider, driver):
    socket = connect_member(create_member(create_event(), Role.RIDER, user=rider.user))
    ride = create_ride(event, rider)

    post_action(driver, ride, "claim")

    [payload] = receive_events(socket)
    assert payload["notification"] == {
        "kind": "driver_assigned",
        "eventId": str(event.id),
        "subjectId": str(ride.id),
        "body": "Hotel Park → Arena Zagreb",
        "personName": "Marko Babić",
        "quickReply": None,
    }


def test_replaced_driver_does_not_learn_the_new_drivers_name(event, driver, coordinator):
    ride = create_ride(event, driver=driver)
    socket = connect_member(driver)
    new_driver = create_on_duty_driver(event)

    post_action(coordinator, ride, "reassign", driverMembershipId=new_driver.id, expectedVersion=1)

    [payload] = receive_events(socket, "notification.new")
    assert payload["notification"]["personName"] is None


def test_payload_carries_the_recipients_locale(gateways, event, driver):
    rider = create_member(event, Role.RIDER, user=create_user(locale=Locale.HR))

    post_action(driver, create_ride(event, rider), "claim")

    [(_, payload)] = gateways.push.sent_payloads
    assert payload.locale is Locale.HR


def test_replayed_action_is_pushed_once(event, rider, driver):
    ride, client_id = create_ride(event, rider), str(uuid4())

    for _ in range(2):
        post_action(driver, ride, "claim", clientId=client_id)

    assert take_pushed_kinds(rider) == [["driver_assigned"]]


def test_failed_commit_pushes_nothing(event, rider, driver):
    client, ride = sign_in(driver), create_ride(event, rider)

    with patch.object(Session, "commit", side_effect=RuntimeError):
        client.post(f"/rides/{ride.id}/claim", json=build_action())

    assert take_pushed_kinds(rider) == [[]]


def test_gateway_failure_does_not_fail_the_request(gateways, event, driver):
    with patch.object(gateways.push, "send", side_effect=ConnectionError):
        response = post_action(driver, create_ride(event), "claim")

    assert response.status_code == 200


def test_fake_gateway_logs_no_message_text(event, rider, driver, caplog):
    caplog.set_level(logging.INFO)

    post_message(rider, create_ride(event, rider, driver), "Room 412")

    assert "Pushed message" in caplog.text
    assert "Room 412" not in caplog.text
