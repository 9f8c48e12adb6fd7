"""Writes XLSX files for the share sheet."""

import re
from base64 import b64encode
from collections.abc import Collection, Iterable, Sequence
from datetime import date
from io import BytesIO
from typing import Any

from vozi.schemas.files import SharedFileOutput

XLSX_MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
DEFAULT_COLUMN_WIDTH = 24
TEXT_FORMAT = "@"
WORKBOOK_OPTIONS = {"constant_memory": True, "default_date_format": "yyyy-mm-dd hh:mm"}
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
    # Imported here, so that a process loads XlsxWriter only if it writes a workbook.
    from xlsxwriter import Workbook

    stream = BytesIO()
    with Workbook(stream, WORKBOOK_OPTIONS) as workbook:
        sheet = workbook.add_worksheet(title)
        sheet.add_write_handler(str, write_text)
        sheet.freeze_panes(1, 0)
        text_format = workbook.add_format({"num_format": TEXT_FORMAT})
        for index, header in enumerate(headers):
            width = column_widths[index] if column_widths else DEFAULT_COLUMN_WIDTH
            sheet.set_column(index, index, width, text_format if header in text_headers else None)
        sheet.write_row(0, 0, headers, workbook.add_format({"bold": True}))
        for index, row in enumerate(rows, start=1):
            sheet.write_row(index, 0, row)
    data_url = f"data:{XLSX_MIME_TYPE};base64,{b64encode(stream.getvalue()).decode()}"
    return SharedFileOutput(name=f"{title}.xlsx", data_url=data_url)


def write_text(sheet: Any, row_index: int, column_index: int, text: str, *options: Any) -> Any:
    """XlsxWriter's own handling of a string detects formulas and links."""
    return sheet.write_string(row_index, column_index, NON_XML_CHARACTERS.sub("", text), *options)
