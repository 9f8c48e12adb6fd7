"""Profile and stop photos."""

from uuid import UUID

from pydantic import Field

from vozi.schemas.base import InputSchema, Schema
from vozi.schemas.uploads import BYTES_PER_MEGABYTE, UploadedFile

MAX_PHOTO_BYTES = 15 * BYTES_PER_MEGABYTE


class PhotoInput(InputSchema):
    file: UploadedFile = Field(json_schema_extra={"maxLength": MAX_PHOTO_BYTES})


class PhotoUploadOutput(Schema):
    """The photo replaces the previous one once it has been processed."""

    photo_id: UUID


class PhotoOutput(Schema):
    """An image view shows a `data:` URL without credentials, and keeps no copy on disk."""

    data_url: str
