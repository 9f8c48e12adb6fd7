"""The latest positions of vehicles."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select

from vozi.clock import get_now
from vozi.database import db
from vozi.models.pings import PING_RETENTION, LatestPing, LocationPing
from vozi.models.vehicles import DutySession
from vozi.schemas.positions import VehiclePositionOutput

# An older position counts as unavailable.
MAX_POSITION_AGE = timedelta(minutes=2)

RETAINED_POSITIONS = select(LocationPing.lat, LocationPing.lng, LocationPing.at).where(
    LocationPing.at > bindparam("retention_cutoff", callable_=lambda: get_now() - PING_RETENTION)
)
LATEST_POSITIONS = RETAINED_POSITIONS.join_from(LatestPing, LocationPing)
VEHICLE_POSITIONS = (
    LATEST_POSITIONS.add_columns(
        DutySession.vehicle_id, DutySession.membership_id.label("driver_membership_id")
    )
    .join(DutySession, DutySession.membership_id == LatestPing.membership_id)
    .where(DutySession.ended_at.is_(None), LatestPing.at >= DutySession.started_at)
)


def is_recent(position_time: datetime) -> bool:
    return get_now() - position_time <= MAX_POSITION_AGE


def list_vehicle_positions(event_id: UUID) -> list[VehiclePositionOutput]:
    """List the latest position of each vehicle on duty, whatever its age."""
    return read_vehicle_positions(DutySession.event_id == event_id)


def read_vehicle_positions(condition: ColumnElement[bool]) -> list[VehiclePositionOutput]:
    rows = db.session.execute(VEHICLE_POSITIONS.where(condition))
    return [VehiclePositionOutput.model_validate(row._asdict()) for row in rows]
