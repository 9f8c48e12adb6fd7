from uuid import uuid4

import pytest

from dev.factories import create_event, create_group, create_invitation, create_user
from tests.support.clients import get_error
from tests.support.participants import (
    edit_participant,
    invite_participant,
    list_names,
    post_participant_action,
    read_participant,
    redeem_code,
)
from tests.support.sockets import connect_member, receive_events

EMAIL = "duro@example.com"


@pytest.fixture
def invitation(event):
    return create_invitation(event, email=EMAIL)


def test_invitation_code_grants_the_invited_membership(organizer):
    participant = invite_participant(organizer, role="driver").json

    membership = redeem_code(create_user(), participant["invitation"]["code"]).json

    assert (membership["id"], membership["role"]) == (participant["id"], "driver")


def test_invitation_mail_carries_the_code_and_its_link(organizer, gateways):
    code = invite_participant(organizer, email=EMAIL).json["invitation"]["code"]

    [mail] = gateways.mail.sent_mails
    assert mail.recipient == EMAIL
    for body in (mail.text, mail.html):
        assert f"{code[:4]} {code[4:]}" in body
        assert f"https://vozi.example.com/join/{code}" in body


def test_invitation_without_an_address_sends_no_mail(organizer, gateways):
    assert invite_participant(organizer).status_code == 201
    assert gateways.mail.sent_mails == []


def test_retry_creates_no_second_participant_or_mail(organizer, gateways):
    fields = {"clientId": str(uuid4()), "email": EMAIL}

    first, second = invite_participant(organizer, **fields), invite_participant(organizer, **fields)

    assert second.json == first.json
    assert len(gateways.mail.sent_mails) == 1


def test_participants_can_share_an_address(organizer):
    invite_participant(organizer, name="Ana", email=EMAIL)
    invite_participant(organizer, name="Mia", email=EMAIL)

    assert list_names(organizer, search=EMAIL) == ["Ana", "Mia"]


def test_group_of_another_event_refuses_the_whole_invitation(organizer, gateways):
    group = create_group(create_event())

    response = invite_participant(organizer, email=EMAIL, groupIds=[group.id])

    assert get_error(response) == (404, "not_found")
    assert (list_names(organizer), gateways.mail.sent_mails) == ([organizer.name], [])


@pytest.mark.parametrize("phone", ["+385 91 555-0101", "+49 (0)30 / 12.34.56", "(01) 4567 890"])
def test_phone_accepts_common_separators(organizer, phone):
    assert invite_participant(organizer, phone=phone).json["phone"] == phone


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("email", "duro.simic@"),
        ("email", "đuro@example.com"),
        ("email", "a@example.com\r\nBcc: b@example.com"),
        ("phone", "call me"),
        ("phone", "12"),
    ],
)
def test_invalid_contact_detail_names_its_field(organizer, field, value):
    response = invite_participant(organizer, **{field: value})

    assert [item["field"] for item in response.json["details"]["violations"]] == [field]


def test_resend_mails_the_same_code(organizer, invitation, gateways):
    post_participant_action(organizer, invitation.membership, "resend-invitation")

    [mail] = gateways.mail.sent_mails
    assert invitation.code in mail.text


def test_resend_without_an_address_returns_409(event, organizer):
    membership = create_invitation(event).membership

    response = post_participant_action(organizer, membership, "resend-invitation")

    assert get_error(response) == (409, "invitation_not_sendable")


@pytest.mark.parametrize("action", ["revoke-invitation", "issue-invitation"])
def test_action_invalidates_the_previous_code(organizer, invitation, action):
    post_participant_action(organizer, invitation.membership, action)

    assert get_error(redeem_code(create_user(), invitation.code)) == (404, "invalid_code")


def test_new_code_after_a_revocation_is_mailed(organizer, invitation, gateways):
    post_participant_action(organizer, invitation.membership, "revoke-invitation")

    post_participant_action(organizer, invitation.membership, "issue-invitation")

    [mail] = gateways.mail.sent_mails
    assert read_participant(organizer, invitation.membership)["invitation"]["url"] in mail.text


@pytest.mark.parametrize("action", ["issue-invitation", "resend-invitation", "revoke-invitation"])
def test_action_on_a_joined_participant_returns_409(organizer, rider, action):
    response = post_participant_action(organizer, rider, action)

    assert get_error(response) == (409, "participant_joined")


@pytest.mark.parametrize("action", ["issue-invitation", "resend-invitation"])
def test_action_on_a_deactivated_participant_returns_409(event, organizer, action):
    membership = create_invitation(event, email=EMAIL, active=False).membership

    response = post_participant_action(organizer, membership, action)

    assert get_error(response) == (409, "participant_deactivated")


def test_corrected_address_gets_a_code_that_the_wrong_address_lacks(
    organizer, invitation, gateways
):
    participant = edit_participant(organizer, invitation.membership, email="new@example.com").json

    [mail] = gateways.mail.sent_mails
    assert mail.recipient == "new@example.com"
    assert participant["invitation"]["url"] in mail.text
    assert get_error(redeem_code(create_user(), invitation.code)) == (404, "invalid_code")


def test_edit_with_the_same_address_keeps_the_code(organizer, invitation, gateways):
    participant = edit_participant(organizer, invitation.membership, email=EMAIL).json

    assert (participant["invitation"]["code"], gateways.mail.sent_mails) == (invitation.code, [])


def test_redeemed_code_is_no_longer_shown(organizer, invitation):
    redeem_code(create_user(), invitation.code)

    participant = read_participant(organizer, invitation.membership)

    assert (participant["status"], participant["invitation"]) == ("joined", None)


def test_redemption_reaches_the_organizers_socket(organizer, invitation):
    socket = connect_member(organizer)

    redeem_code(create_user(), invitation.code)

    [change] = receive_events(socket, "event.changed")
    assert change["resources"] == ["participants"]


def test_removing_the_address_invalidates_the_code_that_it_received(organizer, invitation):
    edit_participant(organizer, invitation.membership, email=None)

    assert get_error(redeem_code(create_user(), invitation.code)) == (404, "invalid_code")
