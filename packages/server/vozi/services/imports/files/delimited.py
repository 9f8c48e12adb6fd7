"""Reads CSV text with any of the usual delimiters."""

import csv
import re
from collections.abc import Iterator
from io import BytesIO, TextIOWrapper
from itertools import islice

from vozi.models.imports import ImportKind
from vozi.schemas.imports import ImportRefusalCause
from vozi.services.imports.headers import score_header
from vozi.services.imports.sheets import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    FileRefusedError,
    Sheet,
    SheetRow,
    collect_rows,
)
from vozi.services.imports.text import clean_text

# A tie goes to the earlier one, so a file with a single column keeps "Kovač, Ana" whole.
DELIMITERS = ";\t,|"
DELIMITER_DECLARATION = re.compile(r'"?sep=([;\t,|])["\t,;|]*(\r\n|\r|\n)', re.IGNORECASE)


def read_delimited_text(text: str, kind: ImportKind) -> Sheet:
    if declaration := DELIMITER_DECLARATION.match(text):
        text, delimiter = text[declaration.end() :], declaration[1]
    else:
        delimiter = choose_delimiter(text, kind)
    return Sheet(collect_rows(parse_rows(text, delimiter)), is_delimited=True)


def choose_delimiter(text: str, kind: ImportKind) -> str:
    """Choose the one that gives the best header. csv.Sniffer fails on title rows."""
    lines = list(islice(filter(str.strip, iterate_lines(text)), HEADER_SEARCH_ROW_COUNT))

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        rows = (line.strip().split(delimiter)[:MAX_COLUMN_COUNT] for line in lines)
        return max((score_header(cells, kind) for cells in rows), default=(0, 0))

    return max(DELIMITERS, key=score_delimiter)


def iterate_lines(text: str) -> Iterator[str]:
    """StringIO would hold four bytes for each character."""
    return TextIOWrapper(BytesIO(text.encode()), encoding="utf-8")


def parse_rows(text: str, delimiter: str) -> Iterator[SheetRow]:
    # Without `strict`, an unclosed quote would take the rest of the file into one cell.
    reader = csv.reader(
        iterate_lines(text), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    number = 0
    try:
        for number, cells in enumerate(reader, start=1):
            if any(cells):
                yield SheetRow(number, [clean_text(cell) for cell in cells[:MAX_COLUMN_COUNT]])
    except csv.Error as error:
        raise FileRefusedError(ImportRefusalCause.UNBALANCED_QUOTES, number + 1) from error
