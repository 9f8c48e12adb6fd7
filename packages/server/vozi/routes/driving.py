"""A driver's Available list and ride actions."""

from uuid import UUID

from flask import Blueprint

from vozi.models.memberships import Membership, Role
from vozi.models.rides import RideAction
from vozi.routes.api import define_operation
from vozi.routes.authorization import require_role
from vozi.schemas.pagination import PageQuery
from vozi.schemas.rides import RideActionInput, RideOutput, RidePageOutput
from vozi.services.rides import available, driving

blueprint = Blueprint("driving", __name__)


@blueprint.get("/events/<uuid:event_id>/available-rides")
@require_role(Role.DRIVER)
@define_operation()
def list_available_rides(actor: Membership, query: PageQuery) -> RidePageOutput:
    """List the requested rides that fit the driver's vehicle; empty while off duty."""
    return available.list_available_rides(actor, query)


@blueprint.post("/rides/<uuid:ride_id>/claim")
@require_role(Role.DRIVER)
@define_operation()
def claim_ride(actor: Membership, ride_id: UUID, json: RideActionInput) -> RideOutput:
    """Take a requested ride."""
    return driving.claim_ride(actor, ride_id, json)


@blueprint.post("/rides/<uuid:ride_id>/pick-up")
@require_role(Role.DRIVER)
@define_operation()
def record_pickup(actor: Membership, ride_id: UUID, json: RideActionInput) -> RideOutput:
    """Record that the passengers are on board."""
    return driving.advance_ride(actor, ride_id, RideAction.PICK_UP, json)


@blueprint.post("/rides/<uuid:ride_id>/arrive")
@require_role(Role.DRIVER)
@define_operation()
def record_arrival(actor: Membership, ride_id: UUID, json: RideActionInput) -> RideOutput:
    """Record the arrival at the destination."""
    return driving.advance_ride(actor, ride_id, RideAction.ARRIVE, json)


@blueprint.post("/rides/<uuid:ride_id>/no-show")
@require_role(Role.DRIVER)
@define_operation()
def record_no_show(actor: Membership, ride_id: UUID, json: RideActionInput) -> RideOutput:
    """Record that the rider did not come."""
    return driving.advance_ride(actor, ride_id, RideAction.NO_SHOW, json)
