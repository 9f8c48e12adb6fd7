"""A file that the app passes to the share sheet."""

from vozi.models.users import Locale
from vozi.schemas.base import InputSchema, Schema


class FileQuery(InputSchema):
    locale: Locale


class SharedFileOutput(Schema):
    """`dataUrl` is a base64 `data:` URL that includes the MIME type."""

    name: str
    data_url: str
