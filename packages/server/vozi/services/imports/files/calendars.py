"""Reads the entries of an iCalendar file as the rows of a match schedule."""

from datetime import date, datetime

from icalendar import Calendar, Component

from vozi.models.imports import ImportKind
from vozi.models.users import Locale
from vozi.schemas.imports import ImportColumn as Column
from vozi.schemas.imports import ImportProblemCause as Cause
from vozi.schemas.imports import ImportProblemOutput, ImportRefusalCause
from vozi.services.imports.sheets import FileRefusedError, Sheet, SheetRow, check_row_count
from vozi.services.imports.text import clean_text
from vozi.services.imports.vocabulary import list_headers

COLUMNS = [Column.TITLE, Column.STOP, Column.CALENDAR_UID, Column.STARTS_AT]
RECURRENCE_PROPERTIES = ("RRULE", "RDATE", "RECURRENCE-ID")


def read_calendar(text: str) -> Sheet:
    check_row_count(text.upper().count("BEGIN:VEVENT"))
    try:
        # A str without a line break would be taken for a path.
        entries = Calendar.from_ical(text.encode()).walk("VEVENT")
        rows = [read_entry(number, entry) for number, entry in enumerate(entries, start=1)]
    # icalendar raises many unrelated classes for a damaged file.
    except Exception as error:
        raise FileRefusedError(ImportRefusalCause.DAMAGED_FILE) from error
    header = SheetRow(0, list_headers(ImportKind.MATCHES, COLUMNS, Locale.EN))
    return Sheet([header, *rows], is_calendar=True)


def read_entry(number: int, entry: Component) -> SheetRow:
    cells = [clean_text(str(entry.get(name, ""))) for name in ("SUMMARY", "LOCATION", "UID")]
    start = read_start(entry)
    return SheetRow(number, [*cells, str(start)], find_problem(entry, start))


def read_start(entry: Component) -> date | str:
    """Return the property's text if it is not a date."""
    value = entry.get("DTSTART", "")
    start: date | str = value if isinstance(value, str) else value.dt
    return start


def find_problem(entry: Component, start: date | str) -> ImportProblemOutput | None:
    value = ""
    if str(entry.get("STATUS", "")).upper() == "CANCELLED":
        cause = Cause.CANCELLED_ENTRY
    elif any(name in entry for name in RECURRENCE_PROPERTIES):
        cause = Cause.RECURRING_ENTRY
    elif type(start) is date:
        cause = Cause.ALL_DAY_ENTRY
    elif isinstance(start, datetime) and not start.tzinfo and "TZID" in entry["DTSTART"].params:
        cause, value = Cause.UNKNOWN_TIMEZONE, entry["DTSTART"].params["TZID"]
    else:
        return None
    return ImportProblemOutput(cause=cause, column=None, value=value)
