"""Refusals of uploaded files."""

from dataclasses import dataclass

from vozi.errors.base import ApiError


@dataclass
class FileTooLargeError(ApiError):
    status_code = 413
    code = "file_too_large"
    template = "The file exceeds {max_megabytes} MB."

    max_megabytes: int


class InvalidImageError(ApiError):
    status_code = 422
    code = "invalid_image"
    template = "The file is not a valid JPEG, PNG or WebP image."


@dataclass
class TooManyPixelsError(ApiError):
    status_code = 422
    code = "too_many_pixels"
    template = "The image exceeds {max_megapixels} megapixels."

    max_megapixels: int


class PhotoNotReadyError(ApiError):
    status_code = 409
    code = "photo_not_ready"
    template = "The photo has not been processed yet."
