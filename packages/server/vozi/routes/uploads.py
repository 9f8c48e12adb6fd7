"""The size and rate limits of a multipart route."""

from collections.abc import Callable
from functools import wraps
from os import SEEK_END
from typing import Any

from flask import request
from werkzeug.datastructures import FileStorage
from werkzeug.exceptions import RequestEntityTooLarge

from vozi.database import release_connection
from vozi.errors.uploads import FileTooLargeError
from vozi.rate_limits import RateLimit
from vozi.routes.api import View
from vozi.schemas.uploads import BYTES_PER_MEGABYTE

# Covers boundaries, part headers and text fields.
MULTIPART_OVERHEAD_BYTES = 64 * 1024

limit_upload_rate = RateLimit("uploads", "20 per minute")


def limit_file_size(max_file_bytes: int) -> Callable[[View], View]:
    """Replace the default body size limit. Apply it directly above `define_operation`."""

    def decorate_view(view: View) -> View:
        @limit_upload_rate
        @wraps(view)
        def run_view(**arguments: Any) -> Any:
            release_connection()
            if exceeds_limit(max_file_bytes):
                raise FileTooLargeError(max_megabytes=max_file_bytes // BYTES_PER_MEGABYTE)
            return view(**arguments)

        return run_view

    return decorate_view


def exceeds_limit(max_file_bytes: int) -> bool:
    """Receive the request's files, unless its Content-Length is already too large."""
    request.max_content_length = max_file_bytes + MULTIPART_OVERHEAD_BYTES
    try:
        return any(get_file_size(file) > max_file_bytes for file in request.files.values())
    except RequestEntityTooLarge:
        return True


def get_file_size(file: FileStorage) -> int:
    size = file.stream.seek(0, SEEK_END)
    file.stream.seek(0)
    return size
