"""The base class of every refusal."""

from dataclasses import dataclass, fields
from functools import cache
from typing import Any, ClassVar

from pydantic import create_model

from vozi.schemas.base import Schema


class ErrorBody(Schema):
    """Clients translate `code`; `message` is for developers."""

    code: str
    message: str
    details: dict[str, Any]


@dataclass
class ApiError(Exception):
    """A subclass's dataclass fields fill `template` and become the response's `details`."""

    status_code: ClassVar[int]
    code: ClassVar[str]
    template: ClassVar[str]

    def __str__(self) -> str:
        return self.template.format_map(vars(self))

    def build_body(self) -> dict[str, Any]:
        details = build_details_schemas()[self.code].model_validate(vars(self))
        body = ErrorBody(code=self.code, message=str(self), details=details.model_dump())
        return body.model_dump(mode="json")


@cache
def build_details_schemas() -> dict[str, type[Schema]]:
    """Map each error code to the schema of its `details`."""
    schemas = {}
    for error_class in ApiError.__subclasses__():
        definitions: dict[str, Any] = {field.name: field.type for field in fields(error_class)}
        name = error_class.__name__.removesuffix("Error") + "Details"
        schemas[error_class.code] = create_model(name, __base__=Schema, **definitions)
    return schemas
