"""The sheet of an event's participants, in the columns that the import reads."""

from functools import partial

from sqlalchemy import func, select

from vozi.models.events import Event
from vozi.models.imports import ImportKind
from vozi.models.memberships import Group, GroupMember, Membership
from vozi.models.users import Locale
from vozi.schemas.imports import ImportColumn as Column
from vozi.schemas.participants import ParticipantStatus
from vozi.services.exports.sheets import ExportSheet
from vozi.services.imports.kinds.participants import PARTICIPANT_RECORDS
from vozi.services.imports.vocabulary import (
    GROUP_SEPARATOR,
    KIND_TERMS,
    LOCALE_TERMS,
    ROLE_TERMS,
    Term,
    list_headers,
)
from vozi.services.invite_codes import format_code
from vozi.services.participants.reading import SORT_KEY
from vozi.services.queries import AnyRow
from vozi.services.workbooks import CellValue

# In the order of `build_participant_cells`. A width is a number of characters.
WIDTHS_BY_COLUMN = {
    Column.NAME: 28,
    Column.EMAIL: 36,
    Column.PHONE: 20,
    Column.ROLE: 14,
    Column.GROUPS: 28,
    Column.LOCALE: 12,
    Column.CODE: 14,
    Column.STATUS: 24,
}
STATUS_TERMS = {
    ParticipantStatus.NOT_MAILED: Term(
        "Not emailed", "E-poruka nije poslana", "Keine E-Mail gesendet"
    ),
    ParticipantStatus.INVITED: Term("Invited", "Pozvan", "Eingeladen"),
    ParticipantStatus.UNDELIVERABLE: Term(
        "Email not delivered", "E-poruka nije isporučena", "E-Mail unzustellbar"
    ),
    ParticipantStatus.CODE_REVOKED: Term("Code revoked", "Kod opozvan", "Code widerrufen"),
    ParticipantStatus.JOINED: Term("Joined", "Pridružen", "Beigetreten"),
    ParticipantStatus.DEACTIVATED: Term("Deactivated", "Deaktiviran", "Deaktiviert"),
    ParticipantStatus.DELETION_REQUESTED: Term(
        "Deletion requested", "Zatraženo brisanje", "Löschung beantragt"
    ),
}

GROUP_NAMES = (
    select(func.aggregate_strings(Group.name, GROUP_SEPARATOR).aggregate_order_by(Group.name))
    .join_from(Group, GroupMember)
    .where(GroupMember.membership_id == Membership.id)
    .label("group_names")
)


def define_participant_sheet(event: Event, locale: Locale) -> ExportSheet:
    statement = PARTICIPANT_RECORDS.add_columns(GROUP_NAMES).order_by(SORT_KEY, Membership.id)
    return ExportSheet(
        title=KIND_TERMS[ImportKind.PARTICIPANTS].get_name(locale),
        headers=list_headers(ImportKind.PARTICIPANTS, list(WIDTHS_BY_COLUMN), locale),
        column_widths=list(WIDTHS_BY_COLUMN.values()),
        statement=statement.where(Membership.event_id == event.id),
        build_cells=partial(build_participant_cells, locale=locale),
    )


def build_participant_cells(participant: AnyRow, locale: Locale) -> list[CellValue]:
    has_usable_code = participant.code and participant.active
    return [
        participant.name,
        participant.email,
        participant.phone,
        ROLE_TERMS[participant.role].get_name(locale),
        participant.group_names,
        LOCALE_TERMS[participant.locale].get_name(locale),
        format_code(participant.code) if has_usable_code else None,
        STATUS_TERMS[participant.status].get_name(locale),
    ]
