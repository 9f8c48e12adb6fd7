from dev.factories import create_event, create_group, create_invitation, create_member, save_row
from tests.support.clients import sign_in
from tests.support.exports import export_records
from tests.support.times import NOW
from vozi.models.memberships import Invitation, Role
from vozi.models.users import Locale


def export_column(organizer, header):
    return {row["Name"]: row[header] for row in export_records(organizer, "participants")}


def test_invited_participant_has_their_details_and_code(event, organizer):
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
        "Status": "Pozvan",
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
