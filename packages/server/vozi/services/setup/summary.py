"""The figures of the organizer's menu."""

from uuid import UUID

from sqlalchemy import ColumnExpressionArgument, ScalarSelect, bindparam, func, select

from vozi.database import db
from vozi.models.base import EventRecord
from vozi.models.memberships import Group, Membership, Role
from vozi.models.rides import Ride, RideStatus, has_status
from vozi.models.stops import Match, Stop
from vozi.models.vehicles import DutySession, Vehicle
from vozi.schemas.events import EventSummaryOutput
from vozi.services.setup.service_hours import list_service_days


def select_count(
    model: type[EventRecord], *conditions: ColumnExpressionArgument[bool]
) -> ScalarSelect[int]:
    statement = select(func.count()).where(model.event_id == bindparam("event_id"), *conditions)
    return statement.scalar_subquery()


COUNTS = select(
    select_count(Membership, Membership.active).label("participant_count"),
    select_count(Membership, Membership.active, Membership.role == Role.RIDER).label("rider_count"),
    select_count(Membership, Membership.active, Membership.role == Role.DRIVER).label(
        "driver_count"
    ),
    select_count(Group).label("group_count"),
    select_count(Stop, ~Stop.archived).label("stop_count"),
    select_count(Vehicle, ~Vehicle.archived).label("vehicle_count"),
    select_count(Match).label("match_count"),
    select_count(Ride, has_status(RideStatus.REQUESTED)).label("pending_ride_count"),
    select_count(DutySession, DutySession.ended_at.is_(None)).label("on_duty_vehicle_count"),
)


def read_event_summary(event_id: UUID) -> EventSummaryOutput:
    counts = db.session.execute(COUNTS, {"event_id": event_id}).one()
    service_dates = [day.date for day in list_service_days(event_id)]
    return EventSummaryOutput(**counts._asdict(), service_dates=service_dates)
