"""A dispatcher's assignment of rides."""

from uuid import UUID

from flask import Blueprint

from vozi.models.memberships import DISPATCH_ROLES, Membership
from vozi.routes.api import define_operation
from vozi.routes.authorization import require_role
from vozi.schemas.rides import AssignmentInput, ReassignmentInput, RideOutput, VersionedActionInput
from vozi.services.dispatch import assignment

blueprint = Blueprint("assignment", __name__)


@blueprint.post("/rides/<uuid:ride_id>/assign")
@require_role(*DISPATCH_ROLES)
@define_operation()
def assign_ride(actor: Membership, ride_id: UUID, json: AssignmentInput) -> RideOutput:
    """Assign a requested ride to a vehicle, a driver or both."""
    return assignment.assign_ride(actor, ride_id, json)


@blueprint.post("/rides/<uuid:ride_id>/reassign")
@require_role(*DISPATCH_ROLES)
@define_operation()
def reassign_ride(actor: Membership, ride_id: UUID, json: ReassignmentInput) -> RideOutput:
    """Move an assigned or picked-up ride to another vehicle or driver."""
    return assignment.reassign_ride(actor, ride_id, json)


@blueprint.post("/rides/<uuid:ride_id>/unassign")
@require_role(*DISPATCH_ROLES)
@define_operation()
def unassign_ride(actor: Membership, ride_id: UUID, json: VersionedActionInput) -> RideOutput:
    """Return an assigned ride to the pending list."""
    return assignment.unassign_ride(actor, ride_id, json)
