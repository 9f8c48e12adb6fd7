"""The clock and calendar days."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_now() -> datetime:
    return datetime.now(UTC)


def truncate_to_minute(timestamp: datetime) -> datetime:
    return timestamp.replace(second=0, microsecond=0)


def get_day_bounds(day: date, timezone: str) -> tuple[datetime, datetime]:
    """Return the start of `day` in `timezone`, and the start of the next day."""
    start = datetime.combine(day, time.min, ZoneInfo(timezone))
    return start, start + timedelta(days=1)
