import pytest

from dev.factories import (
    create_duty_session,
    create_event,
    create_member,
    create_ride,
    create_vehicle,
)
from tests.support.clients import get_error, post_action, reload_row, sign_in
from tests.support.sockets import connect_member, receive_events
from tests.support.times import NOW
from vozi.database import db
from vozi.models.memberships import Role
from vozi.models.rides import RideStatus
from vozi.models.vehicles import Vehicle

VEHICLE_BODY = {"plate": "ČK 123-AB", "label": "Van 9", "seats": 6}


@pytest.fixture
def vehicle(event):
    return create_vehicle(event)


@pytest.fixture
def off_duty_driver(event):
    return create_member(event, Role.DRIVER, "Marko Babić")


def post_vehicle(organizer, **fields):
    path = f"/events/{organizer.event_id}/vehicles"
    return sign_in(organizer).post(path, json=VEHICLE_BODY | fields)


def put_vehicle(organizer, vehicle, **fields):
    path = f"/events/{organizer.event_id}/vehicles/{vehicle.id}"
    return sign_in(organizer).put(path, json=VEHICLE_BODY | fields)


def delete_vehicle(organizer, vehicle):
    return sign_in(organizer).delete(f"/events/{organizer.event_id}/vehicles/{vehicle.id}")


def test_new_vehicle_becomes_the_vehicle_of_its_default_driver(event, organizer, off_duty_driver):
    post_vehicle(organizer, driverMembershipId=off_duty_driver.id)

    duty = sign_in(off_duty_driver).get(f"/events/{event.id}/duty").json

    assert duty["vehicle"].items() >= VEHICLE_BODY.items()


@pytest.mark.parametrize("seats", [0, 61])
def test_seats_outside_the_range_are_refused(organizer, seats):
    assert get_error(post_vehicle(organizer, seats=seats)) == (422, "invalid_input")


@pytest.mark.parametrize(("capacity_override", "expected_capacity"), [(None, 6), (0, 0)])
def test_new_seats_apply_unless_overridden(event, organizer, capacity_override, expected_capacity):
    vehicle = create_vehicle(event, capacity_override=capacity_override)

    assert put_vehicle(organizer, vehicle).json["capacity"] == expected_capacity


def test_fewer_seats_keep_the_assigned_rides(event, organizer, vehicle, off_duty_driver):
    create_ride(event, driver=off_duty_driver, vehicle_id=vehicle.id, passengers=3)

    updated_vehicle = put_vehicle(organizer, vehicle, seats=2).json

    assert (updated_vehicle["load"], updated_vehicle["capacity"]) == (3, 2)


def test_plate_that_differs_only_in_letter_case_is_taken(event, organizer):
    create_vehicle(event, plate="čk 123-ab")

    assert get_error(post_vehicle(organizer)) == (409, "plate_taken")


def test_vehicle_can_keep_its_own_plate(organizer, vehicle):
    assert put_vehicle(organizer, vehicle, plate=vehicle.plate).status_code == 200


def test_archived_vehicles_and_other_events_do_not_reserve_a_plate(event, organizer):
    create_vehicle(event, plate="ČK 123-AB", archived=True)
    create_vehicle(create_event(), plate="ČK 123-AB")

    assert post_vehicle(organizer).status_code == 201


@pytest.mark.parametrize(("role", "active"), [(Role.RIDER, True), (Role.DRIVER, False)])
def test_default_driver_must_be_an_active_driver(event, organizer, role, active):
    member = create_member(event, role, active=active)

    assert get_error(post_vehicle(organizer, driverMembershipId=member.id)) == (
        422,
        "driver_required",
    )


def test_deactivated_default_driver_blocks_no_other_edit(event, organizer):
    driver = create_member(event, Role.DRIVER, active=False)
    vehicle = create_vehicle(event, driver_membership_id=driver.id)

    assert put_vehicle(organizer, vehicle, driverMembershipId=driver.id).status_code == 200


def test_driver_of_another_event_is_not_found(organizer):
    driver = create_member(create_event(), Role.DRIVER)

    assert get_error(post_vehicle(organizer, driverMembershipId=driver.id)) == (404, "not_found")


@pytest.mark.parametrize("send_request", [put_vehicle, delete_vehicle])
def test_vehicle_of_another_event_is_not_found(organizer, send_request):
    assert get_error(send_request(organizer, create_vehicle(create_event()))) == (404, "not_found")


def test_unused_vehicle_is_deleted(organizer, vehicle):
    delete_vehicle(organizer, vehicle)

    assert db.session.query(Vehicle).count() == 0


def test_vehicle_with_an_open_ride_is_not_deleted(event, organizer, vehicle, off_duty_driver):
    create_ride(event, driver=off_duty_driver, vehicle_id=vehicle.id)

    assert get_error(delete_vehicle(organizer, vehicle)) == (409, "used_by_open_ride")


def test_vehicle_on_duty_is_not_deleted(organizer, vehicle, off_duty_driver):
    create_duty_session(off_duty_driver, vehicle)

    assert get_error(delete_vehicle(organizer, vehicle)) == (409, "used_by_duty_session")


def test_vehicle_with_a_past_duty_session_is_archived(organizer, vehicle, off_duty_driver):
    create_duty_session(off_duty_driver, vehicle, ended_at=NOW)

    delete_vehicle(organizer, vehicle)

    assert reload_row(vehicle).archived


def test_vehicle_in_a_ride_history_is_archived(event, organizer, vehicle, off_duty_driver):
    ride = create_ride(event, driver=off_duty_driver, vehicle_id=vehicle.id)
    post_action(organizer, ride, "unassign", expectedVersion=ride.version)

    delete_vehicle(organizer, vehicle)

    assert reload_row(vehicle).archived


def test_archived_vehicle_stays_on_its_finished_ride(event, organizer, vehicle, off_duty_driver):
    ride = create_ride(
        event, driver=off_duty_driver, vehicle_id=vehicle.id, status=RideStatus.ARRIVED
    )

    assert delete_vehicle(organizer, vehicle).status_code == 204
    assert sign_in(organizer).get(f"/rides/{ride.id}").json["vehicle"]["plate"] == vehicle.plate


def test_edit_reaches_the_dispatch_board(organizer, coordinator, vehicle):
    socket = connect_member(coordinator)

    response = put_vehicle(organizer, vehicle)

    assert receive_events(socket, "vehicles.updated")[0]["vehicles"] == [response.json]


def test_deletion_reaches_the_dispatch_board(organizer, coordinator, vehicle):
    socket = connect_member(coordinator)

    delete_vehicle(organizer, vehicle)

    assert receive_events(socket, "vehicles.updated")[0]["removedIds"] == [str(vehicle.id)]
