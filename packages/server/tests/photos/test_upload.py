from unittest.mock import patch

import pytest

from tests.support.clients import get_error, reload_row, sign_in
from tests.support.periodic_tasks import run_periodic_task
from tests.support.photos import (
    build_image,
    get_photo,
    list_stored_files,
    simulate_storage_outage,
    upload_photo,
)
from tests.support.sockets import connect_member, receive_events
from vozi.schemas.photos import MAX_PHOTO_BYTES
from vozi.services.photos import uploads


def build_jpeg_with_declared_size(width, height):
    """Overwrite the dimensions in the frame header, without the cost of encoding such an image."""
    content = build_image()
    offset = content.index(b"\xff\xc0") + 5
    return content[:offset] + height.to_bytes(2) + width.to_bytes(2) + content[offset + 4 :]


def test_uploaded_photo_reaches_the_users_devices(rider):
    socket = connect_member(rider)

    upload = upload_photo(rider)

    [update] = receive_events(socket, "account.updated")
    assert update["account"]["user"]["photoId"] == upload.json["photoId"]


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", b"\xff\xd8\xff", build_image(image_format="TIFF")],
    ids=["empty", "SVG", "JPEG signature only", "TIFF"],
)
def test_unsupported_file_is_refused_and_not_stored(rider, content):
    assert get_error(upload_photo(rider, content)) == (422, "invalid_image")
    assert list_stored_files() == []


def test_file_of_exactly_15_mb_is_accepted(rider):
    assert upload_photo(rider, build_image().ljust(MAX_PHOTO_BYTES)).status_code == 202


@pytest.mark.parametrize("excess_bytes", [1, 1_000_000])
def test_file_over_15_mb_is_refused(rider, excess_bytes):
    response = upload_photo(rider, build_image().ljust(MAX_PHOTO_BYTES + excess_bytes))

    assert get_error(response) == (413, "file_too_large")
    assert response.json["details"] == {"maxMegabytes": 15}


@pytest.mark.parametrize("size", [(8000, 8001), (60_000, 60_000)])
def test_image_over_64_megapixels_is_refused_from_its_header(rider, size):
    response = upload_photo(rider, build_jpeg_with_declared_size(*size))

    assert get_error(response) == (422, "too_many_pixels")


def test_text_field_instead_of_a_file_is_refused(rider):
    response = sign_in(rider).put(
        "/me/photo", data={"file": "text"}, content_type="multipart/form-data"
    )

    assert get_error(response) == (422, "invalid_input")


def test_storage_outage_returns_503_and_keeps_the_previous_photo(rider):
    previous_upload = upload_photo(rider)

    with simulate_storage_outage("put_file"):
        response = upload_photo(rider)

    assert get_error(response) == (503, "service_unavailable")
    assert get_photo(rider, previous_upload).status_code == 200


def test_replaced_photo_is_deleted_from_storage(rider):
    upload_photo(rider)

    upload = upload_photo(rider)

    assert [path.name for path in list_stored_files()] == [upload.json["photoId"]]


def test_removed_photo_is_deleted_from_storage(rider):
    upload_photo(rider)

    sign_in(rider).delete("/me/photo")

    assert reload_row(rider.user).photo_id is None
    assert list_stored_files() == []


def test_webp_over_16_megapixels_is_refused(rider):
    content = build_image((4000, 4001), "WEBP", lossless=True, method=0, quality=0)

    response = upload_photo(rider, content)

    assert get_error(response) == (422, "too_many_pixels")
    assert response.json["details"] == {"maxMegapixels": 16}


def test_png_with_more_rows_than_a_jpeg_can_have_is_refused(rider):
    response = upload_photo(rider, build_image((1, 65_536), "PNG"))

    assert get_error(response) == (422, "invalid_image")


@pytest.mark.parametrize(("elapsed_seconds", "expected_file_count"), [(599, 1), (600, 0)])
def test_file_of_an_interrupted_upload_is_deleted_after_the_upload_timeout(
    rider, time_machine, elapsed_seconds, expected_file_count
):
    with patch.object(uploads, "lock_owner", side_effect=RuntimeError):
        upload_photo(rider)
    time_machine.shift(elapsed_seconds)

    run_periodic_task("delete_orphaned_photos")

    assert len(list_stored_files()) == expected_file_count


def test_progressive_jpeg_over_32_megapixels_is_refused(rider):
    response = upload_photo(rider, build_image((8000, 4001), mode="L", progressive=True))

    assert get_error(response) == (422, "too_many_pixels")
    assert response.json["details"] == {"maxMegapixels": 32}
