"""Builds openapi.json from the routes, the socket events and the error classes."""

import json
from typing import Any

from flask import Flask
from pydantic import BaseModel, create_model
from pydantic.json_schema import GenerateJsonSchema, models_json_schema

from dev.databases import SERVER_DIRECTORY
from vozi.errors.base import build_details_schemas
from vozi.realtime.handlers import client_events
from vozi.routes.api import api, get_component_name
from vozi.schemas.base import SocketEvent

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


class ComponentGenerator(GenerateJsonSchema):
    def normalize_name(self, name: str) -> str:
        return get_component_name(super().normalize_name(name))


def build_lookup_schema(name: str, types_by_key: dict[str, Any]) -> type[BaseModel]:
    """Build an object schema that clients index by event name or error code."""
    return create_model(name, **dict(sorted(types_by_key.items())))


def build_lookup_components() -> dict[str, Any]:
    server_events = {event.event_name: event for event in SocketEvent.__subclasses__()}
    payloads = {name: schemas.payload for name, schemas in client_events.items()}
    results = {name: schemas.result for name, schemas in client_events.items()}
    lookup_schemas = [
        build_lookup_schema("ServerEvents", server_events),
        build_lookup_schema("ClientEventPayloads", payloads),
        build_lookup_schema("ClientEventResults", results),
        build_lookup_schema("ErrorDetailsByCode", build_details_schemas()),
    ]
    _, document = models_json_schema(
        [(schema, "validation") for schema in lookup_schemas],
        ref_template="#/components/schemas/{model}",
        schema_generator=ComponentGenerator,
    )
    return dict(document["$defs"])


def build_openapi_text(app: Flask) -> str:
    with app.app_context():
        document = api.spec
    schemas = build_lookup_components() | document["components"]["schemas"]
    schemas["ErrorBody"]["properties"]["code"]["enum"] = sorted(build_details_schemas())
    document["components"]["schemas"] = schemas
    return json.dumps(document, indent=2, sort_keys=True, ensure_ascii=False) + "\n"
