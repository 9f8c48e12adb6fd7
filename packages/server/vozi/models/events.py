"""Events and their service hours."""

import datetime as dt
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vozi.models.base import Base, EventRecord, PrimaryKey
from vozi.models.users import User

DEFAULT_PASSENGER_LIMIT = 8


class Event(Base):
    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("start_date <= end_date", name="date_order"),
        CheckConstraint("max_passengers_per_request BETWEEN 1 AND 60", name="passenger_limit"),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    start_date: Mapped[dt.date]
    end_date: Mapped[dt.date]
    timezone: Mapped[str]
    max_passengers_per_request: Mapped[int] = mapped_column(default=DEFAULT_PASSENGER_LIMIT)
    # Records the creator only; permissions come from memberships.
    organizer_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    # Reusable, grants the rider role; null while disabled.
    invite_code: Mapped[str | None] = mapped_column(unique=True)


class ServiceHours(EventRecord):
    """One window in the event's wall-clock time. `end <= start` ends on the next day."""

    __tablename__ = "service_hours"

    date: Mapped[dt.date]
    start: Mapped[dt.time]
    end: Mapped[dt.time]
