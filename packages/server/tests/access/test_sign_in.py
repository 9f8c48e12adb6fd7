from dataclasses import replace
from datetime import timedelta
from unittest.mock import Mock

import jwt
import pytest
import requests
from joserfc.jwk import ECKey, KeySet

from dev.factories import create_user
from dev.identity_provider import AUDIENCE
from tests.support.clients import get_error, reload_row
from tests.support.times import NOW
from vozi.database import db
from vozi.gateways import identity
from vozi.models.users import User
from vozi.services.sessions import NONCE_LIFETIME

REJECTED = (401, "invalid_id_token")
UNAVAILABLE = (503, "service_unavailable")


@pytest.fixture
def build_credentials(client, identity_provider):
    def build_body(**claims):
        nonce = client.post("/auth/nonce").json["nonce"]
        id_token = identity_provider.sign_id_token(**{"sub": "ana", "nonce": nonce} | claims)
        return {"idToken": id_token, "nonce": nonce}

    return build_body


def post_session(client, credentials):
    return client.post("/auth/session", json=credentials)


def decode_claims(credentials):
    return jwt.decode(credentials["idToken"], options={"verify_signature": False})


def test_first_sign_in_creates_an_account_without_memberships(client, build_credentials):
    token = post_session(client, build_credentials(name="Ana") | {"locale": "hr"}).json["token"]

    account = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json
    assert (account["user"]["displayName"], account["user"]["locale"]) == ("Ana", "hr")
    assert account["memberships"] == []


def test_sign_in_finds_the_user_by_subject_and_keeps_their_name(client, build_credentials):
    user = create_user(auth_subject="ana", display_name="Ana K.")

    response = post_session(client, build_credentials(name="Ana Kovač"))

    assert response.json["userId"] == str(user.id)
    assert reload_row(user).display_name == "Ana K."


@pytest.mark.parametrize(
    "values",
    [{"email": "ana@example.com"}, {"auth_subject": "ana", "auth_issuer": "https://other.invalid"}],
)
def test_email_or_subject_alone_identifies_no_user(client, build_credentials, values):
    other_user = create_user(**values)

    response = post_session(client, build_credentials(email="ana@example.com", email_verified=True))

    assert response.json["userId"] != str(other_user.id)


@pytest.mark.parametrize(
    ("email_verified", "expected_email"),
    [(True, "a@example.com"), ("true", "a@example.com"), ("false", None), (None, None)],
)
def test_only_a_verified_email_is_stored(client, build_credentials, email_verified, expected_email):
    credentials = build_credentials(email="a@example.com", email_verified=email_verified)

    response = post_session(client, credentials)

    assert db.session.get_one(User, response.json["userId"]).email == expected_email


@pytest.mark.parametrize(
    "claims",
    [
        pytest.param({"aud": "other-app"}, id="audience"),
        pytest.param({"aud": "other-app", "azp": AUDIENCE}, id="audience with matching azp"),
        pytest.param({"exp": NOW - timedelta(minutes=2)}, id="expired"),
        pytest.param({"nonce": "other-nonce"}, id="nonce"),
        pytest.param({"sub": ""}, id="empty subject"),
        pytest.param({"sub": None}, id="null subject"),
    ],
)
def test_token_with_an_invalid_claim_is_rejected(client, build_credentials, claims):
    assert get_error(post_session(client, build_credentials(**claims))) == REJECTED


def test_token_of_an_unconfigured_issuer_is_rejected(client, build_credentials, identity_provider):
    credentials = build_credentials(iss=f"{identity_provider.issuer}/other")

    assert get_error(post_session(client, credentials)) == REJECTED


def test_azp_may_differ_from_the_audience(client, build_credentials):
    assert post_session(client, build_credentials(azp="android-client")).status_code == 201


def test_token_signed_with_an_unpublished_key_is_rejected(
    client, build_credentials, identity_provider, monkeypatch
):
    unpublished_key = ECKey.generate_key("P-256", {"kid": identity_provider.key.kid})
    with monkeypatch.context() as patch:
        patch.setattr(identity_provider, "key", unpublished_key)
        credentials = build_credentials()

    assert get_error(post_session(client, credentials)) == REJECTED


@pytest.mark.parametrize(
    ("algorithm", "key"), [("none", None), ("HS256", jwt.Key.load("k" * 32, "HS256"))]
)
def test_token_with_an_unlisted_algorithm_is_rejected(
    client, build_credentials, identity_provider, algorithm, key
):
    credentials = build_credentials()
    header = {"kid": identity_provider.key.kid}
    credentials["idToken"] = jwt.encode(decode_claims(credentials), key, algorithm, header)

    assert get_error(post_session(client, credentials)) == REJECTED


@pytest.mark.parametrize(
    "id_token", ["text", "a.b.c", pytest.param(f"e30.{'W1tb' * 4000}.", id="deeply nested")]
)
def test_malformed_token_is_rejected(client, build_credentials, id_token):
    assert get_error(post_session(client, build_credentials() | {"idToken": id_token})) == REJECTED


def test_token_without_a_nonce_is_rejected(client, build_credentials, identity_provider):
    credentials = build_credentials() | {"idToken": identity_provider.sign_id_token(sub="ana")}

    assert get_error(post_session(client, credentials)) == REJECTED


def test_nonce_that_the_server_did_not_issue_is_rejected(client, build_credentials):
    credentials = build_credentials(nonce="client-nonce") | {"nonce": "client-nonce"}

    assert get_error(post_session(client, credentials)) == REJECTED


def test_reused_nonce_is_rejected(client, build_credentials):
    credentials = build_credentials()
    post_session(client, credentials)

    assert get_error(post_session(client, credentials)) == REJECTED


def test_expired_nonce_is_rejected(client, build_credentials, time_machine):
    credentials = build_credentials(exp=NOW + timedelta(days=1))
    time_machine.shift(NONCE_LIFETIME + timedelta(seconds=1))

    assert get_error(post_session(client, credentials)) == REJECTED


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(59, 401), (60, 201)])
def test_rotated_key_is_fetched_at_most_once_a_minute(
    client, build_credentials, identity_provider, time_machine, elapsed_seconds, expected_status
):
    post_session(client, build_credentials())
    identity_provider.rotate_key()
    time_machine.shift(elapsed_seconds)

    assert post_session(client, build_credentials()).status_code == expected_status


def test_withdrawn_key_is_rejected_once_the_cache_expires(
    client, build_credentials, identity_provider, time_machine
):
    post_session(client, build_credentials())
    time_machine.shift(identity.KEY_SET_MAX_AGE)
    credentials = build_credentials()
    identity_provider.rotate_key()

    assert get_error(post_session(client, credentials)) == REJECTED


def test_unreachable_provider_returns_503(client, build_credentials, monkeypatch):
    monkeypatch.setattr(requests, "get", Mock(side_effect=requests.ConnectionError))

    assert get_error(post_session(client, build_credentials())) == UNAVAILABLE


@pytest.mark.parametrize("key_set", [[], {"keys": []}, {"keys": [{"kty": "EC"}]}])
def test_malformed_key_set_returns_503(client, build_credentials, monkeypatch, key_set):
    monkeypatch.setattr(identity, "fetch_json", Mock(side_effect=[{"jwks_uri": ""}, key_set]))

    assert get_error(post_session(client, build_credentials())) == UNAVAILABLE


def test_issuer_without_a_scheme_identifies_the_same_user(
    app, client, build_credentials, identity_provider, gateways, monkeypatch
):
    user = create_user(auth_issuer="https://login.invalid", auth_subject="ana")
    gateway = identity.OidcIdentityGateway(["login.invalid"], [AUDIENCE])
    app.extensions["gateways"] = replace(gateways, identity=gateway)
    key_sets = {user.auth_issuer: KeySet([identity_provider.key])}
    monkeypatch.setattr(identity, "fetch_key_set", key_sets.get)

    response = post_session(client, build_credentials(iss="login.invalid"))

    assert response.json["userId"] == str(user.id)


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(9, 503), (10, 201)])
def test_failed_key_set_fetch_is_repeated_after_ten_seconds(
    client, build_credentials, monkeypatch, time_machine, elapsed_seconds, expected_status
):
    with monkeypatch.context() as patch:
        patch.setattr(requests, "get", Mock(side_effect=requests.ConnectionError))
        post_session(client, build_credentials())
    time_machine.shift(elapsed_seconds)

    assert post_session(client, build_credentials()).status_code == expected_status
