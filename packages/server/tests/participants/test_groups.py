import pytest

from dev.factories import create_event, create_group, create_match, create_member
from tests.support.clients import get_error, reload_row, sign_in
from tests.support.sockets import connect_member, receive_events
from vozi.models.memberships import Role


@pytest.fixture
def group(event):
    return create_group(event, "Češka")


def get_group_path(group):
    return f"/events/{group.event_id}/groups/{group.id}"


def list_member_counts(member):
    items = sign_in(member).get(f"/events/{member.event_id}/groups").json["items"]
    return [(item["name"], item["memberCount"]) for item in items]


def test_list_has_the_events_groups_by_name_with_member_counts(event, coordinator, group):
    create_group(event, "Danska")
    create_group(create_event(), "Norway")
    create_member(event, Role.RIDER, groups=[group])

    assert list_member_counts(coordinator) == [("Češka", 1), ("Danska", 0)]


def test_created_group_is_listed(event, organizer):
    sign_in(organizer).post(f"/events/{event.id}/groups", json={"name": " Officials "})

    assert list_member_counts(organizer) == [("Officials", 0)]


def test_name_is_unique_without_letter_case(event, organizer, group):
    response = sign_in(organizer).post(f"/events/{event.id}/groups", json={"name": "ČEŠKA"})

    assert get_error(response) == (409, "group_name_taken")


def test_rename_to_another_groups_name_returns_409(event, organizer, group):
    create_group(event, "Danska")

    response = sign_in(organizer).put(get_group_path(group), json={"name": "danska"})

    assert get_error(response) == (409, "group_name_taken")


def test_rename_can_change_only_the_letter_case(organizer, group):
    sign_in(organizer).put(get_group_path(group), json={"name": "ČEŠKA"})

    assert list_member_counts(organizer) == [("ČEŠKA", 0)]


def test_deletion_keeps_the_members(event, organizer, group):
    member = create_member(event, Role.RIDER, groups=[group])

    sign_in(organizer).delete(get_group_path(group))

    assert reload_row(member).groups == []


def test_only_group_of_a_match_cannot_be_deleted(event, organizer, group):
    create_match(event, title="Final", groups=[group])

    response = sign_in(organizer).delete(get_group_path(group))

    assert get_error(response) == (409, "group_in_use")
    assert response.json["details"] == {"matchCount": 1, "matchTitle": "Final"}


def test_deletion_leaves_a_match_with_its_other_group(event, organizer, group):
    other_group = create_group(event, "Danska")
    match = create_match(event, groups=[group, other_group])

    sign_in(organizer).delete(get_group_path(group))

    assert reload_row(match).groups == [other_group]


def test_adding_a_member_twice_adds_them_once(organizer, rider, group):
    client, path = sign_in(organizer), f"{get_group_path(group)}/members/{rider.id}"

    status_codes = [client.put(path).status_code for _ in range(2)]

    assert status_codes == [204, 204]
    assert list_member_counts(organizer) == [("Češka", 1)]


def test_removed_member_keeps_their_other_groups(event, organizer, group):
    member = create_member(event, Role.RIDER, groups=[group, create_group(event, "Danska")])

    sign_in(organizer).delete(f"{get_group_path(group)}/members/{member.id}")

    assert list_member_counts(organizer) == [("Češka", 0), ("Danska", 1)]


def test_member_of_another_event_cannot_be_added(organizer, group):
    other_member = create_member(create_event(), Role.RIDER)

    response = sign_in(organizer).put(f"{get_group_path(group)}/members/{other_member.id}")

    assert get_error(response) == (404, "not_found")


def test_only_the_added_rider_is_told_to_refetch_matches(event, organizer, rider, group):
    socket, other_socket = connect_member(rider), connect_member(create_member(event, Role.RIDER))

    sign_in(organizer).put(f"{get_group_path(group)}/members/{rider.id}")

    assert [item["resources"] for item in receive_events(socket, "event.changed")] == [["matches"]]
    assert receive_events(other_socket) == []
