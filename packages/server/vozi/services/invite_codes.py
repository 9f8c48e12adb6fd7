"""Creation and normalization of event codes and personal codes."""

import re
import secrets
from uuid import UUID

from sqlalchemy import func, select, union_all

from vozi.database import db
from vozi.models.events import Event
from vozi.models.memberships import Invitation, Membership
from vozi.settings import get_settings

# Excludes the look-alikes 0, O, 1, I and L.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8


def generate_code() -> str:
    """Draw one random number, not one a character: an import creates thousands of codes."""
    base = len(CODE_ALPHABET)
    number = secrets.randbelow(base**CODE_LENGTH)
    return "".join(CODE_ALPHABET[number // base**index % base] for index in range(CODE_LENGTH))


def normalize_code(text: str) -> str:
    """Ignore letter case, spaces and every kind of hyphen."""
    return re.sub(r"\W", "", text).upper()


def format_code(code: str) -> str:
    """Split the code into two groups of four characters."""
    return f"{code[:4]} {code[4:]}"


def build_join_url(code: str) -> str:
    return f"{get_settings().public_url.rstrip('/')}/join/{code}"


def find_unredeemed_invitation(membership: Membership) -> Invitation | None:
    return db.session.scalar(
        select(Invitation).filter_by(membership_id=membership.id, redeemed_at=None)
    )


def lock_code_attempts(user_id: UUID) -> None:
    """Serialize the user's attempts, so that each failure is counted before the next one starts."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(str(user_id)))))


def find_code_event_id(code: str) -> UUID | None:
    statement = union_all(
        select(Event.id).where(Event.invite_code == code),
        select(Membership.event_id).join(Invitation).where(Invitation.code == code),
    )
    return db.session.scalar(statement)


def create_invitation(membership: Membership) -> Invitation:
    invitation = Invitation(code=generate_code(), membership=membership)
    db.session.add(invitation)
    return invitation
