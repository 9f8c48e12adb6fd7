from datetime import timedelta

import pytest

from dev.factories import create_event, create_member, create_ride
from tests.support.clients import get_error, sign_in
from tests.support.duty import end_duty
from tests.support.pings import build_ping, get_vehicle_positions, list_stored_pings, post_ping
from tests.support.sockets import connect_member, receive_events, send_event
from tests.support.times import NOW, format_timestamp
from vozi.database import db
from vozi.jobs.pings import JOB_INTERVAL, delete_expired_pings
from vozi.models.memberships import Role
from vozi.models.pings import PingCounter
from vozi.models.rides import FINISHED_STATUSES
from vozi.services.location.pings import MAX_PINGS_PER_MINUTE


def test_ping_of_a_driver_on_duty_is_stored(driver):
    response = post_ping(driver, lat=45.1, lng=15.2, accuracyM=12)

    assert response.json == {"isTracked": True, "serverTime": format_timestamp(NOW)}
    [ping] = list_stored_pings()
    assert (ping.membership_id, ping.lat, ping.lng, ping.accuracy_m) == (driver.id, 45.1, 15.2, 12)


def test_socket_ping_is_stored(driver):
    acknowledgement = send_event(connect_member(driver), "ping", build_ping(driver))

    assert acknowledgement["body"]["isTracked"] is True
    assert len(list_stored_pings()) == 1


def test_ping_after_duty_is_not_stored_and_ends_tracking(driver):
    end_duty(driver)

    assert post_ping(driver).json["isTracked"] is False
    assert list_stored_pings() == []


def test_ping_of_a_sharing_rider_is_stored_with_the_ride(event, rider):
    ride = create_ride(event, rider, share_location=True)

    assert post_ping(rider).json["isTracked"] is True
    assert [ping.ride_id for ping in list_stored_pings()] == [ride.id]


def test_ping_of_a_rider_with_sharing_off_is_not_stored(event, rider):
    create_ride(event, rider)
    create_ride(event, share_location=True)

    assert post_ping(rider).json["isTracked"] is False
    assert list_stored_pings() == []


@pytest.mark.parametrize("status", FINISHED_STATUSES)
def test_rider_ping_after_the_ride_is_not_stored(event, rider, driver, status):
    create_ride(event, rider, driver, share_location=True, status=status)

    assert post_ping(rider).json["isTracked"] is False
    assert list_stored_pings() == []


def test_ping_for_another_event_returns_403(driver):
    assert get_error(post_ping(driver, eventId=create_event().id)) == (403, "no_access")


def test_ping_of_a_deactivated_member_returns_403(event):
    rider = create_member(event, Role.RIDER, active=False)
    create_ride(event, rider, share_location=True)

    assert get_error(post_ping(rider)) == (403, "no_access")


@pytest.mark.parametrize(
    "fields",
    [{"lat": 90.1}, {"lng": -180.1}, {"lat": float("nan")}, {"accuracyM": -1}, {"at": "today"}],
    ids=str,
)
def test_invalid_ping_returns_422(driver, fields):
    assert get_error(post_ping(driver, **fields)) == (422, "invalid_input")


@pytest.mark.parametrize("age_seconds", [10, 0, -60], ids=["older", "repeated", "future-dated"])
def test_ping_out_of_sequence_moves_no_marker(driver, coordinator, time_machine, age_seconds):
    time_machine.shift(60)
    socket = connect_member(coordinator)
    post_ping(driver, lat=45)
    receive_events(socket)

    response = post_ping(driver, lat=46, age_seconds=age_seconds)

    assert response.json["isTracked"] is True
    assert receive_events(socket) == []
    assert [position["lat"] for position in get_vehicle_positions(coordinator)] == [45]


def test_ping_older_than_two_minutes_is_not_stored(driver):
    post_ping(driver, age_seconds=121)

    assert list_stored_pings() == []


def test_ping_within_the_clock_tolerance_gets_the_server_time(driver):
    post_ping(driver, age_seconds=-3)

    assert [ping.at for ping in list_stored_pings()] == [NOW]


def test_ping_of_an_expired_session_is_not_stored(driver, time_machine):
    client = sign_in(driver)
    time_machine.shift(timedelta(days=31))

    response = client.post("/pings", json=build_ping(driver))

    assert get_error(response) == (401, "unauthenticated")
    assert list_stored_pings() == []


def test_ping_restarts_the_sessions_idle_timeout(driver, time_machine):
    client = sign_in(driver)
    time_machine.shift(timedelta(days=30))
    client.post("/pings", json=build_ping(driver))
    time_machine.shift(timedelta(days=30))

    assert client.get("/me").status_code == 200


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(59, (429, 1)), (60, (200, 2))])
def test_rate_limit_blocks_storage_for_one_minute(driver, time_machine, elapsed_seconds, expected):
    client = sign_in(driver)
    for _ in range(MAX_PINGS_PER_MINUTE):
        client.post("/pings", json=build_ping(driver))
    time_machine.shift(elapsed_seconds)

    response = post_ping(driver)

    assert (response.status_code, len(list_stored_pings())) == expected


def test_rate_limit_counts_both_transports_for_each_member(driver, rider):
    client, socket = sign_in(driver), connect_member(driver)
    statuses = set()
    for _ in range(MAX_PINGS_PER_MINUTE // 2):
        statuses.add(client.post("/pings", json=build_ping(driver)).status_code)
        statuses.add(send_event(socket, "ping", build_ping(driver))["status"])

    assert statuses == {200}
    assert get_error(post_ping(driver)) == (429, "rate_limited")
    assert send_event(socket, "ping", build_ping(driver))["status"] == 429
    assert post_ping(rider).status_code == 200


def test_retention_job_deletes_pings_that_expire_before_its_next_run(driver, time_machine):
    post_ping(driver, lat=45)
    time_machine.shift(JOB_INTERVAL)
    post_ping(driver, lat=46)
    time_machine.move_to(NOW + timedelta(hours=24) - JOB_INTERVAL / 2)

    delete_expired_pings()

    assert [ping.lat for ping in list_stored_pings()] == [46]


def test_retention_job_deletes_the_counter_of_expired_pings(driver, time_machine):
    post_ping(driver)
    time_machine.shift(timedelta(hours=24))

    delete_expired_pings()

    assert db.session.get(PingCounter, driver.id) is None


def test_expired_ping_is_not_readable_before_the_job_runs(driver, coordinator, time_machine):
    post_ping(driver)

    time_machine.shift(timedelta(hours=24))

    assert get_vehicle_positions(coordinator) == []
