"""Matches."""

from flask import Blueprint

from vozi.models.memberships import Membership, Role
from vozi.routes.api import define_operation
from vozi.routes.authorization import require_role
from vozi.schemas.matches import MatchListOutput
from vozi.services import matches

blueprint = Blueprint("matches", __name__)


@blueprint.get("/events/<uuid:event_id>/upcoming-matches")
@require_role(Role.RIDER)
@define_operation()
def list_upcoming_matches(actor: Membership) -> MatchListOutput:
    """List the next matches of the rider's groups."""
    return MatchListOutput(items=matches.list_upcoming_matches(actor))
