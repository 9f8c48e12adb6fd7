"""Duty sessions."""

from uuid import UUID

from flask import Blueprint

from vozi.models.memberships import DISPATCH_ROLES, Membership, Role
from vozi.routes.api import define_operation
from vozi.routes.authorization import require_role
from vozi.schemas.duty import DutyEndInput, DutyOutput, DutyStartInput
from vozi.services.fleet import duty

blueprint = Blueprint("duty", __name__)


@blueprint.get("/events/<uuid:event_id>/duty")
@require_role(Role.DRIVER)
@define_operation()
def get_duty(actor: Membership) -> DutyOutput:
    """Get the driver's duty state and vehicle."""
    return duty.read_duty(actor)


@blueprint.post("/events/<uuid:event_id>/duty/start")
@require_role(Role.DRIVER)
@define_operation()
def start_duty(actor: Membership, json: DutyStartInput) -> DutyOutput:
    """Go on duty in a vehicle, or change to another one."""
    return duty.start_duty(actor, json.vehicle_id, json.handover)


@blueprint.post("/events/<uuid:event_id>/duty/end")
@require_role(Role.DRIVER)
@define_operation()
def end_own_duty(actor: Membership, json: DutyEndInput) -> DutyOutput:
    """Go off duty."""
    return duty.end_own_duty(actor, json.keep_assigned_rides)


@blueprint.delete("/events/<uuid:event_id>/drivers/<uuid:membership_id>/duty")
@require_role(*DISPATCH_ROLES)
@define_operation()
def end_driver_duty(actor: Membership, membership_id: UUID) -> None:
    """End the duty session of a driver who carries no passengers."""
    duty.end_driver_duty(actor, membership_id)
