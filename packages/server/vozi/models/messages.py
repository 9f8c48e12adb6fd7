"""The chat thread of a ride."""

from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from vozi.models.base import Base, CreationTime, PrimaryKey
from vozi.models.memberships import Role

MAX_MESSAGE_LENGTH = 1000


class QuickReply(StrEnum):
    """A fixed phrase, which each reader's app shows in its own language."""

    AT_STOP = auto()
    TWO_MINUTES = auto()
    WHERE_ARE_YOU = auto()
    RUNNING_LATE = auto()
    ON_MY_WAY = auto()
    FINDING_DRIVER = auto()
    DRIVER_DELAYED = auto()
    THANK_YOU = auto()


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        CheckConstraint(f"char_length(body) <= {MAX_MESSAGE_LENGTH}", name="body_length"),
        UniqueConstraint("ride_id", "sequence"),
        UniqueConstraint("sender_membership_id", "client_id"),
    )

    id: Mapped[PrimaryKey]
    ride_id: Mapped[UUID] = mapped_column(ForeignKey("rides.id", ondelete="CASCADE"))
    # Counts from 1 within the ride, without gaps.
    sequence: Mapped[int]
    sender_membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    # The role at the time of sending; the membership's role can change.
    sender_role: Mapped[Role]
    client_id: Mapped[UUID]
    body: Mapped[str]
    quick_reply: Mapped[QuickReply | None]
    sent_at: Mapped[CreationTime]


class ReadMarker(Base):
    """The last message of a thread that a member has read."""

    __tablename__ = "read_markers"

    membership_id: Mapped[UUID] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), primary_key=True
    )
    ride_id: Mapped[UUID] = mapped_column(
        ForeignKey("rides.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    sequence: Mapped[int]
