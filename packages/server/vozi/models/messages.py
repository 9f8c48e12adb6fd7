"""The chat thread of a ride."""

from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from vozi.models.base import Base, CreationTime, PrimaryKey

MAX_MESSAGE_LENGTH = 1000


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        CheckConstraint(f"char_length(body) <= {MAX_MESSAGE_LENGTH}", name="body_length"),
        UniqueConstraint("ride_id", "sequence"),
        UniqueConstraint("sender_membership_id", "client_id"),
    )

    id: Mapped[PrimaryKey]
    ride_id: Mapped[UUID] = mapped_column(ForeignKey("rides.id", ondelete="CASCADE"))
    # Counts from 1 within the ride.
    sequence: Mapped[int]
    sender_membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    client_id: Mapped[UUID]
    body: Mapped[str]
    sent_at: Mapped[CreationTime]
