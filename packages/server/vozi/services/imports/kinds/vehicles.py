"""Imports vehicles. Their key is the plate."""

import re
from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select

from vozi.database import db
from vozi.models.memberships import Membership, Role
from vozi.models.vehicles import Vehicle
from vozi.schemas.event_changes import EventResource
from vozi.schemas.imports import ImportColumn as Column
from vozi.schemas.imports import ImportProblemCause as Cause
from vozi.schemas.vehicles import VehicleInput
from vozi.services.event_changes import publish_event_change
from vozi.services.fleet.vehicle_state import vehicle_changes
from vozi.services.imports.bulk import read_records, save_rows
from vozi.services.imports.kinds.base import Importer
from vozi.services.imports.matching import RecordMatcher, build_key_function
from vozi.services.imports.rows import ImportRow, Values
from vozi.services.imports.tables import Table
from vozi.services.imports.text import build_key
from vozi.services.participants.reading import PARTICIPANT_ROWS

DEFAULTS: Values = dict.fromkeys((Column.PLATE, Column.LABEL, Column.SEATS, Column.DRIVER))
ZERO_DECIMALS = re.compile(r",00?$")
VEHICLE_RECORDS = select(
    Vehicle.id, Vehicle.plate, Vehicle.label, Vehicle.seats, Vehicle.driver_membership_id
)


class VehicleImporter(Importer):
    label_column = Column.PLATE
    driver_names: dict[UUID, str]

    def read_rows(self, table: Table) -> list[ImportRow]:
        table.require_columns(Column.PLATE, Column.LABEL, Column.SEATS)
        rows = table.build_rows()
        for row in rows:
            row.copy_texts(Column.PLATE, Column.LABEL)
            row.set_value(Column.SEATS, ZERO_DECIMALS.sub("", row.get_text(Column.SEATS)))
            row.validate_values(VehicleInput, {})
        return rows

    def compare_rows(self, rows: Sequence[ImportRow]) -> None:
        self.resolve_drivers(rows)
        records = read_records(VEHICLE_RECORDS.filter_by(event_id=self.event_id, archived=False))
        RecordMatcher(rows, records).pair_by_key(build_key_function(Column.PLATE))

    def resolve_drivers(self, rows: Sequence[ImportRow]) -> None:
        """A cell names an active driver by name or by email address."""
        statement = PARTICIPANT_ROWS.add_columns(Membership.active).where(
            Membership.event_id == self.event_id, Membership.role == Role.DRIVER
        )
        drivers = db.session.execute(statement).all()
        self.driver_names = {driver.id: driver.name or driver.email or "" for driver in drivers}
        ids_by_key = defaultdict(set)
        for driver in (driver for driver in drivers if driver.active):
            ids_by_key[build_key(driver.name)].add(driver.id)
            ids_by_key[build_key(driver.email)].add(driver.id)
        for row in (row for row in rows if row.get_text(Column.DRIVER)):
            text = row.get_text(Column.DRIVER)
            match list(ids_by_key[build_key(text)]):
                case [driver_id]:
                    row.set_value(Column.DRIVER, driver_id)
                case []:
                    row.report_problem(Cause.UNKNOWN_DRIVER, Column.DRIVER, text)
                case _:
                    row.report_problem(Cause.AMBIGUOUS_DRIVER, Column.DRIVER, text)

    def write_rows(self, rows: Sequence[ImportRow]) -> None:
        save_rows(Vehicle, self.event_id, rows, DEFAULTS)
        for row in rows:
            vehicle_changes.add(self.event_id, row.record_id)
        publish_event_change(self.event_id, EventResource.VEHICLES)

    def format_value(self, column: Column, value: Any) -> str:
        if column is Column.DRIVER:
            return self.driver_names.get(value, "")
        return super().format_value(column, value)
