"""Uploaded spreadsheets and calendars, from their preview to their result."""

from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vozi.models.base import Base, CreationTime, PrimaryKey
from vozi.models.events import Event
from vozi.models.memberships import Membership


class ImportKind(StrEnum):
    PARTICIPANTS = auto()
    VEHICLES = auto()
    STOPS = auto()
    MATCHES = auto()


class ImportStatus(StrEnum):
    READING = auto()
    PREVIEWED = auto()
    REFUSED = auto()
    APPLYING = auto()
    APPLIED = auto()


class FileImport(Base):
    """A row without an event is discarded, and stays only until its file has been deleted."""

    __tablename__ = "file_imports"

    id: Mapped[PrimaryKey]
    event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Event.id, ondelete="SET NULL"), index=True
    )
    organizer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Membership.id, ondelete="SET NULL")
    )
    kind: Mapped[ImportKind]
    status: Mapped[ImportStatus]
    answers: Mapped[dict[str, str]] = mapped_column(JSON, default=dict)
    sends_invitations: Mapped[bool] = mapped_column(default=False)
    # The preview, the refusal or the result, under its key in the API's response.
    outcome: Mapped[dict[str, Any]] = mapped_column(JSON, default=dict)
    has_file: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreationTime]
    # Rises with each answer and with the confirmation, so that an outdated task stores nothing.
    revision: Mapped[int] = mapped_column(default=0)
    enqueued_at: Mapped[datetime]
    attempt_count: Mapped[int]

    @property
    def storage_key(self) -> str:
        return f"imports/{self.id}"
