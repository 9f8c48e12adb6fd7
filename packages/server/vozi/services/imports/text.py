"""Normalization of cell text."""

import re
import unicodedata
from collections.abc import Mapping
from typing import TypeVar

from vozi.services.imports.vocabulary import Term

Value = TypeVar("Value")

INVISIBLE_CHARACTERS = re.compile("[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
# Spreadsheet programs mark a number as text with '091 or ="091". "'t Hooft" is a name.
TEXT_MARKER = re.compile(r"""^'(?=[\d(+=@-])|^="([^"]*)"$""")
TRANSLITERATIONS = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue"})


def clean_text(text: str) -> str:
    """Remove what a spreadsheet does not show. Line breaks stay."""
    text = INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFC", text))
    lines = (" ".join(line.split()) for line in text.splitlines())
    return TEXT_MARKER.sub(r"\1", "\n".join(filter(None, lines)))


def join_lines(text: str) -> str:
    return text.replace("\n", " ")


def build_key(text: str | None) -> str:
    """Build the form in which names are compared: without letter case or extra whitespace."""
    return " ".join(unicodedata.normalize("NFC", text or "").split()).casefold()


def fold_term(text: str) -> str:
    """Reduce a header or a fixed value to its letters and digits, without case or diacritics."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", text.casefold())))


def index_terms(terms: Mapping[Value, Term]) -> dict[str, Value]:
    """Map each folded name to its value, in the order of preference."""
    return {
        fold_term(spelling): value
        for value, term in terms.items()
        for name in term.list_names()
        for spelling in (name, name.translate(TRANSLITERATIONS))
    }
