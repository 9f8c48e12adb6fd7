"""Sends requests that Schemathesis generates, and checks each response against its schema."""

import json

import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.openapi import OPENAPI_PATH
from tests.support.rate_limits import reset_rate_limits

DOCUMENT = json.loads(OPENAPI_PATH.read_bytes())
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def load_schema(document, app):
    schema = schemathesis.openapi.from_dict(document)
    schema.config.generation.update(with_security_parameters=False)
    schema.app = app
    return schema


def run_generated_cases(operation, mode, case_count, check_case):
    """Call `check_case` with the same generated cases on every run."""

    @settings(
        max_examples=case_count,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy(mode))
    def run_case(case):
        check_case(case)

    run_case()


def send_case(case, client):
    reset_rate_limits()
    return case.call_and_validate(session=client, checks=CHECKS)


def send_with_sample_values(case, client, sample_values):
    """Send the case with real ids. If validation refuses fields, repeat it with their samples.

    Otherwise almost no generated value would reach a service.
    """
    values = case.body if isinstance(case.body, dict) else case.query
    values |= {
        name: value
        for name, value in sample_values.items()
        if name.endswith(("Id", "Ids", "Version")) and type(values.get(name)) is type(value)
    }
    response = send_case(case, client)
    if response.status_code != 422 or response.json()["code"] != "invalid_input":
        return response
    for violation in response.json()["details"]["violations"]:
        values.pop(violation["field"].split(".")[0], None)
    values |= sample_values | values
    return send_case(case, client)
