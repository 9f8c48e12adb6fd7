"""Requests that send and read chat messages."""

from uuid import uuid4

from tests.support.clients import sign_in


def build_message(body="Hello", **fields):
    return {"clientId": str(uuid4()), "body": body} | fields


def post_message(member, ride, body="Hello", **fields):
    return sign_in(member).post(f"/rides/{ride.id}/messages", json=build_message(body, **fields))


def get_messages(member, ride, **query):
    return sign_in(member).get(f"/rides/{ride.id}/messages", query_string=query)
