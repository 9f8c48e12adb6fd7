from datetime import timedelta

from dev.factories import create_invitation, save_row
from tests.support.clients import run_in_parallel
from tests.support.participants import invite_participant
from vozi.jobs import wrap_in_transaction
from vozi.jobs.mail import send_due_mail
from vozi.services.participants.invitations import build_invitation_mail


def store_mails(event, mail_count):
    """Store mail without enqueuing its task, and return the recipients."""
    recipients = [f"rider{index:02}@example.com" for index in range(mail_count)]
    for recipient in recipients:
        save_row(build_invitation_mail(event, create_invitation(event, email=recipient)))
    return recipients


def list_recipients(gateways):
    return sorted(mail.recipient for mail in gateways.mail.sent_mails)


def test_parallel_workers_send_each_mail_once(app, event, gateways):
    expected_recipients = store_mails(event, 12)

    run_in_parallel([wrap_in_transaction(app, send_due_mail)] * 4)

    assert list_recipients(gateways) == expected_recipients


def test_mail_beyond_the_batch_size_waits_for_the_next_run(event, gateways, monkeypatch):
    monkeypatch.setattr("vozi.services.mail.delivery.MAX_BATCH_SIZE", 2)
    expected_recipients = store_mails(event, 3)

    send_due_mail()
    first_batch_size = len(gateways.mail.sent_mails)
    send_due_mail()

    assert (first_batch_size, list_recipients(gateways)) == (2, expected_recipients)


def test_new_mail_precedes_a_backlog(event, organizer, gateways, monkeypatch, time_machine):
    monkeypatch.setattr("vozi.services.mail.delivery.MAX_BATCH_SIZE", 1)
    store_mails(event, 2)
    time_machine.shift(timedelta(seconds=1))

    invite_participant(organizer, email="new@example.com")

    assert list_recipients(gateways) == ["new@example.com"]
