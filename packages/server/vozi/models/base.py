"""The declarative base and the column types that models share."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Double,
    Enum,
    ForeignKey,
    MetaData,
    SQLColumnExpression,
    Text,
    literal_column,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from vozi.clock import get_now

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4, sort_order=-2)]
CreationTime = Annotated[datetime, mapped_column(default=get_now)]


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


def is_any_literal(column: SQLColumnExpression[Any], *values: StrEnum) -> ColumnElement[bool]:
    """Compare with SQL literals. With parameters, a cached plan cannot use a partial index."""
    return column.in_([literal_column(f"'{value}'") for value in values])


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: DateTime(timezone=True),
        float: Double,
        str: Text,
        StrEnum: Enum(StrEnum, values_callable=list_enum_values),
    }


class EventRecord(Base):
    """A row that belongs to one event."""

    __abstract__ = True

    id: Mapped[PrimaryKey]
    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), index=True, sort_order=-1
    )
