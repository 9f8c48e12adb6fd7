"""Groups and their members."""

from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from vozi.models.memberships import DISPATCH_ROLES, Membership, Role
from vozi.routes.api import define_operation
from vozi.routes.authorization import require_role
from vozi.schemas.groups import GroupInput, GroupListOutput, GroupOutput
from vozi.services.participants import groups

blueprint = Blueprint("groups", __name__, url_prefix="/events/<uuid:event_id>/groups")


@blueprint.get("")
@require_role(*DISPATCH_ROLES)
@define_operation()
def list_groups(actor: Membership) -> GroupListOutput:
    """List the event's groups by name."""
    return GroupListOutput(items=groups.list_groups(actor.event_id))


@blueprint.post("")
@require_role(Role.ORGANIZER)
@define_operation(HTTPStatus.CREATED)
def create_group(actor: Membership, json: GroupInput) -> GroupOutput:
    """Create a group. Names are unique without regard to letter case."""
    return groups.create_group(actor, json.name)


@blueprint.put("/<uuid:group_id>")
@require_role(Role.ORGANIZER)
@define_operation()
def rename_group(actor: Membership, group_id: UUID, json: GroupInput) -> GroupOutput:
    """Rename a group."""
    return groups.rename_group(actor, group_id, json.name)


@blueprint.delete("/<uuid:group_id>")
@require_role(Role.ORGANIZER)
@define_operation()
def delete_group(actor: Membership, group_id: UUID) -> None:
    """Delete a group that is not the only group of a match."""
    groups.delete_group(actor, group_id)


@blueprint.put("/<uuid:group_id>/members/<uuid:membership_id>")
@require_role(Role.ORGANIZER)
@define_operation()
def add_group_member(actor: Membership, group_id: UUID, membership_id: UUID) -> None:
    """Add a participant to a group."""
    groups.add_group_member(actor, group_id, membership_id)


@blueprint.delete("/<uuid:group_id>/members/<uuid:membership_id>")
@require_role(Role.ORGANIZER)
@define_operation()
def remove_group_member(actor: Membership, group_id: UUID, membership_id: UUID) -> None:
    """Remove a participant from a group."""
    groups.remove_group_member(actor, group_id, membership_id)
