"""The check that precedes the deletion of a stop or vehicle. Callers hold the event lock."""

from sqlalchemy import ColumnElement, select

from vozi.database import db
from vozi.errors.setup import UsedByOpenRideError
from vozi.models.rides import OPEN_STATUSES, Ride, has_status


def check_not_used_by_open_ride(*conditions: ColumnElement[bool]) -> None:
    ride = db.session.scalar(select(Ride).where(has_status(*OPEN_STATUSES), *conditions).limit(1))
    if ride is not None:
        raise UsedByOpenRideError(
            ride_id=ride.id, from_stop_name=ride.from_stop.name, to_stop_name=ride.to_stop.name
        )
