"""Text search that ignores letter case and diacritics, without a database extension."""

from sqlalchemy import ColumnElement, Computed, Text, column, func, literal_column
from sqlalchemy.orm import MappedColumn, mapped_column

COMBINING_MARKS_PATTERN = r"[\u0300-\u036f]"


def build_search_text(text: ColumnElement[str] | str) -> ColumnElement[str]:
    decomposed = func.normalize(text, literal_column("NFD"))
    unaccented = func.regexp_replace(decomposed, COMBINING_MARKS_PATTERN, "", "g")
    # These letters have no Unicode decomposition.
    transliterated = func.replace(func.translate(unaccented, "ĐđØøŁłı", "ddoolli"), "ß", "ss")
    return func.lower(transliterated, type_=Text)


def define_search_column(name_column: str, email_column: str) -> MappedColumn[str]:
    """Define a column that PostgreSQL derives from a name and an email address."""
    name, email = (func.coalesce(column(key, Text), "") for key in (name_column, email_column))
    expression = build_search_text(func.btrim(name + " " + email))
    return mapped_column(Computed(expression, persisted=True), deferred=True)
