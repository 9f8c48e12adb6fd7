"""Paginated lists of rides."""

from typing import Any

from sqlalchemy import bindparam, select, tuple_

from vozi.clock import get_day_bounds
from vozi.database import db
from vozi.models.memberships import DISPATCH_ROLES, Membership, Role
from vozi.models.rides import FINISHED_STATUSES, OPEN_STATUSES, Ride, has_status
from vozi.schemas.pagination import PageQuery, decode_cursor, encode_cursor
from vozi.schemas.rides import OpenRideVersionsOutput, RideListQuery, RidePageOutput
from vozi.services.queries import PAGE_LIMIT, AnySelect, read_page
from vozi.services.rides.reading import RIDE_OUTPUTS, build_ride_outputs

# Building these statements for each request would take longer than running them.
VISIBILITY_CONDITIONS = {
    Role.RIDER: Ride.rider_membership_id == bindparam("actor_id"),
    Role.DRIVER: Ride.driver_membership_id == bindparam("actor_id"),
    **dict.fromkeys(DISPATCH_ROLES, Ride.event_id == bindparam("event_id")),
}
OLDEST_FIRST = RIDE_OUTPUTS.order_by(Ride.requested_for, Ride.id).limit(PAGE_LIMIT)
NEWEST_FIRST = RIDE_OUTPUTS.order_by(Ride.requested_for.desc(), Ride.id.desc()).limit(PAGE_LIMIT)
OPEN_RIDES_BY_ROLE = {
    role: OLDEST_FIRST.where(is_visible, has_status(*OPEN_STATUSES))
    for role, is_visible in VISIBILITY_CONDITIONS.items()
}
FINISHED_RIDES_BY_ROLE = {
    role: NEWEST_FIRST.where(is_visible, has_status(*FINISHED_STATUSES))
    for role, is_visible in VISIBILITY_CONDITIONS.items()
}
OPEN_RIDE_VERSIONS_BY_ROLE = {
    role: select(Ride.id, Ride.version).where(is_visible, has_status(*OPEN_STATUSES))
    for role, is_visible in VISIBILITY_CONDITIONS.items()
}
SORT_KEY = tuple_(Ride.requested_for, Ride.id)


def list_rides(actor: Membership, query: RideListQuery) -> RidePageOutput:
    """List open rides oldest first, or finished rides newest first."""
    is_finished = query.state == "finished"
    statement = (FINISHED_RIDES_BY_ROLE if is_finished else OPEN_RIDES_BY_ROLE)[actor.role]
    if query.date is not None:
        day_start, day_end = get_day_bounds(query.date, actor.event.timezone)
        statement = statement.where(Ride.requested_for >= day_start, Ride.requested_for < day_end)
    return read_ride_page(
        statement, query, newest_first=is_finished, actor_id=actor.id, event_id=actor.event_id
    )


def read_open_ride_versions(actor: Membership) -> OpenRideVersionsOutput:
    parameters = {"actor_id": actor.id, "event_id": actor.event_id}
    rows = db.session.connection().execute(OPEN_RIDE_VERSIONS_BY_ROLE[actor.role], parameters).all()
    return OpenRideVersionsOutput(versions_by_ride_id=dict(rows))


def read_ride_page(
    statement: AnySelect,
    page: PageQuery,
    *,
    newest_first: bool = False,
    **parameters: Any,
) -> RidePageOutput:
    if page.cursor is not None:
        last_key = decode_cursor(page.cursor)
        statement = statement.where(last_key > SORT_KEY if newest_first else last_key < SORT_KEY)

    rows, has_more = read_page(statement, page.limit, **parameters)
    next_cursor = encode_cursor(rows[-1].requested_for, rows[-1].id) if has_more else None
    return RidePageOutput(items=build_ride_outputs(rows), next_cursor=next_cursor)
