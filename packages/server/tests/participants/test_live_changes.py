import pytest

from dev.factories import create_group, create_invitation, create_ride, create_user, create_vehicle
from tests.support.clients import sign_in
from tests.support.participants import edit_participant, post_participant_action, redeem_code
from tests.support.photos import upload_photo
from tests.support.sockets import connect_member, receive_events
from vozi.models.memberships import Role
from vozi.models.rides import RideStatus

PROFILE = {"displayName": "Ana Đurić", "phone": "091 555 0199"}


def receive_ride(socket):
    [update] = receive_events(socket, "ride.updated")
    return update["ride"]


def test_profile_change_reaches_the_driver_without_a_new_version(event, rider, driver):
    create_ride(event, rider, driver)
    socket = connect_member(driver)

    sign_in(rider).put("/me/profile", json=PROFILE)

    ride = receive_ride(socket)
    assert (ride["rider"]["phone"], ride["version"]) == (PROFILE["phone"], 1)


def test_profile_change_does_not_reach_the_driver_of_a_finished_ride(event, rider, driver):
    create_ride(event, rider, driver, status=RideStatus.ARRIVED)
    socket = connect_member(driver)

    sign_in(rider).put("/me/profile", json=PROFILE)

    assert receive_events(socket) == []


def test_drivers_photo_reaches_the_rider(event, rider, driver):
    create_ride(event, rider, driver)
    socket = connect_member(rider)

    upload = upload_photo(driver)

    assert receive_ride(socket)["driver"]["photoId"] == upload.json["photoId"]


def test_drivers_name_reaches_the_dispatchers_vehicle_list(driver, coordinator):
    socket = connect_member(coordinator)

    sign_in(driver).put("/me/profile", json=PROFILE)

    [update] = receive_events(socket, "vehicles.updated")
    assert update["vehicles"][0]["dutyDriver"]["name"] == PROFILE["displayName"]


def test_corrected_phone_of_a_guest_reaches_the_driver(event, organizer, driver):
    guest = create_invitation(event).membership
    create_ride(event, guest, driver)
    socket = connect_member(driver)

    edit_participant(organizer, guest, phone="091 555 0199")

    assert receive_ride(socket)["rider"]["phone"] == "091 555 0199"


def test_phone_of_a_guest_who_joins_reaches_the_driver(event, driver):
    invitation = create_invitation(event)
    create_ride(event, invitation.membership, driver)
    socket = connect_member(driver)

    redeem_code(create_user(phone="091 555 0199"), invitation.code)

    assert receive_ride(socket)["rider"]["phone"] == "091 555 0199"


def test_reactivation_clears_the_flag_of_a_picked_up_ride(event, organizer, driver):
    create_ride(event, driver=driver, status=RideStatus.PICKED_UP)
    socket = connect_member(organizer)
    post_participant_action(organizer, driver, "deactivate")
    receive_events(socket)

    post_participant_action(organizer, driver, "reactivate")

    assert receive_ride(socket)["driver"]["active"] is True


@pytest.mark.parametrize("recipient", ["rider", "coordinator"])
def test_merge_publishes_a_new_version_of_the_moved_ride(event, rider, recipient, request):
    invitation = create_invitation(event)
    create_ride(event, invitation.membership)
    socket = connect_member(request.getfixturevalue(recipient))

    redeem_code(rider, invitation.code)

    ride = receive_events(socket, "ride.updated")[0]["ride"]
    assert (ride["rider"]["membershipId"], ride["version"]) == (str(rider.id), 2)


def test_merge_sends_the_default_vehicle_to_the_driver(event, rider):
    invitation = create_invitation(event, Role.DRIVER)
    vehicle = create_vehicle(event, driver_membership_id=invitation.membership_id)
    socket = connect_member(rider)

    redeem_code(rider, invitation.code)

    [update] = receive_events(socket, "duty.updated")
    assert update["duty"]["vehicle"]["id"] == str(vehicle.id)


def test_merge_sends_the_new_default_driver_to_dispatchers(event, rider, coordinator):
    invitation = create_invitation(event, Role.DRIVER)
    create_vehicle(event, driver_membership_id=invitation.membership_id)
    socket = connect_member(coordinator)

    redeem_code(rider, invitation.code)

    [update] = receive_events(socket, "vehicles.updated")
    assert update["vehicles"][0]["defaultDriver"]["membershipId"] == str(rider.id)


def test_merge_that_adds_a_group_changes_the_riders_matches(event, rider):
    invitation = create_invitation(event, groups=[create_group(event)])
    socket = connect_member(rider)

    redeem_code(rider, invitation.code)

    [change] = receive_events(socket, "event.changed")
    assert change["resources"] == ["matches"]
