"""Errors that any request can produce, and the conversion of exceptions to them."""

import logging
from dataclasses import dataclass

from pydantic import ValidationError
from sqlalchemy import exc as database_errors
from werkzeug.exceptions import HTTPException

from vozi.errors.base import ApiError
from vozi.schemas.base import Schema

logger = logging.getLogger(__name__)


class FieldViolation(Schema):
    """`field` is a dotted path in the input; `type` is pydantic's error type."""

    field: str
    type: str
    message: str


@dataclass
class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"

    violations: list[FieldViolation]

    def __str__(self) -> str:
        return "; ".join(f"{item.field}: {item.message}" for item in self.violations)


@dataclass
class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    template = "The {resource} does not exist or is not visible to this user."

    resource: str


class MalformedBodyError(ApiError):
    status_code = 400
    code = "malformed_body"
    template = "The request body cannot be parsed."


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"
    template = "The route does not support this HTTP method."


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"
    template = "The request body exceeds the route's size limit."


class UnsupportedContentTypeError(ApiError):
    status_code = 415
    code = "unsupported_content_type"
    template = "The Content-Type header does not match the route's request body."


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    template = "The rate limit is exceeded."


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"
    template = "The server failed to process the request."


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    template = "A service that the request depends on is unavailable."


@dataclass
class ServerBusyError(ApiError):
    status_code = 503
    code = "server_busy"
    template = "Too many sockets are connecting. Retry after {retry_after_ms} ms."

    retry_after_ms: int


def convert_validation_error(error: ValidationError) -> InvalidInputError:
    return InvalidInputError(
        violations=[
            FieldViolation(
                field=".".join(map(str, item["loc"])) or "body",
                type=item["type"],
                message=item["msg"],
            )
            for item in error.errors()
        ]
    )


def convert_exception(error: Exception) -> ApiError:
    """Choose the error that HTTP responses and socket acknowledgements report for `error`."""
    match error:
        case ApiError():
            return error
        case HTTPException(code=400):
            return MalformedBodyError()
        case HTTPException(code=404):
            return NotFoundError(resource="route")
        case HTTPException(code=405):
            return MethodNotAllowedError()
        case HTTPException(code=413):
            return BodyTooLargeError()
        case HTTPException(code=415):
            return UnsupportedContentTypeError()
        case HTTPException(code=429):
            return RateLimitedError()
        case database_errors.OperationalError() | database_errors.TimeoutError():
            logger.error("The database is unavailable: %s", error)
            return ServiceUnavailableError()
        case _:
            logger.error("Unhandled exception.", exc_info=error)
            return InternalError()
