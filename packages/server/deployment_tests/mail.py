"""Invitations, and the mail that the SMTP server has received."""

from mailbox import Maildir
from uuid import uuid4

from sqlalchemy import select

from dev.topology.processes import wait_until
from tests.support.participants import DEFAULT_DETAILS
from vozi.database import db
from vozi.models.mail import OutgoingMail


def invite_by_mail(client):
    """Return the new participant's address."""
    address = f"{uuid4().hex}@example.com"
    body = DEFAULT_DETAILS | {"clientId": str(uuid4()), "email": address}
    client.post(f"/events/{client.event_id}/participants", body).raise_for_status()
    return address


def count_delivered_mail(topology, address):
    """Wait until no mail to `address` is pending, and count those that arrived."""
    pending_mail = select(OutgoingMail.id).filter_by(recipient=address)
    wait_until(lambda: db.session.scalar(pending_mail) is None, "the delivery of the mail")
    return sum(message["To"] == address for message in Maildir(topology.maildir))
