from functools import partial

from sqlalchemy import select

from dev.factories import create_ride
from tests.support.clients import build_action, get_error, post_action, sign_in
from tests.support.locks import commit_during_request
from tests.support.pings import build_ping, list_stored_pings, post_ping
from tests.support.sockets import connect_member, receive_events
from vozi.database import db
from vozi.models.rides import RideStatus
from vozi.models.users import UserSession
from vozi.schemas.positions import LocationSharingInput, PingInput
from vozi.services.location.pings import record_ping
from vozi.services.location.sharing import set_location_sharing


def set_sharing(rider, ride, is_on, **fields):
    return post_action(rider, ride, "location-sharing", shareLocation=is_on, **fields)


def post_during_transaction(client, path, body):
    assert commit_during_request(partial(client.post, path, json=body)).status_code == 200


def test_turning_sharing_on_updates_the_ride_for_the_driver(event, rider, driver):
    socket = connect_member(driver)

    set_sharing(rider, create_ride(event, rider, driver), True)

    [update] = receive_events(socket, "ride.updated")
    assert (update["action"], update["ride"]["shareLocation"]) == ("start_sharing", True)


def test_turning_sharing_off_deletes_only_the_riders_pings(event, rider, driver):
    ride = create_ride(event, rider, driver, share_location=True)
    post_ping(rider)
    post_ping(driver)

    set_sharing(rider, ride, False)

    assert [ping.membership_id for ping in list_stored_pings()] == [driver.id]


def test_turning_sharing_off_deletes_an_uncommitted_ping(event, rider):
    ride, client = create_ride(event, rider, share_location=True), sign_in(rider)
    record_ping(db.session.scalar(select(UserSession.id)), PingInput(**build_ping(rider)))

    post_during_transaction(
        client, f"/rides/{ride.id}/location-sharing", build_action(shareLocation=False)
    )

    assert list_stored_pings() == []


def test_ping_that_arrives_while_sharing_is_turned_off_is_not_stored(event, rider):
    ride, client = create_ride(event, rider, share_location=True), sign_in(rider)
    set_location_sharing(rider, ride.id, LocationSharingInput(**build_action(shareLocation=False)))

    post_during_transaction(client, "/pings", build_ping(rider))

    assert list_stored_pings() == []


def test_replayed_request_does_not_turn_sharing_on_again(event, rider):
    ride, action = create_ride(event, rider), build_action()
    set_sharing(rider, ride, True, **action)
    set_sharing(rider, ride, False)

    assert set_sharing(rider, ride, True, **action).json["shareLocation"] is False


def test_unchanged_choice_keeps_the_ride_version(event, rider):
    assert set_sharing(rider, create_ride(event, rider), False).json["version"] == 1


def test_sharing_for_a_finished_ride_returns_409(event, rider):
    ride = create_ride(event, rider, status=RideStatus.CANCELLED)

    assert get_error(set_sharing(rider, ride, True)) == (409, "invalid_ride_status")


def test_sharing_for_another_riders_ride_returns_404(event, rider):
    assert get_error(set_sharing(rider, create_ride(event), True)) == (404, "not_found")
