from functools import partial
from io import BytesIO
from unittest.mock import patch

import pytest
from sqlalchemy import select

from dev.factories import create_event, create_stop
from tests.support.clients import get_error, reload_row, sign_in
from tests.support.locks import commit_during_request
from tests.support.periodic_tasks import run_periodic_task
from tests.support.photos import build_image, get_stop_photo_path, list_stored_files, upload_photo
from tests.support.sockets import connect_member, receive_events
from vozi.database import db
from vozi.models.stops import Stop
from vozi.services.photos import processing


@pytest.fixture
def stop(event):
    return create_stop(event)


def test_stop_list_names_the_uploaded_photo(event, organizer, rider, stop):
    upload = upload_photo(organizer, path=get_stop_photo_path(stop))

    [listed_stop] = sign_in(rider).get(f"/events/{event.id}/stops").json["items"]

    assert listed_stop["photoId"] == upload.json["photoId"]


def test_upload_notifies_open_apps(organizer, rider, stop):
    socket = connect_member(rider)

    upload_photo(organizer, path=get_stop_photo_path(stop))

    [change] = receive_events(socket, "event.changed")
    assert change["resources"] == ["stops"]


def test_upload_to_a_stop_of_another_event_returns_404(event, organizer):
    other_stop = create_stop(create_event())

    response = upload_photo(organizer, path=f"/events/{event.id}/stops/{other_stop.id}/photo")

    assert get_error(response) == (404, "not_found")


def test_organizer_removes_the_photo(organizer, stop):
    upload_photo(organizer, path=get_stop_photo_path(stop))

    sign_in(organizer).delete(get_stop_photo_path(stop))

    assert reload_row(stop).photo_id is None
    assert list_stored_files() == []


def test_photo_of_a_deleted_stop_is_deleted_from_storage(event, organizer, stop):
    upload_photo(organizer, path=get_stop_photo_path(stop))
    sign_in(organizer).delete(f"/events/{event.id}/stops/{stop.id}")

    run_periodic_task("delete_orphaned_photos")

    assert list_stored_files() == []


def test_photo_of_a_deleted_event_is_deleted_from_storage(event, organizer, stop):
    upload_photo(organizer, path=get_stop_photo_path(stop))
    sign_in(organizer).delete(f"/events/{event.id}")

    run_periodic_task("delete_orphaned_photos")

    assert list_stored_files() == []


def test_upload_to_a_stop_that_is_deleted_meanwhile_returns_404(organizer, stop):
    form = {"file": (BytesIO(build_image()), "photo.jpg")}
    send_request = partial(sign_in(organizer).put, get_stop_photo_path(stop), data=form)
    db.session.delete(stop)
    db.session.flush()

    assert get_error(commit_during_request(send_request)) == (404, "not_found")


def test_conversion_does_not_lock_the_stop(organizer, stop):
    unlocked_ids = []

    def record_unlocked_stops(content, _max_side_px):
        with db.engine.connect() as connection:
            unlocked_ids.extend(
                connection.scalars(select(Stop.id).with_for_update(skip_locked=True))
            )
        return content

    with patch.object(processing, "convert_to_jpeg", record_unlocked_stops):
        upload_photo(organizer, path=get_stop_photo_path(stop))

    assert unlocked_ids == [stop.id]
