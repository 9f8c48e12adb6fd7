"""Test images, and requests that upload and read them."""

from base64 import b64decode
from io import BytesIO
from unittest.mock import patch

from PIL import Image

from tests.support.clients import sign_in
from vozi.errors.requests import ServiceUnavailableError
from vozi.gateways import get_gateways


def build_image(size=(60, 40), image_format="JPEG", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


def get_stop_photo_path(stop):
    return f"/events/{stop.event_id}/stops/{stop.id}/photo"


def upload_photo(member, content=None, path="/me/photo"):
    file = BytesIO(build_image() if content is None else content)
    return sign_in(member).put(path, data={"file": (file, "photo.jpg")})


def get_photo(member, upload):
    return sign_in(member).get(f"/photos/{upload.json['photoId']}")


def open_photo(response):
    content = b64decode(response.json["dataUrl"].removeprefix("data:image/jpeg;base64,"))
    return Image.open(BytesIO(content))


def list_stored_files():
    return [path for path in get_gateways().storage.directory.rglob("*") if path.is_file()]


def simulate_storage_outage(method_name):
    return patch.object(get_gateways().storage, method_name, side_effect=ServiceUnavailableError)
