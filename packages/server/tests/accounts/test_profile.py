import pytest

from dev.factories import create_ride
from tests.support.clients import get_error, sign_in
from tests.support.rides import request_ride


def update_profile(member, **fields):
    return sign_in(member).put("/me/profile", json={"displayName": "Ana", "phone": None} | fields)


def test_driver_sees_the_updated_profile_on_the_ride(event, rider, driver):
    ride = create_ride(event, rider, driver)

    update_profile(rider, displayName=" Ana Đurić ", phone="+49 (0)30 / 123-456")

    contact = sign_in(driver).get(f"/rides/{ride.id}").json["rider"]
    assert (contact["name"], contact["phone"]) == ("Ana Đurić", "+49 (0)30 / 123-456")


def test_null_removes_the_phone_number(rider):
    update_profile(rider, phone="091 555 0101")

    assert update_profile(rider, phone=None).json["user"]["phone"] is None


@pytest.mark.parametrize(("field", "value"), [("displayName", "  "), ("phone", "call me")])
def test_invalid_value_names_its_field(rider, field, value):
    response = update_profile(rider, **{field: value})

    assert get_error(response) == (422, "invalid_input")
    assert [item["field"] for item in response.json["details"]["violations"]] == [field]


def test_new_ride_starts_from_the_location_default(rider):
    sign_in(rider).put("/me/location-default", json={"shareLocationDefault": True})

    assert request_ride(rider).json["shareLocation"] is True
