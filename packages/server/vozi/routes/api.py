"""Connects a view's type annotations to validation, the OpenAPI document and the transaction."""

from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from types import NoneType
from typing import Any, get_type_hints

from flask import Request
from pydantic import ValidationError
from spectree import Response, SecurityScheme, SpecTree
from spectree.models import SecureType, SecuritySchemeData
from spectree.plugins.base import Context
from spectree.plugins.flask_plugin import FlaskPlugin
from spectree.utils import get_multidict_items

from vozi.database import commit_transaction
from vozi.errors.base import ErrorBody
from vozi.errors.requests import (
    MalformedBodyError,
    UnsupportedContentTypeError,
    convert_validation_error,
)

View = Callable[..., Any]

ERROR_STATUS_CODES = (400, 401, 403, 404, 409, 413, 415, 422, 429, 503)


class StrictFlaskPlugin(FlaskPlugin):
    """SpecTree alone reads malformed JSON as `{}`, accepts any content type, and parses all
    headers and cookies of every request.
    """

    def request_validation(
        self, request: Request, query: Any, json: Any, form: Any, headers: Any, cookies: Any
    ) -> None:
        try:
            vars(request)["context"] = Context(
                query=query and query.model_validate(get_multidict_items(request.args, query)),
                json=json and json.model_validate(read_json_object(request)),
                form=form and form.model_validate(self.read_form(request)),
                headers=None,
                cookies=None,
            )
        except RecursionError as error:
            raise MalformedBodyError from error
        except ValidationError as error:
            raise convert_validation_error(error) from error

    def read_form(self, request: Request) -> dict[str, Any]:
        if request.mimetype != "multipart/form-data":
            raise UnsupportedContentTypeError
        return self.fill_form(request)


def read_json_object(request: Request) -> dict[str, Any]:
    body = request.get_json()
    if not isinstance(body, dict):
        raise MalformedBodyError
    return body


def get_component_name(class_name: str) -> str:
    """`RideOutput` is `Ride` to clients; the suffix only separates it from the model here."""
    return class_name.removesuffix("Output")


api = SpecTree(
    "flask",
    backend=StrictFlaskPlugin,
    title="Vozi API",
    version="1.0.0",
    mode="strict",
    annotations=True,
    page_templates={},
    validation_error_model=ErrorBody,
    naming_strategy=lambda model: get_component_name(model.__name__),
    nested_naming_strategy=lambda _parent, child: get_component_name(child),
    security_schemes=[
        SecurityScheme(
            name="session", data=SecuritySchemeData(type=SecureType.HTTP, scheme="bearer")
        )
    ],
    security={"session": []},
)


def define_operation(status: HTTPStatus = HTTPStatus.OK) -> Callable[[View], View]:
    """Validate the view's `json`, `query` and `form` parameters, and commit after it returns.

    The return annotation is the response schema; a view that returns None answers 204.
    """

    def decorate_view(view: View) -> View:
        output_schema = get_type_hints(view)["return"]
        has_body = output_schema is not NoneType
        responses: dict[str, Any] = {f"HTTP_{code}": ErrorBody for code in ERROR_STATUS_CODES}
        responses |= {f"HTTP_{status.value}": output_schema} if has_body else {"HTTP_204": None}

        @wraps(view)
        def run_view(**arguments: Any) -> tuple[Any, int]:
            output = view(**arguments)
            commit_transaction()
            return (output, status.value) if has_body else ("", HTTPStatus.NO_CONTENT.value)

        validated_view: View = api.validate(
            resp=Response(**responses),
            operation_id=view.__name__,
            security=[] if getattr(view, "is_public", False) else None,
        )(run_view)
        return validated_view

    return decorate_view
