from datetime import timedelta
from functools import partial
from unittest.mock import patch

import pytest

from dev.factories import create_user
from tests.support.clients import get_error, sign_in
from tests.support.locks import commit_during_request
from tests.support.sockets import connect_member, receive_events
from vozi.database import db
from vozi.gateways.mail import MailServerError
from vozi.models.mail import OutgoingMail


def request_deletion(member):
    return sign_in(member).put("/me/deletion-request").json["user"]


def test_user_without_an_event_gets_a_date_7_days_ahead():
    assert request_deletion(create_user())["deletionDueAt"] == "2027-07-20T12:00:00Z"


def test_repeated_request_keeps_the_date_and_sends_no_second_mail(gateways, time_machine):
    user = create_user(email="ana@example.com")
    expected_due_at = request_deletion(user)["deletionDueAt"]
    time_machine.shift(timedelta(days=2))

    assert request_deletion(user)["deletionDueAt"] == expected_due_at
    assert len(gateways.mail.sent_mails) == 1


@pytest.mark.parametrize(
    ("locale", "expected_date"),
    [("en", "20 July 2027"), ("hr", "20. 7. 2027."), ("de", "20.07.2027")],
)
def test_mail_states_the_date_in_the_users_language(gateways, locale, expected_date):
    request_deletion(create_user(email="ana@example.com", locale=locale))

    [mail] = gateways.mail.sent_mails
    assert mail.recipient == "ana@example.com"
    assert expected_date in mail.text


def test_request_refreshes_the_organizers_participant_list(organizer, rider):
    socket = connect_member(organizer)

    request_deletion(rider)

    [change] = receive_events(socket, "event.changed")
    assert change["resources"] == ["participants"]


def test_withdrawal_clears_the_date(rider):
    request_deletion(rider)

    response = sign_in(rider).delete("/me/deletion-request")

    assert response.json["user"]["deletionDueAt"] is None


@pytest.mark.parametrize(
    ("accept_language", "expected_heading"),
    [
        ("fr", "Delete your Vozi account"),
        ("hr-HR", "Izbrišite svoj Vozi račun"),
        ("de-AT,en;q=0.8", "Vozi-Konto löschen"),
    ],
)
def test_public_page_follows_the_browsers_language(client, accept_language, expected_heading):
    response = client.get("/data-deletion", headers={"Accept-Language": accept_language})

    assert f"<h1>{expected_heading}</h1>" in response.text


def test_withdrawal_discards_the_unsent_notice(gateways):
    client = sign_in(create_user(email="ana@example.com"))
    with patch.object(gateways.mail, "open_connection", side_effect=MailServerError):
        client.put("/me/deletion-request")

    client.delete("/me/deletion-request")

    assert db.session.query(OutgoingMail).count() == 0


def test_withdrawal_that_waited_for_the_deletion_returns_401():
    user = create_user()
    send_request = partial(sign_in(user).delete, "/me/deletion-request")
    db.session.delete(user)
    db.session.flush()

    assert get_error(commit_during_request(send_request)) == (401, "unauthenticated")
