from datetime import datetime

import pytest

from dev.factories import create_event, create_group, create_member, create_user
from tests.support.clients import sign_in
from tests.support.participants import list_names, list_participants, read_participant
from tests.support.queries import count_queries
from tests.support.times import NOW
from vozi.models.memberships import Role


def create_riders(event, *names, **values):
    return [create_member(event, Role.RIDER, name, user=None, **values) for name in names]


def test_list_is_ordered_by_name_without_case_and_diacritics(event, organizer):
    create_riders(event, "Zoran", "Šime", "ana", "Čedo")

    assert list_names(organizer) == ["ana", "Čedo", "Šime", organizer.name, "Zoran"]


def test_list_omits_other_events(organizer):
    create_riders(create_event(), "Ana")

    assert list_names(organizer) == [organizer.name]


def test_pages_cover_equal_names_once(event, organizer):
    riders = create_riders(event, "Ana", "Ana", "Ana")

    first_page = list_participants(organizer, role="rider", limit=2)
    last_page = list_participants(organizer, role="rider", limit=2, cursor=first_page["nextCursor"])

    listed_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert listed_ids == sorted(str(rider.id) for rider in riders)
    assert (last_page["totalCount"], last_page["nextCursor"]) == (3, None)


@pytest.mark.parametrize(
    ("search", "expected_name"),
    [
        ("duro simic", "Đuro Šimić"),
        ("ŠIMIĆ  ĐU", "Đuro Šimić"),
        ("jorg weiss", "Jörg Weiß"),
        ("bjorn", "Bjørn Ås"),
        ("%", "100% Crew"),
        ("_", "Team_A"),
        ("\\", "A\\B"),
    ],
)
def test_search_matches_words_as_plain_text(event, organizer, search, expected_name):
    create_riders(event, expected_name, "Đuro Horvat")

    assert list_names(organizer, search=search) == [expected_name]


def test_search_matches_the_email_address(event, organizer):
    create_riders(event, "Ana", email="Coach@example.com")

    assert list_names(organizer, search="coach@") == ["Ana"]


def test_search_matches_the_name_in_the_profile(event, organizer):
    create_member(event, Role.RIDER, "Ana Kovač", user=create_user(display_name="Anči"))

    assert list_names(organizer, search="anci") == ["Ana Kovač"]


@pytest.mark.parametrize(
    ("status", "expected_statuses"),
    [
        ("code_revoked", ["code_revoked"]),
        ("joined", ["joined", "deletion_requested"]),
        ("deactivated", ["deactivated"]),
        ("deletion_requested", ["deletion_requested"]),
    ],
)
def test_status_filter_selects_its_participants(event, organizer, status, expected_statuses):
    create_member(event, Role.RIDER, "A", user=None)
    create_member(event, Role.RIDER, "B")
    create_member(event, Role.RIDER, "C", active=False)
    create_member(event, Role.RIDER, "D", user=create_user(deletion_requested_at=NOW))

    page = list_participants(organizer, role="rider", status=status)

    assert [item["status"] for item in page["items"]] == expected_statuses


def test_group_filter_lists_members_with_all_their_groups(event, organizer):
    groups = [create_group(event, "Croatia"), create_group(event, "Officials")]
    create_riders(event, "Ana", groups=groups)

    [item] = list_participants(organizer, groupId=groups[0].id)["items"]

    assert [group["name"] for group in item["groups"]] == ["Croatia", "Officials"]


def test_detail_shows_the_time_of_a_deletion_request(event, organizer):
    rider = create_member(event, Role.RIDER, user=create_user(deletion_requested_at=NOW))

    user = read_participant(organizer, rider)["user"]

    assert datetime.fromisoformat(user["deletionRequestedAt"]) == NOW


def test_query_count_does_not_depend_on_the_row_count(event, organizer):
    client, path = sign_in(organizer), f"/events/{event.id}/participants"
    expected_count = count_queries(client, path)
    create_riders(event, "A", "B", "C", groups=[create_group(event)])

    assert count_queries(client, path) == expected_count


def test_participant_added_between_pages_repeats_no_row(event, organizer):
    create_riders(event, "Bruno", "Cvita")
    cursor = list_participants(organizer, role="rider", limit=1)["nextCursor"]
    create_riders(event, "Ana")

    assert list_names(organizer, role="rider", cursor=cursor) == ["Cvita"]


def test_page_continues_after_a_participant_without_a_name(event, organizer):
    create_member(event, Role.ORGANIZER, name=None, user=None)

    cursor = list_participants(organizer, limit=1)["nextCursor"]

    assert list_names(organizer, cursor=cursor) == [organizer.name]
