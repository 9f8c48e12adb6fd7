"""What every file format is read into, and the refusal of a whole file."""

from collections.abc import Iterable
from dataclasses import dataclass
from itertools import islice

from vozi.schemas.imports import ImportProblemOutput, ImportRefusalCause

MAX_ROW_COUNT = 20_000
HEADER_SEARCH_ROW_COUNT = 30
MAX_COLUMN_COUNT = 100


@dataclass
class FileRefusedError(Exception):
    cause: ImportRefusalCause
    number: int | None = None


@dataclass(slots=True)
class SheetRow:
    number: int
    cells: list[str]
    problem: ImportProblemOutput | None = None

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""


@dataclass
class Sheet:
    """`rows` excludes empty rows."""

    rows: list[SheetRow]
    name: str = ""
    is_delimited: bool = False
    is_calendar: bool = False


def collect_rows(rows: Iterable[SheetRow]) -> list[SheetRow]:
    """Drop the empty rows, and stop reading as soon as there are too many others."""
    filled_rows = (row for row in rows if any(row.cells))
    collected_rows = list(islice(filled_rows, HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1))
    check_row_count(len(collected_rows) - HEADER_SEARCH_ROW_COUNT)
    return collected_rows


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise FileRefusedError(ImportRefusalCause.TOO_MANY_ROWS, MAX_ROW_COUNT)
