"""Imports stops. Their key is the name."""

from collections.abc import Sequence

from sqlalchemy import select

from vozi.models.stops import Stop, StopKind
from vozi.schemas.event_changes import EventResource
from vozi.schemas.imports import ImportColumn as Column
from vozi.schemas.stops import StopInput
from vozi.services.event_changes import publish_event_change
from vozi.services.imports.bulk import read_records, save_rows
from vozi.services.imports.kinds.base import Importer
from vozi.services.imports.matching import RecordMatcher, build_key_function
from vozi.services.imports.rows import ImportRow, Values
from vozi.services.imports.tables import Table
from vozi.services.imports.text import index_terms
from vozi.services.imports.vocabulary import STOP_KIND_TERMS

KINDS_BY_NAME = index_terms(STOP_KIND_TERMS)
DECIMAL_CHARACTERS = str.maketrans({",": ".", "−": "-", "°": ""})
DEFAULTS: Values = {
    Column.NAME: None,
    Column.LAT: None,
    Column.LNG: None,
    Column.KIND: StopKind.OTHER,
    Column.MEETING_NOTE: "",
}
STOP_RECORDS = select(Stop.id, Stop.name, Stop.lat, Stop.lng, Stop.kind, Stop.meeting_note)


class StopImporter(Importer):
    label_column = Column.NAME

    def read_rows(self, table: Table) -> list[ImportRow]:
        table.require_columns(Column.NAME, Column.LAT, Column.LNG)
        rows = table.build_rows()
        for row in rows:
            row.copy_texts(Column.NAME)
            row.copy_term(Column.KIND, KINDS_BY_NAME)
            for column in (Column.LAT, Column.LNG):
                row.set_value(column, row.get_text(column).translate(DECIMAL_CHARACTERS))
            row.set_value(Column.MEETING_NOTE, row.get_lines(Column.MEETING_NOTE))
            row.validate_values(StopInput, {})
        return rows

    def compare_rows(self, rows: Sequence[ImportRow]) -> None:
        records = read_records(STOP_RECORDS.filter_by(event_id=self.event_id, archived=False))
        RecordMatcher(rows, records).pair_by_key(build_key_function(Column.NAME))

    def write_rows(self, rows: Sequence[ImportRow]) -> None:
        save_rows(Stop, self.event_id, rows, DEFAULTS)
        publish_event_change(self.event_id, EventResource.STOPS)
