import pytest

from dev.factories import (
    create_event,
    create_group,
    create_invitation,
    create_member,
    create_user,
    save_row,
)
from tests.support.clients import sign_in
from tests.support.exports import download_export, export_records
from tests.support.imports import get_counts, preview_file
from tests.support.times import NOW
from vozi.models.memberships import Invitation, Role
from vozi.models.users import Locale


def export_column(organizer, header):
    return {row["Name"]: row[header] for row in export_records(organizer, "participants")}


def test_pending_participant_has_their_details_and_code(event, organizer):
    member = create_member(
        event,
        Role.DRIVER,
        "Jörg Müller",
        user=None,
        email="joerg@example.com",
        phone="0171 5550123",
        locale=Locale.DE,
        groups=[create_group(event, "Volonteri"), create_group(event, "Njemačka")],
    )
    save_row(Invitation(code="ABCD2345", membership=member))

    assert export_records(organizer, "participants", "hr")[0] == {
        "Ime i prezime": "Jörg Müller",
        "E-pošta": "joerg@example.com",
        "Mobitel": "0171 5550123",
        "Uloga": "Vozač",
        "Grupe": "Njemačka, Volonteri",
        "Jezik": "Njemački",
        "Kod": "ABCD 2345",
        "Status": "E-poruka nije poslana",
    }


def test_redeemed_code_is_omitted(organizer, rider):
    save_row(Invitation(code="ABCD2345", membership=rider, redeemed_at=NOW))

    assert export_column(organizer, "Code")["Ana Kovač"] is None


def test_code_of_a_deactivated_participant_is_omitted(event, organizer):
    create_invitation(event, name="Luka Perić", active=False)

    assert export_column(organizer, "Code")["Luka Perić"] is None


def test_erased_participant_is_omitted(event, organizer):
    invitation = create_invitation(event, name="Luka Perić")
    sign_in(organizer).delete(f"/events/{event.id}/participants/{invitation.membership_id}")

    assert export_column(organizer, "Status") == {"Tomislav Marić": "Joined"}


def test_participant_of_another_event_is_omitted(organizer):
    create_invitation(create_event(), name="Luka Perić")

    assert export_column(organizer, "Status") == {"Tomislav Marić": "Joined"}


@pytest.mark.parametrize("locale", ["en", "hr", "de"])
def test_export_imports_again_unchanged(event, organizer, driver, coordinator, locale):
    groups = [create_group(event, name) for name in ("Referees, north", "Österreich", "U19/U21")]
    create_invitation(event, name="=Đuro Šimić", email="Duro@example.com", groups=groups)
    create_invitation(event, name="Müller,  Jörg", phone="915550123", locale=Locale.DE)
    create_invitation(event, name="Luka Perić", active=False)
    for _ in range(2):
        create_invitation(event, name="Ivan Horvat")
    user = create_user(display_name="Ana Kovač", email="ana@example.com", phone="+385 91 555 0101")
    create_member(event, Role.RIDER, name=None, user=user)

    content = download_export(organizer, "participants", locale)

    assert get_counts(preview_file(organizer, "participants", content)) == {"unchanged": 9}


def test_joined_namesakes_without_an_email_address_import_again_unchanged(event, organizer):
    for role in (Role.RIDER, Role.DRIVER, Role.COORDINATOR) * 2:
        create_member(event, role, "Ivan Horvat")

    content = download_export(organizer, "participants")

    assert get_counts(preview_file(organizer, "participants", content)) == {"unchanged": 7}


@pytest.mark.parametrize("email", [None, "private@example.com"])
def test_participant_without_a_name_imports_again_unchanged(event, organizer, email):
    create_member(event, Role.RIDER, name=None, user=create_user(display_name=None, email=email))

    content = download_export(organizer, "participants")

    assert get_counts(preview_file(organizer, "participants", content)) == {"unchanged": 2}
