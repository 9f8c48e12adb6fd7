"""Participants and their invitations."""

from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from vozi.models.memberships import Membership, Role
from vozi.routes.api import define_operation
from vozi.routes.authorization import require_role
from vozi.schemas.participants import (
    InvitationCountOutput,
    NewParticipantInput,
    ParticipantDetailOutput,
    ParticipantInput,
    ParticipantListQuery,
    ParticipantPageOutput,
)
from vozi.services.participants import bulk_mail, editing, invitations, reading

blueprint = Blueprint("participants", __name__, url_prefix="/events/<uuid:event_id>/participants")


@blueprint.get("")
@require_role(Role.ORGANIZER)
@define_operation()
def list_participants(actor: Membership, query: ParticipantListQuery) -> ParticipantPageOutput:
    """Search and filter the participants, ordered by name."""
    return reading.list_participants(actor.event_id, query)


@blueprint.post("")
@require_role(Role.ORGANIZER)
@define_operation(HTTPStatus.CREATED)
def invite_participant(actor: Membership, json: NewParticipantInput) -> ParticipantDetailOutput:
    """Add a pending participant with a personal code, and mail it if they have an address."""
    return editing.invite_participant(actor, json)


@blueprint.get("/unsent-invitations")
@require_role(Role.ORGANIZER)
@define_operation()
def count_unsent_invitations(actor: Membership) -> InvitationCountOutput:
    """Count the active, pending participants with an address whose code has not been mailed."""
    invitation_count = bulk_mail.count_unsent_invitations(actor.event_id)
    return InvitationCountOutput(invitation_count=invitation_count)


@blueprint.post("/unsent-invitations/send")
@require_role(Role.ORGANIZER)
@define_operation()
def send_unsent_invitations(actor: Membership) -> InvitationCountOutput:
    """Mail every unsent invitation, and count those that this request mailed."""
    return InvitationCountOutput(invitation_count=bulk_mail.send_unsent_invitations(actor))


@blueprint.get("/<uuid:membership_id>")
@require_role(Role.ORGANIZER)
@define_operation()
def get_participant(actor: Membership, membership_id: UUID) -> ParticipantDetailOutput:
    """Get a participant with their unredeemed code."""
    return reading.read_participant(actor.event_id, membership_id)


@blueprint.put("/<uuid:membership_id>")
@require_role(Role.ORGANIZER)
@define_operation()
def edit_participant(
    actor: Membership, membership_id: UUID, json: ParticipantInput
) -> ParticipantDetailOutput:
    """Change the roster entry, role and groups. A changed address replaces an unredeemed code."""
    return editing.edit_participant(actor, membership_id, json)


@blueprint.delete("/<uuid:membership_id>")
@require_role(Role.ORGANIZER)
@define_operation()
def erase_participant(actor: Membership, membership_id: UUID) -> None:
    """Erase the personal data of a participant who has not joined."""
    editing.erase_participant(actor, membership_id)


@blueprint.post("/<uuid:membership_id>/deactivate")
@require_role(Role.ORGANIZER)
@define_operation()
def deactivate_participant(actor: Membership, membership_id: UUID) -> None:
    """End a participant's access, duty and open rides."""
    editing.deactivate_participant(actor, membership_id)


@blueprint.post("/<uuid:membership_id>/reactivate")
@require_role(Role.ORGANIZER)
@define_operation()
def reactivate_participant(actor: Membership, membership_id: UUID) -> None:
    """Restore a participant's access."""
    editing.reactivate_participant(actor, membership_id)


@blueprint.post("/<uuid:membership_id>/issue-invitation")
@require_role(Role.ORGANIZER)
@define_operation()
def issue_invitation(actor: Membership, membership_id: UUID) -> None:
    """Replace the personal code, and mail the new one."""
    invitations.issue_invitation(actor, membership_id)


@blueprint.post("/<uuid:membership_id>/resend-invitation")
@require_role(Role.ORGANIZER)
@define_operation()
def resend_invitation(actor: Membership, membership_id: UUID) -> None:
    """Mail the current personal code."""
    invitations.resend_invitation(actor, membership_id)


@blueprint.post("/<uuid:membership_id>/revoke-invitation")
@require_role(Role.ORGANIZER)
@define_operation()
def revoke_invitation(actor: Membership, membership_id: UUID) -> None:
    """Invalidate the personal code. The participant stays."""
    invitations.revoke_invitation(actor, membership_id)
