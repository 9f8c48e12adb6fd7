"""Refusals of requests about an import."""

from vozi.errors.base import ApiError


class ImportNotReadyError(ApiError):
    status_code = 409
    code = "import_not_ready"
    template = "The import has no current preview, or its preview has no valid row."
