"""Stores mail in the current transaction, so that it leaves only if the transaction commits."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete

from vozi.database import db
from vozi.models.mail import OutgoingMail
from vozi.services.tasks import enqueue_task


def queue_mails(mails: Sequence[OutgoingMail]) -> None:
    if mails:
        db.session.add_all(mails)
        enqueue_task("send_due_mail")


def delete_unsent_mail(membership_id: UUID) -> None:
    db.session.execute(delete(OutgoingMail).where(OutgoingMail.membership_id == membership_id))
