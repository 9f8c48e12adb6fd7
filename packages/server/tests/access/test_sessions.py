from datetime import timedelta

import jwt

from tests.support.clients import get_error, sign_in
from vozi.database import db
from vozi.services.sessions import create_session

UNAUTHENTICATED = (401, "unauthenticated")


def get_account(client, token):
    return client.get("/me", headers={"Authorization": f"Bearer {token}"})


def test_session_expires_after_30_idle_days(rider, time_machine):
    client = sign_in(rider)
    time_machine.shift(timedelta(days=30, seconds=1))

    assert get_error(client.get("/me")) == UNAUTHENTICATED


def test_request_restarts_the_idle_timeout(rider, time_machine):
    client = sign_in(rider)
    time_machine.shift(timedelta(days=30))
    client.get("/me")
    time_machine.shift(timedelta(days=30))

    assert client.get("/me").status_code == 200


def test_sign_out_revokes_only_its_own_session(rider):
    client, other_client = sign_in(rider), sign_in(rider)

    client.delete("/auth/session")

    assert get_error(client.get("/me")) == UNAUTHENTICATED
    assert other_client.get("/me").status_code == 200


def test_socket_token_is_no_session_token(client, rider):
    token = sign_in(rider).post("/auth/socket-token").json["token"]

    assert get_error(get_account(client, token)) == UNAUTHENTICATED


def test_session_token_signed_with_another_key_is_rejected(client, rider):
    claims = jwt.decode(create_session(rider.user_id).token, options={"verify_signature": False})
    db.session.commit()
    token = jwt.encode(claims, jwt.Key.load("k" * 32, "HS256"), "HS256")

    assert get_error(get_account(client, token)) == UNAUTHENTICATED


def test_locale_is_stored_on_the_user(rider):
    client = sign_in(rider)

    client.put("/me/locale", json={"locale": "de"})

    assert client.get("/me").json["user"]["locale"] == "de"
