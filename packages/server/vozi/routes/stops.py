"""Stops."""

from flask import Blueprint

from vozi.models.memberships import Membership, Role
from vozi.routes.api import define_operation
from vozi.routes.authorization import require_role
from vozi.schemas.stops import StopListOutput
from vozi.services import stops

blueprint = Blueprint("stops", __name__)


@blueprint.get("/events/<uuid:event_id>/stops")
@require_role(*Role)
@define_operation()
def list_stops(actor: Membership) -> StopListOutput:
    """List the event's stops by name."""
    return StopListOutput(items=stops.list_stops(actor.event_id))
