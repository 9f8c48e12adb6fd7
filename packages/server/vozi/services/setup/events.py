"""Events and their reusable codes."""

from uuid import UUID

from sqlalchemy import select

from vozi.database import db
from vozi.errors.setup import EventHasRidesError, OrganizerRequiredError
from vozi.models.events import Event
from vozi.models.imports import FileImport
from vozi.models.memberships import Invitation, Membership, Role
from vozi.models.rides import Ride
from vozi.schemas.event_changes import EventResource
from vozi.schemas.events import EventCodeOutput, EventInput
from vozi.services.access import lock_actor_event
from vozi.services.accounts.profiles import publish_account
from vozi.services.event_changes import publish_event_change, publish_event_deletion
from vozi.services.imports.lifecycle import discard_imports
from vozi.services.invite_codes import build_join_url, create_invitation, generate_code
from vozi.services.queries import has_row


def create_event(details: EventInput, creator_id: UUID | None = None) -> Event:
    event = Event(**dict(details), organizer_id=creator_id, invite_code=generate_code())
    db.session.add(event)
    db.session.flush()
    return event


def invite_organizer(event: Event) -> Invitation:
    return create_invitation(Membership(event=event, role=Role.ORGANIZER))


def create_organized_event(user_id: UUID, details: EventInput) -> Membership:
    """Create an event for an active organizer of another one, and make them its organizer.

    A retry after a lost response returns the membership that the first request created.
    """
    memberships = select(Membership).filter_by(user_id=user_id, role=Role.ORGANIZER, active=True)
    if db.session.scalar(memberships) is None:
        raise OrganizerRequiredError
    if existing := db.session.scalar(memberships.where(Membership.event.has(**dict(details)))):
        return existing
    event = create_event(details, user_id)
    membership = Membership(event=event, user_id=user_id, role=Role.ORGANIZER)
    db.session.add(membership)
    db.session.flush()
    publish_account(user_id)
    return membership


def update_event(organizer: Membership, details: EventInput) -> Event:
    event = lock_actor_event(organizer)
    for field, value in details:
        setattr(event, field, value)
    publish_event_change(event.id, EventResource.EVENT)
    return event


def delete_event(organizer: Membership) -> None:
    """Delete an event with all of its records, unless that would lose the history of rides."""
    event = lock_actor_event(organizer)
    if has_row(Ride.event_id == event.id):
        raise EventHasRidesError
    publish_event_deletion(event.id)
    discard_imports(FileImport.event_id == event.id)
    db.session.delete(event)


def read_event_code(event: Event) -> EventCodeOutput:
    code = event.invite_code
    return EventCodeOutput(invite_code=code, join_url=build_join_url(code) if code else None)


def rotate_event_code(organizer: Membership) -> EventCodeOutput:
    return set_event_code(organizer, generate_code())


def set_event_code(organizer: Membership, code: str | None) -> EventCodeOutput:
    """A null `code` disables joining by event code. Existing members keep their access."""
    event = lock_actor_event(organizer)
    event.invite_code = code
    publish_event_change(event.id, EventResource.EVENT_CODE)
    return read_event_code(event)
