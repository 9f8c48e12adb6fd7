"""Creation of events."""

from uuid import UUID

from vozi.database import db
from vozi.models.events import Event
from vozi.models.memberships import Invitation, Membership, Role
from vozi.schemas.events import EventInput
from vozi.services.invite_codes import create_invitation, generate_code


def create_event(details: EventInput, creator_id: UUID | None = None) -> Event:
    event = Event(**dict(details), organizer_id=creator_id, invite_code=generate_code())
    db.session.add(event)
    db.session.flush()
    return event


def invite_organizer(event: Event) -> Invitation:
    return create_invitation(Membership(event=event, role=Role.ORGANIZER))
