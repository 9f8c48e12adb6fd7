"""Accounts and their sessions."""

from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from vozi.models.base import Base, CreationTime, PrimaryKey
from vozi.models.search import define_search_column

# A deletion request can be withdrawn for this long.
DELETION_DELAY = timedelta(days=7)


class Locale(StrEnum):
    EN = auto()
    HR = auto()
    DE = auto()


class User(Base):
    __tablename__ = "users"
    __table_args__ = (UniqueConstraint("auth_issuer", "auth_subject"),)

    id: Mapped[PrimaryKey]
    auth_issuer: Mapped[str]
    auth_subject: Mapped[str]
    display_name: Mapped[str | None]
    # Set only when the identity provider has verified the address.
    email: Mapped[str | None]
    phone: Mapped[str | None]
    search_text: Mapped[str] = define_search_column("display_name", "email")
    photo_id: Mapped[UUID | None]
    locale: Mapped[Locale] = mapped_column(default=Locale.EN)
    share_location_default: Mapped[bool] = mapped_column(default=False)
    deletion_requested_at: Mapped[datetime | None]

    @property
    def deletion_due_at(self) -> datetime | None:
        return self.deletion_requested_at + DELETION_DELAY if self.deletion_requested_at else None


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    last_used_at: Mapped[CreationTime]
    # A session has at most one socket; any worker can disconnect it by this id.
    socket_id: Mapped[str | None]


class SignInNonce(Base):
    __tablename__ = "sign_in_nonces"

    value: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
