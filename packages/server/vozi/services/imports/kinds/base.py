"""The steps that each kind of import implements."""

from abc import ABC, abstractmethod
from collections.abc import Sequence
from datetime import datetime
from typing import Any, ClassVar

from vozi.models.memberships import Membership
from vozi.schemas.imports import ImportColumn as Column
from vozi.services.imports.rows import ImportRow
from vozi.services.imports.tables import Table
from vozi.services.imports.vocabulary import GROUP_SEPARATOR


class Importer(ABC):
    # The column that names a row in the preview.
    label_column: ClassVar[Column]

    def __init__(self, organizer: Membership, sends_invitations: bool) -> None:
        self.organizer = organizer
        self.event_id = organizer.event_id
        self.sends_invitations = sends_invitations
        # The timezone in which `read_rows` took times that name none.
        self.assumed_timezone: str | None = None

    @abstractmethod
    def read_rows(self, table: Table) -> list[ImportRow]:
        """Convert and validate the cells. This slow step runs before the event is locked."""

    @abstractmethod
    def compare_rows(self, rows: Sequence[ImportRow]) -> None:
        """Pair the rows with the event's current records, and report what those forbid."""

    @abstractmethod
    def write_rows(self, rows: Sequence[ImportRow]) -> None:
        """Save the new and the updated rows. The caller holds the event lock."""

    def list_invitees(self, rows: Sequence[ImportRow]) -> list[ImportRow]:
        """List the new and updated rows to which an invitation can be mailed."""
        return []

    def format_value(self, column: Column, value: Any) -> str:
        """Format a value for the preview. The app translates enum values and timestamps."""
        if column is Column.GROUPS:
            return GROUP_SEPARATOR.join(sorted(value))
        return value.isoformat() if isinstance(value, datetime) else str(value)
