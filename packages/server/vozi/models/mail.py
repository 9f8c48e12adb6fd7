"""Mail that waits for delivery."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vozi.clock import get_now
from vozi.models.base import Base, PrimaryKey
from vozi.models.memberships import Membership
from vozi.models.users import Locale, User


class OutgoingMail(Base):
    """`template` names a file in templates/mail/<locale>, and `context` holds its variables.

    The row is deleted once it is sent, or together with the membership or user that it concerns.
    """

    __tablename__ = "outgoing_mails"

    id: Mapped[PrimaryKey]
    membership_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Membership.id, ondelete="CASCADE"), index=True
    )
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), index=True
    )
    recipient: Mapped[str]
    locale: Mapped[Locale]
    template: Mapped[str]
    context: Mapped[dict[str, str]] = mapped_column(JSON, default=dict)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
