from datetime import timedelta

import pytest

from dev.factories import create_invitation, create_ride
from tests.support.clients import post_action
from tests.support.participants import (
    edit_participant,
    list_names,
    post_participant_action,
    read_participant,
)
from tests.support.sockets import connect_member, receive_events
from vozi.gateways.mail import MailRefusedError
from vozi.jobs.mail import send_due_mail
from vozi.services.mail.delivery import claim_next_mail, deliver_mail

EMAIL = "duro@example.com"


@pytest.fixture(autouse=True)
def smtp_gateway(configure_smtp, smtp_server):
    configure_smtp()
    smtp_server.refusals[EMAIL] = "550 No such user"


@pytest.fixture
def member(event):
    return create_invitation(event, name="Đuro", email=EMAIL).membership


@pytest.fixture
def queued_member(organizer, member, time_machine):
    """The first attempt met an outage, and the second is due."""
    post_participant_action(organizer, member, "resend-invitation")
    time_machine.shift(timedelta(minutes=3))
    return member


@pytest.fixture
def refused_member(organizer, member, smtp_server):
    smtp_server.start()
    post_participant_action(organizer, member, "resend-invitation")
    return member


def read_status(organizer, member):
    return read_participant(organizer, member)["status"]


def test_permanent_refusal_shows_in_the_detail_and_the_list(organizer, refused_member):
    assert read_status(organizer, refused_member) == "undeliverable"
    assert list_names(organizer, status="undeliverable") == ["Đuro"]


def test_refusal_reaches_the_organizers_socket(organizer, queued_member, smtp_server):
    smtp_server.start()
    socket = connect_member(organizer)

    send_due_mail()

    [change] = receive_events(socket, "event.changed")
    assert change["resources"] == ["participants"]


def test_corrected_address_clears_the_refusal(organizer, refused_member):
    edit_participant(organizer, refused_member, email="new@example.com")

    assert read_status(organizer, refused_member) == "invited"


def test_resend_clears_the_refusal(organizer, refused_member, smtp_server):
    smtp_server.refusals.clear()

    post_participant_action(organizer, refused_member, "resend-invitation")

    assert read_status(organizer, refused_member) == "invited"


@pytest.mark.parametrize(
    ("max_attempt_count", "expected_status"), [(3, "invited"), (2, "undeliverable")]
)
def test_temporary_refusal_shows_only_after_the_last_attempt(
    organizer, queued_member, smtp_server, monkeypatch, max_attempt_count, expected_status
):
    monkeypatch.setattr("vozi.services.mail.delivery.MAX_ATTEMPT_COUNT", max_attempt_count)
    smtp_server.refusals[EMAIL] = "452 Mailbox full"
    smtp_server.start()

    send_due_mail()

    assert read_status(organizer, queued_member) == expected_status


def test_refusal_of_the_previous_address_does_not_mark_the_new_one(organizer, queued_member):
    def refuse_after_correction(_mail):
        edit_participant(organizer, queued_member, email="new@example.com")
        raise MailRefusedError(550)

    deliver_mail(claim_next_mail(), refuse_after_correction)

    assert read_status(organizer, queued_member) == "invited"


def test_refused_cancellation_notice_does_not_mark_the_invitation(
    event, organizer, member, smtp_server, caplog
):
    smtp_server.start()

    post_action(organizer, create_ride(event, member), "cancel")

    assert "SMTP code 550" in caplog.text
    assert read_status(organizer, member) == "not_mailed"


def test_mail_cancelled_by_deactivation_counts_as_unsent(organizer, queued_member):
    for action in ("deactivate", "reactivate"):
        post_participant_action(organizer, queued_member, action)

    assert read_status(organizer, queued_member) == "not_mailed"


def test_delivered_mail_counts_as_sent_after_reactivation(organizer, member, smtp_server):
    smtp_server.refusals.clear()
    smtp_server.start()

    for action in ("resend-invitation", "deactivate", "reactivate"):
        post_participant_action(organizer, member, action)

    assert read_status(organizer, member) == "invited"
