"""Refusals of sign-in, invite codes, roles and membership changes."""

from dataclasses import dataclass
from uuid import UUID

from vozi.errors.base import ApiError
from vozi.models.memberships import Role


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"
    template = "The session token is missing, invalid, expired or revoked."


@dataclass
class InvalidIdTokenError(ApiError):
    status_code = 401
    code = "invalid_id_token"
    template = "The ID token was rejected: {reason}."

    reason: str


@dataclass
class NoAccessError(ApiError):
    status_code = 403
    code = "no_access"
    template = "The user has no active membership in event {event_id}."

    event_id: UUID


@dataclass
class RoleForbiddenError(ApiError):
    status_code = 403
    code = "role_forbidden"
    template = "The role {role} does not permit this operation."

    role: Role


class InvalidCodeError(ApiError):
    status_code = 404
    code = "invalid_code"
    template = "No event or invitation has this code."


class CodeAlreadyUsedError(ApiError):
    status_code = 409
    code = "code_already_used"
    template = "Another user has redeemed this invitation."


@dataclass
class AlreadyMemberError(ApiError):
    status_code = 409
    code = "already_member"
    template = "The user has already redeemed another invitation to event {event_id}."

    event_id: UUID


@dataclass
class LastOrganizerError(ApiError):
    status_code = 409
    code = "last_organizer"
    template = "Membership {membership_id} is the event's last active organizer."

    membership_id: UUID


@dataclass
class RoleInUseError(ApiError):
    status_code = 409
    code = "role_in_use"
    template = "Membership {membership_id} has an open ride or duty session in its current role."

    membership_id: UUID
