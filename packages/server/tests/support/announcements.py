"""The request that sends an announcement."""

from uuid import uuid4

from tests.support.clients import sign_in


def build_announcement(**fields):
    return {"clientId": str(uuid4()), "body": "Use Gate C.", "durationHours": 4} | fields


def post_announcement(dispatcher, **fields):
    path = f"/events/{dispatcher.event_id}/announcements"
    return sign_in(dispatcher).post(path, json=build_announcement(**fields))
