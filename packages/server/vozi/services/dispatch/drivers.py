"""The event's active drivers, with their duty state."""

from uuid import UUID

from sqlalchemy import and_, bindparam, func, select, tuple_

from vozi.models.memberships import Membership, Role, has_role
from vozi.models.users import User
from vozi.models.vehicles import DutySession, Vehicle
from vozi.schemas.drivers import DriverListOutput, DriverOutput
from vozi.schemas.pagination import IdPageQuery
from vozi.schemas.vehicles import VehicleSummaryOutput
from vozi.services.columns import PersonColumns, build_outputs, join_people, select_object
from vozi.services.queries import PAGE_LIMIT, AnySelect, read_page

IS_ACTIVE_DRIVER = and_(
    Membership.event_id == bindparam("event_id"), has_role(Role.DRIVER), Membership.active
)
SORT_NAME = func.coalesce(User.display_name, Membership.name, "").label("sort_name")
SORT_KEYS = select(SORT_NAME, Membership.id).outerjoin_from(Membership, User)
CURSOR_KEY = SORT_KEYS.where(
    Membership.id == bindparam("cursor"), Membership.event_id == bindparam("event_id")
).correlate(None)


def select_drivers(sort_keys: AnySelect) -> AnySelect:
    """Sort every driver by name, but join the details of one page only."""
    page = (
        sort_keys.where(IS_ACTIVE_DRIVER).order_by(SORT_NAME, Membership.id).limit(PAGE_LIMIT)
    ).subquery()
    driver = PersonColumns(page.c.id)
    statement = (
        select(
            driver.membership_id,
            driver.name,
            driver.photo_id,
            driver.phone,
            select_object("duty_vehicle", Vehicle, VehicleSummaryOutput),
            DutySession.started_at.label("duty_started_at"),
        )
        .select_from(page)
        .outerjoin(
            DutySession,
            and_(DutySession.membership_id == page.c.id, DutySession.ended_at.is_(None)),
        )
        .outerjoin(Vehicle, Vehicle.id == DutySession.vehicle_id)
        .order_by(page.c.sort_name, page.c.id)
    )
    return join_people(statement, driver)


FIRST_PAGE = select_drivers(SORT_KEYS)
LATER_PAGE = select_drivers(
    SORT_KEYS.where(tuple_(SORT_NAME, Membership.id) > CURSOR_KEY.scalar_subquery())
)


def list_drivers(event_id: UUID, query: IdPageQuery) -> DriverListOutput:
    """The cursor is a membership id and no name, since proxies log URLs."""
    statement = FIRST_PAGE if query.cursor is None else LATER_PAGE
    rows, has_more = read_page(statement, query.limit, event_id=event_id, cursor=query.cursor)
    next_cursor = rows[-1].membership_id if has_more else None
    return DriverListOutput(items=build_outputs(DriverOutput, rows), next_cursor=next_cursor)
