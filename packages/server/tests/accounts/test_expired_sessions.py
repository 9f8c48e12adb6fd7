from datetime import timedelta

from sqlalchemy import select

from tests.support.clients import sign_in
from tests.support.periodic_tasks import run_periodic_task
from vozi.database import db
from vozi.models.users import UserSession


def test_only_sessions_idle_for_over_30_days_are_deleted(rider, driver, time_machine):
    sign_in(rider)
    time_machine.shift(timedelta(seconds=1))
    sign_in(driver)
    time_machine.shift(timedelta(days=30))

    run_periodic_task("delete_expired_sessions")

    assert db.session.scalars(select(UserSession.user_id)).all() == [driver.user_id]
