"""Imports matches. Their key is the calendar entry's UID, or else the title and the date."""

from collections.abc import Hashable, Sequence
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from vozi.models.stops import Match, MatchGroup
from vozi.schemas.event_changes import EventResource
from vozi.schemas.imports import ImportColumn as Column
from vozi.schemas.imports import ImportProblemCause as Cause
from vozi.schemas.imports import ImportQuestionKind
from vozi.schemas.matches import MatchInput
from vozi.services.event_changes import publish_event_change
from vozi.services.imports.bulk import read_records, save_rows
from vozi.services.imports.groups import GroupLinks, GroupNameReader
from vozi.services.imports.kinds.base import Importer
from vozi.services.imports.matching import RecordMatcher, build_key_function
from vozi.services.imports.questions import Questionnaire
from vozi.services.imports.rows import ImportRow, Values
from vozi.services.imports.start_times import read_start_times, require_start_columns
from vozi.services.imports.tables import Table
from vozi.services.imports.text import build_key
from vozi.services.setup.stops import list_stops

MAX_STOP_QUESTION_COUNT = 50
DEFAULTS: Values = dict.fromkeys((Column.TITLE, Column.STOP, Column.STARTS_AT, Column.CALENDAR_UID))
MATCH_RECORDS = select(Match.id, Match.title, Match.stop_id, Match.starts_at, Match.calendar_uid)
GROUP_LINKS = GroupLinks(MatchGroup, MatchGroup.match_id)


class MatchImporter(Importer):
    label_column = Column.TITLE
    stop_names: dict[UUID, str]

    def read_rows(self, table: Table) -> list[ImportRow]:
        if not table.has_columns(Column.HOME_TEAM, Column.AWAY_TEAM):
            table.require_columns(Column.TITLE)
        table.require_columns(Column.STOP)
        if not table.sheet.is_calendar:
            require_start_columns(table)
        rows = table.build_rows()

        zone = ZoneInfo(self.organizer.event.timezone)
        read_start_times(rows, zone, table.questionnaire)
        start_times = filter(None, (row.values.get(Column.STARTS_AT) for row in rows))
        if any(starts_at.tzinfo is zone for starts_at in start_times):
            self.assumed_timezone = zone.key
        self.read_stops(rows, table.questionnaire)
        group_reader = GroupNameReader(self.event_id)
        for row in rows:
            group_reader.read_groups(row, team_names=read_title(row))
            row.copy_texts(Column.CALENDAR_UID)
            row.validate_values(MatchInput, {})
        return rows

    def read_stops(self, rows: Sequence[ImportRow], questionnaire: Questionnaire) -> None:
        """Ask once for each venue that is not the name of a stop, an empty venue included."""
        options = {str(stop.id): stop.name for stop in list_stops(self.event_id)}
        ids_by_key: dict[str, str | None] = {
            build_key(name): stop_id for stop_id, name in options.items()
        }
        for row in (row for row in rows if row.problem is None):
            venue = row.get_text(Column.STOP)
            key = build_key(venue)
            if key not in ids_by_key and len(questionnaire.questions) < MAX_STOP_QUESTION_COUNT:
                ids_by_key[key] = questionnaire.ask_question(
                    ImportQuestionKind.STOP, options, venue
                )
            if stop_id := ids_by_key.get(key):
                row.set_value(Column.STOP, stop_id)
            else:
                report_unknown_stop(row)

    def compare_rows(self, rows: Sequence[ImportRow]) -> None:
        self.stop_names = {stop.id: stop.name for stop in list_stops(self.event_id)}
        for row in rows:
            if row.values.get(Column.STOP) not in self.stop_names:
                report_unknown_stop(row)

        records = read_records(MATCH_RECORDS.filter_by(event_id=self.event_id))
        GROUP_LINKS.add_group_names(self.event_id, records)
        zone = ZoneInfo(self.organizer.event.timezone)
        pair_matches(RecordMatcher(rows, records), zone)

    def write_rows(self, rows: Sequence[ImportRow]) -> None:
        save_rows(Match, self.event_id, rows, DEFAULTS)
        GROUP_LINKS.save_groups(self.event_id, rows)
        publish_event_change(self.event_id, EventResource.MATCHES)

    def format_value(self, column: Column, value: Any) -> str:
        if column is Column.STOP:
            return self.stop_names.get(value, "")
        return super().format_value(column, value)


def read_title(row: ImportRow) -> list[str]:
    """Set the row's title, and return the names of its teams."""
    home, away = row.get_text(Column.HOME_TEAM), row.get_text(Column.AWAY_TEAM)
    title = row.get_text(Column.TITLE)
    # Beside the teams, a column called "Match" often holds only the match's number.
    if home and away and not any(map(str.isalpha, title)):
        title = f"{home} – {away}"
    if not title and (home or away):
        row.report_problem(Cause.MISSING_VALUE, Column.AWAY_TEAM if home else Column.HOME_TEAM)
    row.set_value(Column.TITLE, title)
    return [home, away]


def report_unknown_stop(row: ImportRow) -> None:
    venue = row.get_text(Column.STOP)
    row.report_problem(Cause.UNKNOWN_STOP if venue else Cause.MISSING_VALUE, Column.STOP, venue)


def pair_matches(matcher: RecordMatcher, zone: ZoneInfo) -> None:
    get_uid = build_key_function(Column.CALENDAR_UID)
    get_title = build_key_function(Column.TITLE)
    has_uids = any(get_uid(row.values) for row in matcher.rows)

    def get_title_and_date(values: Values) -> Hashable:
        starts_at = values.get(Column.STARTS_AT)
        return (get_title(values), starts_at.astimezone(zone).date()) if starts_at else None

    matcher.pair_by_key(lambda values: (has_uids and get_uid(values)) or get_title_and_date(values))
    matcher.pair_by_unique_key(get_title_and_date)
    if has_uids:
        # With another UID and another date, the same title is a second meeting of the teams.
        matcher.records = [record for record in matcher.records if not get_uid(record)]
    matcher.pair_by_unique_key(get_title)
