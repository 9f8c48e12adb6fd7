"""Query forms that several services share: existence, uniqueness, text search and pages."""

from collections.abc import Sequence
from typing import Any, NamedTuple

from sqlalchemy import (
    ColumnElement,
    ColumnExpressionArgument,
    DateTime,
    Integer,
    Row,
    Select,
    SQLColumnExpression,
    bindparam,
    exists,
    or_,
    select,
)

from vozi.clock import get_now
from vozi.database import db
from vozi.models.search import build_search_text

NOW = bindparam("now", callable_=get_now, type_=DateTime(timezone=True))
# PostgreSQL reuses a statement's plan only if its limit is a literal.
PAGE_LIMIT = bindparam("page_limit", type_=Integer, literal_execute=True)


class Page(NamedTuple):
    rows: Sequence[Row[*tuple[Any, ...]]]
    has_more: bool


def has_row(*conditions: ColumnExpressionArgument[bool]) -> bool:
    return db.session.scalars(select(exists().where(*conditions))).one()


def is_text_taken(
    text: str, column: SQLColumnExpression[str], *conditions: ColumnElement[bool]
) -> bool:
    """Compare without letter case in Python: SQL's lower() depends on the database's locale."""
    values = db.session.scalars(select(column).where(*conditions))
    return text.casefold() in {value.casefold() for value in values}


def build_search_conditions(
    search: str, *search_texts: SQLColumnExpression[str]
) -> list[ColumnElement[bool]]:
    """Require each word of `search` in one of `search_texts`, which `build_search_text` built."""
    if not search:
        return []
    words = db.session.scalars(select(build_search_text(search))).one().split()
    return [or_(*(text.contains(word, autoescape=True) for text in search_texts)) for word in words]


def read_page(statement: Select[*tuple[Any, ...]], limit: int, **parameters: Any) -> Page:
    """Read a page of `statement`, whose limit is `PAGE_LIMIT`."""
    # One extra row shows whether another page follows.
    rows = db.session.execute(statement, parameters | {"page_limit": limit + 1}).all()
    return Page(rows[:limit], has_more=len(rows) > limit)
