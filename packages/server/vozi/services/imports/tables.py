"""The table reader: chooses a file's sheet and columns, and builds its rows."""

import re
from collections.abc import Sequence

from openpyxl.utils import get_column_letter

from vozi.models.imports import ImportKind
from vozi.schemas.imports import ImportColumn as Column
from vozi.schemas.imports import ImportProblemCause as Cause
from vozi.schemas.imports import ImportQuestionKind, ImportRefusalCause
from vozi.services.imports.headers import find_header_row, recognize_columns
from vozi.services.imports.questions import Questionnaire, require_answer
from vozi.services.imports.rows import ImportRow, truncate_text
from vozi.services.imports.sheets import FileRefusedError, Sheet, SheetRow, check_row_count
from vozi.services.imports.text import join_lines

SUMMARY_LABEL = re.compile(
    r"((grand |sub)?total|(sve)?ukupno|(gesamt|zwischen)?summe|(ins)?gesamt)(\W*|\W+\d.*)",
    re.IGNORECASE,
)


class Table:
    def __init__(
        self, sheets: Sequence[Sheet], kind: ImportKind, questionnaire: Questionnaire
    ) -> None:
        self.questionnaire = questionnaire
        self.sheet = choose_sheet(sheets, kind, questionnaire)
        header = find_header_row(self.sheet.rows, kind)
        if header is None:
            raise FileRefusedError(ImportRefusalCause.NO_HEADER)
        self.headers = header.cells
        self.indexes = recognize_columns(header.cells, kind)
        # A list made for printing repeats its header.
        header_text = "".join(header.cells)
        self.data_rows = [
            row
            for row in self.sheet.rows
            if row.number > header.number and "".join(row.cells) != header_text
        ]
        if not self.data_rows:
            raise FileRefusedError(ImportRefusalCause.NO_ROWS)
        check_row_count(len(self.data_rows))

    def has_columns(self, *columns: Column) -> bool:
        return all(column in self.indexes for column in columns)

    def require_columns(self, *columns: Column) -> None:
        """Ask the organizer for each column that no header names."""
        for column in columns:
            if column not in self.indexes:
                answer = self.questionnaire.ask_question(
                    ImportQuestionKind.COLUMN, self.build_column_labels(), self.sheet.name, column
                )
                self.indexes[column] = int(require_answer(answer))

    def build_column_labels(self) -> dict[str, str]:
        return {
            str(index): truncate_text(f"{get_column_letter(index + 1)}: {join_lines(header)}")
            for index, header in enumerate(self.headers)
            if header or self.data_rows[0].get_cell(index)
        }

    def list_ignored_headers(self) -> list[str]:
        return [
            truncate_text(join_lines(header))
            for index, header in enumerate(self.headers)
            if header and index not in self.indexes.values()
        ]

    def build_rows(self) -> list[ImportRow]:
        return [self.build_row(sheet_row) for sheet_row in self.data_rows]

    def build_row(self, sheet_row: SheetRow) -> ImportRow:
        cells = {column: sheet_row.get_cell(index) for column, index in self.indexes.items()}
        row = ImportRow(sheet_row.number, cells, sheet_row.problem)
        first_text = next(filter(None, sheet_row.cells), "")
        if SUMMARY_LABEL.fullmatch(first_text):
            row.report_problem(Cause.SUMMARY_ROW, value=first_text)
        # An unquoted delimiter inside a value moves every later cell to the right.
        extra_text = next(filter(None, sheet_row.cells[len(self.headers) :]), "")
        if self.sheet.is_delimited and extra_text:
            row.report_problem(Cause.EXTRA_CELLS, value=extra_text)
        return row


def choose_sheet(sheets: Sequence[Sheet], kind: ImportKind, questionnaire: Questionnaire) -> Sheet:
    """Offer the sheets with rows. The one with the most recognized columns is preselected."""
    sheets_by_name = {sheet.name: sheet for sheet in sheets if len(sheet.rows) > 1}
    if not sheets_by_name:
        raise FileRefusedError(ImportRefusalCause.NO_ROWS)
    column_counts = {
        name: len(recognize_columns(header.cells, kind))
        for name, sheet in sheets_by_name.items()
        if (header := find_header_row(sheet.rows, kind))
    }
    if len(sheets_by_name) == 1 or not column_counts:
        return next(iter(sheets_by_name.values()))
    best_count = max(column_counts.values())
    best_names = [name for name, count in column_counts.items() if count == best_count]
    answer = questionnaire.ask_question(
        ImportQuestionKind.SHEET,
        {name: name for name in column_counts},
        default=best_names[0] if len(best_names) == 1 else None,
    )
    return sheets_by_name[require_answer(answer)]
