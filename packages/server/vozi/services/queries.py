"""Query forms that several services share: existence, uniqueness, text search and pages."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any, NamedTuple

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    ColumnExpressionArgument,
    DateTime,
    Integer,
    Row,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    bindparam,
    exists,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY

from vozi.clock import get_now
from vozi.database import db
from vozi.models.search import build_search_text

AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]

NOW = bindparam("now", callable_=get_now, type_=DateTime(timezone=True))
# PostgreSQL reuses a statement's plan only if its limit is a literal.
PAGE_LIMIT = bindparam("page_limit", type_=Integer, literal_execute=True)
SEARCH_TEXT = select(build_search_text(bindparam("search", type_=Text)))


class Page(NamedTuple):
    rows: Sequence[AnyRow]
    has_more: bool


def bind_past_time(name: str, age: timedelta) -> BindParameter[datetime]:
    """Define a parameter whose value is `age` before each execution."""
    return bindparam(name, callable_=lambda: get_now() - age, type_=DateTime(timezone=True))


def is_any_of(column: SQLColumnExpression[Any], parameter_name: str) -> ColumnElement[bool]:
    """Compare with a list of ids. Unlike with IN, lists of every length share one plan."""
    return column == any_(bindparam(parameter_name, type_=ARRAY(Uuid)))


def has_row(*conditions: ColumnExpressionArgument[bool]) -> bool:
    return db.session.scalars(select(exists().where(*conditions))).one()


def is_text_taken(
    text: str, column: SQLColumnExpression[str], *conditions: ColumnElement[bool]
) -> bool:
    """Compare without letter case in Python: SQL's lower() depends on the database's locale."""
    values = db.session.scalars(select(column).where(*conditions))
    return text.casefold() in {value.casefold() for value in values}


def list_search_words(search: str) -> list[str]:
    """Normalize the words as `build_search_text` normalizes the searched text."""
    return db.session.scalars(SEARCH_TEXT, {"search": search}).one().split() if search else []


def build_search_conditions(
    search: str, *search_texts: SQLColumnExpression[str]
) -> list[ColumnElement[bool]]:
    """Require each word of `search` in one of `search_texts`."""
    return [
        or_(*(text.contains(word, autoescape=True) for text in search_texts))
        for word in list_search_words(search)
    ]


def read_page(statement: AnySelect, limit: int | None, **parameters: Any) -> Page:
    """Read a page of `statement`, whose limit is `PAGE_LIMIT`. Without `limit`, read all rows."""
    # One extra row shows whether another page follows.
    row_limit = None if limit is None else limit + 1
    rows = db.session.execute(statement, parameters | {"page_limit": row_limit}).all()
    return Page(rows[:limit], has_more=len(rows) == row_limit)
