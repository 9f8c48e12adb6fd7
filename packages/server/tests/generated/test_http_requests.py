import pytest
from schemathesis import GenerationMode

from dev.samples import SAMPLE_BUILDERS
from dev.samples.records import SampleRecords
from dev.samples.request import list_operations
from tests.support.clients import sign_in
from tests.support.generation import (
    DOCUMENT,
    load_schema,
    run_generated_cases,
    send_case,
    send_with_sample_values,
)

ACCESS_ERROR_CODES = ("unauthenticated", "no_access", "role_forbidden")
CASE_COUNT = 3
OPERATIONS = list_operations()


def has_input(operation):
    definition = DOCUMENT["paths"][operation.path][operation.method.lower()]
    locations = [parameter["in"] for parameter in definition.get("parameters", [])]
    return "requestBody" in definition or "query" in locations


def get_operation_id(operation):
    return operation.id


@pytest.fixture(scope="module")
def schema(app):
    return load_schema(DOCUMENT, app)


@pytest.fixture
def build_sample(operation, organizer, identity_provider):
    return lambda: SAMPLE_BUILDERS[operation.id](SampleRecords(organizer, identity_provider))


def test_dev_samples_has_exactly_one_request_for_each_operation():
    assert set(SAMPLE_BUILDERS) == {operation.id for operation in OPERATIONS}


@pytest.mark.parametrize("operation", OPERATIONS, ids=get_operation_id)
def test_sample_request_succeeds_within_its_schema(schema, operation, build_sample):
    sample = build_sample()
    case = schema[operation.path][operation.method].Case(
        path_parameters=sample.build_path_parameters(operation), query=sample.query
    )
    if sample.form is not None:
        case.body, case.media_type = sample.form, "multipart/form-data"
    elif sample.json is not None:
        case.body, case.media_type = sample.json, "application/json"

    response = send_case(case, sign_in(sample.actor))

    assert response.status_code < 300, response.text


@pytest.mark.parametrize("mode", list(GenerationMode))
@pytest.mark.parametrize("operation", list(filter(has_input, OPERATIONS)), ids=get_operation_id)
def test_generated_requests_get_a_documented_response(schema, operation, mode, build_sample):
    sample = build_sample()

    def check_case(case):
        nonlocal sample
        case.path_parameters = sample.build_path_parameters(operation)
        sample_values = sample.json or sample.form or sample.query or {}

        response = send_with_sample_values(case, sign_in(sample.actor), sample_values)

        assert response.status_code < 400 or response.json()["code"] not in ACCESS_ERROR_CODES
        # A successful write changed the records, so the next case needs new ones.
        if response.status_code < 300 and operation.method != "GET":
            sample = build_sample()

    run_generated_cases(schema[operation.path][operation.method], mode, CASE_COUNT, check_case)
