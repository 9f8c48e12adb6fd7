"""Rides that a dispatcher books for a rider or a guest."""

from typing import Self
from uuid import UUID

from pydantic import model_validator

from vozi.schemas.base import InputSchema, Name, Phone, Schema, SearchText
from vozi.schemas.people import PersonOutput
from vozi.schemas.rides import RideInput


class GuestInput(InputSchema):
    name: Name
    phone: Phone | None = None


class BookingInput(RideInput):
    """Exactly one of `riderMembershipId` and `guest` is required."""

    rider_membership_id: UUID | None = None
    guest: GuestInput | None = None

    @model_validator(mode="after")
    def check_single_rider(self) -> Self:
        if (self.rider_membership_id is None) == (self.guest is None):
            raise ValueError("Exactly one of riderMembershipId and guest is required.")
        return self


class RiderSearchQuery(InputSchema):
    search: SearchText = ""


class RiderOutput(PersonOutput):
    phone: str | None
    group_names: list[str]
    has_open_ride: bool


class RiderListOutput(Schema):
    items: list[RiderOutput]
