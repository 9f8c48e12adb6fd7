"""Service hours."""

from flask import Blueprint

from vozi.models.memberships import Membership, Role
from vozi.routes.api import define_operation
from vozi.routes.authorization import require_role
from vozi.schemas.service_hours import (
    ServiceDayInput,
    ServiceDayListOutput,
    ServiceDayQuery,
    ServiceScheduleOutput,
)
from vozi.services.setup import service_hours
from vozi.services.setup.service_windows import read_service_schedule

blueprint = Blueprint("service_hours", __name__)


@blueprint.get("/events/<uuid:event_id>/service-schedule")
@require_role(*Role)
@define_operation()
def get_service_schedule(actor: Membership) -> ServiceScheduleOutput:
    """Get the periods in which rides can still be requested."""
    return read_service_schedule(actor.event)


@blueprint.get("/events/<uuid:event_id>/service-hours")
@require_role(Role.ORGANIZER)
@define_operation()
def list_service_days(actor: Membership) -> ServiceDayListOutput:
    """List the days that have service hours."""
    return ServiceDayListOutput(items=service_hours.list_service_days(actor.event_id))


@blueprint.put("/events/<uuid:event_id>/service-hours")
@require_role(Role.ORGANIZER)
@define_operation()
def set_service_day(actor: Membership, json: ServiceDayInput) -> None:
    """Replace the windows of one day, or of every day."""
    service_hours.set_service_day(actor, json)


@blueprint.delete("/events/<uuid:event_id>/service-hours")
@require_role(Role.ORGANIZER)
@define_operation()
def delete_service_day(actor: Membership, query: ServiceDayQuery) -> None:
    """Delete the windows of one day."""
    service_hours.delete_service_day(actor, query.date)
