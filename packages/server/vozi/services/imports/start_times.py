"""Reads the matches' start times from one column or from two."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from vozi.schemas.imports import ImportColumn as Column
from vozi.schemas.imports import ImportProblemCause as Cause
from vozi.schemas.imports import ImportQuestionKind
from vozi.services.imports.questions import Questionnaire, require_answer
from vozi.services.imports.rows import ImportRow
from vozi.services.imports.tables import Table
from vozi.services.imports.times import WrittenDate, infer_day_first, parse_time, split_date

ISO_TIMESTAMP = re.compile(r"\d{4}-\d\d-\d\d(T| \d\d:\d\d:\d\d)")
# Databases export a plain date with this time.
MIDNIGHT_SUFFIX = re.compile(r"[T ]0?0:00(:00)?$")


@dataclass(frozen=True)
class WrittenStart:
    date: WrittenDate | None
    time_text: str
    is_iso_timestamp: bool


def require_start_columns(table: Table) -> None:
    """Ask for the column of the date or of the time if no recognized column holds it."""
    starts = [split_start(row) for row in table.build_rows()]
    has_only_times = all(
        start.date is None and (not start.time_text or parse_time(start.time_text))
        for start in starts
    )
    if has_only_times:
        table.require_columns(Column.DATE)
        starts = [split_start(row) for row in table.build_rows()]
    if not any(start.time_text for start in starts):
        table.require_columns(Column.TIME)


def read_start_times(
    rows: Sequence[ImportRow], zone: ZoneInfo, questionnaire: Questionnaire
) -> None:
    starts = [split_start(row) for row in rows]
    is_day_first = choose_day_first([start.date for start in starts if start.date], questionnaire)
    for row, start in zip(rows, starts, strict=True):
        read_start_time(row, start, is_day_first, zone)


def split_start(row: ImportRow) -> WrittenStart:
    date_text = MIDNIGHT_SUFFIX.sub("", row.get_text(Column.DATE))
    texts = [date_text, row.get_text(Column.STARTS_AT), row.get_text(Column.TIME)]
    parts = [split_date(text) for text in texts if text]
    return WrittenStart(
        date=next((date for date, _ in parts if date), None),
        time_text=next((rest for _, rest in reversed(parts) if rest), ""),
        is_iso_timestamp=any(map(ISO_TIMESTAMP.match, texts)),
    )


def choose_day_first(dates: Sequence[WrittenDate], questionnaire: Questionnaire) -> bool:
    is_day_first = infer_day_first(dates)
    example = next((date for date in dates if date.day_first != date.month_first), None)
    if is_day_first is not None or example is None:
        return is_day_first is not False
    readings = {
        "day_first": str(example.day_first or ""),
        "month_first": str(example.month_first or ""),
    }
    answer = questionnaire.ask_question(ImportQuestionKind.DATE_ORDER, readings, example.text)
    return require_answer(answer) == "day_first"


def read_start_time(
    row: ImportRow, start: WrittenStart, is_day_first: bool, zone: ZoneInfo
) -> None:
    date = start.date.get_reading(is_day_first) if start.date else None
    time = parse_time(start.time_text, allows_negative_offset=start.is_iso_timestamp)
    if date is None:
        date_text = row.get_text(Column.DATE) or row.get_text(Column.STARTS_AT)
        report_unreadable_text(row, Column.DATE, date_text)
    elif time is None:
        report_unreadable_text(row, Column.TIME, start.time_text)
    else:
        starts_at = datetime.combine(date, time, time.tzinfo or zone)
        # The offsets differ only for a time that a clock change skips or repeats.
        if starts_at.utcoffset() != starts_at.replace(fold=1).utcoffset():
            row.report_problem(Cause.CLOCK_CHANGE, Column.TIME, start.time_text)
        row.set_value(Column.STARTS_AT, starts_at)


def report_unreadable_text(row: ImportRow, column: Column, text: str) -> None:
    row.report_problem(Cause.INVALID_VALUE if text else Cause.MISSING_VALUE, column, text)
