"""Workbooks that a background task builds for an organizer."""

from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vozi.models.base import Base, CreationTime, PrimaryKey
from vozi.models.events import Event
from vozi.models.users import Locale


class ExportKind(StrEnum):
    RIDES = auto()
    PARTICIPANTS = auto()


class ExportStatus(StrEnum):
    QUEUED = auto()
    BUILDING = auto()
    READY = auto()
    FAILED = auto()


class FileExport(Base):
    """A row without an event is discarded, and stays only until its file has been deleted."""

    __tablename__ = "file_exports"

    id: Mapped[PrimaryKey]
    event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Event.id, ondelete="SET NULL"), index=True
    )
    kind: Mapped[ExportKind]
    locale: Mapped[Locale]
    status: Mapped[ExportStatus] = mapped_column(default=ExportStatus.QUEUED)
    # The fraction of the rows that have been written, from 0 to 1.
    progress: Mapped[float] = mapped_column(default=0)
    created_at: Mapped[CreationTime]

    @property
    def storage_key(self) -> str:
        return f"exports/{self.id}"
