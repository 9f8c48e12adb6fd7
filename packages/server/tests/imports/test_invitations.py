import pytest

from dev.factories import create_invitation
from tests.support.imports import import_file, list_pending_members
from vozi.services.invite_codes import find_unredeemed_invitation, format_code

CONTENT = "name,email\nAna,ana@example.com\nIva,"


@pytest.fixture
def sent_mails(gateways):
    return gateways.mail.sent_mails


def test_participants_get_codes_but_no_mail_by_default(organizer, sent_mails):
    import_file(organizer, "participants", CONTENT)

    assert [bool(find_unredeemed_invitation(member)) for member in list_pending_members()] == [
        True,
        True,
    ]
    assert sent_mails == []


def test_requested_invitation_carries_the_code(organizer, sent_mails):
    import_file(organizer, "participants", CONTENT, sends_invitations=True)

    [mail] = sent_mails
    assert mail.recipient == "ana@example.com"
    assert format_code(find_unredeemed_invitation(list_pending_members()[0]).code) in mail.text


def test_second_import_mails_nobody_again(organizer, sent_mails):
    for _ in range(2):
        import_file(organizer, "participants", CONTENT, sends_invitations=True)

    assert len(sent_mails) == 1


def test_corrected_email_replaces_the_code(event, organizer):
    invitation = create_invitation(event, name="Ana", email="wrong@example.com")
    previous_code, member = invitation.code, invitation.membership

    import_file(organizer, "participants", CONTENT)

    assert find_unredeemed_invitation(member).code != previous_code


def test_first_email_receives_the_existing_code(event, organizer, sent_mails):
    code = create_invitation(event, name="Ana").code

    import_file(organizer, "participants", CONTENT, sends_invitations=True)

    assert format_code(code) in sent_mails[0].text


def test_joined_participant_gets_no_invitation(organizer, rider, sent_mails):
    content = f"name,email\n{rider.name},new@example.com"

    import_file(organizer, "participants", content, sends_invitations=True)

    assert (find_unredeemed_invitation(rider), sent_mails) == (None, [])
