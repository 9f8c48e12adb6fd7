"""Sends stored mail in bounded batches, and retries it with exponential backoff."""

import logging
from datetime import timedelta

from sqlalchemy import delete, select

from vozi.clock import get_now
from vozi.database import commit_transaction, db
from vozi.gateways import get_gateways
from vozi.gateways.mail import MailRefusedError, MailServerError, SendMail
from vozi.models.mail import OutgoingMail
from vozi.services.mail.rendering import render_mail
from vozi.services.participants.invitations import mark_undeliverable

logger = logging.getLogger(__name__)

MAX_BATCH_SIZE = 200
MAX_BATCH_DURATION = timedelta(seconds=5)
# Longer than one attempt can take, so that no second worker claims a mail in transit.
FIRST_RETRY_DELAY_MINUTES = 2
MAX_RETRY_DELAY_MINUTES = 60
# About three days. It limits temporary refusals only; an outage discards nothing.
MAX_ATTEMPT_COUNT = 75


def send_mail_batch() -> None:
    """Send due mail over one connection. What exceeds the batch waits for the next run."""
    deadline = get_now() + MAX_BATCH_DURATION
    first_mail = claim_next_mail()
    if first_mail is None:
        return
    try:
        with get_gateways().mail.open_connection() as send_mail:
            deliver_mail(first_mail, send_mail)
            for _ in range(MAX_BATCH_SIZE - 1):
                if get_now() >= deadline or (mail := claim_next_mail()) is None:
                    break
                deliver_mail(mail, send_mail)
    except MailServerError as error:
        logger.warning("The SMTP server is unavailable: %s", error)


def claim_next_mail() -> OutgoingMail | None:
    """Commit the next attempt's time before this attempt, which hides the mail from other workers.

    The newest mail is first, so that a notice does not wait behind an import's invitations.
    """
    mail = db.session.scalar(
        select(OutgoingMail)
        .where(OutgoingMail.next_attempt_at <= get_now())
        .order_by(OutgoingMail.next_attempt_at.desc())
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if mail is not None:
        mail.next_attempt_at = get_now() + get_retry_delay(mail.attempt_count)
        mail.attempt_count += 1
    commit_transaction()
    return mail


def get_retry_delay(previous_attempt_count: int) -> timedelta:
    minutes = FIRST_RETRY_DELAY_MINUTES * 2**previous_attempt_count
    return timedelta(minutes=min(minutes, MAX_RETRY_DELAY_MINUTES))


def deliver_mail(mail: OutgoingMail, send_mail: SendMail) -> None:
    """Send a claimed mail, and delete it unless a later attempt can succeed."""
    mail_id = mail.id
    try:
        send_mail(render_mail(mail))
    except MailRefusedError as error:
        logger.warning("Mail %s was refused with SMTP code %d.", mail_id, error.smtp_code)
        if not error.is_permanent and mail.attempt_count < MAX_ATTEMPT_COUNT:
            return
        mark_undeliverable(mail_id)
    db.session.execute(delete(OutgoingMail).where(OutgoingMail.id == mail_id))
    commit_transaction()
