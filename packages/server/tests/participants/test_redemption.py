from functools import partial

import pytest

from dev.factories import (
    create_event,
    create_group,
    create_invitation,
    create_member,
    create_ride,
    create_user,
    create_vehicle,
    save_row,
)
from tests.support.clients import get_error, post_action, reload_row, run_in_parallel, sign_in
from tests.support.participants import redeem_code
from vozi.database import db
from vozi.models.memberships import Invitation, Membership, Role
from vozi.services.invite_codes import generate_code

FAILED_ATTEMPT_LIMIT = 10


def test_codes_have_eight_characters_without_look_alikes():
    codes = [generate_code() for _ in range(200)]

    assert {len(code) for code in codes} == {8}
    assert set("".join(codes)).isdisjoint("0O1IL")


def test_event_code_grants_the_rider_role_to_each_user(event):
    memberships = [redeem_code(create_user(), event.invite_code).json for _ in range(2)]

    assert {(item["role"], item["event"]["id"]) for item in memberships} == {
        ("rider", str(event.id))
    }


def test_event_code_keeps_an_existing_membership(event, coordinator):
    membership = redeem_code(coordinator, event.invite_code).json

    assert (membership["id"], membership["role"]) == (str(coordinator.id), "coordinator")


@pytest.mark.parametrize("typed_code", ["abcd2345", " ABCD 2345 ", "AB-CD–2345"])
def test_code_ignores_case_spaces_and_hyphens(typed_code):
    create_event(invite_code="ABCD2345")

    assert redeem_code(create_user(), typed_code).status_code == 200


@pytest.mark.parametrize("typed_code", ["ABCD2345", "--"])
def test_no_code_matches_an_event_whose_code_is_disabled(typed_code):
    create_event(invite_code=None)

    assert get_error(redeem_code(create_user(), typed_code)) == (404, "invalid_code")


def test_personal_code_binds_its_pending_membership(event):
    invitation = create_invitation(event, Role.DRIVER)
    user = create_user()

    membership = redeem_code(user, invitation.code).json

    assert (membership["id"], membership["role"]) == (str(invitation.membership_id), "driver")
    assert reload_row(invitation.membership).user_id == user.id


def test_personal_code_succeeds_again_for_the_same_user(event):
    invitation, user = create_invitation(event), create_user()
    first_response = redeem_code(user, invitation.code)

    response = redeem_code(user, invitation.code)

    assert (response.status_code, response.json) == (200, first_response.json)


def test_personal_code_admits_one_of_several_parallel_users(event):
    body = {"code": create_invitation(event).code}
    calls = [partial(sign_in(create_user()).post, "/invites/redeem", json=body) for _ in range(4)]

    results = sorted(map(get_error, run_in_parallel(calls)))

    assert results == [(200, None)] + [(409, "code_already_used")] * 3


def test_unused_code_cannot_transfer_a_bound_membership(rider):
    invitation = save_row(Invitation(code=generate_code(), membership=rider))

    assert get_error(redeem_code(create_user(), invitation.code)) == (409, "code_already_used")


@pytest.mark.parametrize("code_type", ["event", "personal"])
def test_no_code_reactivates_a_membership(event, code_type):
    member = create_member(event, Role.RIDER, active=False)
    codes = {"event": event.invite_code, "personal": create_invitation(event).code}

    assert get_error(redeem_code(member, codes[code_type])) == (403, "no_access")


def test_code_of_a_deactivated_pending_membership_is_refused(event):
    invitation = create_invitation(event, active=False)

    assert get_error(redeem_code(create_user(), invitation.code)) == (403, "no_access")


def test_merge_leaves_one_membership_with_the_invited_role_and_all_groups(event):
    groups = [create_group(event, name) for name in ("A", "B", "C")]
    member = create_member(event, Role.RIDER, groups=groups[:2])
    invitation = create_invitation(event, Role.COORDINATOR, groups=groups[1:])

    redeem_code(member, invitation.code)

    assert db.session.query(Membership).all() == [member]
    assert (reload_row(member).role, member.groups) == (Role.COORDINATOR, groups)


def test_merge_moves_the_rides_of_a_pending_rider(event, rider):
    invitation = create_invitation(event)
    ride = create_ride(event, invitation.membership)

    redeem_code(rider, invitation.code)

    assert reload_row(ride).rider_membership_id == rider.id


def test_merge_moves_the_rides_and_vehicle_of_a_pending_driver(event, rider, coordinator):
    invitation = create_invitation(event, Role.DRIVER)
    vehicle = create_vehicle(event, driver_membership_id=invitation.membership_id)
    ride = create_ride(event)
    post_action(coordinator, ride, "assign", vehicleId=vehicle.id)

    redeem_code(rider, invitation.code)

    assert reload_row(ride).driver_membership_id == rider.id
    assert reload_row(vehicle).driver_membership_id == rider.id


def test_merge_of_two_open_rides_is_refused_and_leaves_the_code_unused(event, rider):
    invitation = create_invitation(event)
    create_ride(event, invitation.membership)
    create_ride(event, rider)

    assert get_error(redeem_code(rider, invitation.code)) == (409, "open_ride_exists")
    assert reload_row(invitation).redeemed_at is None


def test_merge_cannot_change_the_role_of_a_rider_with_an_open_ride(event, rider):
    invitation = create_invitation(event, Role.DRIVER)
    create_ride(event, rider)

    assert get_error(redeem_code(rider, invitation.code)) == (409, "role_in_use")
    assert reload_row(invitation).redeemed_at is None


def test_merge_cannot_demote_the_last_organizer(event, organizer):
    response = redeem_code(organizer, create_invitation(event).code)

    assert get_error(response) == (409, "last_organizer")


@pytest.mark.parametrize(
    ("role", "expected"), [(Role.RIDER, (409, "already_member")), (Role.ORGANIZER, (200, None))]
)
def test_second_personal_code_merges_only_for_an_organizer(event, role, expected):
    user = create_user()
    redeem_code(user, create_invitation(event).code)

    assert get_error(redeem_code(user, create_invitation(event, role).code)) == expected


def test_failed_attempts_limit_only_their_user(event):
    user = create_user()
    for _ in range(FAILED_ATTEMPT_LIMIT):
        redeem_code(user, "00000000")

    assert get_error(redeem_code(user, event.invite_code)) == (429, "rate_limited")
    assert redeem_code(create_user(), event.invite_code).status_code == 200


def test_successful_attempts_are_not_limited(event, rider):
    responses = [redeem_code(rider, event.invite_code) for _ in range(FAILED_ATTEMPT_LIMIT + 1)]

    assert responses[-1].status_code == 200
