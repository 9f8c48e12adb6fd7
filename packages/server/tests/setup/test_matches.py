import pytest

from dev.factories import create_event, create_group, create_match, create_member, create_stop
from tests.support.clients import get_error, sign_in
from tests.support.queries import count_queries
from vozi.models.memberships import Role


def build_match_body(organizer, fields):
    stop = create_stop(organizer.event)
    return {"title": "Final", "stopId": stop.id, "startsAt": "2027-07-18T16:00:00Z"} | fields


def post_match(organizer, **fields):
    path = f"/events/{organizer.event_id}/matches"
    return sign_in(organizer).post(path, json=build_match_body(organizer, fields))


def put_match(organizer, match, **fields):
    path = f"/events/{organizer.event_id}/matches/{match.id}"
    return sign_in(organizer).put(path, json=build_match_body(organizer, fields))


def delete_match(organizer, match):
    return sign_in(organizer).delete(f"/events/{organizer.event_id}/matches/{match.id}")


def list_matches(member):
    resource = "upcoming-matches" if member.role is Role.RIDER else "matches"
    return sign_in(member).get(f"/events/{member.event_id}/{resource}").json["items"]


def test_matches_are_listed_by_time_including_past_ones(organizer):
    post_match(organizer)
    post_match(organizer, title="Opening", startsAt="2027-07-12T18:00:00+02:00")
    create_match(create_event())

    assert [match["title"] for match in list_matches(organizer)] == ["Opening", "Final"]


def test_match_without_groups_is_for_every_rider(organizer, rider):
    match = post_match(organizer).json

    assert list_matches(rider) == [match]


def test_match_with_groups_is_only_for_their_members(event, organizer, rider):
    group = create_group(event)
    group_member = create_member(event, Role.RIDER, groups=[group])

    match = post_match(organizer, groupIds=[group.id]).json

    assert (list_matches(group_member), list_matches(rider)) == ([match], [])


def test_repeated_group_id_counts_once(event, organizer):
    group_id = str(create_group(event).id)

    assert post_match(organizer, groupIds=[group_id, group_id]).json["groupIds"] == [group_id]


def test_update_changes_every_field(event, organizer):
    match = create_match(event, groups=[create_group(event)])
    group_id = str(create_group(event, "Germany").id)

    put_match(organizer, match, groupIds=[group_id])

    [listed] = list_matches(organizer)
    assert (listed["title"], listed["startsAt"]) == ("Final", "2027-07-18T16:00:00Z")
    assert (listed["stop"]["name"], listed["groupIds"]) == ("Hotel Park", [group_id])


def test_deleted_match_leaves_the_list(event, organizer):
    delete_match(organizer, create_match(event, groups=[create_group(event)]))

    assert list_matches(organizer) == []


def test_stop_of_another_event_is_not_found(organizer):
    response = post_match(organizer, stopId=create_stop(create_event()).id)

    assert get_error(response) == (404, "not_found")


def test_archived_stop_is_not_found(event, organizer):
    response = post_match(organizer, stopId=create_stop(event, archived=True).id)

    assert get_error(response) == (404, "not_found")


def test_group_of_another_event_is_not_found(organizer):
    response = post_match(organizer, groupIds=[create_group(create_event()).id])

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("send_request", [put_match, delete_match])
def test_match_of_another_event_is_not_found(organizer, send_request):
    assert get_error(send_request(organizer, create_match(create_event()))) == (404, "not_found")


def test_query_count_does_not_depend_on_the_match_count(event, organizer):
    client = sign_in(organizer)
    path = f"/events/{event.id}/matches"
    create_match(event)
    expected_count = count_queries(client, path)
    for name in ("Croatia", "Germany"):
        create_match(event, groups=[create_group(event, name)])

    assert count_queries(client, path) == expected_count


def test_repeated_creation_adds_no_second_match(organizer):
    match = post_match(organizer).json

    post_match(organizer, stopId=match["stop"]["id"])

    assert list_matches(organizer) == [match]


def test_match_that_differs_only_in_its_groups_is_added(event, organizer):
    match = post_match(organizer).json

    post_match(organizer, stopId=match["stop"]["id"], groupIds=[create_group(event).id])

    assert len(list_matches(organizer)) == 2
