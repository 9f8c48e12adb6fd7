"""Announcements from dispatch."""

from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from vozi.models.memberships import DISPATCH_ROLES, Membership, Role
from vozi.rate_limits import RateLimit
from vozi.routes.api import define_operation
from vozi.routes.authorization import require_role
from vozi.schemas.announcements import AnnouncementInput, AnnouncementListOutput, AnnouncementOutput
from vozi.services import announcements

blueprint = Blueprint("announcements", __name__)


@blueprint.get("/events/<uuid:event_id>/announcements")
@require_role(*Role)
@define_operation()
def list_announcements(actor: Membership) -> AnnouncementListOutput:
    """List the member's unexpired announcements, newest first. Dispatchers get all of them."""
    return announcements.list_announcements(actor)


@blueprint.post("/events/<uuid:event_id>/announcements")
@require_role(*DISPATCH_ROLES)
@RateLimit("announcements", "30 per 10 minutes")
@define_operation(HTTPStatus.CREATED)
def send_announcement(actor: Membership, json: AnnouncementInput) -> AnnouncementOutput:
    """Send an announcement to everyone, a role or a group."""
    return announcements.send_announcement(actor, json)


@blueprint.delete("/events/<uuid:event_id>/announcements/<uuid:announcement_id>")
@require_role(*DISPATCH_ROLES)
@define_operation()
def withdraw_announcement(actor: Membership, announcement_id: UUID) -> None:
    """Make an announcement expire now."""
    announcements.withdraw_announcement(actor, announcement_id)
