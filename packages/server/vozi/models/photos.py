"""Profile and stop photos."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vozi.models.base import Base, PrimaryKey
from vozi.models.stops import Stop
from vozi.models.users import User


class Photo(Base):
    """A stored image. A row without an owner stays until its file has been deleted."""

    __tablename__ = "photos"
    __table_args__ = (CheckConstraint("user_id IS NULL OR stop_id IS NULL", name="one_owner"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    stop_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Stop.id, ondelete="SET NULL"), index=True
    )
    # Until processing overwrites it, the file is the original with its metadata.
    is_processed: Mapped[bool] = mapped_column(default=False)
    # Set while the upload is in progress. The row has no owner yet, but must not be deleted.
    upload_deadline: Mapped[datetime | None]

    @property
    def storage_key(self) -> str:
        return f"photos/{self.id}"
