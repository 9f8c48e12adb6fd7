import pytest

from dev.factories import create_event, create_group, create_member, create_ride
from tests.support.clients import get_error, sign_in
from tests.support.rides import build_ride_request
from vozi.models.memberships import Role

GUEST = {"name": "Hans Meier", "phone": "+49 171 555 0199"}


def post_booking(coordinator, body):
    return sign_in(coordinator).post(f"/events/{coordinator.event_id}/bookings", json=body)


def book_ride(coordinator, **fields):
    return post_booking(coordinator, build_ride_request(coordinator.event, **fields))


def search_riders(coordinator, search=""):
    path = f"/events/{coordinator.event_id}/riders"
    return sign_in(coordinator).get(path, query_string={"search": search}).json["items"]


def test_booked_ride_belongs_to_the_rider(coordinator, rider):
    ride = book_ride(coordinator, riderMembershipId=rider.id).json

    assert sign_in(rider).get(f"/rides/{ride['id']}").json["status"] == "requested"


def test_history_names_the_dispatcher_who_booked(coordinator, rider):
    ride = book_ride(coordinator, riderMembershipId=rider.id).json

    [entry] = sign_in(coordinator).get(f"/rides/{ride['id']}/history").json["items"]

    assert (entry["action"], entry["actor"]["name"]) == ("request", "Ivana Horvat")


def test_guest_ride_has_the_name_and_phone_of_the_guest(coordinator):
    contact = book_ride(coordinator, guest=GUEST).json["rider"]

    assert {"name": contact["name"], "phone": contact["phone"]} == GUEST


def test_replay_creates_the_guest_and_the_ride_once(event, coordinator):
    body = build_ride_request(event, guest=GUEST)

    ride_ids = {post_booking(coordinator, body).json["id"] for _ in range(2)}

    assert (len(ride_ids), len(search_riders(coordinator))) == (1, 1)


def test_refused_booking_creates_no_guest(coordinator):
    response = book_ride(coordinator, guest=GUEST, passengers=9)

    assert get_error(response) == (422, "too_many_passengers")
    assert search_riders(coordinator) == []


def test_booking_returns_409_for_a_rider_with_an_open_ride(event, coordinator, rider):
    create_ride(event, rider)

    response = book_ride(coordinator, riderMembershipId=rider.id)

    assert get_error(response) == (409, "open_ride_exists")


@pytest.mark.parametrize(("role", "active"), [(Role.DRIVER, True), (Role.RIDER, False)])
def test_booking_returns_404_unless_the_member_is_an_active_rider(event, coordinator, role, active):
    member = create_member(event, role, active=active)

    assert get_error(book_ride(coordinator, riderMembershipId=member.id)) == (404, "not_found")


def test_booking_returns_404_for_a_rider_of_another_event(coordinator):
    member = create_member(create_event(), Role.RIDER)

    assert get_error(book_ride(coordinator, riderMembershipId=member.id)) == (404, "not_found")


def test_booking_requires_exactly_one_of_rider_and_guest(coordinator, rider):
    responses = [
        book_ride(coordinator),
        book_ride(coordinator, riderMembershipId=rider.id, guest=GUEST),
    ]

    assert [response.json["code"] for response in responses] == ["invalid_input"] * 2


def test_rider_search_ignores_case_and_diacritics(event, coordinator, rider):
    create_member(event, Role.RIDER, "Lena Vogt")

    assert [item["name"] for item in search_riders(coordinator, "KOVAC")] == ["Ana Kovač"]


def test_rider_search_lists_only_active_riders_of_the_event(event, coordinator, driver):
    create_member(event, Role.RIDER, active=False)
    create_member(create_event(), Role.RIDER)

    assert search_riders(coordinator) == []


def test_rider_search_reports_groups_and_open_rides(event, coordinator, rider):
    create_ride(event, create_member(event, Role.RIDER, "Lena Vogt", groups=[create_group(event)]))

    results = [(item["groupNames"], item["hasOpenRide"]) for item in search_riders(coordinator)]

    assert results == [([], False), (["Croatia"], True)]
