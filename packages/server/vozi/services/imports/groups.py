"""The groups that rows name: existing ones, and those that the import creates."""

import re
from collections.abc import Iterable, Iterator, Sequence
from uuid import UUID, uuid4

from pydantic import ValidationError
from sqlalchemy import delete, select
from sqlalchemy.orm import InstrumentedAttribute

from vozi.database import db
from vozi.models.memberships import Group, GroupMember
from vozi.models.stops import MatchGroup
from vozi.schemas.event_changes import EventResource
from vozi.schemas.groups import GroupInput
from vozi.schemas.imports import ImportColumn as Column
from vozi.schemas.imports import ImportProblemCause as Cause
from vozi.schemas.participants import MAX_PARTICIPANT_GROUP_COUNT
from vozi.services.event_changes import publish_event_change
from vozi.services.imports.bulk import insert_records
from vozi.services.imports.rows import ImportRow, Values
from vozi.services.imports.text import build_key

LIST_ITEM = re.compile(r"[^,;|\n]+")
# The most list items that one name can span, as in "Coaches, staff, guests".
MAX_ITEMS_PER_NAME = 8


class GroupNameReader:
    """Spells each group as the event does, or else as the file first did."""

    def __init__(self, event_id: UUID) -> None:
        names = db.session.scalars(select(Group.name).filter_by(event_id=event_id))
        self.names_by_key = {build_key(name): name for name in names}

    def read_groups(self, row: ImportRow, team_names: Iterable[str] = ()) -> None:
        text = row.get_lines(Column.GROUPS)
        # A dash or a slash alone stands for "none".
        names = [name for name in (*team_names, *self.split_names(text)) if name.strip(" -–—/")]
        if len(names) > MAX_PARTICIPANT_GROUP_COUNT:
            row.report_problem(Cause.TOO_LONG, Column.GROUPS, text)
            return
        try:
            row.set_value(Column.GROUPS, frozenset(map(self.normalize_name, names)))
        except ValidationError:
            row.report_problem(Cause.INVALID_VALUE, Column.GROUPS, max(names, key=len))

    def split_names(self, text: str) -> Iterator[str]:
        """Split a list, but not inside the name of an existing group."""
        items = list(LIST_ITEM.finditer(text))
        index = 0
        while index < len(items):
            candidates = [
                text[items[index].start() : item.end()]
                for item in items[index : index + MAX_ITEMS_PER_NAME]
            ]
            known_names = [name for name in candidates if build_key(name) in self.names_by_key]
            name = known_names[-1] if known_names else candidates[0]
            yield name
            index += candidates.index(name) + 1

    def normalize_name(self, name: str) -> str:
        key = build_key(name)
        if key not in self.names_by_key:
            self.names_by_key[key] = GroupInput(name=name).name
        return self.names_by_key[key]


def read_group_ids(event_id: UUID) -> dict[str, UUID]:
    rows = db.session.execute(select(Group.name, Group.id).filter_by(event_id=event_id))
    return {build_key(name): group_id for name, group_id in rows}


def list_new_group_names(event_id: UUID, rows: Sequence[ImportRow]) -> list[str]:
    names = {name for row in rows for name in row.values.get(Column.GROUPS, ())}
    group_ids = read_group_ids(event_id)
    return sorted(name for name in names if build_key(name) not in group_ids)


class GroupLinks:
    """The table that links groups to their participants or to their matches."""

    def __init__(
        self, model: type[GroupMember | MatchGroup], owner_id: InstrumentedAttribute[UUID]
    ) -> None:
        self.model = model
        self.owner_id = owner_id

    def add_group_names(self, event_id: UUID, records: Sequence[Values]) -> None:
        names_by_owner: dict[UUID, set[str]] = {}
        statement = select(self.owner_id, Group.name).join(Group).filter_by(event_id=event_id)
        for owner_id, name in db.session.execute(statement):
            names_by_owner.setdefault(owner_id, set()).add(name)
        for record in records:
            record[Column.GROUPS] = frozenset(names_by_owner.get(record["id"], ()))

    def save_groups(self, event_id: UUID, rows: Sequence[ImportRow]) -> None:
        """Create the unknown groups, and replace the links of the rows whose groups change."""
        rows = [row for row in rows if row.writes_column(Column.GROUPS)]
        new_names = list_new_group_names(event_id, rows)
        insert_records(
            Group, [{"id": uuid4(), "event_id": event_id, "name": name} for name in new_names]
        )
        updated_ids = [row.record_id for row in rows if row.record]
        db.session.execute(delete(self.model).where(self.owner_id.in_(updated_ids)))
        group_ids = read_group_ids(event_id)
        links = [
            {self.owner_id.key: row.record_id, "group_id": group_ids[build_key(name)]}
            for row in rows
            for name in row.values[Column.GROUPS]
        ]
        insert_records(self.model, links)
        publish_event_change(event_id, EventResource.GROUPS)
