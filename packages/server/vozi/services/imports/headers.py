"""Finds a sheet's header row and recognizes its columns."""

import re
from collections.abc import Sequence

from vozi.models.imports import ImportKind
from vozi.schemas.imports import ImportColumn as Column
from vozi.services.imports.sheets import HEADER_SEARCH_ROW_COUNT, SheetRow
from vozi.services.imports.text import fold_term, index_terms
from vozi.services.imports.vocabulary import COLUMN_TERMS

COLUMNS_BY_NAME = {kind: index_terms(terms) for kind, terms in COLUMN_TERMS.items()}
# As in "Phone (optional)".
HEADER_REMARK = re.compile(r"\([^()]*\)")
# An email address, or a number, phone number, date or time.
DATA_VALUE = re.compile(r"[^@]+@[^@]+|[-+(]*\d[\d\W]*")


def recognize_columns(headers: Sequence[str], kind: ImportKind) -> dict[Column, int]:
    """Map columns to cell indexes. Of two headers for one column, the preferred name wins."""
    names = [fold_term(HEADER_REMARK.sub("", header)) for header in headers]
    indexes: dict[Column, int] = {}
    for name, column in COLUMNS_BY_NAME[kind].items():
        if name in names:
            indexes.setdefault(column, names.index(name))
    return indexes


def score_header(cells: Sequence[str], kind: ImportKind) -> tuple[int, int]:
    """A title row has fewer recognized cells than the header, or else fewer filled ones."""
    return len(recognize_columns(cells, kind)), sum(map(bool, cells))


def find_header_row(rows: Sequence[SheetRow], kind: ImportKind) -> SheetRow | None:
    header = max(rows[:HEADER_SEARCH_ROW_COUNT], key=lambda row: score_header(row.cells, kind))
    has_data = any(DATA_VALUE.fullmatch(cell) for cell in header.cells)
    # A row of data can match one name by chance, such as a venue called "Arena".
    return None if has_data and len(recognize_columns(header.cells, kind)) < 2 else header
