"""Writes XLSX files for the share sheet."""

import re
from base64 import b64encode
from collections.abc import Collection, Iterable, Sequence
from datetime import date
from io import BytesIO

from vozi.schemas.files import SharedFileOutput

XLSX_MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
DEFAULT_COLUMN_WIDTH = 24
TEXT_FORMAT = "@"
# openpyxl's own pattern misses U+FFFE and U+FFFF, which also make the workbook unreadable.
NON_XML_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")

# A datetime must be naive: XLSX has no timezones.
CellValue = str | float | date | None


def write_workbook(
    title: str,
    headers: Sequence[str],
    rows: Iterable[Sequence[CellValue]],
    text_headers: Collection[str] = (),
    column_widths: Sequence[int] = (),
) -> SharedFileOutput:
    """Write one sheet, in which no string becomes a formula.

    Excel also keeps as text what is typed into the columns of `text_headers` later.
    """
    # Imported here, so that a process loads openpyxl only if it writes a workbook.
    from openpyxl import Workbook
    from openpyxl.cell.cell import Cell, WriteOnlyCell
    from openpyxl.styles import Font
    from openpyxl.utils import get_column_letter

    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet(title)
    sheet.freeze_panes = "A2"

    def build_text_cell(text: str) -> Cell:
        cell = WriteOnlyCell(sheet, NON_XML_CHARACTERS.sub("", text))
        cell.data_type = "s"
        return cell

    header_cells = [build_text_cell(header) for header in headers]
    for number, cell in enumerate(header_cells, start=1):
        cell.font = Font(name="Calibri", size=11, bold=True)
        column = sheet.column_dimensions[get_column_letter(number)]
        column.width = column_widths[number - 1] if column_widths else DEFAULT_COLUMN_WIDTH
        if cell.value in text_headers:
            column.number_format = TEXT_FORMAT
    sheet.append(header_cells)
    for row in rows:
        sheet.append([build_text_cell(value) if isinstance(value, str) else value for value in row])

    stream = BytesIO()
    workbook.save(stream)
    data_url = f"data:{XLSX_MIME_TYPE};base64,{b64encode(stream.getvalue()).decode()}"
    return SharedFileOutput(name=f"{title}.xlsx", data_url=data_url)
