"""What the dispatch board needs beyond ride lists and assignment."""

from flask import Blueprint

from vozi.models.memberships import DISPATCH_ROLES, Membership
from vozi.routes.api import define_operation
from vozi.routes.authorization import require_role
from vozi.schemas.drivers import DriverListOutput
from vozi.services import drivers

blueprint = Blueprint("dispatch", __name__)


@blueprint.get("/events/<uuid:event_id>/drivers")
@require_role(*DISPATCH_ROLES)
@define_operation()
def list_drivers(actor: Membership) -> DriverListOutput:
    """List the event's active drivers by name, with their phone and duty state."""
    return DriverListOutput(items=drivers.list_drivers(actor.event_id))
