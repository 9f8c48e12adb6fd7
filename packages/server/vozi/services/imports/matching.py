"""Pairs a file's rows with the stored records that they update."""

from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable, Sequence
from uuid import UUID

from vozi.schemas.imports import ImportColumn as Column
from vozi.schemas.imports import ImportProblemCause as Cause
from vozi.services.imports.rows import ImportRow, Values
from vozi.services.imports.text import build_key, clean_text, join_lines

# A falsy key matches nothing.
KeyFunction = Callable[[Values], Hashable]


class RecordMatcher:
    """Rows with a problem take part too, so that no other row is paired with their record."""

    def __init__(self, rows: Sequence[ImportRow], records: Sequence[Values]) -> None:
        self.rows = rows
        self.records = records
        self.paired_ids: set[UUID] = set()

    def pair_by_key(self, get_key: KeyFunction) -> None:
        """Pair by a key that a file may repeat only for records that already share it."""
        for rows, records in self.group_by_key(get_key):
            if len(records) > 1:
                self.pair_identical(rows, records)
            paired_rows = [row for row in rows if row.record]
            for row in (row for row in rows if row.record is None):
                candidates = self.list_unpaired(records)
                if len(candidates) == 1:
                    self.pair_row(row, candidates[0])
                elif candidates:
                    row.report_problem(Cause.AMBIGUOUS_KEY)
                elif paired_rows or row is not rows[0]:
                    other_row = (paired_rows or rows)[0]
                    row.report_problem(Cause.DUPLICATE_KEY, value=str(other_row.number))

    def pair_by_unique_key(self, get_key: KeyFunction) -> None:
        """Pair where the file and the event each have the key exactly once."""
        for rows, records in self.group_by_key(get_key):
            is_unique = len(rows) == len(records) == 1
            if is_unique and rows[0].record is None and self.list_unpaired(records):
                self.pair_row(rows[0], records[0])

    def pair_identical(self, rows: Sequence[ImportRow], records: Sequence[Values]) -> None:
        for row in rows:
            for record in self.list_unpaired(records):
                if row.record is None and not list_changed_columns(row, record):
                    self.pair_row(row, record)

    def pair_row(self, row: ImportRow, record: Values) -> None:
        row.record = record
        row.record_id = record["id"]
        row.changed_columns = list_changed_columns(row, record)
        self.paired_ids.add(row.record_id)

    def list_unpaired(self, records: Sequence[Values]) -> list[Values]:
        return [record for record in records if record["id"] not in self.paired_ids]

    def group_by_key(self, get_key: KeyFunction) -> Iterable[tuple[list[ImportRow], list[Values]]]:
        """Group the rows and the records of each key in the file, while any row is unpaired."""
        if all(row.record for row in self.rows):
            return []
        rows_by_key = defaultdict(list)
        for row in self.rows:
            rows_by_key[get_key(row.values)].append(row)
        records_by_key = defaultdict(list)
        for record in self.records:
            records_by_key[get_key(record)].append(record)
        return ((rows, records_by_key.get(key, [])) for key, rows in rows_by_key.items() if key)


def build_key_function(column: Column) -> KeyFunction:
    return lambda values: build_key(values.get(column))


def list_changed_columns(row: ImportRow, record: Values) -> list[str]:
    return [
        column
        for column, value in row.values.items()
        # A code only identifies its participant.
        if column != Column.CODE and not is_same_value(value, record[column])
    ]


def is_same_value(value: object, stored_value: object) -> bool:
    if value == stored_value:
        return True
    return isinstance(stored_value, str) and value == join_lines(clean_text(stored_value))
