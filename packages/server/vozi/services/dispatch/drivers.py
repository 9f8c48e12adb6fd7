"""The event's active drivers, with their duty state."""

from uuid import UUID

from sqlalchemy import and_, bindparam, select

from vozi.models.memberships import Membership, Role
from vozi.models.vehicles import DutySession, Vehicle
from vozi.schemas.drivers import DriverOutput
from vozi.schemas.vehicles import VehicleSummaryOutput
from vozi.services.columns import PersonColumns, join_people, read_outputs, select_object

DRIVER = PersonColumns(Membership.id)

IS_ACTIVE_DRIVER = and_(
    Membership.event_id == bindparam("event_id"), Membership.role == Role.DRIVER, Membership.active
)
DRIVER_OUTPUTS = join_people(
    select(
        DRIVER.membership_id,
        DRIVER.name,
        DRIVER.photo_id,
        DRIVER.phone,
        select_object("duty_vehicle", Vehicle, VehicleSummaryOutput),
        DutySession.started_at.label("duty_started_at"),
    )
    .select_from(Membership)
    .outerjoin(
        DutySession,
        and_(DutySession.membership_id == Membership.id, DutySession.ended_at.is_(None)),
    )
    .outerjoin(Vehicle, Vehicle.id == DutySession.vehicle_id)
    .where(IS_ACTIVE_DRIVER)
    .order_by(DRIVER.name, Membership.id),
    DRIVER,
)


def list_drivers(event_id: UUID) -> list[DriverOutput]:
    return read_outputs(DriverOutput, DRIVER_OUTPUTS, event_id=event_id)
