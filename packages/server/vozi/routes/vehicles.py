"""Vehicles."""

from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from vozi.models.memberships import DISPATCH_ROLES, Membership, Role
from vozi.routes.api import define_operation
from vozi.routes.authorization import require_role
from vozi.schemas.vehicles import VehicleInput, VehicleListOutput, VehicleListQuery, VehicleOutput
from vozi.services.fleet import vehicle_state
from vozi.services.setup import vehicles

blueprint = Blueprint("vehicles", __name__)


@blueprint.get("/events/<uuid:event_id>/vehicles")
@require_role(Role.DRIVER, *DISPATCH_ROLES)
@define_operation()
def list_vehicles(actor: Membership, query: VehicleListQuery) -> VehicleListOutput:
    """List the event's vehicles with their load and drivers."""
    return vehicle_state.list_vehicles(actor.event_id, query)


@blueprint.post("/events/<uuid:event_id>/vehicles")
@require_role(Role.ORGANIZER)
@define_operation(HTTPStatus.CREATED)
def create_vehicle(actor: Membership, json: VehicleInput) -> VehicleOutput:
    """Add a vehicle."""
    return vehicles.create_vehicle(actor, json)


@blueprint.put("/events/<uuid:event_id>/vehicles/<uuid:vehicle_id>")
@require_role(Role.ORGANIZER)
@define_operation()
def update_vehicle(actor: Membership, vehicle_id: UUID, json: VehicleInput) -> VehicleOutput:
    """Change a vehicle."""
    return vehicles.update_vehicle(actor, vehicle_id, json)


@blueprint.delete("/events/<uuid:event_id>/vehicles/<uuid:vehicle_id>")
@require_role(Role.ORGANIZER)
@define_operation()
def delete_vehicle(actor: Membership, vehicle_id: UUID) -> None:
    """Delete a vehicle, or archive one that has history."""
    vehicles.delete_vehicle(actor, vehicle_id)
