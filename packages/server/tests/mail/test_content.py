from datetime import UTC, datetime

import pytest

from dev.factories import create_event, create_member, create_ride, create_user
from tests.support.clients import build_action, post_action, sign_in
from tests.support.participants import invite_participant
from vozi.models.memberships import Role
from vozi.models.users import Locale

EMAIL = "duro@example.com"


@pytest.mark.parametrize(
    ("locale", "expected_subject"),
    [
        ("en", "Your invitation: Zagreb Cup"),
        ("hr", "Vaša pozivnica: Zagreb Cup"),
        ("de", "Ihre Einladung: Zagreb Cup"),
    ],
)
def test_invitation_of_every_role_uses_the_recipients_language(
    organizer, gateways, locale, expected_subject
):
    for role in Role:
        invite_participant(organizer, email=EMAIL, locale=locale, role=role)

    assert [mail.subject for mail in gateways.mail.sent_mails] == [expected_subject] * len(Role)


def test_user_text_is_escaped_in_html_only(gateways):
    organizer = create_member(create_event(name="<i>Cup</i> & Co"), Role.ORGANIZER)

    invite_participant(organizer, name="<i>{{ code }}</i>", email=EMAIL)

    [mail] = gateways.mail.sent_mails
    assert "<i>" not in mail.html
    assert "&lt;i&gt;Cup&lt;/i&gt; &amp; Co" in mail.html
    assert "<i>{{ code }}</i>" in mail.text
    assert mail.subject == "Your invitation: <i>Cup</i> & Co"


def test_line_break_in_the_event_name_stays_out_of_the_subject(gateways):
    organizer = create_member(create_event(name="Cup\r\nBcc: b@example.com"), Role.ORGANIZER)

    invite_participant(organizer, email=EMAIL)

    assert gateways.mail.sent_mails[0].subject == "Your invitation: Cup Bcc: b@example.com"


@pytest.mark.parametrize(
    ("locale", "expected_time"),
    [
        (Locale.EN, "15 July 2027, 00:30"),
        (Locale.HR, "15. 7. 2027. u 00:30"),
        (Locale.DE, "15.07.2027, 00:30 Uhr"),
    ],
)
def test_cancellation_notice_gives_the_time_in_the_event_timezone(
    event, coordinator, gateways, locale, expected_time
):
    rider = create_member(event, Role.RIDER, user=create_user(email=EMAIL, locale=locale))
    ride = create_ride(event, rider, requested_for=datetime(2027, 7, 14, 22, 30, tzinfo=UTC))

    post_action(coordinator, ride, "cancel")

    [mail] = gateways.mail.sent_mails
    assert expected_time in mail.text


@pytest.mark.parametrize(
    ("user_email", "roster_email", "expected_recipients"),
    [
        (EMAIL, "coach@example.com", [EMAIL]),
        (None, "coach@example.com", ["coach@example.com"]),
        (None, None, []),
    ],
)
def test_cancellation_notice_prefers_the_users_own_address(
    event, coordinator, gateways, user_email, roster_email, expected_recipients
):
    rider = create_member(event, Role.RIDER, email=roster_email, user=create_user(email=user_email))

    response = post_action(coordinator, create_ride(event, rider), "cancel")

    assert response.status_code == 200
    assert [mail.recipient for mail in gateways.mail.sent_mails] == expected_recipients


def test_riders_own_cancellation_sends_no_notice(event, gateways):
    rider = create_member(event, Role.RIDER, email=EMAIL)

    assert post_action(rider, create_ride(event, rider), "cancel").status_code == 200
    assert gateways.mail.sent_mails == []


def test_replayed_cancellation_sends_one_notice(event, coordinator, gateways):
    ride = create_ride(event, create_member(event, Role.RIDER, email=EMAIL, user=None))
    client, action = sign_in(coordinator), build_action()

    client.post(f"/rides/{ride.id}/cancel", json=action)
    client.post(f"/rides/{ride.id}/cancel", json=action)

    assert len(gateways.mail.sent_mails) == 1
