from unittest.mock import patch

import pytest
from celery.canvas import Signature
from kombu.exceptions import OperationalError
from PIL import ExifTags, Image

from tests.support.clients import get_error, reload_row, sign_in
from tests.support.periodic_tasks import run_periodic_task
from tests.support.photos import (
    build_image,
    get_photo,
    list_stored_files,
    open_photo,
    simulate_storage_outage,
    upload_photo,
)

ROTATED_90_DEGREES = 6


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def upload_during_broker_outage(member):
    with patch.object(Signature, "delay", side_effect=OperationalError):
        return upload_photo(member)


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "P"), ("PNG", "LA"), ("WEBP", "RGB")],
)
def test_photo_is_resized_to_a_jpeg(rider, image_format, mode):
    upload = upload_photo(rider, build_image((1000, 500), image_format, mode))

    photo = open_photo(get_photo(rider, upload))

    assert (photo.format, photo.size) == ("JPEG", (400, 200))


def test_orientation_is_applied(rider):
    exif = build_exif(ExifTags.Base.Orientation, ROTATED_90_DEGREES)

    upload = upload_photo(rider, build_image((60, 40), exif=exif))

    assert open_photo(get_photo(rider, upload)).size == (40, 60)


def test_no_stored_file_keeps_metadata(rider):
    exif = build_exif(ExifTags.Base.Artist, "private")

    upload_photo(rider, build_image(exif=exif, comment="private", xmp=b"private"))

    [path] = list_stored_files()
    assert b"private" not in path.read_bytes()


def test_transparency_becomes_white(rider):
    upload = upload_photo(rider, build_image(image_format="PNG", mode="RGBA"))

    assert open_photo(get_photo(rider, upload)).getpixel((0, 0)) == (255, 255, 255)


def test_truncated_image_is_discarded_and_the_previous_photo_stays(rider):
    previous_id = upload_photo(rider).json["photoId"]

    upload = upload_photo(rider, build_image((600, 400))[:1000])

    assert get_error(get_photo(rider, upload)) == (404, "not_found")
    assert str(reload_row(rider.user).photo_id) == previous_id
    assert [path.name for path in list_stored_files()] == [previous_id]


def test_original_is_not_served(rider):
    upload = upload_during_broker_outage(rider)

    assert get_error(get_photo(rider, upload)) == (409, "photo_not_ready")


def test_periodic_task_processes_the_latest_upload_after_a_broker_outage(rider):
    upload_during_broker_outage(rider)
    latest_id = upload_during_broker_outage(rider).json["photoId"]

    run_periodic_task("enqueue_pending_photos")

    assert str(reload_row(rider.user).photo_id) == latest_id
    assert [path.name for path in list_stored_files()] == [latest_id]


def test_photo_removed_before_processing_does_not_reappear(rider):
    upload_during_broker_outage(rider)
    sign_in(rider).delete("/me/photo")

    run_periodic_task("enqueue_pending_photos")

    assert reload_row(rider.user).photo_id is None


def test_periodic_task_deletes_a_file_after_a_storage_outage(rider):
    upload_photo(rider)
    with simulate_storage_outage("delete_file"):
        sign_in(rider).delete("/me/photo")

    run_periodic_task("delete_orphaned_photos")

    assert list_stored_files() == []
