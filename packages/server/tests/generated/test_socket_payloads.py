"""Presents each client event to Schemathesis as a POST route."""

import pytest
from flask import Flask, jsonify, request
from schemathesis import GenerationMode

from dev.factories import create_ride
from tests.support.chat import build_message
from tests.support.generation import (
    DOCUMENT,
    load_schema,
    run_generated_cases,
    send_with_sample_values,
)
from tests.support.pings import build_ping
from tests.support.sockets import connect_member, send_event

CASE_COUNT = 10
PAYLOAD_SCHEMAS = DOCUMENT["components"]["schemas"]["ClientEventPayloads"]["properties"]
RESULT_SCHEMAS = DOCUMENT["components"]["schemas"]["ClientEventResults"]["properties"]


def describe_json(schema):
    return {"description": "", "content": {"application/json": {"schema": schema}}}


def build_event_document(event_name):
    operation = {
        "requestBody": describe_json(PAYLOAD_SCHEMAS[event_name]) | {"required": True},
        "responses": {
            "200": describe_json(RESULT_SCHEMAS[event_name]),
            "4XX": describe_json({"$ref": "#/components/schemas/ErrorBody"}),
        },
    }
    return DOCUMENT | {"paths": {"/": {"post": operation}}}


def create_forwarding_app(socket, event_name):
    app = Flask("forwarder")

    @app.post("/")
    def forward_payload():
        acknowledgement = send_event(socket, event_name, request.get_json(silent=True))
        return jsonify(acknowledgement["body"]), acknowledgement["status"]

    return app


@pytest.mark.parametrize("mode", list(GenerationMode))
@pytest.mark.parametrize("event_name", list(PAYLOAD_SCHEMAS))
def test_generated_payloads_get_a_documented_acknowledgement(event, driver, event_name, mode):
    ride = create_ride(event, driver=driver)
    app = create_forwarding_app(connect_member(driver), event_name)
    operation = load_schema(build_event_document(event_name), app)["/"]["POST"]
    statuses = set()

    def check_case(case):
        sample_values = build_ping(driver) | build_message(rideId=str(ride.id))
        statuses.add(send_with_sample_values(case, app.test_client(), sample_values).status_code)

    run_generated_cases(operation, mode, CASE_COUNT, check_case)

    assert statuses - {422} == {200}
