"""Vehicles."""

from flask import Blueprint

from vozi.models.memberships import DISPATCH_ROLES, Membership, Role
from vozi.routes.api import define_operation
from vozi.routes.authorization import require_role
from vozi.schemas.vehicles import VehicleListOutput
from vozi.services import fleet

blueprint = Blueprint("vehicles", __name__)


@blueprint.get("/events/<uuid:event_id>/vehicles")
@require_role(Role.DRIVER, *DISPATCH_ROLES)
@define_operation()
def list_vehicles(actor: Membership) -> VehicleListOutput:
    """List the event's vehicles with their load and drivers."""
    return VehicleListOutput(items=fleet.list_vehicles(actor.event_id))
