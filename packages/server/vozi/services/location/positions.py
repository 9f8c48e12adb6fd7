"""The latest positions of vehicles."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam, select

from vozi.models.pings import PING_RETENTION, LatestPing
from vozi.models.vehicles import DutySession
from vozi.schemas.positions import VehiclePositionOutput
from vozi.services.columns import read_outputs
from vozi.services.queries import bind_past_time, is_any_of

# An older position counts as unavailable.
MAX_POSITION_AGE = timedelta(minutes=2)

RETENTION_CUTOFF = bind_past_time("retention_cutoff", PING_RETENTION)
LATEST_POSITIONS = select(LatestPing.lat, LatestPing.lng, LatestPing.at).where(
    LatestPing.at > RETENTION_CUTOFF
)
IS_DUTY_POSITION = and_(
    LatestPing.membership_id == DutySession.membership_id, LatestPing.at >= DutySession.started_at
)
VEHICLE_POSITIONS = (
    LATEST_POSITIONS.add_columns(
        DutySession.vehicle_id, DutySession.membership_id.label("driver_membership_id")
    )
    .join(DutySession, IS_DUTY_POSITION)
    .where(DutySession.ended_at.is_(None))
)
POSITIONS_BY_EVENT = VEHICLE_POSITIONS.where(DutySession.event_id == bindparam("event_id"))
POSITIONS_BY_DRIVERS = VEHICLE_POSITIONS.where(is_any_of(DutySession.membership_id, "driver_ids"))


def list_vehicle_positions(event_id: UUID) -> list[VehiclePositionOutput]:
    """List the latest position of each vehicle on duty, whatever its age."""
    return read_outputs(VehiclePositionOutput, POSITIONS_BY_EVENT, event_id=event_id)


def list_driver_positions(driver_ids: list[UUID]) -> list[VehiclePositionOutput]:
    return read_outputs(VehiclePositionOutput, POSITIONS_BY_DRIVERS, driver_ids=driver_ids)
