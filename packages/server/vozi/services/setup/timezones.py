"""The timezones that an organizer chooses from."""

import re
from functools import cache
from importlib.resources import files

from vozi.schemas.events import TimezoneOutput

# A row of zone.tab: country code, ISO 6709 latitude and longitude, and name.
ZONE_ROW = re.compile(r"^\w{2}\t([+-]\d{4})\d*([+-]\d{5})\d*\t(\S+)", re.MULTILINE)


@cache
def list_timezone_cities() -> list[TimezoneOutput]:
    table = files("tzdata.zoneinfo").joinpath("zone.tab").read_text(encoding="utf-8")
    timezones = [
        TimezoneOutput(name=name, lat=parse_degrees(lat), lng=parse_degrees(lng))
        for lat, lng, name in ZONE_ROW.findall(table)
    ]
    return sorted(timezones, key=lambda timezone: timezone.name.rpartition("/")[2])


def parse_degrees(text: str) -> float:
    """Convert a sign, degrees and two digits of minutes, as in +4548, to decimal degrees."""
    degrees = int(text[1:-2]) + int(text[-2:]) / 60
    return round(-degrees if text.startswith("-") else degrees, 3)
