"""Paginated lists of rides."""

from sqlalchemy import ColumnElement, tuple_

from vozi.clock import get_day_bounds
from vozi.models.memberships import Membership, Role
from vozi.models.rides import FINISHED_STATUSES, OPEN_STATUSES, Ride, has_status
from vozi.schemas.pagination import PageQuery, decode_cursor, encode_cursor
from vozi.schemas.rides import RideListQuery, RidePageOutput
from vozi.services.queries import read_page
from vozi.services.rides.reading import RIDE_OUTPUTS, build_ride_outputs

OLDEST_FIRST = RIDE_OUTPUTS.order_by(Ride.requested_for, Ride.id)
NEWEST_FIRST = RIDE_OUTPUTS.order_by(Ride.requested_for.desc(), Ride.id.desc())
SORT_KEY = tuple_(Ride.requested_for, Ride.id)


def list_rides(actor: Membership, query: RideListQuery) -> RidePageOutput:
    """List open rides oldest first, or finished rides newest first."""
    is_finished = query.state == "finished"
    conditions = [
        build_visibility_condition(actor),
        has_status(*(FINISHED_STATUSES if is_finished else OPEN_STATUSES)),
    ]
    if query.date is not None:
        day_start, day_end = get_day_bounds(query.date, actor.event.timezone)
        conditions += [Ride.requested_for >= day_start, Ride.requested_for < day_end]
    return read_ride_page(conditions, query, newest_first=is_finished)


def build_visibility_condition(actor: Membership) -> ColumnElement[bool]:
    match actor.role:
        case Role.RIDER:
            return Ride.rider_membership_id == actor.id
        case Role.DRIVER:
            return Ride.driver_membership_id == actor.id
        case Role.COORDINATOR | Role.ORGANIZER:
            return Ride.event_id == actor.event_id


def read_ride_page(
    conditions: list[ColumnElement[bool]], page: PageQuery, *, newest_first: bool = False
) -> RidePageOutput:
    statement = (NEWEST_FIRST if newest_first else OLDEST_FIRST).where(*conditions)
    if page.cursor is not None:
        last_key = decode_cursor(page.cursor)
        statement = statement.where(last_key > SORT_KEY if newest_first else last_key < SORT_KEY)

    rows, has_more = read_page(statement, page.limit)
    next_cursor = encode_cursor(rows[-1].requested_for, rows[-1].id) if has_more else None
    return RidePageOutput(items=build_ride_outputs(rows), next_cursor=next_cursor)
