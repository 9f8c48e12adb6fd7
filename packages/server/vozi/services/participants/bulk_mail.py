"""Mailing many invitations at once."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Text, any_, func, literal, select, update

from vozi.database import commit_transaction, db
from vozi.models.events import Event
from vozi.models.mail import OutgoingMail
from vozi.models.memberships import Invitation, MailStatus, Membership, Role
from vozi.models.users import Locale
from vozi.schemas.event_changes import EventResource
from vozi.services.access import lock_actor_event
from vozi.services.event_changes import publish_event_change
from vozi.services.imports.bulk import insert_records, read_records
from vozi.services.participants.invitations import INVITATION_TEMPLATE, build_invitation_context
from vozi.services.participants.reading import IS_ACTIVE_PENDING
from vozi.services.tasks import enqueue_task

BATCH_SIZE = 500
UNSENT_INVITATIONS = (
    select(
        Invitation.membership_id,
        Membership.name,
        Membership.email,
        Membership.locale,
        Membership.role,
        Invitation.code,
    )
    .join_from(Invitation, Membership)
    .where(
        Invitation.mail_status == MailStatus.UNSENT,
        IS_ACTIVE_PENDING,
        Membership.email.is_not(None),
    )
)


class Invitee(NamedTuple):
    membership_id: UUID
    name: str | None
    email: str
    locale: Locale
    role: Role
    code: str


def count_unsent_invitations(event_id: UUID) -> int:
    statement = UNSENT_INVITATIONS.where(Membership.event_id == event_id)
    return db.session.scalars(statement.with_only_columns(func.count())).one()


def send_unsent_invitations(organizer: Membership) -> int:
    """Return the number of mailed invitations. A retry continues after the last committed batch.

    Each commit releases the event lock, so that a ride waits for one batch at most.
    """
    invitation_count = 0
    while batch_size := store_next_batch(organizer):
        commit_transaction()
        invitation_count += batch_size
    enqueue_task("send_due_mail")
    publish_event_change(organizer.event_id, EventResource.PARTICIPANTS)
    return invitation_count


def store_next_batch(organizer: Membership) -> int:
    event = lock_actor_event(organizer)
    statement = UNSENT_INVITATIONS.where(Membership.event_id == event.id).limit(BATCH_SIZE)
    invitees = [Invitee(**record) for record in read_records(statement)]
    store_invitation_mails(event, invitees)
    return len(invitees)


def store_invitation_mails(event: Event, invitees: Sequence[Invitee]) -> None:
    """The caller holds the event lock, and enqueues `send_due_mail`."""
    mails = [
        {
            "id": uuid4(),
            "membership_id": invitee.membership_id,
            "recipient": invitee.email,
            "locale": invitee.locale,
            "template": INVITATION_TEMPLATE,
            "context": build_invitation_context(event, invitee.name, invitee.role, invitee.code),
        }
        for invitee in invitees
    ]
    insert_records(OutgoingMail, mails)
    codes = literal([invitee.code for invitee in invitees], ARRAY(Text))
    db.session.execute(
        update(Invitation)
        .where(Invitation.code == any_(codes))
        .values(mail_status=MailStatus.SENT),
        execution_options={"synchronize_session": False},
    )
