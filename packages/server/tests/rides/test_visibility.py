import pytest

from dev.factories import create_group, create_member, create_ride
from tests.support.clients import get_error, sign_in
from vozi.models.memberships import Role
from vozi.models.rides import ACTIVE_STATUSES, FINISHED_STATUSES


def get_ride(member, ride):
    return sign_in(member).get(f"/rides/{ride.id}")


@pytest.mark.parametrize("status", ACTIVE_STATUSES)
@pytest.mark.parametrize("viewer", ["rider", "driver", "coordinator"])
def test_open_ride_shows_both_phone_numbers(request, event, rider, driver, viewer, status):
    ride = create_ride(event, rider, driver, status=status)

    body = get_ride(request.getfixturevalue(viewer), ride).json

    assert (body["rider"]["phone"], body["driver"]["phone"]) == (rider.phone, driver.phone)


@pytest.mark.parametrize("status", FINISHED_STATUSES)
def test_finished_ride_shows_no_phone_number(event, rider, driver, status):
    body = get_ride(rider, create_ride(event, rider, driver, status=status)).json

    assert (body["rider"]["phone"], body["driver"]["phone"]) == (None, None)


def test_rider_cannot_read_the_request_of_another_rider(event, rider):
    assert get_error(get_ride(rider, create_ride(event))) == (404, "not_found")


def test_driver_cannot_read_the_ride_of_another_driver(event, driver):
    ride = create_ride(event, driver=create_member(event, Role.DRIVER))

    assert get_error(get_ride(driver, ride)) == (404, "not_found")


def test_available_ride_shows_its_details_without_its_rider(event, driver):
    rider = create_member(event, Role.RIDER, groups=[create_group(event)])

    body = get_ride(driver, create_ride(event, rider, passengers=2, note="Wheelchair")).json

    assert (body["passengers"], body["note"]) == (2, "Wheelchair")
    assert (body["rider"], body["riderGroupNames"]) == (None, [])
