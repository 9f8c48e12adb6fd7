"""Reported positions of drivers and riders."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from vozi.models.base import Base

PING_RETENTION = timedelta(hours=24)


class LocationPing(Base):
    __tablename__ = "location_pings"
    __table_args__ = (Index(None, "ride_id", postgresql_where="ride_id IS NOT NULL"),)

    membership_id: Mapped[UUID] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), primary_key=True
    )
    at: Mapped[datetime] = mapped_column(primary_key=True, index=True)
    # The ride for which a rider shares their location; null for a driver.
    ride_id: Mapped[UUID | None] = mapped_column(ForeignKey("rides.id", ondelete="CASCADE"))
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]


class LatestPing(Base):
    """A copy of a member's newest ping, which is deleted with it. Maps read only this table."""

    __tablename__ = "latest_pings"
    __table_args__ = (
        ForeignKeyConstraint(
            ["membership_id", "at"],
            [LocationPing.membership_id, LocationPing.at],
            ondelete="CASCADE",
        ),
    )

    membership_id: Mapped[UUID] = mapped_column(primary_key=True)
    at: Mapped[datetime]
    ride_id: Mapped[UUID | None]
    lat: Mapped[float]
    lng: Mapped[float]


class PingCounter(Base):
    """How many pings a member sent in their current rate-limit window."""

    __tablename__ = "ping_counters"

    membership_id: Mapped[UUID] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), primary_key=True
    )
    window_started_at: Mapped[datetime]
    ping_count: Mapped[int]
