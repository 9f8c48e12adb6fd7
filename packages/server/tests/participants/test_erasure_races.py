"""Each request is authorized before the erasure commits, and writes after it."""

from functools import partial

from dev.factories import create_ride
from tests.support.announcements import build_announcement
from tests.support.chat import build_message
from tests.support.clients import get_error, sign_in
from tests.support.locks import commit_during_request
from tests.support.pings import build_ping
from vozi.services.access import lock_event
from vozi.services.participants.erasure import erase_membership


def post_during_erasure(member, path, body):
    send_request = partial(sign_in(member).post, path, json=body)
    lock_event(member.event_id)
    erase_membership(None, member)
    return commit_during_request(send_request)


def test_message_is_refused(event, rider):
    ride = create_ride(event, rider)

    response = post_during_erasure(rider, f"/rides/{ride.id}/messages", build_message())

    assert get_error(response) == (403, "no_access")


def test_ping_is_refused(driver):
    response = post_during_erasure(driver, "/pings", build_ping(driver))

    assert get_error(response) == (403, "no_access")


def test_announcement_is_refused(event, coordinator):
    path = f"/events/{event.id}/announcements"

    response = post_during_erasure(coordinator, path, build_announcement())

    assert get_error(response) == (403, "no_access")
