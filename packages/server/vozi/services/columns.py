"""Selects the columns of an output schema, so that lists need not build ORM objects."""

from collections.abc import Callable, Sequence
from typing import Any, TypeVar

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select
from sqlalchemy.orm import Bundle, aliased

from vozi.database import db
from vozi.models.memberships import Group, GroupMember, Membership
from vozi.models.users import User
from vozi.schemas.base import Schema
from vozi.services.queries import AnyRow, AnySelect

Statement = TypeVar("Statement", bound=AnySelect)
Output = TypeVar("Output", bound=Schema)


def build_outputs(schema: type[Output], rows: Sequence[AnyRow]) -> list[Output]:
    """Pydantic reads a dictionary twice as fast as the attributes or `_asdict` of a row."""
    field_names = rows[0]._fields if rows else ()
    return [schema.model_validate(dict(zip(field_names, row, strict=True))) for row in rows]


def read_outputs(schema: type[Output], statement: AnySelect, **parameters: Any) -> list[Output]:
    return build_outputs(schema, db.session.execute(statement, parameters).all())


class NestedObject(Bundle[Any]):
    """Loads its columns as a dictionary, or as None when the first one is null."""

    def create_row_processor(
        self, query: Any, procs: Sequence[Callable[[Any], Any]], labels: Sequence[str]
    ) -> Callable[[Any], Any]:
        def build_object(row: Any) -> dict[str, Any] | None:
            values = [read_value(row) for read_value in procs]
            return None if values[0] is None else dict(zip(labels, values, strict=True))

        return build_object


def select_object(name: str, model: Any, schema: type[Schema]) -> NestedObject:
    """Select, as `name`, the attributes of `model` that `schema` has as fields."""
    return NestedObject(name, *(getattr(model, field) for field in schema.model_fields))


def select_group_names(membership_id: SQLColumnExpression[Any]) -> ColumnElement[list[str]]:
    names = select(Group.name).join(GroupMember).where(GroupMember.membership_id == membership_id)
    return func.array(names.order_by(Group.name).scalar_subquery())


class PersonColumns:
    """The columns of `ContactOutput` for the membership that `foreign_key` references."""

    def __init__(self, foreign_key: SQLColumnExpression[Any]) -> None:
        self.foreign_key = foreign_key
        self.membership = membership = aliased(Membership)
        self.user = user = aliased(User)
        self.membership_id = membership.id.label("membership_id")
        self.name = func.coalesce(user.display_name, membership.name).label("name")
        self.phone = func.coalesce(user.phone, membership.phone).label("phone")
        self.photo_id = user.photo_id
        self.active = membership.active


def join_people(statement: Statement, *people: PersonColumns) -> Statement:
    """Join the tables that the columns of `people` come from."""
    for person in people:
        statement = statement.outerjoin(
            person.membership, person.membership.id == person.foreign_key
        )
        statement = statement.outerjoin(person.user, person.user.id == person.membership.user_id)
    return statement
