from functools import partial

import pytest

from dev.factories import create_event, create_invitation, create_user
from tests.support.clients import run_in_parallel, sign_in
from tests.support.imports import import_file
from tests.support.participants import (
    get_participant_path,
    invite_participant,
    list_names,
    post_participant_action,
    read_participant,
    redeem_code,
)
from tests.support.sockets import connect_member, receive_events

EMAIL = "duro@example.com"
CONTENT = "name,email\nAna,ana@example.com\nIva,\nMia,mia@example.com"


@pytest.fixture(autouse=True)
def small_batches(monkeypatch):
    monkeypatch.setattr("vozi.services.participants.bulk_mail.BATCH_SIZE", 2)


@pytest.fixture
def invitation(event):
    return create_invitation(event, email=EMAIL, locale="hr")


def get_unsent_path(organizer):
    return f"/events/{organizer.event_id}/participants/unsent-invitations"


def count_unsent(organizer):
    return sign_in(organizer).get(get_unsent_path(organizer)).json["invitationCount"]


def send_unsent(organizer):
    return sign_in(organizer).post(f"{get_unsent_path(organizer)}/send").json["invitationCount"]


@pytest.mark.parametrize(("sends_invitations", "expected_count"), [(False, 2), (True, 0)])
def test_count_covers_imported_addresses_without_mail(organizer, sends_invitations, expected_count):
    import_file(organizer, "participants", CONTENT, sends_invitations=sends_invitations)

    assert count_unsent(organizer) == expected_count


def test_address_corrected_by_an_import_counts_as_unsent(organizer):
    invite_participant(organizer, name="Ana", email="wrong@example.com")

    import_file(organizer, "participants", "name,email\nAna,ana@example.com")

    assert count_unsent(organizer) == 1


def test_only_mailed_participants_have_the_invited_status(organizer):
    import_file(organizer, "participants", CONTENT)

    send_unsent(organizer)

    assert list_names(organizer, status="invited") == ["Ana", "Mia"]
    assert list_names(organizer, status="not_mailed") == ["Iva"]


def test_revoked_code_has_its_own_status(organizer, invitation):
    membership = invitation.membership

    post_participant_action(organizer, membership, "revoke-invitation")

    assert read_participant(organizer, membership)["status"] == "code_revoked"


def test_mail_carries_the_existing_code_in_the_participants_language(
    organizer, invitation, gateways
):
    send_unsent(organizer)

    [mail] = gateways.mail.sent_mails
    assert (mail.recipient, mail.subject) == (EMAIL, "Vaša pozivnica: Zagreb Cup")
    assert invitation.code in mail.text


def test_one_request_mails_every_batch(event, organizer, gateways):
    for _ in range(5):
        create_invitation(event, email=EMAIL)

    assert (send_unsent(organizer), len(gateways.mail.sent_mails)) == (5, 5)


def test_repeat_mails_nobody_twice(organizer, invitation, gateways):
    invitation_counts = [send_unsent(organizer) for _ in range(2)]

    assert (invitation_counts, len(gateways.mail.sent_mails)) == ([1, 0], 1)


def test_parallel_requests_mail_nobody_twice(event, organizer, gateways):
    expected_recipients = [f"rider{index}@example.com" for index in range(7)]
    for recipient in expected_recipients:
        create_invitation(event, email=recipient)
    path = f"{get_unsent_path(organizer)}/send"

    run_in_parallel([partial(sign_in(organizer).post, path) for _ in range(3)])

    assert sorted(mail.recipient for mail in gateways.mail.sent_mails) == expected_recipients


def test_individually_mailed_participant_is_skipped(organizer):
    invite_participant(organizer, email=EMAIL)

    assert send_unsent(organizer) == 0


@pytest.mark.parametrize(
    ("method", "suffix"), [("POST", "/revoke-invitation"), ("POST", "/deactivate"), ("DELETE", "")]
)
def test_withdrawn_invitation_is_skipped(organizer, invitation, gateways, method, suffix):
    sign_in(organizer).open(get_participant_path(invitation.membership) + suffix, method=method)

    assert (send_unsent(organizer), gateways.mail.sent_mails) == (0, [])


def test_joined_participant_is_skipped(organizer, invitation):
    redeem_code(create_user(), invitation.code)

    assert send_unsent(organizer) == 0


def test_invitation_of_another_event_is_skipped(organizer):
    create_invitation(create_event(), email=EMAIL)

    assert (count_unsent(organizer), send_unsent(organizer)) == (0, 0)


def test_sending_reaches_the_organizers_socket(organizer, invitation):
    socket = connect_member(organizer)

    send_unsent(organizer)

    [change] = receive_events(socket, "event.changed")
    assert change["resources"] == ["participants"]
