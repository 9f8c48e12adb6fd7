"""Announcements from dispatch to the members of an event."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from vozi.models.base import CreationTime, EventRecord
from vozi.models.memberships import Role

MAX_ANNOUNCEMENT_LENGTH = 500


class Announcement(EventRecord):
    """It addresses one role, one group, or with neither everyone."""

    __tablename__ = "announcements"
    __table_args__ = (
        CheckConstraint(f"char_length(body) <= {MAX_ANNOUNCEMENT_LENGTH}", name="body_length"),
        CheckConstraint("role IS NULL OR group_id IS NULL", name="single_audience"),
        UniqueConstraint("author_membership_id", "client_id"),
    )

    author_membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    client_id: Mapped[UUID]
    body: Mapped[str]
    role: Mapped[Role | None]
    # Deleting the group deletes its announcements; a null would address them to everyone.
    group_id: Mapped[UUID | None] = mapped_column(ForeignKey("groups.id", ondelete="CASCADE"))
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]
