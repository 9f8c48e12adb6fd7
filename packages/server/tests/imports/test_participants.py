from pathlib import Path

import pytest
from sqlalchemy import select

from dev.factories import (
    create_event,
    create_group,
    create_invitation,
    create_member,
    create_ride,
    create_vehicle,
)
from tests.support.imports import (
    UploadedImport,
    get_counts,
    import_file,
    list_pending_members,
    list_problems,
    preview_file,
)
from vozi.database import db
from vozi.models.memberships import Group, Role
from vozi.services.invite_codes import format_code

CLEAN_FILE = """name,email,phone,role,groups
Đuro Šimić,duro@example.com,+385 91 555 0101,driver,Volunteers
Ana Kovač,ana@example.com,,rider,Croatia
Jörg Müller,joerg@example.com,+49 151 5550102,rider,"Germany, Officials"
Željka Čačić,,,rider,Croatia
"""
EXCEL_FILE = (Path(__file__).parent / "files/participants-windows-1250.csv").read_bytes()


def describe_member(member):
    return (
        member.name,
        member.email,
        member.phone,
        member.role,
        [group.name for group in member.groups],
    )


@pytest.mark.parametrize("content", [CLEAN_FILE, EXCEL_FILE], ids=["clean", "Croatian Excel"])
def test_file_creates_participants_with_their_groups(organizer, content):
    import_file(organizer, "participants", content)

    assert list(map(describe_member, list_pending_members())) == [
        ("Ana Kovač", "ana@example.com", None, "rider", ["Croatia"]),
        ("Jörg Müller", "joerg@example.com", "+49 151 5550102", "rider", ["Germany", "Officials"]),
        ("Đuro Šimić", "duro@example.com", "+385 91 555 0101", "driver", ["Volunteers"]),
        ("Željka Čačić", None, None, "rider", ["Croatia"]),
    ]


def test_preview_lists_new_groups_and_writes_nothing(event, organizer):
    create_group(event, "CROATIA")

    preview = preview_file(organizer, "participants", EXCEL_FILE)

    assert preview["newGroupNames"] == ["Germany", "Officials", "Volunteers"]
    assert list_pending_members() == []
    assert db.session.scalars(select(Group.name)).all() == ["CROATIA"]


def test_same_data_again_changes_nothing(organizer):
    import_file(organizer, "participants", CLEAN_FILE)

    assert get_counts(import_file(organizer, "participants", EXCEL_FILE)) == {"unchanged": 4}


@pytest.mark.parametrize(
    ("name", "email"), [("Ana Kovač", "kovac@example.com"), ("Anna Kovač", "ana@example.com")]
)
def test_unique_name_or_email_corrects_the_participant(event, organizer, name, email):
    create_invitation(event, name="Ana Kovač", email="ana@example.com")

    import_file(organizer, "participants", f"name,email\n{name},{email}")

    assert [(member.name, member.email) for member in list_pending_members()] == [(name, email)]


def test_squad_shares_an_email_address(event, organizer):
    create_invitation(event, name="Ana", email="coach@example.com")
    content = "name,email\nIva,coach@example.com\nAna,coach@example.com"

    assert get_counts(preview_file(organizer, "participants", content)) == {
        "new": 1,
        "unchanged": 1,
    }


def test_invalid_row_keeps_its_participant_from_a_namesake(event, organizer):
    create_invitation(event, name="Ana", email="a@example.com")
    content = "name,email,role\nAna,a@example.com,Trainer\nAna,b@example.com,"

    assert get_counts(preview_file(organizer, "participants", content)) == {"new": 1, "problem": 1}


def test_participant_of_another_event_is_not_matched(organizer):
    invitation = create_invitation(create_event(), name="Ana")

    preview = preview_file(organizer, "participants", f"name,code\nAna,{invitation.code}")

    assert get_counts(preview) == {"new": 1}


def test_namesakes_without_email_import_again_unchanged(event, organizer):
    for role in (Role.RIDER, Role.RIDER, Role.DRIVER):
        create_member(event, role, "Ivan Horvat")
    content = "name,role\nIvan Horvat,driver\nIvan Horvat,rider\nIvan Horvat,rider"

    assert get_counts(preview_file(organizer, "participants", content)) == {"unchanged": 3}


def test_participant_without_a_name_imports_again_unchanged(event, organizer):
    create_member(event, Role.RIDER, name=None)

    preview = preview_file(organizer, "participants", "name,role\n,rider")

    assert get_counts(preview) == {"unchanged": 1}


def test_code_tells_namesakes_apart(event, organizer):
    first, second = (create_invitation(event, name="Ivan") for _ in range(2))

    import_file(
        organizer, "participants", f"name,role,code\nIvan,driver,{format_code(second.code)}"
    )

    assert (first.membership.role, second.membership.role) == (Role.RIDER, Role.DRIVER)


def test_name_of_two_participants_is_ambiguous(event, organizer):
    for email in ("a@example.com", "b@example.com"):
        create_invitation(event, name="Ivan", email=email)

    preview = preview_file(organizer, "participants", "name,role\nIvan,driver")

    assert list_problems(preview) == [(2, "ambiguous_key", None, "")]


def test_repeated_key_names_the_first_row(organizer):
    preview = preview_file(organizer, "participants", "name\nAna\nIva\nANA")

    assert list_problems(preview) == [(4, "duplicate_key", None, "2")]


def test_empty_cells_keep_the_stored_values(organizer):
    import_file(organizer, "participants", "name,email,role,groups\nAna,a@example.com,driver,Staff")

    import_file(organizer, "participants", "name,email,role,groups,phone\nAna,,,,091 555 0101")

    assert list(map(describe_member, list_pending_members())) == [
        ("Ana", "a@example.com", "091 555 0101", "driver", ["Staff"])
    ]


def test_preview_shows_what_changes(event, organizer):
    create_invitation(event, name="Ana", groups=[create_group(event, "Croatia")])

    preview = preview_file(organizer, "participants", "name,role,groups\nAna,Fahrerin,Staff")

    assert preview["updatedRows"][0]["changes"] == [
        {"column": "role", "previousValue": "rider", "value": "driver"},
        {"column": "groups", "previousValue": "Croatia", "value": "Staff"},
    ]


def test_existing_group_name_is_not_split_at_its_comma(event, organizer):
    create_group(event, "Korea, Republic of")

    preview = preview_file(organizer, "participants", "name;groups\nAna;Korea, Republic of, Staff")

    assert preview["newGroupNames"] == ["Staff"]


@pytest.mark.parametrize(
    "content",
    ["Name;Vorname\nKovač;Ana", "Ime\nAna Kovač", "Surname,Full name\nKovač,Ana Kovač"],
)
def test_name_columns_give_the_full_name(organizer, content):
    assert preview_file(organizer, "participants", content)["newRows"][0]["label"] == "Ana Kovač"


@pytest.mark.parametrize(
    ("column", "value", "cause"),
    [
        ("email", "duro.simic@", "invalid_value"),
        ("role", "Trainer", "invalid_value"),
        ("locale", "Norsk", "invalid_value"),
        ("phone", "ask the coach", "invalid_value"),
        ("phone", "915550101", "numeric_phone"),
        ("phone", "3,85916E+11", "numeric_phone"),
        ("groups", "#NV", "formula_error"),
    ],
)
def test_invalid_cell_is_named_with_its_value(organizer, column, value, cause):
    preview = preview_file(organizer, "participants", f"name;{column}\nAna;{value}")

    assert list_problems(preview) == [(2, cause, column, value)]


def test_organizer_cannot_change_their_own_role(organizer):
    preview = preview_file(organizer, "participants", f"name,role\n{organizer.name},rider")

    assert list_problems(preview) == [(2, "own_role", "role", "rider")]


def test_role_of_a_driver_on_duty_cannot_change(organizer, driver):
    preview = preview_file(organizer, "participants", f"name,role\n{driver.name},rider")

    assert list_problems(preview) == [(2, "role_in_use", "role", "rider")]


def test_ride_requested_after_the_preview_blocks_the_role_change(event, organizer, rider):
    upload = UploadedImport(organizer, "participants", f"name,role\n{rider.name},driver")
    create_ride(event, rider)

    upload.post_confirmation()

    assert get_counts(upload.get_state()["result"]) == {"problem": 1}
    assert rider.role is Role.RIDER


def test_former_driver_loses_their_default_vehicle(event, organizer):
    member = create_member(event, Role.DRIVER, "Marko")
    vehicle = create_vehicle(event, driver_membership_id=member.id)

    import_file(organizer, "participants", "name,role\nMarko,rider")

    assert (member.role, vehicle.driver_membership_id) == (Role.RIDER, None)
