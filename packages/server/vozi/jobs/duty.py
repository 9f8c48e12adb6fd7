"""The end of stale duty sessions."""

from datetime import timedelta

from vozi.jobs import define_task
from vozi.services.fleet import stale_duty


@define_task(interval=timedelta(minutes=5))
def end_stale_duty_sessions() -> None:
    stale_duty.end_stale_duty_sessions()
