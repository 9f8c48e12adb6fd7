"""Rides, the actions on them, and their socket events."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from vozi.models.rides import MAX_NOTE_LENGTH, RideAction, RideStatus
from vozi.schemas.base import (
    CalendarDate,
    InputSchema,
    Schema,
    SeatCount,
    SocketEvent,
    Text,
    Timestamp,
)
from vozi.schemas.pagination import PageQuery
from vozi.schemas.people import ContactOutput, PersonOutput
from vozi.schemas.stops import StopOutput
from vozi.schemas.vehicles import VehicleSummaryOutput


class RideActionInput(InputSchema):
    """Repeating a `clientId` returns the current ride and changes nothing."""

    client_id: UUID
    occurred_at: Timestamp


class RideInput(RideActionInput):
    """A null `requestedFor` means now."""

    from_stop_id: UUID
    to_stop_id: UUID
    passengers: SeatCount
    requested_for: Timestamp | None = None
    note: Annotated[Text, Field(max_length=MAX_NOTE_LENGTH)] = ""


class VersionedActionInput(RideActionInput):
    expected_version: int


class RideEditInput(RideInput, VersionedActionInput):
    """A null `requestedFor` keeps the time of a ride that was requested for now."""


class AssignmentInput(RideActionInput):
    """An omitted id comes from the open duty session, else from the vehicle's default driver."""

    vehicle_id: UUID | None = None
    driver_membership_id: UUID | None = None


class ReassignmentInput(AssignmentInput, VersionedActionInput):
    pass


class RideListQuery(PageQuery):
    """`date` is the day of `requestedFor` in the event's timezone."""

    state: Literal["open", "finished"]
    date: CalendarDate | None = None


class OpenRideVersionsOutput(Schema):
    """An app that holds exactly these versions has missed no change of its open rides."""

    versions_by_ride_id: dict[UUID, int]


class RideSubscriptionInput(InputSchema):
    ride_id: UUID


class RideReferenceOutput(Schema):
    """All that a member learns about a ride that they may no longer read."""

    id: UUID
    event_id: UUID
    version: int
    status: RideStatus


class RideOutput(RideReferenceOutput):
    """`rider` is null for a driver who does not hold the ride. Phones are null once it ends."""

    from_stop: StopOutput
    to_stop: StopOutput
    passengers: int
    requested_for: datetime
    is_scheduled: bool
    note: str
    share_location: bool
    rider: ContactOutput | None
    rider_group_names: list[str]
    driver: ContactOutput | None
    vehicle: VehicleSummaryOutput | None
    created_at: datetime
    assigned_at: datetime | None
    picked_up_at: datetime | None
    arrived_at: datetime | None
    status_changed_at: datetime
    cancelled_by: UUID | None


class RidePageOutput(Schema):
    items: list[RideOutput]
    next_cursor: str | None


class RideAuditEntryOutput(Schema):
    version: int
    action: RideAction
    occurred_at: datetime
    actor: PersonOutput | None
    driver: PersonOutput | None
    vehicle: VehicleSummaryOutput | None


class RideHistoryOutput(Schema):
    items: list[RideAuditEntryOutput]


class RideUpdated(SocketEvent):
    """`action` is null when only the details of the ride's rider or driver changed."""

    event_name = "ride.updated"

    ride: RideOutput
    action: RideAction | None
    actor_membership_id: UUID | None


class RideRevoked(SocketEvent):
    """Sent to a driver whose ride was unassigned or given to another driver."""

    event_name = "ride.revoked"

    ride: RideReferenceOutput


class AvailableRidesChanged(SocketEvent):
    event_name = "available.changed"

    rides: list[RideOutput]
    removed: list[RideReferenceOutput]
