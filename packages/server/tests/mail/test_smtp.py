import socket
from datetime import timedelta

import pytest
from aiosmtpd.smtp import AuthResult
from sqlalchemy import select

from dev.factories import create_event, create_invitation, create_member
from tests.support.clients import sign_in
from tests.support.participants import (
    get_participant_path,
    invite_participant,
    post_participant_action,
)
from tests.support.smtp import HOST, create_tls_context
from vozi.database import db
from vozi.jobs.mail import send_due_mail
from vozi.models.mail import OutgoingMail
from vozi.models.memberships import Role

EMAIL = "duro@example.com"
TLS_OPTIONS = [("starttls", "tls_context"), ("tls", "ssl_context")]


@pytest.fixture(autouse=True)
def smtp_gateway(configure_smtp):
    configure_smtp()


def list_attempt_counts():
    return db.session.scalars(select(OutgoingMail.attempt_count)).all()


def list_recipients(smtp_server):
    return [message["To"] for message in smtp_server.messages]


def test_croatian_names_arrive_intact(smtp_server):
    event_name = (
        "Međunarodno prvenstvo u rukometu za djevojčice i dječake Čakovec – Đakovo – Šibenik"
    )
    organizer = create_member(create_event(name=event_name), Role.ORGANIZER)
    smtp_server.start()

    invite_participant(organizer, name="Đurđica Čačić-Žužul", email=EMAIL, locale="hr")

    [message] = smtp_server.messages
    assert (message["From"], message["To"]) == ("Vozi <vozi@example.com>", EMAIL)
    assert message["Subject"] == f"Vaša pozivnica: {event_name}"
    assert "Đurđica Čačić-Žužul" in message.get_body(["plain"]).get_content()
    assert "Đurđica Čačić-Žužul" in message.get_body(["html"]).get_content()


def test_mail_is_delivered_once_after_an_outage(organizer, smtp_server, time_machine):
    assert invite_participant(organizer, email=EMAIL).status_code == 201
    smtp_server.start()

    for _ in range(2):
        time_machine.shift(timedelta(hours=1))
        send_due_mail()

    assert (list_recipients(smtp_server), list_attempt_counts()) == ([EMAIL], [])


def test_retry_delay_doubles(organizer, time_machine):
    invite_participant(organizer, email=EMAIL)
    attempt_counts = []

    for _ in range(6):
        time_machine.shift(timedelta(minutes=1))
        send_due_mail()
        attempt_counts += list_attempt_counts()

    assert attempt_counts == [1, 2, 2, 2, 2, 3]


@pytest.mark.parametrize(
    ("reply", "expected_attempt_counts"), [("550 No such user", []), ("452 Mailbox full", [2])]
)
def test_refused_address_does_not_block_the_others(
    organizer, smtp_server, time_machine, reply, expected_attempt_counts
):
    for email in ("a@example.com", EMAIL, "b@example.com"):
        invite_participant(organizer, email=email)
        time_machine.shift(timedelta(seconds=1))
    smtp_server.refusals[EMAIL] = reply
    smtp_server.start()
    time_machine.shift(timedelta(hours=1))

    send_due_mail()

    assert sorted(list_recipients(smtp_server)) == ["a@example.com", "b@example.com"]
    assert list_attempt_counts() == expected_attempt_counts


def test_refusal_is_logged_without_the_address(organizer, smtp_server, caplog):
    smtp_server.refusals[EMAIL] = f"550 {EMAIL} is unknown"
    smtp_server.start()

    invite_participant(organizer, email=EMAIL)

    assert "SMTP code 550" in caplog.text
    assert EMAIL not in caplog.text


@pytest.mark.parametrize(
    ("method", "suffix"), [("POST", "/revoke-invitation"), ("POST", "/deactivate"), ("DELETE", "")]
)
def test_withdrawn_invitation_leaves_no_unsent_mail(event, organizer, method, suffix):
    membership = create_invitation(event, email=EMAIL).membership
    post_participant_action(organizer, membership, "resend-invitation")
    assert list_attempt_counts() == [1]

    sign_in(organizer).open(get_participant_path(membership) + suffix, method=method)

    assert list_attempt_counts() == []


def test_unresponsive_server_times_out(organizer, configure_smtp, monkeypatch, caplog):
    monkeypatch.setattr("vozi.gateways.mail.SMTP_TIMEOUT_SECONDS", 0.05)
    with socket.create_server((HOST, 0)) as listener:
        configure_smtp(port=listener.getsockname()[1])

        invite_participant(organizer, email=EMAIL)

    assert "timed out" in caplog.text


@pytest.mark.parametrize(("security", "server_option"), TLS_OPTIONS)
def test_untrusted_certificate_is_refused(
    organizer, smtp_server, configure_smtp, tmp_path, caplog, security, server_option
):
    smtp_server.start(**{server_option: create_tls_context(tmp_path / "smtp.pem")})
    configure_smtp(security=security)

    invite_participant(organizer, email=EMAIL)

    assert "SSLCertVerificationError" in caplog.text
    assert list_attempt_counts() == [1]


def test_mail_is_sent_with_credentials_over_trusted_tls(
    organizer, smtp_server, configure_smtp, tmp_path, monkeypatch
):
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "smtp.pem"))
    smtp_server.start(
        tls_context=create_tls_context(tmp_path / "smtp.pem"),
        auth_required=True,
        authenticator=lambda *arguments: AuthResult(success=arguments[-1] == (b"vozi", b"secret")),
    )
    configure_smtp(security="starttls", username="vozi", password="secret")

    invite_participant(organizer, email=EMAIL)

    assert list_recipients(smtp_server) == [EMAIL]
