"""Chooses the reader by a file's content: its name and MIME type are unreliable on phones."""

import chardet

from vozi.models.imports import ImportKind
from vozi.schemas.imports import ImportRefusalCause
from vozi.services.imports.files.calendars import read_calendar
from vozi.services.imports.files.delimited import read_delimited_text
from vozi.services.imports.files.xlsx import read_workbook
from vozi.services.imports.sheets import FileRefusedError, Sheet

ZIP_SIGNATURE = b"PK\x03\x04"
# An XLS file, or an XLSX file with a password.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
# PDF, HTML and XML, RTF and JSON.
DOCUMENT_PREFIXES = ("%PDF", "<", "{", "[")
CALENDAR_PREFIX = "BEGIN:VCALENDAR"
# What spreadsheet programs write in our languages. More candidates misread short lists.
ENCODINGS = (
    *("utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "utf-32"),
    *("ascii", "cp1250", "cp1252", "iso-8859-2", "cp850", "cp852", "mac-roman"),
)


def read_sheets(content: bytes, kind: ImportKind) -> list[Sheet]:
    if content.startswith(ZIP_SIGNATURE):
        return read_workbook(content)
    if content.startswith(OLE_SIGNATURE):
        raise FileRefusedError(ImportRefusalCause.LEGACY_WORKBOOK)
    text = decode_text(content)
    prefix = text.lstrip()[: len(CALENDAR_PREFIX)].upper()
    if prefix.startswith(DOCUMENT_PREFIXES):
        raise FileRefusedError(ImportRefusalCause.UNSUPPORTED_FORMAT)
    if prefix != CALENDAR_PREFIX:
        return [read_delimited_text(text, kind)]
    if kind is not ImportKind.MATCHES:
        raise FileRefusedError(ImportRefusalCause.UNEXPECTED_CALENDAR)
    return [read_calendar(text)]


def decode_text(content: bytes) -> str:
    detection = chardet.detect(
        content, max_bytes=len(content) + 1, include_encodings=ENCODINGS, no_match_encoding=None
    )
    if detection["encoding"] is None:
        raise FileRefusedError(ImportRefusalCause.UNSUPPORTED_FORMAT)
    return content.decode(detection["encoding"])
