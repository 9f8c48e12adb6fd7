"""Evaluation of service hours, which are stored in the event's wall-clock time."""

from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, select

from vozi.clock import get_now, truncate_to_minute
from vozi.database import db
from vozi.errors.rides import OutsideServiceHoursError
from vozi.models.events import Event, ServiceHours
from vozi.schemas.service_hours import ServiceScheduleOutput, ServiceWindowOutput

MINUTE = timedelta(minutes=1)

EVENT_SERVICE_HOURS = (
    select(ServiceHours.date, ServiceHours.start, ServiceHours.end)
    .where(ServiceHours.event_id == bindparam("event_id"))
    .order_by(ServiceHours.date, ServiceHours.start)
)


class Window(NamedTuple):
    """Both ends are inclusive, and in UTC."""

    start: datetime
    end: datetime


def check_service_hours(event: Event, requested_for: datetime) -> None:
    """Refuse a time outside every window. An event without windows is unrestricted."""
    windows = list_windows(event)
    # 20:00:30 is inside a window that ends at 20:00.
    minute = truncate_to_minute(requested_for)
    if not windows or any(window.start <= minute <= window.end for window in windows):
        return
    remaining = drop_ended_windows(windows)
    later = [window for window in remaining if window.start > minute]
    candidates = later or remaining
    raise OutsideServiceHoursError(
        requested_for=requested_for,
        next_window=build_window_output(candidates[0]) if candidates else None,
    )


def read_service_schedule(event: Event) -> ServiceScheduleOutput:
    windows = list_windows(event)
    remaining = drop_ended_windows(merge_windows(windows))
    return ServiceScheduleOutput(
        is_restricted=bool(windows), windows=[build_window_output(window) for window in remaining]
    )


def list_windows(event: Event) -> list[Window]:
    timezone = ZoneInfo(event.timezone)
    windows = []
    for date, start, end in db.session.execute(EVENT_SERVICE_HOURS, {"event_id": event.id}):
        end_date = date + timedelta(days=1) if end <= start else date
        local_start = datetime.combine(date, start, timezone)
        # When the clocks go back, a window lasts until the second occurrence of its end time.
        local_end = datetime.combine(end_date, end, timezone).replace(fold=1)
        windows.append(Window(resolve_local_time(local_start), resolve_local_time(local_end)))
    return windows


def resolve_local_time(local_time: datetime) -> datetime:
    """Convert to UTC. A time that the clocks skip becomes the first minute that exists."""
    while local_time.astimezone(UTC).astimezone(local_time.tzinfo) != local_time:
        local_time += MINUTE
    return local_time.astimezone(UTC)


def merge_windows(windows: list[Window]) -> list[Window]:
    """Join overlapping and adjoining windows; `windows` is ordered by start."""
    merged: list[Window] = []
    for window in windows:
        if merged and window.start <= merged[-1].end + MINUTE:
            merged[-1] = Window(merged[-1].start, max(merged[-1].end, window.end))
        else:
            merged.append(window)
    return merged


def drop_ended_windows(windows: list[Window]) -> list[Window]:
    now = truncate_to_minute(get_now())
    return [window for window in windows if window.end >= now]


def build_window_output(window: Window) -> ServiceWindowOutput:
    return ServiceWindowOutput(starts_at=window.start, ends_at=window.end)
