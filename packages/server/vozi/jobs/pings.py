"""Retention of location pings."""

from datetime import timedelta

from vozi.clock import get_now
from vozi.jobs import define_task
from vozi.models.pings import PING_RETENTION
from vozi.services.location.pings import delete_pings_before

JOB_INTERVAL = timedelta(minutes=1)


@define_task(interval=JOB_INTERVAL)
def delete_expired_pings() -> None:
    """Delete the pings that would exceed the retention period before the next run."""
    delete_pings_before(get_now() - PING_RETENTION + JOB_INTERVAL)
