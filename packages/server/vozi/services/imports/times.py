"""Dates and times as people write them in English, Croatian and German."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, time, timedelta, timezone

from vozi.services.imports.text import fold_term

MONTH_NAMES = [
    "january januar jänner jan siječanj siječnja sij",
    "february februar feb veljača veljače velj vlj",
    "march märz mar mrz ožujak ožujka ožu",
    "april apr travanj travnja tra",
    "may mai svibanj svibnja svi",
    "june juni jun lipanj lipnja lip",
    "july juli jul srpanj srpnja srp",
    "august aug kolovoz kolovoza kol",
    "september sept sep rujan rujna ruj",
    "october oktober oct okt listopad listopada lis",
    "november nov studeni studenog studenoga stu",
    "december dezember dec dez prosinac prosinca pro",
]
MONTHS_BY_NAME = {
    fold_term(name): month
    for month, names in enumerate(MONTH_NAMES, start=1)
    for name in names.split()
}

WEEKDAY = r"(?:[^\W\d]+\.?,? )??"
MONTH_NAME = r"(?P<month>[^\W\d]+)"
DAY = r"(?P<day>\d\d?)(?:st|nd|rd|th)?"
# The lookahead keeps the hour in "13.7. 16:30" from passing as a year.
YEAR = r"(?P<year>\d{4}|\d\d(?![.:]\d| ?(?:h|Uhr|sati)\b))(?!\d)\.?"
DATE_PATTERNS = [
    re.compile(WEEKDAY + pattern)
    for pattern in (
        r"(?P<iso>)(?P<year>\d{4})[-/.](?P<month>\d\d?)[-/.](?P<day>\d\d?)(?!\d)",
        rf"{DAY} ?[-/.] ?(?P<month>\d\d?) ?[-/.] ?{YEAR}",
        rf"{DAY}[-/. ]+{MONTH_NAME}[-/., ]+{YEAR}",
        rf"{MONTH_NAME}\.? {DAY},? {YEAR}",
    )
]
DATE_TIME_SEPARATOR = re.compile(r"^[T, –-]*(?:(?:at|um?) )?")
TIME_PATTERN = re.compile(
    r"(?P<hour>\d\d?)(?:[:.h](?P<minute>\d\d)(?::(?P<second>\d\d)(?:\.\d+)?)?)?"
    r" ?(?P<unit>(?P<meridiem>[ap])\.? ?m\.?|h|uhr|sati)?"
    r" ?(?P<zone>z|(?:utc|gmt)?(?:(?P<sign>[+-])(?P<hours>\d\d?):?(?P<minutes>\d\d)?)?)",
    re.IGNORECASE,
)
# As a bare number, 0.25 is how a spreadsheet stores 06:00.
DAY_FRACTION = re.compile(r"0\.\d+")


@dataclass(frozen=True)
class WrittenDate:
    """A date under both orders. None marks an order that gives no valid date."""

    text: str
    day_first: date | None
    month_first: date | None

    def get_reading(self, is_day_first: bool) -> date | None:
        return self.day_first if is_day_first else self.month_first


def split_date(text: str) -> tuple[WrittenDate | None, str]:
    """Split `text` into its leading date, if it has one, and the rest."""
    match = next(filter(None, (pattern.match(text) for pattern in DATE_PATTERNS)), None)
    if match is None:
        return None, text
    year = int(match["year"]) + (2000 if len(match["year"]) == 2 else 0)
    is_numeric = match["month"].isdecimal()
    month = int(match["month"]) if is_numeric else MONTHS_BY_NAME.get(fold_term(match["month"]), 0)
    day = int(match["day"])
    day_first = build_date(year, month, day)
    is_reversible = is_numeric and "iso" not in match.groupdict()
    month_first = build_date(year, day, month) if is_reversible else day_first
    rest = DATE_TIME_SEPARATOR.sub("", text[match.end() :])
    return WrittenDate(match[0], day_first, month_first), rest


def build_date(year: int, month: int, day: int) -> date | None:
    try:
        return date(year, month, day)
    except ValueError:
        return None


def infer_day_first(dates: Iterable[WrittenDate]) -> bool | None:
    """Return the order on which all dates with only one valid reading agree, if any."""
    orders = {
        written.month_first is None
        for written in dates
        if (written.day_first is None) != (written.month_first is None)
    }
    return orders.pop() if len(orders) == 1 else None


def parse_time(text: str, allows_negative_offset: bool = False) -> time | None:
    """Outside an ISO timestamp, "09:00-11:00" is a period and not a time with an offset."""
    match = TIME_PATTERN.fullmatch(text)
    if match is None or not (match["minute"] or match["unit"]) or DAY_FRACTION.fullmatch(text):
        return None
    if match["zone"].startswith("-") and not allows_negative_offset:
        return None
    hour = int(match["hour"])
    if match["meridiem"]:
        if hour > 12:
            return None
        hour = hour % 12 + (12 if match["meridiem"].lower() == "p" else 0)
    offset = timedelta(hours=int(match["hours"] or 0), minutes=int(match["minutes"] or 0))
    try:
        zone = timezone(-offset if match["sign"] == "-" else offset) if match["zone"] else None
        return time(hour, int(match["minute"] or 0), int(match["second"] or 0), tzinfo=zone)
    except ValueError:
        return None
