import pytest

from tests.support.clients import get_error, sign_in
from tests.support.rides import request_ride
from vozi.routes import MAX_BODY_BYTES

INVALID_TEXTS = [
    pytest.param("a\x00b", id="NUL"),
    pytest.param("\ud83d", id="lone surrogate"),
    pytest.param("x" * 20_000, id="oversized"),
]


def get_invalid_fields(response):
    assert get_error(response) == (422, "invalid_input")
    return [violation["field"] for violation in response.json["details"]["violations"]]


@pytest.mark.parametrize(
    "body",
    [
        b"",
        b'{"locale":',
        b"[]",
        b"null",
        pytest.param(b'{"locale": "\xff"}', id="invalid UTF-8"),
        pytest.param(b"[" * 100_000, id="deeply nested"),
        pytest.param(b'{"locale": ' + b"9" * 5000 + b"}", id="5,000 digits"),
    ],
)
def test_body_that_is_no_json_object_returns_400(rider, body):
    response = sign_in(rider).put("/me/locale", data=body, content_type="application/json")

    assert get_error(response) == (400, "malformed_body")


@pytest.mark.parametrize("content_type", [None, "text/plain", "multipart/form-data"])
def test_other_content_type_returns_415(rider, content_type):
    response = sign_in(rider).put("/me/locale", data='{"locale": "de"}', content_type=content_type)

    assert get_error(response) == (415, "unsupported_content_type")


def test_oversized_body_returns_413(rider):
    assert get_error(request_ride(rider, note="x" * MAX_BODY_BYTES)) == (413, "body_too_large")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("clientId", None),
        ("passengers", 10**30),
        ("passengers", 1.5),
        ("passengers", float("nan")),
        ("passengers", [1]),
        ("requestedFor", "0001-01-01T00:00:00+14:00"),
        ("requestedFor", "9999-12-31T23:59:59-12:00"),
        ("requestedFor", "2027-07-14T10:00:00"),
        ("requestedFor", 1e300),
        ("occurredAt", "2027-02-30T10:00:00Z"),
        ("note", 1),
        pytest.param("note", "x" * 281, id="note-281 characters"),
    ],
)
def test_invalid_value_names_its_field(rider, field, value):
    assert get_invalid_fields(request_ride(rider, **{field: value})) == [field]


@pytest.mark.parametrize("text", INVALID_TEXTS)
def test_invalid_text_names_fields_of_every_type(rider, text):
    fields = ["fromStopId", "passengers", "requestedFor", "note"]

    assert get_invalid_fields(request_ride(rider, **dict.fromkeys(fields, text))) == fields


@pytest.mark.parametrize("text", INVALID_TEXTS)
@pytest.mark.parametrize(
    ("path", "fields"),
    [("/auth/session", ["idToken", "nonce", "locale"]), ("/invites/redeem", ["code"])],
)
def test_invalid_text_in_credentials_names_its_field(rider, path, fields, text):
    response = sign_in(rider).post(path, json=dict.fromkeys(fields, text))

    assert get_invalid_fields(response) == fields


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("state", None),
        ("state", "\x00"),
        ("cursor", "text"),
        ("cursor", f"{'9' * 30}-{'0' * 32}"),
        ("limit", 0),
        ("limit", 10**30),
        ("date", "0001-01-01"),
    ],
)
def test_invalid_query_parameter_names_its_field(event, rider, field, value):
    query = {"state": "open", field: value}

    response = sign_in(rider).get(f"/events/{event.id}/rides", query_string=query)

    assert get_invalid_fields(response) == [field]


@pytest.mark.parametrize("header", ["Bearer", "Bearer a.b.c", "Bearer ÿ", "Basic YTpi"])
def test_malformed_authorization_header_returns_401(client, header):
    response = client.get("/me", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthenticated")


def test_malformed_path_id_returns_404(rider):
    assert get_error(sign_in(rider).get("/rides/1")) == (404, "not_found")


def test_unsupported_method_returns_405_with_the_allowed_methods(client):
    response = client.get("/auth/nonce")

    assert get_error(response) == (405, "method_not_allowed")
    assert "POST" in response.allow
