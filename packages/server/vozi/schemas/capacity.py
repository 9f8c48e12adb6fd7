"""A dispatcher's override of a vehicle's capacity."""

from typing import Annotated

from pydantic import Field

from vozi.models.vehicles import MAX_SEATS
from vozi.schemas.base import InputSchema


class CapacityInput(InputSchema):
    """0 takes the vehicle out of service; null restores its `seats`."""

    capacity_override: Annotated[int, Field(ge=0, le=MAX_SEATS)] | None
