import pytest

from dev.factories import create_event, create_member, create_ride, create_vehicle
from tests.support.clients import reload_row
from tests.support.rides import create_ride_in_status
from tests.support.sockets import connect_member, receive_events
from vozi.database import commit_transaction, db
from vozi.errors.access import LastOrganizerError, NoAccessError, RoleForbiddenError, RoleInUseError
from vozi.models.memberships import Membership, Role
from vozi.models.rides import RideStatus
from vozi.services.access import lock_actor_event
from vozi.services.fleet.vehicle_state import find_driver_duty_session
from vozi.services.participants.memberships import change_role, deactivate_membership


def commit_deactivation(organizer, member):
    deactivate_membership(organizer, member)
    commit_transaction()


def test_role_change_reaches_the_members_socket(rider):
    socket = connect_member(rider)

    change_role(rider, Role.DRIVER)
    commit_transaction()

    [update] = receive_events(socket, "account.updated")
    assert update["account"]["memberships"][0]["role"] == "driver"


def test_role_change_removes_the_default_driver(event):
    driver = create_member(event, Role.DRIVER)
    vehicle = create_vehicle(event, driver_membership_id=driver.id)

    change_role(driver, Role.RIDER)

    assert reload_row(vehicle).driver_membership_id is None


@pytest.mark.parametrize("role", [Role.RIDER, Role.DRIVER])
def test_role_change_is_refused_during_an_open_ride(event, role):
    member = create_member(event, role)
    create_ride(event, **{role: member})

    with pytest.raises(RoleInUseError):
        change_role(member, Role.COORDINATOR)


def test_role_change_is_refused_on_duty(driver):
    with pytest.raises(RoleInUseError):
        change_role(driver, Role.RIDER)


def test_one_of_two_organizers_can_be_demoted(event, organizer):
    create_member(event, Role.ORGANIZER)

    change_role(organizer, Role.RIDER)

    assert organizer.role is Role.RIDER


def test_last_active_organizer_cannot_be_demoted(event, organizer):
    create_member(event, Role.ORGANIZER, active=False)
    create_member(event, Role.ORGANIZER, user=None)
    create_member(create_event(), Role.ORGANIZER)

    with pytest.raises(LastOrganizerError):
        change_role(organizer, Role.COORDINATOR)


def test_last_organizer_cannot_be_deactivated(organizer):
    with pytest.raises(LastOrganizerError):
        deactivate_membership(organizer, organizer)


def test_deactivation_ends_duty_even_with_passengers_on_board(event, organizer, driver):
    create_ride(event, driver=driver, status=RideStatus.PICKED_UP)

    commit_deactivation(organizer, driver)

    assert find_driver_duty_session(driver.id) is None


@pytest.mark.parametrize(
    ("member", "status", "expected_status"),
    [
        ("driver", RideStatus.ASSIGNED, RideStatus.REQUESTED),
        ("rider", RideStatus.REQUESTED, RideStatus.CANCELLED),
        ("rider", RideStatus.ASSIGNED, RideStatus.CANCELLED),
        ("rider", RideStatus.PICKED_UP, RideStatus.PICKED_UP),
    ],
)
def test_deactivation_releases_rides_before_their_pickup(
    request, organizer, rider, driver, member, status, expected_status
):
    ride = create_ride_in_status(status, rider, driver)

    commit_deactivation(organizer, request.getfixturevalue(member))

    assert reload_row(ride).status is expected_status


def test_deactivation_flags_the_drivers_picked_up_ride_to_dispatchers(event, organizer, driver):
    create_ride(event, driver=driver, status=RideStatus.PICKED_UP)
    socket = connect_member(organizer)

    commit_deactivation(organizer, driver)

    [ride] = [update["ride"] for update in receive_events(socket, "ride.updated")]
    assert (ride["status"], ride["version"], ride["driver"]["active"]) == ("picked_up", 2, False)


def test_deactivated_member_receives_only_their_account(event, organizer, driver):
    create_ride(event, driver=driver)
    socket = connect_member(driver)

    commit_deactivation(organizer, driver)

    [update] = receive_events(socket)
    assert update["account"]["memberships"][0]["active"] is False


@pytest.mark.parametrize(
    ("values", "expected_error"),
    [({"active": False}, NoAccessError), ({"role": Role.RIDER}, RoleForbiddenError)],
)
def test_event_lock_detects_access_lost_after_authorization(
    app, coordinator, values, expected_error
):
    with app.app_context():
        db.session.query(Membership).update(values)
        db.session.commit()

    with pytest.raises(expected_error):
        lock_actor_event(coordinator)
