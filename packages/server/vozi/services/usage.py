"""Checks that precede a change or deletion of a stop or vehicle. They require the event lock."""

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.orm import QueryableAttribute

from vozi.database import db
from vozi.errors.setup import UsedByOpenRideError
from vozi.models.rides import OPEN_STATUSES, Ride, has_status


def has_row(*conditions: ColumnElement[bool]) -> bool:
    return db.session.scalars(select(exists().where(*conditions))).one()


def is_text_taken(
    text: str, column: QueryableAttribute[str], *conditions: ColumnElement[bool]
) -> bool:
    """Compare without letter case in Python: SQL's lower() depends on the database's locale."""
    values = db.session.scalars(select(column).where(*conditions))
    return text.casefold() in {value.casefold() for value in values}


def check_no_open_ride(*conditions: ColumnElement[bool]) -> None:
    ride = db.session.scalar(select(Ride).where(has_status(*OPEN_STATUSES), *conditions).limit(1))
    if ride is not None:
        raise UsedByOpenRideError(
            ride_id=ride.id, from_stop_name=ride.from_stop.name, to_stop_name=ride.to_stop.name
        )
