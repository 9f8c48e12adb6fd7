import logging

import pytest
from sqlalchemy import Integer, cast, literal, select, update

from dev.factories import create_ride
from tests.support.clients import get_error, sign_in
from tests.support.rides import build_ride_request
from tests.support.sockets import open_socket
from vozi.database import db
from vozi.models.rides import Ride
from vozi.services.accounts import profiles

NOTE = "Room 412"


def test_logs_of_a_first_ride_hold_no_token_code_or_note(client, event, identity_provider, caplog):
    caplog.set_level(logging.DEBUG)

    nonce = client.post("/auth/nonce").json["nonce"]
    id_token = identity_provider.sign_id_token(sub="ana", nonce=nonce)
    token = client.post("/auth/session", json={"idToken": id_token, "nonce": nonce}).json["token"]
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    socket_token = client.post("/auth/socket-token").json["token"]
    open_socket(socket_token)
    client.post("/invites/redeem", json={"code": event.invite_code})
    response = client.post(f"/events/{event.id}/rides", json=build_ride_request(event, note=NOTE))

    assert response.status_code == 201
    secrets = [id_token, token, socket_token, event.invite_code, NOTE]
    assert [secret for secret in secrets if secret in caplog.text] == []


def test_invalid_input_is_neither_logged_nor_echoed(event, rider, caplog):
    caplog.set_level(logging.DEBUG)

    response = sign_in(rider).post(f"/events/{event.id}/rides", json={"note": NOTE * 100})

    assert response.status_code == 422
    assert NOTE not in caplog.text + response.text


@pytest.mark.parametrize(
    ("statement", "expected_diagnostic"),
    [
        (update(Ride).values(passengers=0), "ck_rides_passengers"),
        (select(cast(literal(NOTE).concat(""), Integer)), "InvalidTextRepresentation"),
    ],
)
def test_database_error_is_logged_without_row_values(
    event, rider, monkeypatch, caplog, statement, expected_diagnostic
):
    create_ride(event, note=NOTE)
    monkeypatch.setattr(profiles, "read_account", lambda _user_id: db.session.execute(statement))

    response = sign_in(rider).get("/me")

    assert get_error(response) == (500, "internal_error")
    assert expected_diagnostic in caplog.text
    assert NOTE not in caplog.text + response.text
