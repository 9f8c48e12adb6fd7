"""The time at which tests run."""

from datetime import UTC, datetime
from zoneinfo import ZoneInfo

# 14:00 in Zagreb.
NOW = datetime(2027, 7, 13, 12, 0, tzinfo=UTC)


def parse_zagreb_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=ZoneInfo("Europe/Zagreb")).astimezone(UTC)


def format_timestamp(time):
    """Format `time` as the API does."""
    return time.astimezone(UTC).isoformat().replace("+00:00", "Z")
