"""Service hours."""

from flask import Blueprint

from vozi.models.memberships import Membership, Role
from vozi.routes.api import define_operation
from vozi.routes.authorization import require_role
from vozi.schemas.service_hours import ServiceScheduleOutput
from vozi.services.service_windows import read_service_schedule

blueprint = Blueprint("service_hours", __name__)


@blueprint.get("/events/<uuid:event_id>/service-schedule")
@require_role(*Role)
@define_operation()
def get_service_schedule(actor: Membership) -> ServiceScheduleOutput:
    """Get the periods in which rides can still be requested."""
    return read_service_schedule(actor.event)
