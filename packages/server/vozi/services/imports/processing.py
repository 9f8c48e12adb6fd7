"""The background work on an import: building its preview, and applying it."""

from uuid import UUID

from sqlalchemy import select

from vozi.database import db, release_connection
from vozi.gateways import get_gateways
from vozi.models.imports import FileImport, ImportKind, ImportStatus
from vozi.models.memberships import Membership, Role
from vozi.services.access import lock_event
from vozi.services.imports.files.formats import read_sheets
from vozi.services.imports.kinds.base import Importer
from vozi.services.imports.kinds.matches import MatchImporter
from vozi.services.imports.kinds.participants import ParticipantImporter
from vozi.services.imports.kinds.stops import StopImporter
from vozi.services.imports.kinds.vehicles import VehicleImporter
from vozi.services.imports.lifecycle import IS_PENDING, finish_import, refuse_import
from vozi.services.imports.plans import ImportPlan
from vozi.services.imports.questions import AnswerRequiredError, Questionnaire
from vozi.services.imports.sheets import FileRefusedError, Sheet
from vozi.services.imports.tables import Table

IMPORTERS: dict[ImportKind, type[Importer]] = {
    ImportKind.PARTICIPANTS: ParticipantImporter,
    ImportKind.VEHICLES: VehicleImporter,
    ImportKind.STOPS: StopImporter,
    ImportKind.MATCHES: MatchImporter,
}
# An import goes on only while its uploader is an organizer.
PENDING_IMPORTS = (
    select(FileImport)
    .join(Membership)
    .where(IS_PENDING, Membership.active, Membership.role == Role.ORGANIZER)
)


def process_import(import_id: UUID) -> None:
    file_import = db.session.scalar(PENDING_IMPORTS.where(FileImport.id == import_id))
    if file_import is None:
        return
    organizer = db.session.get_one(Membership, file_import.organizer_id)
    importer = IMPORTERS[file_import.kind](organizer, file_import.sends_invitations)
    release_connection()
    content = get_gateways().storage.get_file(file_import.storage_key)
    try:
        sheets = read_sheets(content, file_import.kind)
        if file_import.status is ImportStatus.READING:
            store_preview(file_import, importer, sheets)
        else:
            apply_import(file_import, importer, sheets)
    except FileRefusedError as refusal:
        if lock_pending_import(import_id, file_import.revision):
            refuse_import(file_import, refusal.cause, refusal.number)


def store_preview(file_import: FileImport, importer: Importer, sheets: list[Sheet]) -> None:
    questionnaire = Questionnaire(file_import.answers)
    try:
        table = Table(sheets, file_import.kind, questionnaire)
        plan = ImportPlan(importer, importer.read_rows(table))
        preview = plan.build_preview(table, questionnaire.questions)
    except AnswerRequiredError:
        preview = ImportPlan(importer, rows=[]).build_preview(None, questionnaire.questions)
    if lock_pending_import(file_import.id, file_import.revision):
        file_import.status = ImportStatus.PREVIEWED
        file_import.outcome = {"preview": preview.model_dump()}


def apply_import(file_import: FileImport, importer: Importer, sheets: list[Sheet]) -> None:
    import_id, revision = file_import.id, file_import.revision
    rows = importer.read_rows(Table(sheets, file_import.kind, Questionnaire(file_import.answers)))
    lock_event(importer.event_id)
    if lock_pending_import(import_id, revision):
        plan = ImportPlan(importer, rows)
        importer.write_rows(plan.written_rows)
        finish_import(file_import, ImportStatus.APPLIED, {"result": plan.counts.model_dump()})


def lock_pending_import(import_id: UUID, revision: int) -> bool:
    """Return False if the import was answered, finished or discarded while its file was read."""
    statement = PENDING_IMPORTS.where(FileImport.id == import_id, FileImport.revision == revision)
    return db.session.scalar(statement.with_for_update(of=FileImport)) is not None
