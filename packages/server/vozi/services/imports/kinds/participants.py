"""Imports participants. Their key is the name and the email address."""

import re
from collections.abc import Sequence

from sqlalchemy import func, select

from vozi.database import db
from vozi.models.memberships import GroupMember, Invitation, Membership, Role
from vozi.models.users import User
from vozi.schemas.event_changes import EventResource
from vozi.schemas.imports import ImportColumn as Column
from vozi.schemas.imports import ImportProblemCause as Cause
from vozi.schemas.participants import ParticipantInput
from vozi.services.event_changes import publish_event_change
from vozi.services.imports.bulk import read_records, save_rows
from vozi.services.imports.groups import GroupLinks, GroupNameReader
from vozi.services.imports.invitations import is_invitee, save_invitations
from vozi.services.imports.kinds.base import Importer
from vozi.services.imports.matching import RecordMatcher, build_key_function
from vozi.services.imports.rows import ImportRow, Values
from vozi.services.imports.tables import Table
from vozi.services.imports.text import build_key, index_terms
from vozi.services.imports.vocabulary import LOCALE_TERMS, ROLE_TERMS
from vozi.services.invite_codes import normalize_code
from vozi.services.participants.memberships import complete_role_changes, list_role_in_use_ids
from vozi.services.participants.reading import PARTICIPANT_ROWS

ROLES_BY_NAME = index_terms(ROLE_TERMS)
LOCALES_BY_NAME = index_terms(LOCALE_TERMS)
# Stored as a number, a phone number has lost its leading 0 or +, or has become 3,85916E+11.
NUMERIC_PHONE = re.compile(r"[1-9]\d{4,}([.,]0+)?|-\d+|\d([.,]\d+)?E\+?\d+", re.IGNORECASE)
GROUP_LINKS = GroupLinks(GroupMember, GroupMember.membership_id)
UNREDEEMED_CODE = (
    select(Invitation.code)
    .where(Invitation.membership_id == Membership.id, Invitation.redeemed_at.is_(None))
    .limit(1)
)
PARTICIPANT_RECORDS = PARTICIPANT_ROWS.add_columns(
    func.coalesce(Membership.phone, User.phone).label("phone"),
    Membership.locale,
    Membership.active,
    UNREDEEMED_CODE.scalar_subquery().label("code"),
)


class ParticipantImporter(Importer):
    label_column = Column.NAME

    def build_defaults(self) -> Values:
        return {
            Column.EMAIL: None,
            Column.PHONE: None,
            Column.ROLE: Role.RIDER,
            Column.LOCALE: db.session.get_one(User, self.organizer.user_id).locale,
        }

    def read_rows(self, table: Table) -> list[ImportRow]:
        if not table.has_columns(Column.FIRST_NAME, Column.LAST_NAME):
            table.require_columns(Column.NAME)
        rows = table.build_rows()
        defaults = self.build_defaults()
        group_reader = GroupNameReader(self.event_id)
        for row in rows:
            row.set_value(Column.NAME, join_name(row))
            row.copy_term(Column.ROLE, ROLES_BY_NAME)
            group_reader.read_groups(row)
            row.set_value(Column.EMAIL, row.get_text(Column.EMAIL).lower().removeprefix("mailto:"))
            row.copy_texts(Column.PHONE)
            row.copy_term(Column.LOCALE, LOCALES_BY_NAME)
            row.set_value(Column.CODE, normalize_code(row.get_text(Column.CODE)))
            # The schema refuses an exponent too, but with a less helpful cause.
            if "e" in row.get_text(Column.PHONE).lower():
                check_phone(row)
            row.validate_values(ParticipantInput, defaults)
        return rows

    def compare_rows(self, rows: Sequence[ImportRow]) -> None:
        records = read_records(PARTICIPANT_RECORDS.where(Membership.event_id == self.event_id))
        for record in records:
            record[Column.EMAIL] = record[Column.EMAIL] and record[Column.EMAIL].lower()
        GROUP_LINKS.add_group_names(self.event_id, records)
        pair_participants(RecordMatcher(rows, records))

        role_in_use_ids = list_role_in_use_ids(self.event_id)
        for row in rows:
            if row.record is None:
                row.values.setdefault(Column.ROLE, Role.RIDER)
            # Stored values pass as they are, so that an export imports again.
            if repeats_stored_identity(row):
                row.problem = None
            if row.writes_column(Column.NAME):
                check_name(row)
            if row.writes_column(Column.PHONE):
                check_phone(row)
            # The importing organizer stays one, so the event never loses its last.
            if row.writes_column(Column.ROLE) and row.record_id == self.organizer.id:
                row.report_problem(Cause.OWN_ROLE, Column.ROLE, row.get_text(Column.ROLE))
            if row.writes_column(Column.ROLE) and row.record_id in role_in_use_ids:
                row.report_problem(Cause.ROLE_IN_USE, Column.ROLE, row.get_text(Column.ROLE))

    def write_rows(self, rows: Sequence[ImportRow]) -> None:
        defaults = self.build_defaults() | {Column.NAME: None}
        save_rows(Membership, self.event_id, rows, defaults)
        complete_role_changes(
            self.event_id, [row.record_id for row in rows if Column.ROLE in row.changed_columns]
        )
        GROUP_LINKS.save_groups(self.event_id, rows)
        save_invitations(self.organizer.event, rows, defaults, self.sends_invitations)
        publish_event_change(self.event_id, EventResource.PARTICIPANTS)
        if any(Column.GROUPS in row.changed_columns for row in rows):
            publish_event_change(self.event_id, EventResource.MATCHES)

    def list_invitees(self, rows: Sequence[ImportRow]) -> list[ImportRow]:
        return list(filter(is_invitee, rows))


def join_name(row: ImportRow) -> str:
    """Beside a first or a last name, "Name" and "Ime" hold the other part or the full name."""
    name = row.get_text(Column.NAME)
    first_name, last_name = (
        "" if f" {build_key(part)} " in f" {build_key(name.replace(',', ' '))} " else part
        for part in (row.get_text(Column.FIRST_NAME), row.get_text(Column.LAST_NAME))
    )
    return " ".join(filter(None, (first_name, name, last_name)))


def repeats_stored_identity(row: ImportRow) -> bool:
    """An identity provider can give no name, or an email address that the form refuses."""
    is_refused = row.problem is not None and row.problem.column in (Column.NAME, Column.EMAIL)
    return is_refused and row.record is not None and not row.changed_columns


def check_name(row: ImportRow) -> None:
    """Text without a letter is a count or a separator line."""
    if not any(map(str.isalpha, name := row.values[Column.NAME])):
        row.report_problem(Cause.INVALID_VALUE, Column.NAME, name)


def check_phone(row: ImportRow) -> None:
    if NUMERIC_PHONE.fullmatch(phone := row.get_text(Column.PHONE)):
        row.report_problem(Cause.NUMERIC_PHONE, Column.PHONE, phone)


def pair_participants(matcher: RecordMatcher) -> None:
    get_name = build_key_function(Column.NAME)
    get_email = build_key_function(Column.EMAIL)
    matcher.pair_by_unique_key(build_key_function(Column.CODE))
    matcher.pair_by_key(lambda values: (get_name(values), get_email(values)))
    matcher.pair_by_unique_key(get_name)
    matcher.pair_by_unique_key(get_email)
    # Without an email address, a row could be any of the remaining people with its name.
    for rows, records in matcher.group_by_key(get_name):
        for row in rows if matcher.list_unpaired(records) else ():
            if row.record is None and Column.EMAIL not in row.values:
                row.report_problem(Cause.AMBIGUOUS_KEY)
