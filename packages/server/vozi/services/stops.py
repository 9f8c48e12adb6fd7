"""An event's stops."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from vozi.database import db
from vozi.models.stops import Stop


def list_stops(event_id: UUID) -> Sequence[Stop]:
    statement = select(Stop).where(Stop.event_id == event_id, ~Stop.archived).order_by(Stop.name)
    return db.session.scalars(statement).all()
