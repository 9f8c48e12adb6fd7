from datetime import timedelta

import pytest

from dev.factories import create_member, create_on_duty_driver, create_ride
from tests.support.clients import get_error, post_action, reload_row, sign_in
from tests.support.rides import create_ride_in_status
from tests.support.times import NOW, format_timestamp
from vozi.models.memberships import Role
from vozi.models.rides import RideStatus

ACTORS = {
    "claim": "other_driver",
    "assign": "coordinator",
    "reassign": "coordinator",
    "unassign": "coordinator",
    "pick-up": "driver",
    "no-show": "driver",
    "arrive": "driver",
    "cancel": "rider",
}
PERMITTED_TRANSITIONS = {
    ("claim", RideStatus.REQUESTED): RideStatus.ASSIGNED,
    ("assign", RideStatus.REQUESTED): RideStatus.ASSIGNED,
    ("reassign", RideStatus.ASSIGNED): RideStatus.ASSIGNED,
    ("reassign", RideStatus.PICKED_UP): RideStatus.PICKED_UP,
    ("unassign", RideStatus.ASSIGNED): RideStatus.REQUESTED,
    ("pick-up", RideStatus.ASSIGNED): RideStatus.PICKED_UP,
    ("no-show", RideStatus.ASSIGNED): RideStatus.NO_SHOW,
    ("arrive", RideStatus.PICKED_UP): RideStatus.ARRIVED,
    ("cancel", RideStatus.REQUESTED): RideStatus.CANCELLED,
    ("cancel", RideStatus.ASSIGNED): RideStatus.CANCELLED,
}
REFUSED_TRANSITIONS = [
    (action, status)
    for action in ACTORS
    for status in RideStatus
    if (action, status) not in PERMITTED_TRANSITIONS
]


@pytest.fixture
def other_driver(event):
    return create_on_duty_driver(event)


@pytest.fixture
def post_transition(request, other_driver):
    def post_as_actor(ride, action):
        actor = request.getfixturevalue(ACTORS[action])
        fields = {"driverMembershipId": other_driver.id, "expectedVersion": ride.version}
        return post_action(actor, ride, action, **fields)

    return post_as_actor


@pytest.mark.parametrize(("action", "status"), list(PERMITTED_TRANSITIONS))
def test_permitted_action_sets_the_status_and_increments_the_version(
    post_transition, rider, driver, action, status
):
    ride = post_transition(create_ride_in_status(status, rider, driver), action).json

    assert (ride["status"], ride["version"]) == (PERMITTED_TRANSITIONS[action, status], 2)


@pytest.mark.parametrize(("action", "status"), REFUSED_TRANSITIONS)
def test_other_action_returns_409_and_changes_nothing(
    post_transition, rider, driver, action, status
):
    ride = create_ride_in_status(status, rider, driver)

    response = post_transition(ride, action)

    assert response.status_code == 409
    assert (reload_row(ride).status, ride.version) == (status, 1)


def test_rider_sees_the_pickup_and_arrival_times(event, rider, driver, time_machine):
    ride = create_ride(event, rider, driver)

    for action in ("pick-up", "arrive"):
        time_machine.shift(timedelta(minutes=10))
        post_action(driver, ride, action)

    body = sign_in(rider).get(f"/rides/{ride.id}").json
    assert body["pickedUpAt"] == format_timestamp(NOW + timedelta(minutes=10))
    assert body["arrivedAt"] == format_timestamp(NOW + timedelta(minutes=20))


def test_status_action_needs_no_duty_session(event):
    driver = create_member(event, Role.DRIVER)

    assert post_action(driver, create_ride(event, driver=driver), "pick-up").status_code == 200


def test_status_action_is_refused_for_another_driver(event, driver, other_driver):
    response = post_action(other_driver, create_ride(event, driver=driver), "pick-up")

    assert get_error(response) == (409, "not_ride_driver")


@pytest.mark.parametrize("actor_name", ["rider", "coordinator", "organizer"])
def test_cancellation_records_its_actor(request, event, rider, actor_name):
    actor = request.getfixturevalue(actor_name)

    ride = post_action(actor, create_ride(event, rider), "cancel").json

    assert ride["cancelledBy"] == str(actor.id)


def test_rider_cannot_cancel_the_ride_of_another_rider(event, rider):
    assert get_error(post_action(rider, create_ride(event), "cancel")) == (404, "not_found")
