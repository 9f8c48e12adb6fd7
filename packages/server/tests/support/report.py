"""Arranges past rides and reads the report."""

from datetime import timedelta

from dev.factories import create_ride
from tests.support.clients import sign_in
from tests.support.times import parse_zagreb_time
from vozi.models.rides import RideStatus


def create_arrived_ride(driver, time="2027-07-12 10:00", wait_minutes=5, **values):
    """`time` is the requested time: a datetime, or text on Zagreb's clock."""
    requested_for = parse_zagreb_time(time) if isinstance(time, str) else time
    return create_ride(
        driver.event,
        driver=driver,
        status=RideStatus.ARRIVED,
        requested_for=requested_for,
        picked_up_at=requested_for + timedelta(minutes=wait_minutes),
        **values,
    )


def get_report(organizer, date=None):
    path = f"/events/{organizer.event_id}/report"
    response = sign_in(organizer).get(path, query_string={"date": date})
    assert response.status_code == 200
    return response.json
