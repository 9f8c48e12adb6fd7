"""Gives socket events the validation, transaction and error format of HTTP routes."""

from collections.abc import Callable
from typing import Any, NamedTuple, get_type_hints
from uuid import UUID

from flask import session
from pydantic import ValidationError

from vozi.database import DatabasePool, commit_transaction, use_database_pool
from vozi.errors.requests import convert_exception, convert_validation_error
from vozi.extensions import socketio
from vozi.schemas.base import InputSchema, Schema

Handler = Callable[[UUID, Any], Schema | None]


class ClientEventSchemas(NamedTuple):
    payload: type[InputSchema]
    result: Any


client_events: dict[str, ClientEventSchemas] = {}


def handle_client_event(event_name: str, pool: DatabasePool) -> Callable[[Handler], Handler]:
    """Register `handler(session_id, payload)`, which must check the session.

    The acknowledgement is `{status, body}`.
    """

    def register_handler(handler: Handler) -> Handler:
        annotations = get_type_hints(handler)
        schemas = ClientEventSchemas(annotations["payload"], annotations["return"])
        client_events[event_name] = schemas

        def acknowledge_event(data: Any = None, *_extra_arguments: Any) -> dict[str, Any]:
            try:
                use_database_pool(pool)
                result = handler(session["session_id"], parse_payload(schemas.payload, data))
                commit_transaction()
            except Exception as exception:
                error = convert_exception(exception)
                return {"status": error.status_code, "body": error.build_body()}
            return {"status": 200, "body": result.model_dump(mode="json") if result else None}

        socketio.on_event(event_name, acknowledge_event)
        return handler

    return register_handler


def parse_payload(schema: type[InputSchema], data: Any) -> InputSchema:
    try:
        return schema.model_validate(data)
    except ValidationError as error:
        raise convert_validation_error(error) from error
