"""What each kind of export supplies to the builder."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Row, Select

from vozi.services.workbooks import CellValue

ResultRow = Row[*tuple[Any, ...]]


@dataclass(frozen=True)
class ExportSheet:
    """`build_cells` converts a row of `statement` to one value for each header."""

    title: str
    headers: Sequence[str]
    column_widths: Sequence[int]
    statement: Select[*tuple[Any, ...]]
    build_cells: Callable[[ResultRow], Sequence[CellValue]]
