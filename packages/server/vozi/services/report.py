"""Aggregates an event's rides and duty sessions. docs/report.md defines each figure."""

from datetime import date

from sqlalchemy import ColumnElement, Subquery, case, func, select
from sqlalchemy.orm import aliased

from vozi.clock import get_day_bounds, get_now
from vozi.database import db
from vozi.models.events import Event
from vozi.models.memberships import Membership
from vozi.models.rides import Ride, RideStatus, has_status
from vozi.models.stops import Stop
from vozi.models.vehicles import DutySession
from vozi.schemas.report import (
    ReportDriverOutput,
    ReportOutput,
    ReportRouteOutput,
    ReportTotalsOutput,
)
from vozi.services.columns import PersonColumns, join_people

Conditions = list[ColumnElement[bool]]

BUSIEST_ROUTE_COUNT = 5
HOURS_PER_DAY = 24

WAS_PICKED_UP = has_status(RideStatus.PICKED_UP, RideStatus.ARRIVED)
# Null without a pickup. GREATEST would turn that into 0.
WAIT_SECONDS = case(
    (Ride.picked_up_at < Ride.requested_for, 0.0),
    else_=func.date_part("epoch", Ride.picked_up_at - Ride.requested_for),
)
MEDIAN_WAIT_SECONDS = func.percentile_cont(0.5).within_group(WAIT_SECONDS)
# Not interpolated, so that at least 90% of the rides waited no longer, however few there are.
P90_WAIT_SECONDS = func.percentile_disc(0.9).within_group(WAIT_SECONDS)


def read_report(event: Event, day: date | None) -> ReportOutput:
    """A null `day` selects the whole event."""
    in_period = [Ride.event_id == event.id]
    if day is not None:
        day_start, day_end = get_day_bounds(day, event.timezone)
        in_period += [Ride.requested_for >= day_start, Ride.requested_for < day_end]
    is_counted = [*in_period, WAS_PICKED_UP]
    return ReportOutput(
        totals=read_totals(in_period),
        hourly_ride_counts=count_rides_by_hour(is_counted, event.timezone),
        busiest_routes=list_busiest_routes(is_counted),
        drivers=list_driver_totals(event, is_counted, select_duty_totals(event, day)),
    )


def read_totals(in_period: Conditions) -> ReportTotalsOutput:
    statement = select(
        func.count().filter(WAS_PICKED_UP).label("ride_count"),
        func.coalesce(func.sum(Ride.passengers).filter(WAS_PICKED_UP), 0).label("passenger_count"),
        func.count().filter(has_status(RideStatus.NO_SHOW)).label("no_show_count"),
        func.count().filter(has_status(RideStatus.CANCELLED)).label("cancelled_count"),
        MEDIAN_WAIT_SECONDS.filter(WAS_PICKED_UP).label("median_wait_seconds"),
        P90_WAIT_SECONDS.filter(WAS_PICKED_UP).label("p90_wait_seconds"),
    ).where(*in_period)
    return ReportTotalsOutput.model_validate(db.session.execute(statement).one())


def count_rides_by_hour(is_counted: Conditions, timezone: str) -> list[int]:
    local_hour = func.date_part("hour", func.timezone(timezone, Ride.requested_for)).label("hour")
    statement = select(local_hour, func.count()).where(*is_counted).group_by(local_hour)
    ride_counts = {int(hour): ride_count for hour, ride_count in db.session.execute(statement)}
    return [ride_counts.get(hour, 0) for hour in range(HOURS_PER_DAY)]


def select_busiest_routes(is_counted: Conditions) -> Subquery:
    routes = (
        select(Ride.from_stop_id, Ride.to_stop_id, func.count().label("ride_count"))
        .where(*is_counted)
        .group_by(Ride.from_stop_id, Ride.to_stop_id)
        .subquery()
    )
    from_stop, to_stop = aliased(Stop), aliased(Stop)
    return (
        select(routes, from_stop.name.label("from_stop_name"), to_stop.name.label("to_stop_name"))
        .join_from(routes, from_stop, from_stop.id == routes.c.from_stop_id)
        .join(to_stop, to_stop.id == routes.c.to_stop_id)
        .order_by(routes.c.ride_count.desc(), from_stop.name, to_stop.name)
        .limit(BUSIEST_ROUTE_COUNT)
        .subquery()
    )


def list_busiest_routes(is_counted: Conditions) -> list[ReportRouteOutput]:
    """A median needs a sort, so it is computed only for the routes that are listed."""
    routes = select_busiest_routes(is_counted)
    statement = (
        select(routes, MEDIAN_WAIT_SECONDS.label("median_wait_seconds"))
        .where(Ride.from_stop_id == routes.c.from_stop_id, Ride.to_stop_id == routes.c.to_stop_id)
        .where(*is_counted)
        .group_by(*routes.c)
        .order_by(routes.c.ride_count.desc(), routes.c.from_stop_name, routes.c.to_stop_name)
    )
    return [ReportRouteOutput.model_validate(row) for row in db.session.execute(statement)]


def select_duty_totals(event: Event, day: date | None) -> Subquery:
    """Sum each driver's sessions, clipped to `day`. An open session lasts until now."""
    start = DutySession.started_at.expression
    end = func.coalesce(DutySession.ended_at, get_now()).expression
    if day is not None:
        day_start, day_end = get_day_bounds(day, event.timezone)
        start, end = func.greatest(start, day_start), func.least(end, day_end)
    duty_seconds = func.sum(func.date_part("epoch", end - start)).label("duty_seconds")
    return (
        select(DutySession.membership_id, duty_seconds)
        .where(DutySession.event_id == event.id, start < end)
        .group_by(DutySession.membership_id)
        .subquery()
    )


def list_driver_totals(
    event: Event, is_counted: Conditions, duty_totals: Subquery
) -> list[ReportDriverOutput]:
    """List everyone with a ride or with duty time, whatever their role and status is now."""
    ride_totals = (
        select(Ride.driver_membership_id, func.count().label("ride_count"))
        .where(*is_counted)
        .group_by(Ride.driver_membership_id)
        .subquery()
    )
    driver = PersonColumns(Membership.id)
    ride_count = func.coalesce(ride_totals.c.ride_count, 0).label("ride_count")
    duty_seconds = func.coalesce(duty_totals.c.duty_seconds, 0).label("duty_seconds")
    statement = (
        select(driver.membership_id, driver.name, ride_count, duty_seconds)
        .select_from(Membership)
        .outerjoin(ride_totals, ride_totals.c.driver_membership_id == Membership.id)
        .outerjoin(duty_totals, duty_totals.c.membership_id == Membership.id)
        .where(Membership.event_id == event.id, (ride_count > 0) | (duty_seconds > 0))
        .order_by(ride_count.desc(), duty_seconds.desc(), driver.name, Membership.id)
    )
    rows = db.session.execute(join_people(statement, driver))
    return [ReportDriverOutput.model_validate(row) for row in rows]
