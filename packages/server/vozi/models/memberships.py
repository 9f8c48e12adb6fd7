"""Participants of an event, their invitations and their groups."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vozi.models.base import Base, EventRecord, is_any_literal
from vozi.models.events import Event
from vozi.models.search import define_search_column
from vozi.models.users import Locale, User


class Role(StrEnum):
    RIDER = auto()
    DRIVER = auto()
    COORDINATOR = auto()
    ORGANIZER = auto()


DISPATCH_ROLES = (Role.COORDINATOR, Role.ORGANIZER)


class Group(EventRecord):
    __tablename__ = "groups"
    __table_args__ = (UniqueConstraint("event_id", "name"),)

    name: Mapped[str]


class Membership(EventRecord):
    """A participant. It is pending, without a user, until its invitation is redeemed."""

    __tablename__ = "memberships"
    __table_args__ = (UniqueConstraint("user_id", "event_id"), Index(None, "event_id", "role"))

    user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(default=True)
    # The organizer's roster entry. On rides, the user's own name and phone take precedence.
    name: Mapped[str | None]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    locale: Mapped[Locale] = mapped_column(default=Locale.EN)
    search_text: Mapped[str] = define_search_column("name", "email")

    event: Mapped[Event] = relationship()
    user: Mapped[User | None] = relationship()
    groups: Mapped[list[Group]] = relationship(secondary="group_members", order_by=Group.name)


def has_role(*roles: Role) -> ColumnElement[bool]:
    return is_any_literal(Membership.role, *roles)


class GroupMember(Base):
    __tablename__ = "group_members"

    group_id: Mapped[UUID] = mapped_column(
        ForeignKey("groups.id", ondelete="CASCADE"), primary_key=True
    )
    membership_id: Mapped[UUID] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class MailStatus(StrEnum):
    """`SENT` includes a mail that still waits for delivery."""

    UNSENT = auto()
    SENT = auto()
    UNDELIVERABLE = auto()


class Invitation(Base):
    """A single-use code for one membership. Revoking it deletes the row."""

    __tablename__ = "invitations"

    code: Mapped[str] = mapped_column(primary_key=True)
    membership_id: Mapped[UUID] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), index=True
    )
    redeemed_at: Mapped[datetime | None]
    mail_status: Mapped[MailStatus] = mapped_column(default=MailStatus.UNSENT)

    membership: Mapped[Membership] = relationship()
