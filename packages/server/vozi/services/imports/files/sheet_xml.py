"""What a sheet's XML tells at once, and openpyxl only after loading every cell."""

import re
from bisect import bisect_right
from collections.abc import Iterator
from zipfile import ZipFile

from openpyxl.reader.workbook import WorkbookParser
from openpyxl.utils import column_index_from_string
from openpyxl.xml.constants import ARC_WORKBOOK

from vozi.services.imports.sheets import SheetRow

# From a row's first value to its end.
FILLED_ROW = re.compile(rb"</(?:v|is)>.*?(?:</row>|\Z)", re.DOTALL)
MERGED_RANGE = re.compile(rb'mergeCell ref="([A-Z]+)(\d+):[A-Z]+(\d+)"')


def read_visible_sheets(archive: ZipFile) -> Iterator[tuple[str, bytes]]:
    """Yield the name and the XML of each visible worksheet."""
    parser = WorkbookParser(archive, ARC_WORKBOOK, keep_links=False)
    parser.parse()
    for entry, relation in parser.find_sheets():
        if entry.state == "visible" and relation.Type.endswith("/worksheet"):
            yield entry.name, archive.read(relation.Target)


def count_filled_rows(xml: bytes) -> int:
    return sum(1 for _ in FILLED_ROW.finditer(xml))


def fill_merged_cells(rows: list[SheetRow], xml: bytes) -> None:
    """Repeat a merged cell in each of its rows, such as a team's name beside its players."""
    numbers = [row.number for row in rows]
    for letters, first, last in MERGED_RANGE.findall(xml):
        start, end = (bisect_right(numbers, bound) for bound in (int(first) - 1, int(last)))
        if start < end and numbers[start] == int(first):
            copy_first_cell(rows[start:end], column_index_from_string(letters.decode()) - 1)


def copy_first_cell(rows: list[SheetRow], index: int) -> None:
    if text := rows[0].get_cell(index):
        for row in rows[1:]:
            row.cells += [""] * (index + 1 - len(row.cells))
            row.cells[index] = text
