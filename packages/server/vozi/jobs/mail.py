"""Mail delivery."""

from datetime import timedelta

from vozi.jobs import define_task
from vozi.services.mail.delivery import send_mail_batch


@define_task(interval=timedelta(seconds=10))
def send_due_mail() -> None:
    """The periodic run sends retries, further batches, and mail whose task Redis lost."""
    send_mail_batch()
