import pytest

from dev.factories import create_event, create_group, create_invitation, create_member, create_ride
from tests.support.clients import get_error, reload_row, sign_in
from tests.support.participants import (
    edit_participant,
    get_participant_path,
    list_names,
    post_participant_action,
)
from tests.support.sockets import connect_member, receive_events
from vozi.models.memberships import Role
from vozi.models.rides import RideStatus


def erase_participant(organizer, membership):
    return sign_in(organizer).delete(get_participant_path(membership))


def test_edit_replaces_the_roster_entry_role_and_groups(event, organizer):
    member = create_member(event, Role.RIDER, groups=[create_group(event, "Croatia")])
    group = create_group(event, "Volunteers")
    fields = {"name": "Ivo", "email": "ivo@example.com", "locale": "hr", "role": "driver"}

    participant = edit_participant(organizer, member, groupIds=[group.id], **fields).json

    assert {field: participant[field] for field in fields} == fields
    assert participant["groups"] == [{"id": str(group.id), "name": "Volunteers"}]


def test_refused_role_change_saves_nothing(event, organizer, rider):
    create_ride(event, rider)

    response = edit_participant(organizer, rider, name="Ivo", role="driver")

    assert get_error(response) == (409, "role_in_use")
    assert reload_row(rider).name == "Ana Kovač"


def test_last_organizer_cannot_deactivate_themselves(organizer):
    response = post_participant_action(organizer, organizer, "deactivate")

    assert get_error(response) == (409, "last_organizer")


def test_deactivated_participant_has_no_access(event, organizer, rider):
    post_participant_action(organizer, rider, "deactivate")

    assert get_error(sign_in(rider).get(f"/events/{event.id}/stops")) == (403, "no_access")


def test_deactivation_and_reactivation_reach_the_members_socket(organizer, rider):
    socket = connect_member(rider)

    post_participant_action(organizer, rider, "deactivate")
    post_participant_action(organizer, rider, "reactivate")

    updates = receive_events(socket, "account.updated")
    assert [update["account"]["memberships"][0]["active"] for update in updates] == [False, True]


def test_erased_participant_leaves_the_list_while_their_ride_stays(event, organizer):
    membership = create_invitation(event).membership
    ride = create_ride(event, membership)

    erase_participant(organizer, membership)

    assert list_names(organizer) == [organizer.name]
    assert reload_row(ride).status is RideStatus.CANCELLED


@pytest.mark.parametrize("action", ["reactivate", "issue-invitation"])
def test_action_on_an_erased_participant_returns_404(event, organizer, action):
    membership = create_invitation(event).membership
    erase_participant(organizer, membership)

    assert get_error(post_participant_action(organizer, membership, action)) == (404, "not_found")


def test_joined_participant_cannot_be_erased(organizer, rider):
    assert get_error(erase_participant(organizer, rider)) == (409, "participant_joined")


@pytest.mark.parametrize("method", ["GET", "DELETE"])
def test_participant_of_another_event_returns_404(event, organizer, method):
    membership = create_invitation(create_event()).membership

    response = sign_in(organizer).open(
        f"/events/{event.id}/participants/{membership.id}", method=method
    )

    assert get_error(response) == (404, "not_found")
