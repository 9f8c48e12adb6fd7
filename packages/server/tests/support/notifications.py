"""Reads what the fake push gateway has sent."""

from vozi.gateways import get_gateways


def take_pushed_kinds(*members):
    """Return the kinds that were pushed to each member since the last call."""
    sent_payloads = get_gateways().push.sent_payloads
    kinds = [
        [
            payload.notification.kind
            for user_id, payload in sent_payloads
            if user_id == member.user_id
        ]
        for member in members
    ]
    sent_payloads.clear()
    return kinds
