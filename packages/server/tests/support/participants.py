"""An organizer's requests about participants."""

from uuid import uuid4

from tests.support.clients import sign_in

DEFAULT_DETAILS = {"name": "Đuro Šimić", "locale": "en", "role": "rider"}


def get_participant_path(membership):
    return f"/events/{membership.event_id}/participants/{membership.id}"


def invite_participant(organizer, **fields):
    body = {"clientId": str(uuid4())} | DEFAULT_DETAILS | fields
    return sign_in(organizer).post(f"/events/{organizer.event_id}/participants", json=body)


def edit_participant(organizer, membership, **fields):
    return sign_in(organizer).put(get_participant_path(membership), json=DEFAULT_DETAILS | fields)


def post_participant_action(organizer, membership, action):
    return sign_in(organizer).post(f"{get_participant_path(membership)}/{action}")


def read_participant(organizer, membership):
    return sign_in(organizer).get(get_participant_path(membership)).json


def list_participants(organizer, **query):
    path = f"/events/{organizer.event_id}/participants"
    return sign_in(organizer).get(path, query_string=query).json


def list_names(organizer, **query):
    return [item["name"] for item in list_participants(organizer, **query)["items"]]


def redeem_code(member, code):
    return sign_in(member).post("/invites/redeem", json={"code": code})
