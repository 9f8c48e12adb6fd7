"""The personal codes of imported participants, and their mail."""

from collections.abc import Sequence

from sqlalchemy import delete

from vozi.database import db
from vozi.models.events import Event
from vozi.models.mail import OutgoingMail
from vozi.models.memberships import Invitation
from vozi.schemas.imports import ImportColumn as Column
from vozi.services.imports.bulk import insert_records
from vozi.services.imports.rows import ImportRow, Values
from vozi.services.invite_codes import generate_code
from vozi.services.participants.bulk_mail import Invitee, store_invitation_mails
from vozi.services.tasks import enqueue_task


def is_invitee(row: ImportRow) -> bool:
    """Whether the row gives a new email address to someone who can still join with a code."""
    can_join = row.record is None or bool(row.record[Column.CODE] and row.record["active"])
    return can_join and row.writes_column(Column.EMAIL)


def needs_code(row: ImportRow) -> bool:
    """As in the form, a code that a previous address may have received stops working."""
    if row.record is None:
        return True
    has_mailable_code = bool(row.record[Column.CODE] and row.record[Column.EMAIL])
    return has_mailable_code and row.writes_column(Column.EMAIL)


def save_invitations(
    event: Event, rows: Sequence[ImportRow], defaults: Values, sends_mail: bool
) -> None:
    replaced_ids = [row.record_id for row in rows if row.record and needs_code(row)]
    db.session.execute(delete(Invitation).where(Invitation.membership_id.in_(replaced_ids)))
    db.session.execute(delete(OutgoingMail).where(OutgoingMail.membership_id.in_(replaced_ids)))
    new_codes = {row.record_id: generate_code() for row in rows if needs_code(row)}
    insert_records(
        Invitation,
        [{"membership_id": record_id, "code": code} for record_id, code in new_codes.items()],
    )
    if sends_mail:
        codes = {row.record_id: row.record[Column.CODE] for row in rows if row.record} | new_codes
        invitees = [
            build_invitee(row.merge_values(defaults), codes[row.record_id])
            for row in filter(is_invitee, rows)
        ]
        store_invitation_mails(event, invitees)
        enqueue_task("send_due_mail")


def build_invitee(participant: Values, code: str) -> Invitee:
    return Invitee(
        membership_id=participant["id"],
        name=participant[Column.NAME],
        email=participant[Column.EMAIL],
        locale=participant[Column.LOCALE],
        role=participant[Column.ROLE],
        code=code,
    )
