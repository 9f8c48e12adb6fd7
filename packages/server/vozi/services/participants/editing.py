"""Adding, editing, deactivating and erasing participants."""

from uuid import UUID, uuid5

from vozi.database import db
from vozi.models.memberships import Membership
from vozi.schemas.participants import NewParticipantInput, ParticipantDetailOutput, ParticipantInput
from vozi.services.access import lock_actor_event
from vozi.services.accounts.profiles import publish_account
from vozi.services.invite_codes import create_invitation
from vozi.services.participants.changes import publish_participant_change
from vozi.services.participants.erasure import erase_membership
from vozi.services.participants.groups import set_member_groups
from vozi.services.participants.invitations import cancel_unsent_mail, change_email, check_pending
from vozi.services.participants.memberships import change_role, deactivate_membership
from vozi.services.participants.reading import get_participant, read_participant


def invite_participant(
    organizer: Membership, details: NewParticipantInput
) -> ParticipantDetailOutput:
    """Create a pending membership with a code, which is mailed if `details` has an address."""
    event = lock_actor_event(organizer)
    # A retry after a lost response derives the same id, and so edits the same participant.
    membership_id = uuid5(event.id, str(details.client_id))
    if db.session.get(Membership, membership_id) is None:
        create_invitation(Membership(id=membership_id, event=event, role=details.role))
    return save_participant(get_participant(event.id, membership_id), details)


def edit_participant(
    organizer: Membership, membership_id: UUID, details: ParticipantInput
) -> ParticipantDetailOutput:
    event = lock_actor_event(organizer)
    return save_participant(get_participant(event.id, membership_id), details)


def save_participant(membership: Membership, details: ParticipantInput) -> ParticipantDetailOutput:
    membership.name = details.name
    membership.phone = details.phone
    membership.locale = details.locale
    change_role(membership, details.role)
    set_member_groups(membership, set(details.group_ids))
    change_email(membership, details.email)
    publish_participant_change(membership)
    return read_participant(membership.event_id, membership.id)


def deactivate_participant(organizer: Membership, membership_id: UUID) -> None:
    event = lock_actor_event(organizer)
    membership = get_participant(event.id, membership_id)
    deactivate_membership(organizer, membership)
    cancel_unsent_mail(membership_id)
    publish_participant_change(membership)


def reactivate_participant(organizer: Membership, membership_id: UUID) -> None:
    event = lock_actor_event(organizer)
    membership = get_participant(event.id, membership_id)
    membership.active = True
    publish_account(membership.user_id)
    publish_participant_change(membership)


def erase_participant(organizer: Membership, membership_id: UUID) -> None:
    """Erase a pending membership. Once a user has joined, only they can request the erasure."""
    event = lock_actor_event(organizer)
    membership = get_participant(event.id, membership_id)
    check_pending(membership)
    erase_membership(organizer, membership)
