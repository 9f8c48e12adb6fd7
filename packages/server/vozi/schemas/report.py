"""The figures of a day or of the whole event."""

from uuid import UUID

from vozi.schemas.base import CalendarDate, InputSchema, Schema


class ReportQuery(InputSchema):
    """Without `date`, the report covers the whole event."""

    date: CalendarDate | None = None


class ReportTotalsOutput(Schema):
    """The waits are null when no ride was picked up."""

    ride_count: int
    passenger_count: int
    no_show_count: int
    cancelled_count: int
    median_wait_seconds: float | None
    p90_wait_seconds: float | None


class ReportRouteOutput(Schema):
    from_stop_id: UUID
    from_stop_name: str
    to_stop_id: UUID
    to_stop_name: str
    ride_count: int
    median_wait_seconds: float


class ReportDriverOutput(Schema):
    membership_id: UUID
    name: str | None
    ride_count: int
    duty_seconds: float


class ReportOutput(Schema):
    """`hourlyRideCounts` has 24 items, indexed by the hour in the event's timezone."""

    totals: ReportTotalsOutput
    hourly_ride_counts: list[int]
    busiest_routes: list[ReportRouteOutput]
    drivers: list[ReportDriverOutput]
