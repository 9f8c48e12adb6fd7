"""Reads and writes many rows with one statement, so that the event lock is held briefly."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import JSON, Executable, Text, cast, column, func, insert, literal, select, update
from sqlalchemy.sql.selectable import TableValuedAlias

from vozi.database import db
from vozi.models.base import Base, EventRecord
from vozi.services.imports.rows import ImportRow, Values


def read_records(statement: Executable) -> list[Values]:
    return [row._asdict() for row in db.session.execute(statement)]


def insert_records(model: type[Base], records: Sequence[Values]) -> None:
    """A column's Python default is evaluated once for all of `records`."""
    if records:
        source = build_record_set(model, records)
        db.session.execute(insert(model).from_select(source.c.keys(), select(source)))


def update_records(model: type[EventRecord], records: Sequence[Values]) -> None:
    """Update the rows with the records' ids. A null keeps the stored value."""
    if records:
        source = build_record_set(model, records)
        values = {
            name: func.coalesce(value, model.__table__.c[name])
            for name, value in source.c.items()
            if name != "id"
        }
        statement = update(model).where(model.id == source.c.id).values(values)
        db.session.execute(statement, execution_options={"synchronize_session": False})


def save_rows(
    model: type[EventRecord], event_id: UUID, rows: Sequence[ImportRow], defaults: Values
) -> None:
    """Insert the new rows, and write the changed columns of the others.

    `defaults` names the columns to write, each with the value of an empty cell in a new row.
    """
    new_records, changed_records = [], []
    for row in rows:
        if row.record is None:
            values = {name: row.values.get(name, default) for name, default in defaults.items()}
            new_records.append(values | {"id": row.record_id, "event_id": event_id})
        else:
            changes = {name: row.values[name] for name in row.changed_columns}
            values = {name: changes.get(name) for name in defaults}
            changed_records.append(values | {"id": row.record_id})
    insert_records(model, new_records)
    update_records(model, changed_records)


def build_record_set(model: type[Base], records: Sequence[Values]) -> TableValuedAlias:
    """Send the records, which all have the same keys, as a single JSON parameter."""
    columns: list[Any] = [column(str(name), model.__table__.c[name].type) for name in records[0]]
    document = cast(literal(to_json(records).decode(), Text), JSON)
    return func.json_to_recordset(document).table_valued(*columns).render_derived(with_types=True)
