"""Rides and their history."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    ForeignKey,
    Index,
    UniqueConstraint,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vozi.models.base import Base, CreationTime, EventRecord, is_any_literal
from vozi.models.stops import Stop

MAX_NOTE_LENGTH = 280


class RideStatus(StrEnum):
    REQUESTED = auto()
    ASSIGNED = auto()
    PICKED_UP = auto()
    ARRIVED = auto()
    CANCELLED = auto()
    NO_SHOW = auto()


# The passengers of active rides make up a vehicle's load.
ACTIVE_STATUSES = (RideStatus.ASSIGNED, RideStatus.PICKED_UP)
OPEN_STATUSES = (RideStatus.REQUESTED, *ACTIVE_STATUSES)
FINISHED_STATUSES = (RideStatus.ARRIVED, RideStatus.CANCELLED, RideStatus.NO_SHOW)

IS_ACTIVE_SQL = "status IN ('assigned', 'picked_up')"
IS_OPEN_SQL = "status IN ('requested', 'assigned', 'picked_up')"


class RideAction(StrEnum):
    REQUEST = auto()
    EDIT = auto()
    CLAIM = auto()
    ASSIGN = auto()
    REASSIGN = auto()
    UNASSIGN = auto()
    # The driver of a picked_up ride was deactivated.
    FLAG_FOR_REASSIGNMENT = auto()
    PICK_UP = auto()
    ARRIVE = auto()
    NO_SHOW = auto()
    CANCEL = auto()
    START_SHARING = auto()
    STOP_SHARING = auto()
    # The pending membership of the rider or driver was merged into a user's membership.
    MERGE_MEMBERSHIP = auto()


class Ride(EventRecord):
    __tablename__ = "rides"
    __table_args__ = (
        CheckConstraint("from_stop_id <> to_stop_id", name="distinct_stops"),
        CheckConstraint("passengers >= 1", name="passengers"),
        CheckConstraint(f"char_length(note) <= {MAX_NOTE_LENGTH}", name="note_length"),
        CheckConstraint(
            "(vehicle_id IS NULL) = (driver_membership_id IS NULL)", name="vehicle_with_driver"
        ),
        CheckConstraint(
            "status = 'cancelled' OR (status = 'requested') = (vehicle_id IS NULL)",
            name="assignment_matches_status",
        ),
        Index(
            "uq_open_ride_per_rider",
            "rider_membership_id",
            unique=True,
            postgresql_where=IS_OPEN_SQL,
        ),
        Index("ix_open_rides", "event_id", "requested_for", "id", postgresql_where=IS_OPEN_SQL),
        Index(
            "ix_open_rides_by_change",
            "event_id",
            "status_changed_at",
            "id",
            postgresql_where=IS_OPEN_SQL,
        ),
        Index("ix_active_rides_by_vehicle", "vehicle_id", postgresql_where=IS_ACTIVE_SQL),
        Index("ix_active_rides_by_driver", "driver_membership_id", postgresql_where=IS_ACTIVE_SQL),
        Index(None, "event_id", "requested_for", "id"),
        Index(None, "event_id", "status_changed_at"),
        Index(None, "rider_membership_id", "requested_for"),
        Index(None, "driver_membership_id", "requested_for"),
    )

    rider_membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    from_stop_id: Mapped[UUID] = mapped_column(ForeignKey("stops.id"))
    to_stop_id: Mapped[UUID] = mapped_column(ForeignKey("stops.id"))
    passengers: Mapped[int]
    requested_for: Mapped[datetime]
    # False when the ride was requested for "now".
    is_scheduled: Mapped[bool] = mapped_column(default=False)
    note: Mapped[str] = mapped_column(default="")
    share_location: Mapped[bool] = mapped_column(default=False)
    status: Mapped[RideStatus] = mapped_column(default=RideStatus.REQUESTED)
    version: Mapped[int] = mapped_column(default=1)
    vehicle_id: Mapped[UUID | None] = mapped_column(ForeignKey("vehicles.id"), index=True)
    driver_membership_id: Mapped[UUID | None] = mapped_column(ForeignKey("memberships.id"))
    created_at: Mapped[CreationTime]
    assigned_at: Mapped[datetime | None]
    picked_up_at: Mapped[datetime | None]
    arrived_at: Mapped[datetime | None]
    # For a finished ride, this is when it ended.
    status_changed_at: Mapped[CreationTime]
    cancelled_by: Mapped[UUID | None] = mapped_column(ForeignKey("memberships.id"), index=True)

    from_stop: Mapped[Stop] = relationship(foreign_keys=from_stop_id)
    to_stop: Mapped[Stop] = relationship(foreign_keys=to_stop_id)


def has_status(*statuses: RideStatus) -> ColumnElement[bool]:
    return is_any_literal(Ride.status, *statuses)


class RideAuditEntry(Base):
    """One change of a ride; `version` is the ride's version after it."""

    __tablename__ = "ride_audit_entries"
    __table_args__ = (UniqueConstraint("actor_membership_id", "client_id"),)

    ride_id: Mapped[UUID] = mapped_column(
        ForeignKey("rides.id", ondelete="CASCADE"), primary_key=True
    )
    version: Mapped[int] = mapped_column(primary_key=True)
    action: Mapped[RideAction]
    # Null when a scheduled job made the change.
    actor_membership_id: Mapped[UUID | None] = mapped_column(ForeignKey("memberships.id"))
    vehicle_id: Mapped[UUID | None] = mapped_column(ForeignKey("vehicles.id"), index=True)
    driver_membership_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("memberships.id"), index=True
    )
    client_id: Mapped[UUID | None]
    occurred_at: Mapped[datetime]
