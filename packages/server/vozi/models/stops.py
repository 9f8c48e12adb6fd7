"""Stops, and the matches that take place at them."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vozi.models.base import Base, EventRecord
from vozi.models.memberships import Group


class StopKind(StrEnum):
    HOTEL = auto()
    VENUE = auto()
    AIRPORT = auto()
    OTHER = auto()


class Stop(EventRecord):
    __tablename__ = "stops"
    __table_args__ = (
        CheckConstraint("lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name="coordinates"),
        Index("uq_stop_name", "event_id", "name", unique=True, postgresql_where="NOT archived"),
    )

    name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    kind: Mapped[StopKind]
    meeting_note: Mapped[str] = mapped_column(default="")
    photo_id: Mapped[UUID | None]
    archived: Mapped[bool] = mapped_column(default=False)


class Match(EventRecord):
    __tablename__ = "matches"

    title: Mapped[str]
    stop_id: Mapped[UUID] = mapped_column(ForeignKey("stops.id"))
    starts_at: Mapped[datetime]
    # The UID of the iCalendar entry that the match was imported from.
    calendar_uid: Mapped[str | None]

    stop: Mapped[Stop] = relationship()
    groups: Mapped[list[Group]] = relationship(secondary="match_groups", order_by=Group.name)

    @property
    def group_ids(self) -> list[UUID]:
        return [group.id for group in self.groups]


class MatchGroup(Base):
    __tablename__ = "match_groups"

    match_id: Mapped[UUID] = mapped_column(
        ForeignKey("matches.id", ondelete="CASCADE"), primary_key=True
    )
    group_id: Mapped[UUID] = mapped_column(
        ForeignKey("groups.id", ondelete="CASCADE"), primary_key=True, index=True
    )
