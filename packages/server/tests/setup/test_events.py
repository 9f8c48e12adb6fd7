from datetime import time
from functools import partial

import pytest

from dev import factories
from dev.factories import create_event, create_member, create_ride, create_user
from tests.support.announcements import post_announcement
from tests.support.clients import get_error, sign_in
from tests.support.locks import commit_during_request
from tests.support.participants import redeem_code
from vozi.database import db
from vozi.models.events import Event, ServiceHours
from vozi.models.memberships import Role
from vozi.schemas.events import list_timezones
from vozi.services.setup.events import delete_event

EVENT_BODY = {
    "name": "Split Open",
    "startDate": "2027-08-01",
    "endDate": "2027-08-05",
    "timezone": "Europe/Berlin",
    "maxPassengersPerRequest": 20,
}


def list_events(member):
    memberships = sign_in(member).get("/me").json["memberships"]
    return [membership["event"] for membership in memberships]


def test_creator_becomes_the_organizer_of_the_new_event(organizer):
    membership = sign_in(organizer).post("/events", json=EVENT_BODY).json

    assert membership["role"] == "organizer"
    assert list_events(organizer)[1] == EVENT_BODY | {"id": membership["event"]["id"]}


@pytest.mark.parametrize(("role", "active"), [(Role.COORDINATOR, True), (Role.ORGANIZER, False)])
def test_only_an_active_organizer_creates_an_event(event, role, active):
    response = sign_in(create_member(event, role, active=active)).post("/events", json=EVENT_BODY)

    assert get_error(response) == (403, "organizer_required")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("endDate", "2027-07-31"),
        ("endDate", "2028-08-01"),
        ("timezone", "Zagreb"),
        ("maxPassengersPerRequest", 0),
    ],
)
def test_invalid_value_names_its_field(organizer, field, value):
    response = sign_in(organizer).post("/events", json=EVENT_BODY | {field: value})

    assert [violation["field"] for violation in response.json["details"]["violations"]] == [field]


def test_update_changes_the_event_for_its_members(event, organizer, rider):
    sign_in(organizer).put(f"/events/{event.id}", json=EVENT_BODY)

    assert list_events(rider) == [EVENT_BODY | {"id": str(event.id)}]


@pytest.mark.usefixtures("driver")
def test_deletion_removes_only_that_event_with_its_records(event, organizer):
    other_event = create_event()
    group = factories.create_group(event)
    factories.create_match(event, groups=[group])
    factories.create_invitation(event, groups=[group])
    factories.create_on_duty_driver(event)
    post_announcement(organizer)

    sign_in(organizer).delete(f"/events/{event.id}")

    assert db.session.query(Event).all() == [other_event]


def test_event_with_rides_is_not_deleted(event, organizer):
    create_ride(event, status="cancelled")

    assert get_error(sign_in(organizer).delete(f"/events/{event.id}")) == (409, "event_has_rides")


def test_organizer_reads_the_event_code(event, organizer):
    response = sign_in(organizer).get(f"/events/{event.id}/code")

    assert response.json == {
        "inviteCode": event.invite_code,
        "joinUrl": f"https://vozi.example.com/join/{event.invite_code}",
    }


def test_rotation_replaces_the_event_code(event, organizer):
    previous_code = event.invite_code

    new_code = sign_in(organizer).post(f"/events/{event.id}/code").json["inviteCode"]

    assert get_error(redeem_code(create_user(), previous_code)) == (404, "invalid_code")
    assert redeem_code(create_user(), new_code).json["role"] == "rider"


def test_disabled_event_code_admits_nobody(event, organizer):
    previous_code = event.invite_code

    response = sign_in(organizer).delete(f"/events/{event.id}/code")

    assert response.json["inviteCode"] is None
    assert get_error(redeem_code(create_user(), previous_code)) == (404, "invalid_code")


def test_summary_counts_the_current_records_of_the_event(event, organizer, driver):
    create_ride(event)
    create_ride(event, driver=driver)
    create_member(event, Role.RIDER, active=False)
    factories.create_stop(event, archived=True)
    factories.create_vehicle(event)
    factories.create_vehicle(event, archived=True)
    factories.create_match(event, groups=[factories.create_group(event)])
    factories.save_row(
        ServiceHours(event_id=event.id, date=event.end_date, start=time(8), end=time(20))
    )
    create_ride(create_event())

    assert sign_in(organizer).get(f"/events/{event.id}/summary").json == {
        "participantCount": 4,
        "riderCount": 2,
        "driverCount": 1,
        "groupCount": 1,
        "stopCount": 5,
        "vehicleCount": 2,
        "matchCount": 1,
        "pendingRideCount": 1,
        "onDutyVehicleCount": 1,
        "serviceDates": ["2027-07-18"],
    }


def test_timezones_carry_the_coordinates_of_their_cities(organizer):
    timezones = sign_in(organizer).get("/timezones").json["items"]

    assert {"name": "Europe/Zagreb", "lat": 45.8, "lng": 15.967} in timezones
    assert {"name": "Europe/London", "lat": 51.5, "lng": -0.117} in timezones


def test_every_listed_timezone_is_valid_for_an_event(organizer):
    timezones = sign_in(organizer).get("/timezones").json["items"]

    assert {timezone["name"] for timezone in timezones} <= set(list_timezones())


def test_repeated_creation_returns_the_same_event(organizer):
    first, second = (sign_in(organizer).post("/events", json=EVENT_BODY).json for _ in range(2))

    assert second == first


def test_change_that_waited_for_the_events_deletion_returns_403(event, organizer):
    send_request = partial(sign_in(organizer).put, f"/events/{event.id}", json=EVENT_BODY)
    delete_event(organizer)

    assert get_error(commit_during_request(send_request)) == (403, "no_access")
