"""Groups and their members."""

from flask import Blueprint

from vozi.models.memberships import DISPATCH_ROLES, Membership
from vozi.routes.api import define_operation
from vozi.routes.authorization import require_role
from vozi.schemas.groups import GroupListOutput
from vozi.services import groups

blueprint = Blueprint("groups", __name__, url_prefix="/events/<uuid:event_id>/groups")


@blueprint.get("")
@require_role(*DISPATCH_ROLES)
@define_operation()
def list_groups(actor: Membership) -> GroupListOutput:
    """List the event's groups by name."""
    return GroupListOutput(items=groups.list_groups(actor.event_id))
