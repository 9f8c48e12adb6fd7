"""What an import would change, and its preview."""

from collections.abc import Sequence

from vozi.schemas.imports import (
    ImportChangeOutput,
    ImportCountsOutput,
    ImportPreviewOutput,
    ImportQuestionOutput,
    ImportRowOutput,
)
from vozi.schemas.imports import ImportColumn as Column
from vozi.services.imports.groups import list_new_group_names
from vozi.services.imports.kinds.base import Importer
from vozi.services.imports.rows import ImportRow, truncate_text
from vozi.services.imports.tables import Table

MAX_LISTED_COUNT = 200


class ImportPlan:
    """Compares `rows` with the event's current data."""

    def __init__(self, importer: Importer, rows: Sequence[ImportRow]) -> None:
        importer.compare_rows(rows)
        valid_rows = [row for row in rows if row.problem is None]
        self.importer = importer
        self.problem_rows = [row for row in rows if row.problem]
        self.new_rows = [row for row in valid_rows if row.record is None]
        self.updated_rows = [row for row in valid_rows if row.changed_columns]
        self.written_rows = self.new_rows + self.updated_rows
        self.new_group_names = list_new_group_names(importer.event_id, self.written_rows)
        self.counts = ImportCountsOutput(
            new_count=len(self.new_rows),
            updated_count=len(self.updated_rows),
            unchanged_count=len(valid_rows) - len(self.written_rows),
            problem_count=len(self.problem_rows),
            new_group_count=len(self.new_group_names),
            invitation_count=len(importer.list_invitees(self.written_rows)),
        )

    def build_preview(
        self, table: Table | None, questions: list[ImportQuestionOutput]
    ) -> ImportPreviewOutput:
        """`table` is None while a question keeps the rows from being read."""
        return ImportPreviewOutput(
            **dict(self.counts),
            is_calendar=table is not None and table.sheet.is_calendar,
            timezone=self.importer.assumed_timezone,
            questions=questions,
            ignored_headers=table.list_ignored_headers() if table else [],
            new_group_names=self.new_group_names[:MAX_LISTED_COUNT],
            new_rows=self.build_row_outputs(self.new_rows),
            updated_rows=self.build_row_outputs(self.updated_rows),
            problem_rows=self.build_row_outputs(self.problem_rows),
        )

    def build_row_outputs(self, rows: Sequence[ImportRow]) -> list[ImportRowOutput]:
        return [
            ImportRowOutput(
                number=row.number,
                label=truncate_text(row.values.get(self.importer.label_column, "")),
                changes=[] if row.problem else self.list_changes(row),
                problem=row.problem,
            )
            for row in rows[:MAX_LISTED_COUNT]
        ]

    def list_changes(self, row: ImportRow) -> list[ImportChangeOutput]:
        new_columns = [name for name in row.values if name != self.importer.label_column]
        columns = map(Column, row.changed_columns if row.record else new_columns)
        return [
            ImportChangeOutput(
                column=column,
                previous_value=self.format_value(column, (row.record or {}).get(column)),
                value=self.format_value(column, row.values[column]),
            )
            for column in columns
            if row.record or column not in (Column.CODE, Column.CALENDAR_UID)
        ]

    def format_value(self, column: Column, value: object) -> str:
        return "" if value is None else self.importer.format_value(column, value)
