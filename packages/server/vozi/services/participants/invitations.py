"""Issuing, mailing and revoking personal codes."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update

from vozi.database import db
from vozi.errors.participants import (
    InvitationNotSendableError,
    ParticipantDeactivatedError,
    ParticipantJoinedError,
)
from vozi.models.events import Event
from vozi.models.mail import OutgoingMail
from vozi.models.memberships import Invitation, MailStatus, Membership, Role
from vozi.schemas.event_changes import EventResource
from vozi.services.access import lock_actor_event, lock_event
from vozi.services.event_changes import publish_event_change
from vozi.services.invite_codes import (
    build_join_url,
    create_invitation,
    find_unredeemed_invitation,
    format_code,
)
from vozi.services.mail.outbox import delete_unsent_mail, queue_mails
from vozi.services.participants.reading import get_participant

INVITATION_TEMPLATE = "invitation"
IS_INVITATION_MAIL = OutgoingMail.template == INVITATION_TEMPLATE


def issue_invitation(organizer: Membership, membership_id: UUID) -> None:
    """Replace the participant's code, if there is one, and mail the new code."""
    event = lock_actor_event(organizer)
    membership = get_participant(event.id, membership_id)
    check_invitable(membership)
    delete_invitation(membership)
    mail_invitation(event, create_invitation(membership))
    publish_event_change(event.id, EventResource.PARTICIPANTS)


def resend_invitation(organizer: Membership, membership_id: UUID) -> None:
    event = lock_actor_event(organizer)
    membership = get_participant(event.id, membership_id)
    check_invitable(membership)
    invitation = find_unredeemed_invitation(membership)
    if invitation is None or membership.email is None:
        raise InvitationNotSendableError(membership_id=membership.id)
    delete_unsent_mail(membership.id)
    mail_invitation(event, invitation)
    publish_event_change(event.id, EventResource.PARTICIPANTS)


def revoke_invitation(organizer: Membership, membership_id: UUID) -> None:
    event = lock_actor_event(organizer)
    membership = get_participant(event.id, membership_id)
    check_pending(membership)
    delete_invitation(membership)
    publish_event_change(event.id, EventResource.PARTICIPANTS)


def change_email(membership: Membership, email: str | None) -> None:
    """Mail an unredeemed invitation to `email`. A code that the old address got stops working."""
    previous_email, membership.email = membership.email, email
    if email == previous_email:
        return
    invitation = find_unredeemed_invitation(membership)
    if invitation is None:
        return
    if previous_email is not None:
        delete_invitation(membership)
        invitation = create_invitation(membership)
    mail_invitation(membership.event, invitation)


def mail_invitation(event: Event, invitation: Invitation) -> None:
    """Queue a mail if the invitation's membership is active and has an email address."""
    if invitation.membership.active and invitation.membership.email is not None:
        invitation.mail_status = MailStatus.SENT
        queue_mails([build_invitation_mail(event, invitation)])


def cancel_unsent_mail(membership_id: UUID) -> None:
    """An invitation whose mail is cancelled counts as unsent again."""
    set_mail_status(OutgoingMail.membership_id == membership_id, MailStatus.UNSENT)
    delete_unsent_mail(membership_id)


def mark_undeliverable(mail_id: UUID) -> None:
    """A mail that a resend or a new code has replaced no longer exists, and marks nothing."""
    event_id = db.session.scalar(
        select(Membership.event_id)
        .join(OutgoingMail)
        .where(OutgoingMail.id == mail_id, IS_INVITATION_MAIL)
    )
    if event_id is not None:
        lock_event(event_id)
        set_mail_status(OutgoingMail.id == mail_id, MailStatus.UNDELIVERABLE)
        publish_event_change(event_id, EventResource.PARTICIPANTS)


def set_mail_status(mail_condition: ColumnElement[bool], mail_status: MailStatus) -> None:
    """Update the invitations that have a stored mail matching `mail_condition`."""
    membership_ids = select(OutgoingMail.membership_id).where(mail_condition, IS_INVITATION_MAIL)
    db.session.execute(
        update(Invitation)
        .where(Invitation.membership_id.in_(membership_ids))
        .values(mail_status=mail_status)
    )


def build_invitation_mail(event: Event, invitation: Invitation) -> OutgoingMail:
    membership = invitation.membership
    return OutgoingMail(
        membership_id=membership.id,
        recipient=membership.email,
        locale=membership.locale,
        template=INVITATION_TEMPLATE,
        context=build_invitation_context(event, membership.name, membership.role, invitation.code),
    )


def build_invitation_context(
    event: Event, name: str | None, role: Role, code: str
) -> dict[str, str | None]:
    return {
        "event_name": event.name,
        "name": name,
        "role": role,
        "code": format_code(code),
        "join_url": build_join_url(code),
    }


def delete_invitation(membership: Membership) -> None:
    db.session.execute(delete(Invitation).where(Invitation.membership_id == membership.id))
    delete_unsent_mail(membership.id)


def check_pending(membership: Membership) -> None:
    if membership.user_id is not None:
        raise ParticipantJoinedError(membership_id=membership.id)


def check_invitable(membership: Membership) -> None:
    check_pending(membership)
    if not membership.active:
        raise ParticipantDeactivatedError(membership_id=membership.id)
