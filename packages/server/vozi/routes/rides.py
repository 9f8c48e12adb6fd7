"""Reading, requesting, editing and cancelling rides."""

from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from vozi.models.memberships import DISPATCH_ROLES, Membership, Role
from vozi.routes.api import define_operation
from vozi.routes.authorization import require_role
from vozi.schemas.rides import (
    RideActionInput,
    RideEditInput,
    RideHistoryOutput,
    RideInput,
    RideListQuery,
    RideOutput,
    RidePageOutput,
)
from vozi.services.rides import history, lists, reading, requests

blueprint = Blueprint("rides", __name__)


@blueprint.get("/events/<uuid:event_id>/rides")
@require_role(*Role)
@define_operation()
def list_rides(actor: Membership, query: RideListQuery) -> RidePageOutput:
    """List a rider's or driver's own rides, or all rides for a dispatcher."""
    return lists.list_rides(actor, query)


@blueprint.post("/events/<uuid:event_id>/rides")
@require_role(Role.RIDER)
@define_operation(HTTPStatus.CREATED)
def request_ride(actor: Membership, json: RideInput) -> RideOutput:
    """Request a ride."""
    return requests.request_ride(actor, json)


@blueprint.get("/rides/<uuid:ride_id>")
@require_role(*Role)
@define_operation()
def get_ride(actor: Membership, ride_id: UUID) -> RideOutput:
    """Get a ride."""
    return reading.read_visible_ride(actor, ride_id)


@blueprint.put("/rides/<uuid:ride_id>")
@require_role(Role.RIDER, *DISPATCH_ROLES)
@define_operation()
def edit_ride(actor: Membership, ride_id: UUID, json: RideEditInput) -> RideOutput:
    """Change a ride's time, stops, passenger count and note."""
    return requests.edit_ride(actor, ride_id, json)


@blueprint.post("/rides/<uuid:ride_id>/cancel")
@require_role(Role.RIDER, *DISPATCH_ROLES)
@define_operation()
def cancel_ride(actor: Membership, ride_id: UUID, json: RideActionInput) -> RideOutput:
    """Cancel a requested or assigned ride."""
    return requests.cancel_ride(actor, ride_id, json)


@blueprint.get("/rides/<uuid:ride_id>/history")
@require_role(*DISPATCH_ROLES)
@define_operation()
def get_ride_history(actor: Membership, ride_id: UUID) -> RideHistoryOutput:
    """List who changed the ride, how and when."""
    return history.read_ride_history(actor, ride_id)
