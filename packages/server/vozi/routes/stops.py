"""Stops."""

from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from vozi.models.memberships import Membership, Role
from vozi.routes.api import define_operation
from vozi.routes.authorization import require_role
from vozi.schemas.stops import StopInput, StopListOutput, StopOutput
from vozi.services.setup import stops

blueprint = Blueprint("stops", __name__)


@blueprint.get("/events/<uuid:event_id>/stops")
@require_role(*Role)
@define_operation()
def list_stops(actor: Membership) -> StopListOutput:
    """List the event's stops by name."""
    return StopListOutput(items=stops.list_stops(actor.event_id))


@blueprint.post("/events/<uuid:event_id>/stops")
@require_role(Role.ORGANIZER)
@define_operation(HTTPStatus.CREATED)
def create_stop(actor: Membership, json: StopInput) -> StopOutput:
    """Add a stop."""
    return StopOutput.model_validate(stops.create_stop(actor, json))


@blueprint.put("/events/<uuid:event_id>/stops/<uuid:stop_id>")
@require_role(Role.ORGANIZER)
@define_operation()
def update_stop(actor: Membership, stop_id: UUID, json: StopInput) -> StopOutput:
    """Change a stop."""
    return StopOutput.model_validate(stops.update_stop(actor, stop_id, json))


@blueprint.delete("/events/<uuid:event_id>/stops/<uuid:stop_id>")
@require_role(Role.ORGANIZER)
@define_operation()
def delete_stop(actor: Membership, stop_id: UUID) -> None:
    """Delete a stop, or archive one that has history."""
    stops.delete_stop(actor, stop_id)
