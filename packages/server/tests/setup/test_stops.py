from functools import partial

import pytest

from dev.factories import create_event, create_match, create_ride, create_stop
from tests.support.clients import get_error, run_in_parallel, sign_in
from vozi.database import db
from vozi.models.rides import RideStatus
from vozi.models.stops import Stop

STOP_BODY = {"name": "Šalata", "lat": 45.8, "lng": -15.9, "kind": "venue", "meetingNote": "Gate B"}


def post_stop(organizer, **fields):
    return sign_in(organizer).post(f"/events/{organizer.event_id}/stops", json=STOP_BODY | fields)


def put_stop(organizer, stop, **fields):
    path = f"/events/{organizer.event_id}/stops/{stop.id}"
    return sign_in(organizer).put(path, json=STOP_BODY | fields)


def delete_stop(organizer, stop):
    return sign_in(organizer).delete(f"/events/{organizer.event_id}/stops/{stop.id}")


def list_stops(member):
    return sign_in(member).get(f"/events/{member.event_id}/stops").json["items"]


def test_new_stop_is_listed_for_riders(organizer, rider):
    stop_id = post_stop(organizer).json["id"]

    assert list_stops(rider) == [STOP_BODY | {"id": stop_id, "photoId": None}]


def test_update_changes_every_field(event, organizer):
    stop = create_stop(event)

    put_stop(organizer, stop)

    assert list_stops(organizer) == [STOP_BODY | {"id": str(stop.id), "photoId": None}]


@pytest.mark.parametrize(
    ("field", "value"), [("name", " "), ("lat", 90.1), ("lng", -180.1), ("kind", "port")]
)
def test_invalid_value_names_its_field(organizer, field, value):
    violations = post_stop(organizer, **{field: value}).json["details"]["violations"]

    assert [violation["field"] for violation in violations] == [field]


def test_name_that_differs_only_in_letter_case_is_taken(event, organizer):
    create_stop(event, name="šALATA")

    assert get_error(post_stop(organizer)) == (409, "stop_name_taken")


def test_rename_to_the_name_of_another_stop_is_refused(event, organizer):
    create_stop(event, name="Šalata")

    assert get_error(put_stop(organizer, create_stop(event))) == (409, "stop_name_taken")


def test_stop_can_keep_its_own_name(event, organizer):
    assert put_stop(organizer, create_stop(event, name="Šalata")).status_code == 200


def test_archived_stops_and_other_events_do_not_reserve_a_name(event, organizer):
    create_stop(event, name="Šalata", archived=True)
    create_stop(create_event(), name="Šalata")

    assert post_stop(organizer).status_code == 201


def test_parallel_requests_add_a_name_once(event, organizer):
    path = f"/events/{event.id}/stops"
    requests = [partial(sign_in(organizer).post, path, json=STOP_BODY) for _ in range(4)]

    responses = run_in_parallel(requests)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.parametrize("send_request", [put_stop, delete_stop])
def test_stop_of_another_event_is_not_found(organizer, send_request):
    assert get_error(send_request(organizer, create_stop(create_event()))) == (404, "not_found")


def test_unused_stop_is_deleted(event, organizer):
    delete_stop(organizer, create_stop(event))

    assert db.session.query(Stop).count() == 0


@pytest.mark.parametrize("attribute", ["from_stop", "to_stop"])
def test_deletion_names_the_open_ride_that_uses_the_stop(event, organizer, attribute):
    ride = create_ride(event)

    response = delete_stop(organizer, getattr(ride, attribute))

    assert get_error(response) == (409, "used_by_open_ride")
    assert response.json["details"]["rideId"] == str(ride.id)


def test_deletion_names_the_match_that_uses_the_stop(event, organizer):
    response = delete_stop(organizer, create_match(event, title="Final").stop)

    assert get_error(response) == (409, "used_by_match")
    assert response.json["details"] == {"title": "Final"}


def test_stop_with_history_leaves_the_list_and_stays_on_its_ride(event, organizer):
    ride = create_ride(event, status=RideStatus.CANCELLED)

    delete_stop(organizer, ride.from_stop)

    assert [stop["name"] for stop in list_stops(organizer)] == ["Arena Zagreb"]
    assert sign_in(organizer).get(f"/rides/{ride.id}").json["fromStop"]["name"] == "Hotel Park"
