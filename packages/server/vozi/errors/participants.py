"""Refusals of changes to participants and groups."""

from dataclasses import dataclass
from uuid import UUID

from vozi.errors.base import ApiError


@dataclass
class ParticipantJoinedError(ApiError):
    status_code = 409
    code = "participant_joined"
    template = "Membership {membership_id} has a user and is no longer pending."

    membership_id: UUID


@dataclass
class ParticipantDeactivatedError(ApiError):
    status_code = 409
    code = "participant_deactivated"
    template = "Membership {membership_id} is deactivated."

    membership_id: UUID


@dataclass
class InvitationNotSendableError(ApiError):
    status_code = 409
    code = "invitation_not_sendable"
    template = "Membership {membership_id} lacks an email address or an invitation."

    membership_id: UUID


class GroupNameTakenError(ApiError):
    status_code = 409
    code = "group_name_taken"
    template = "Another group of the event has this name."


@dataclass
class GroupInUseError(ApiError):
    status_code = 409
    code = "group_in_use"
    template = "The group is the only group of {match_count} matches."

    match_count: int
    match_title: str
