"""Reads the visible sheets of an XLSX workbook as text."""

from collections.abc import Iterator
from contextlib import closing
from datetime import datetime, time
from io import BytesIO
from typing import cast
from zipfile import ZipFile

from openpyxl import load_workbook
from openpyxl.cell.cell import Cell, MergedCell
from openpyxl.utils.escape import unescape
from openpyxl.worksheet._read_only import ReadOnlyWorksheet
from openpyxl.worksheet.worksheet import Worksheet
from openpyxl.xml.constants import ARC_WORKBOOK, MAX_ROW

from vozi.schemas.imports import ImportRefusalCause
from vozi.schemas.uploads import BYTES_PER_MEGABYTE
from vozi.services.imports.sheets import (
    MAX_COLUMN_COUNT,
    FileRefusedError,
    Sheet,
    SheetRow,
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
        check_archive(content)
        with closing(load_workbook(BytesIO(content), read_only=True)) as workbook:
            sheets = [
                Sheet(collect_rows(read_rows(worksheet)), worksheet.title)
                for worksheet in workbook.worksheets
                if worksheet.sheet_state == "visible"
            ]
        fill_formula_results(content, sheets)
    except FileRefusedError:
        raise
    # zipfile, the XML parser and openpyxl raise many unrelated classes for a damaged file.
    except Exception as error:
        raise FileRefusedError(ImportRefusalCause.DAMAGED_FILE) from error
    return sheets


def check_archive(content: bytes) -> None:
    """The declared sizes are binding: zipfile reads no further."""
    with ZipFile(BytesIO(content)) as archive:
        if ARC_WORKBOOK not in archive.namelist():
            raise FileRefusedError(ImportRefusalCause.UNSUPPORTED_FORMAT)
        expanded_bytes = sum(member.file_size for member in archive.infolist())
    if expanded_bytes > min(MAX_EXPANDED_BYTES, len(content) * MAX_COMPRESSION_RATIO):
        raise FileRefusedError(ImportRefusalCause.WORKBOOK_TOO_LARGE)


def fill_formula_results(content: bytes, sheets: list[Sheet]) -> None:
    """Read the cached results separately: among them, a missing one looks like an empty cell."""
    formula_sheets = [
        sheet for sheet in sheets if any(MISSING_RESULT in row.cells for row in sheet.rows)
    ]
    if not formula_sheets:
        return
    with closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook:
        for sheet in formula_sheets:
            texts_by_number = {row.number: row.cells for row in sheet.rows}
            for number, cells in read_cells(workbook[sheet.name]):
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
