"""The latest positions of vehicles."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam, select, true

from vozi.clock import get_now
from vozi.models.pings import PING_RETENTION, LatestPing
from vozi.models.vehicles import DutySession
from vozi.schemas.pagination import IdPageQuery
from vozi.schemas.positions import VehiclePositionListOutput, VehiclePositionOutput
from vozi.services.columns import build_outputs, read_outputs
from vozi.services.queries import PAGE_LIMIT, bind_past_time, is_any_of, read_page

# An older position counts as unavailable.
MAX_POSITION_AGE = timedelta(minutes=2)

RETENTION_CUTOFF = bind_past_time("retention_cutoff", PING_RETENTION)
LATEST_POSITIONS = select(LatestPing.lat, LatestPing.lng, LatestPing.at).where(
    LatestPing.at > RETENTION_CUTOFF
)
IS_DUTY_POSITION = and_(
    LatestPing.membership_id == DutySession.membership_id, LatestPing.at >= DutySession.started_at
)
VEHICLE_AND_DRIVER_IDS = (
    DutySession.vehicle_id,
    DutySession.membership_id.label("driver_membership_id"),
)
VEHICLE_POSITIONS = (
    LATEST_POSITIONS.add_columns(*VEHICLE_AND_DRIVER_IDS)
    .join(DutySession, IS_DUTY_POSITION)
    .where(DutySession.ended_at.is_(None))
)
# A lateral subquery makes PostgreSQL read the positions of one page only, instead of joining all.
DUTY_POSITION = LATEST_POSITIONS.where(IS_DUTY_POSITION).limit(1).lateral()
POSITION_PAGE = (
    select(DUTY_POSITION, *VEHICLE_AND_DRIVER_IDS)
    .join_from(DutySession, DUTY_POSITION, true())
    .where(
        DutySession.event_id == bindparam("event_id"),
        DutySession.ended_at.is_(None),
        DutySession.vehicle_id > bindparam("cursor"),
    )
    .order_by(DutySession.vehicle_id)
    .limit(PAGE_LIMIT)
)
POSITIONS_BY_DRIVERS = VEHICLE_POSITIONS.where(is_any_of(DutySession.membership_id, "driver_ids"))


def list_vehicle_positions(event_id: UUID, query: IdPageQuery) -> VehiclePositionListOutput:
    """List the latest position of each vehicle on duty, whatever its age."""
    cursor = query.cursor or UUID(int=0)
    rows, has_more = read_page(POSITION_PAGE, query.limit, event_id=event_id, cursor=cursor)
    return VehiclePositionListOutput(
        items=build_outputs(VehiclePositionOutput, rows),
        next_cursor=rows[-1].vehicle_id if has_more else None,
        server_time=get_now(),
    )


def list_driver_positions(driver_ids: list[UUID]) -> list[VehiclePositionOutput]:
    return read_outputs(VehiclePositionOutput, POSITIONS_BY_DRIVERS, driver_ids=driver_ids)
