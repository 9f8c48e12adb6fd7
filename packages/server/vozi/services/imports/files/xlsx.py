"""Reads the visible sheets of an XLSX workbook as text."""

from collections.abc import Iterator
from datetime import datetime, time
from functools import cache
from io import BytesIO
from typing import cast
from zipfile import ZipFile

from openpyxl import Workbook, load_workbook
from openpyxl.cell.cell import Cell, MergedCell
from openpyxl.utils.escape import unescape
from openpyxl.worksheet._read_only import ReadOnlyWorksheet
from openpyxl.worksheet.worksheet import Worksheet
from openpyxl.xml.constants import ARC_WORKBOOK, MAX_ROW

from vozi.schemas.imports import ImportRefusalCause
from vozi.schemas.uploads import BYTES_PER_MEGABYTE
from vozi.services.imports.files.sheet_xml import (
    count_filled_rows,
    fill_merged_cells,
    read_visible_sheets,
)
from vozi.services.imports.sheets import (
    MAX_COLUMN_COUNT,
    FileRefusedError,
    Sheet,
    SheetRow,
    check_row_count,
    collect_rows,
)
from vozi.services.imports.text import clean_text

# 20,000 rows of 30 columns are about 30 MB of XML, which compresses about 10 times.
MAX_EXPANDED_BYTES = 40 * BYTES_PER_MEGABYTE
MAX_COMPRESSION_RATIO = 60
# Excel's own notation for a formula without a result.
MISSING_RESULT = "#N/A"
# A cell that holds only a time can carry the date of Excel's epoch.
LAST_EPOCH_YEAR = 1904


def read_workbook(content: bytes) -> list[Sheet]:
    try:
        with ZipFile(BytesIO(content)) as archive:
            check_archive(archive, len(content))
            return read_sheets(archive, content)
    except FileRefusedError:
        raise
    # zipfile, the XML parser and openpyxl raise many unrelated classes for a damaged file.
    except Exception as error:
        raise FileRefusedError(ImportRefusalCause.DAMAGED_FILE) from error


def check_archive(archive: ZipFile, compressed_bytes: int) -> None:
    if ARC_WORKBOOK not in archive.namelist():
        raise FileRefusedError(ImportRefusalCause.UNSUPPORTED_FORMAT)
    # The declared sizes are binding: zipfile reads no further.
    expanded_bytes = sum(member.file_size for member in archive.infolist())
    if expanded_bytes > min(MAX_EXPANDED_BYTES, compressed_bytes * MAX_COMPRESSION_RATIO):
        raise FileRefusedError(ImportRefusalCause.WORKBOOK_TOO_LARGE)
    for _, xml in read_visible_sheets(archive):
        check_row_count(count_filled_rows(xml))


def read_sheets(archive: ZipFile, content: bytes) -> list[Sheet]:
    """Read the formulas first: among the cached results, a missing one looks like an empty cell."""

    @cache
    def open_workbook(data_only: bool) -> Workbook:
        return load_workbook(BytesIO(content), read_only=True, data_only=data_only)

    sheets = []
    for name, xml in read_visible_sheets(archive):
        rows = collect_rows(read_rows(open_workbook(data_only=False)[name]))
        if any(MISSING_RESULT in row.cells for row in rows):
            fill_formula_results(rows, open_workbook(data_only=True)[name])
            # A row of formulas can turn out to be empty.
            rows = collect_rows(rows)
        fill_merged_cells(rows, xml)
        sheets.append(Sheet(rows, name))
    return sheets


def fill_formula_results(rows: list[SheetRow], worksheet: Worksheet) -> None:
    texts_by_number = {row.number: row.cells for row in rows}
    for number, cells in read_cells(worksheet):
        texts = texts_by_number.get(number, [])
        for index, cell in enumerate(cells[: len(texts)]):
            # The type "str" without a value is the result "".
            if cell.value is not None or cell.data_type == "str":
                texts[index] = format_cell(cell)


def read_rows(worksheet: Worksheet) -> Iterator[SheetRow]:
    for number, cells in read_cells(worksheet):
        yield SheetRow(number, [format_cell(cell) for cell in cells])


def read_cells(worksheet: Worksheet) -> Iterator[tuple[int, tuple[Cell | MergedCell, ...]]]:
    # Some programs declare a sheet's size wrongly, which would cut off rows.
    cast(ReadOnlyWorksheet, worksheet).reset_dimensions()
    for number, cells in enumerate(worksheet.iter_rows(max_row=MAX_ROW), start=1):
        if cells:
            yield number, cells[:MAX_COLUMN_COUNT]


def format_cell(cell: Cell | MergedCell) -> str:
    """Dates and times become ISO text, so that one parser serves every format."""
    match cell.value:
        case None:
            return ""
        case _ if cell.data_type == "f":
            return MISSING_RESULT
        case datetime() as value if value.year <= LAST_EPOCH_YEAR:
            return value.time().isoformat()
        case datetime() as value if value.time() == time.min:
            return value.date().isoformat()
        case float() as value:
            return f"{value:.15g}"
        case value:
            return clean_text(unescape(str(value)))
