"""What each kind of export supplies to the builder."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass

from vozi.services.queries import AnyRow, AnySelect
from vozi.services.workbooks import CellValue


@dataclass(frozen=True)
class ExportSheet:
    """`build_cells` converts a row of `statement` to one value for each header."""

    title: str
    headers: Sequence[str]
    column_widths: Sequence[int]
    statement: AnySelect
    build_cells: Callable[[AnyRow], Sequence[CellValue]]
