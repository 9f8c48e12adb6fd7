"""Ends duty that a driver forgot to end, so that nobody is tracked at home."""

from datetime import timedelta

from sqlalchemy import select

from vozi.clock import get_now
from vozi.database import commit_transaction, db
from vozi.models.rides import RideStatus
from vozi.models.vehicles import DutySession
from vozi.services.access import lock_event
from vozi.services.fleet.duty import close_duty_session
from vozi.services.rides.lookup import list_driver_rides

MAX_DUTY_DURATION = timedelta(hours=16)


def end_stale_duty_sessions() -> None:
    """Commit after each session, so that a whole fleet's sessions never hold one event lock."""
    statement = select(DutySession).where(
        DutySession.ended_at.is_(None), DutySession.started_at <= get_now() - MAX_DUTY_DURATION
    )
    for duty_session in db.session.scalars(statement).all():
        lock_event(duty_session.event_id)
        rides = list_driver_rides(duty_session.membership)
        has_passengers = any(ride.status is RideStatus.PICKED_UP for ride in rides)
        if duty_session.ended_at is None and not has_passengers:
            close_duty_session(duty_session)
        commit_transaction()
