"""The type of a file in a multipart form."""

from typing import Annotated

from pydantic import InstanceOf, WithJsonSchema
from werkzeug.datastructures import FileStorage

BYTES_PER_MEGABYTE = 1024 * 1024

# SpecTree's own file type also accepts a text field.
UploadedFile = Annotated[
    InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})
]
