"""Matches."""

from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from vozi.models.memberships import Membership, Role
from vozi.routes.api import define_operation
from vozi.routes.authorization import require_role
from vozi.schemas.matches import MatchInput, MatchListOutput, MatchOutput
from vozi.services.setup import matches

blueprint = Blueprint("matches", __name__)


@blueprint.get("/events/<uuid:event_id>/upcoming-matches")
@require_role(Role.RIDER)
@define_operation()
def list_upcoming_matches(actor: Membership) -> MatchListOutput:
    """List the next matches of the rider's groups."""
    return MatchListOutput(items=matches.list_upcoming_matches(actor))


@blueprint.get("/events/<uuid:event_id>/matches")
@require_role(Role.ORGANIZER)
@define_operation()
def list_matches(actor: Membership) -> MatchListOutput:
    """List all of the event's matches by time."""
    return MatchListOutput(items=matches.list_matches(actor.event_id))


@blueprint.post("/events/<uuid:event_id>/matches")
@require_role(Role.ORGANIZER)
@define_operation(HTTPStatus.CREATED)
def create_match(actor: Membership, json: MatchInput) -> MatchOutput:
    """Add a match."""
    return MatchOutput.model_validate(matches.create_match(actor, json))


@blueprint.put("/events/<uuid:event_id>/matches/<uuid:match_id>")
@require_role(Role.ORGANIZER)
@define_operation()
def update_match(actor: Membership, match_id: UUID, json: MatchInput) -> MatchOutput:
    """Change a match."""
    return MatchOutput.model_validate(matches.update_match(actor, match_id, json))


@blueprint.delete("/events/<uuid:event_id>/matches/<uuid:match_id>")
@require_role(Role.ORGANIZER)
@define_operation()
def delete_match(actor: Membership, match_id: UUID) -> None:
    """Delete a match."""
    matches.delete_match(actor, match_id)
