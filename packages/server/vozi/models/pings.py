"""Reported positions of drivers and riders."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vozi.models.base import Base


class LocationPing(Base):
    __tablename__ = "location_pings"

    membership_id: Mapped[UUID] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), primary_key=True
    )
    at: Mapped[datetime] = mapped_column(primary_key=True)
    ride_id: Mapped[UUID | None] = mapped_column(ForeignKey("rides.id", ondelete="CASCADE"))
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float]
