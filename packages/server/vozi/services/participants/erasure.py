"""Erases a participant's personal data from an event. The membership and its rides stay."""

from sqlalchemy import delete, select, update

from vozi.clock import get_now
from vozi.database import db
from vozi.models.announcements import Announcement
from vozi.models.imports import FileImport
from vozi.models.memberships import Invitation, Membership
from vozi.models.messages import Message
from vozi.models.pings import LocationPing
from vozi.models.rides import Ride
from vozi.services.announcements import withdraw_announcement
from vozi.services.exports.lifecycle import discard_event_exports
from vozi.services.imports.lifecycle import discard_imports
from vozi.services.mail.outbox import delete_unsent_mail
from vozi.services.participants.changes import publish_participant_change
from vozi.services.participants.memberships import clear_default_drivers, revoke_access


def erase_membership(actor: Membership | None, membership: Membership) -> None:
    """Anonymise and deactivate `membership`. The caller holds the event lock.

    `actor` is None for a scheduled job.
    """
    membership.name = membership.email = membership.phone = None
    membership.groups = []
    membership.user = None
    withdraw_announcements(membership)
    for statement in (
        delete(Invitation).filter_by(membership_id=membership.id),
        delete(LocationPing).filter_by(membership_id=membership.id),
        update(Announcement).filter_by(author_membership_id=membership.id).values(body=""),
        update(Message)
        .filter_by(sender_membership_id=membership.id)
        .values(body="", quick_reply=None),
        update(Ride).filter_by(rider_membership_id=membership.id).values(note=""),
    ):
        db.session.execute(statement)
    delete_unsent_mail(membership.id)
    # Any uploaded file, preview or export of the event may name the participant.
    discard_imports(FileImport.event_id == membership.event_id, FileImport.has_file.is_(True))
    discard_event_exports(membership.event_id)
    clear_default_drivers(membership.event_id, [membership.id])
    # These come last, so that their socket events carry no personal data.
    revoke_access(actor, membership)
    publish_participant_change(membership)


def withdraw_announcements(author: Membership) -> None:
    statement = select(Announcement.id).where(
        Announcement.author_membership_id == author.id, Announcement.expires_at > get_now()
    )
    for announcement_id in db.session.scalars(statement).all():
        withdraw_announcement(author, announcement_id)
