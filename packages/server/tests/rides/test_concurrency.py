"""Each request runs in its own thread, on its own database connection."""

from collections import Counter
from functools import partial

import pytest
from sqlalchemy import update

from dev.factories import create_member, create_on_duty_driver, create_ride, create_vehicle
from tests.support.clients import build_action, get_error, run_in_parallel, sign_in
from tests.support.locks import commit_during_request
from tests.support.rides import build_ride_request
from vozi.database import db
from vozi.models.memberships import Membership, Role
from vozi.models.rides import Ride
from vozi.services.access import lock_event


def prepare_post(member, path, body):
    return partial(sign_in(member).post, path, json=body)


def prepare_action(member, ride, action, **fields):
    return prepare_post(member, f"/rides/{ride.id}/{action}", build_action(**fields))


def count_results(calls):
    return Counter(map(get_error, run_in_parallel(calls)))


def test_twenty_claims_of_one_ride_have_one_winner(event):
    ride = create_ride(event)
    calls = [prepare_action(create_on_duty_driver(event), ride, "claim") for _ in range(20)]

    assert count_results(calls) == {(200, None): 1, (409, "ride_already_taken"): 19}


def test_parallel_claims_and_assignments_never_exceed_capacity(event, driver, coordinator):
    calls = [
        prepare_action(
            actor, create_ride(event, passengers=3), action, driverMembershipId=driver.id
        )
        for actor, action in [(driver, "claim"), (coordinator, "assign")] * 5
    ]

    assert count_results(calls) == {(200, None): 2, (409, "capacity_exceeded"): 8}


def test_two_coordinators_assign_one_ride_once(event, driver):
    ride = create_ride(event)
    coordinators = [create_member(event, Role.COORDINATOR) for _ in range(2)]
    calls = [
        prepare_action(coordinator, ride, "assign", driverMembershipId=driver.id)
        for coordinator in coordinators
    ]

    assert count_results(calls) == {(200, None): 1, (409, "ride_already_taken"): 1}


def test_parallel_requests_of_one_rider_create_one_open_ride(event, rider):
    path = f"/events/{event.id}/rides"
    calls = [prepare_post(rider, path, build_ride_request(event)) for _ in range(8)]

    assert count_results(calls) == {(201, None): 1, (409, "open_ride_exists"): 7}


def test_parallel_replays_of_one_request_all_succeed_with_one_ride(event, rider):
    body = build_ride_request(event)
    calls = [prepare_post(rider, f"/events/{event.id}/rides", body) for _ in range(4)]

    assert count_results(calls) == {(201, None): 4}
    assert db.session.query(Ride).count() == 1


def test_parallel_cancellation_and_pickup_have_one_winner(event, rider, driver):
    ride = create_ride(event, rider, driver)
    calls = [prepare_action(rider, ride, "cancel"), prepare_action(driver, ride, "pick-up")]

    assert count_results(calls) == {(200, None): 1, (409, "invalid_ride_status"): 1}


def test_parallel_duty_starts_give_the_vehicle_one_driver(event):
    path, body = f"/events/{event.id}/duty/start", {"vehicleId": create_vehicle(event).id}
    calls = [prepare_post(create_member(event, Role.DRIVER), path, body) for _ in range(4)]

    assert count_results(calls) == {(200, None): 1, (409, "handover_required"): 3}


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [({"active": False}, "no_access"), ({"role": Role.RIDER}, "role_forbidden")],
)
def test_action_is_refused_if_its_actor_loses_access_while_it_waits_for_the_lock(
    event, coordinator, values, expected_code
):
    cancel_ride = prepare_action(coordinator, create_ride(event), "cancel")
    lock_event(event.id)
    db.session.execute(update(Membership).filter_by(id=coordinator.id).values(values))

    assert get_error(commit_during_request(cancel_ride)) == (403, expected_code)
