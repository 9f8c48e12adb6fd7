"""An organizer's requests about an import. None of them reads the file."""

from uuid import UUID

from sqlalchemy import Select, select

from vozi.clock import get_now
from vozi.database import commit_transaction, db
from vozi.errors.imports import ImportNotReadyError
from vozi.errors.requests import NotFoundError
from vozi.gateways import get_gateways
from vozi.models.imports import FileImport, ImportKind, ImportStatus
from vozi.models.memberships import Membership
from vozi.schemas.imports import FileImportOutput, ImportAnswerInput, ImportPreviewOutput
from vozi.services.imports.lifecycle import discard_imports, start_processing

CONFIRMED_STATUSES = (ImportStatus.APPLYING, ImportStatus.APPLIED)
# A confirmed import completes even if the organizer leaves its screen.
IS_UNCONFIRMED = FileImport.status != ImportStatus.APPLYING


def upload_import(organizer: Membership, kind: ImportKind, content: bytes) -> FileImportOutput:
    """Store the file for its preview. It replaces the organizer's previous file of `kind`."""
    file_import = FileImport(
        event_id=organizer.event_id,
        organizer_id=organizer.id,
        kind=kind,
        status=ImportStatus.READING,
        attempt_count=0,
        enqueued_at=get_now(),
    )
    # The row is committed before the file exists, so that a crash leaves no file without a row.
    db.session.add(file_import)
    commit_transaction()
    get_gateways().storage.put_file(file_import.storage_key, content)

    discard_imports(
        FileImport.organizer_id == organizer.id,
        FileImport.kind == kind,
        FileImport.id != file_import.id,
        IS_UNCONFIRMED,
    )
    start_processing(file_import, ImportStatus.READING)
    return build_output(file_import)


def read_import(organizer: Membership, import_id: UUID) -> FileImportOutput:
    return build_output(get_own_import(select(FileImport), organizer, import_id))


def answer_question(
    organizer: Membership, import_id: UUID, answer: ImportAnswerInput
) -> FileImportOutput:
    file_import = get_own_import(select(FileImport).with_for_update(), organizer, import_id)
    if answer.question_id not in (question.id for question in get_preview(file_import).questions):
        raise NotFoundError(resource="ImportQuestion")
    file_import.answers = file_import.answers | {answer.question_id: answer.value}
    start_processing(file_import, ImportStatus.READING)
    return build_output(file_import)


def confirm_import(
    organizer: Membership, import_id: UUID, sends_invitations: bool
) -> FileImportOutput:
    """Start applying the previewed import. Repeating the request changes nothing."""
    file_import = get_own_import(select(FileImport).with_for_update(), organizer, import_id)
    if file_import.status not in CONFIRMED_STATUSES:
        preview = get_preview(file_import)
        if preview.new_count + preview.updated_count + preview.unchanged_count == 0:
            raise ImportNotReadyError
        file_import.sends_invitations = sends_invitations
        start_processing(file_import, ImportStatus.APPLYING)
    return build_output(file_import)


def cancel_import(organizer: Membership, import_id: UUID) -> None:
    discard_imports(
        FileImport.id == import_id, FileImport.organizer_id == organizer.id, IS_UNCONFIRMED
    )


def get_own_import(
    statement: Select[FileImport], organizer: Membership, import_id: UUID
) -> FileImport:
    file_import = db.session.scalar(
        statement.filter_by(id=import_id, event_id=organizer.event_id, organizer_id=organizer.id)
    )
    if file_import is None:
        raise NotFoundError(resource=FileImport.__name__)
    return file_import


def get_preview(file_import: FileImport) -> ImportPreviewOutput:
    if file_import.status is not ImportStatus.PREVIEWED:
        raise ImportNotReadyError
    return ImportPreviewOutput.model_validate(file_import.outcome["preview"])


def build_output(file_import: FileImport) -> FileImportOutput:
    return FileImportOutput(id=file_import.id, status=file_import.status, **file_import.outcome)
