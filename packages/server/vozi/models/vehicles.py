"""Vehicles, and the duty sessions of their drivers."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vozi.models.base import CreationTime, EventRecord
from vozi.models.memberships import Membership

MAX_SEATS = 60


class Vehicle(EventRecord):
    __tablename__ = "vehicles"
    __table_args__ = (
        CheckConstraint(f"seats BETWEEN 1 AND {MAX_SEATS}", name="seats"),
        CheckConstraint(f"capacity_override BETWEEN 0 AND {MAX_SEATS}", name="capacity_override"),
        Index("uq_plate", "event_id", "plate", unique=True, postgresql_where="NOT archived"),
        Index(None, "event_id", "label", "plate"),
    )

    plate: Mapped[str]
    label: Mapped[str]
    # Excludes the driver's seat.
    seats: Mapped[int]
    # 0 takes the vehicle out of service; null means that `seats` applies.
    capacity_override: Mapped[int | None]
    capacity: Mapped[int] = mapped_column(
        Computed("COALESCE(capacity_override, seats)", persisted=True)
    )
    # The default driver; the open duty session names the current one.
    driver_membership_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("memberships.id", ondelete="SET NULL"), index=True
    )
    archived: Mapped[bool] = mapped_column(default=False)


class DutySession(EventRecord):
    __tablename__ = "duty_sessions"
    __table_args__ = (
        Index(
            "uq_open_duty_per_driver",
            "membership_id",
            unique=True,
            postgresql_where="ended_at IS NULL",
        ),
        Index(
            "uq_open_duty_per_vehicle",
            "vehicle_id",
            unique=True,
            postgresql_where="ended_at IS NULL",
        ),
    )

    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), index=True)
    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id"), index=True)
    started_at: Mapped[CreationTime]
    ended_at: Mapped[datetime | None]

    membership: Mapped[Membership] = relationship()
    vehicle: Mapped[Vehicle] = relationship()
