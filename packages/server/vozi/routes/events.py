"""Events, their codes and their summaries."""

from http import HTTPStatus

from flask import Blueprint

from vozi.models.memberships import Membership, Role
from vozi.routes.api import define_operation
from vozi.routes.authorization import get_user_id, require_role
from vozi.schemas.accounts import MembershipOutput
from vozi.schemas.events import (
    EventCodeOutput,
    EventInput,
    EventOutput,
    EventSummaryOutput,
    TimezoneListOutput,
)
from vozi.services.setup import events
from vozi.services.setup.summary import read_event_summary
from vozi.services.setup.timezones import list_timezone_cities

blueprint = Blueprint("events", __name__)


@blueprint.get("/timezones")
@define_operation()
def list_timezones() -> TimezoneListOutput:
    """List the timezones by city."""
    return TimezoneListOutput(items=list_timezone_cities())


@blueprint.post("/events")
@define_operation(HTTPStatus.CREATED)
def create_event(json: EventInput) -> MembershipOutput:
    """Create an event. The user must be an active organizer of another one."""
    membership = events.create_organized_event(get_user_id(), json)
    return MembershipOutput.model_validate(membership)


@blueprint.put("/events/<uuid:event_id>")
@require_role(Role.ORGANIZER)
@define_operation()
def update_event(actor: Membership, json: EventInput) -> EventOutput:
    """Change the event's details."""
    return EventOutput.model_validate(events.update_event(actor, json))


@blueprint.delete("/events/<uuid:event_id>")
@require_role(Role.ORGANIZER)
@define_operation()
def delete_event(actor: Membership) -> None:
    """Delete an event that has no rides."""
    events.delete_event(actor)


@blueprint.get("/events/<uuid:event_id>/summary")
@require_role(Role.ORGANIZER)
@define_operation()
def get_event_summary(actor: Membership) -> EventSummaryOutput:
    """Count the event's records, pending rides and vehicles on duty."""
    return read_event_summary(actor.event_id)


@blueprint.get("/events/<uuid:event_id>/code")
@require_role(Role.ORGANIZER)
@define_operation()
def get_event_code(actor: Membership) -> EventCodeOutput:
    """Get the reusable code with which riders join."""
    return events.read_event_code(actor.event)


@blueprint.post("/events/<uuid:event_id>/code")
@require_role(Role.ORGANIZER)
@define_operation()
def rotate_event_code(actor: Membership) -> EventCodeOutput:
    """Replace the event code, or enable a new one."""
    return events.rotate_event_code(actor)


@blueprint.delete("/events/<uuid:event_id>/code")
@require_role(Role.ORGANIZER)
@define_operation()
def disable_event_code(actor: Membership) -> EventCodeOutput:
    """Disable the event code."""
    return events.set_event_code(actor, None)
