"""Queueing, finishing and deleting imports. Their files and previews hold personal data."""

from datetime import timedelta
from typing import Any

from sqlalchemy import ColumnElement, select, update

from vozi.clock import get_now
from vozi.database import db
from vozi.gateways import get_gateways
from vozi.models.imports import FileImport, ImportStatus
from vozi.schemas.imports import ImportRefusalCause, ImportRefusalOutput
from vozi.services.tasks import enqueue_task

RETENTION_PERIOD = timedelta(hours=3)
RETRY_DELAY = timedelta(seconds=30)
MAX_ATTEMPT_COUNT = 5

IS_DISCARDED = FileImport.event_id.is_(None)
IS_PENDING = ~IS_DISCARDED & FileImport.status.in_([ImportStatus.READING, ImportStatus.APPLYING])
IS_FINISHED = FileImport.status.in_([ImportStatus.REFUSED, ImportStatus.APPLIED])


def start_processing(file_import: FileImport, status: ImportStatus) -> None:
    file_import.status = status
    file_import.revision += 1
    file_import.attempt_count = 0
    enqueue_attempt(file_import)


def enqueue_attempt(file_import: FileImport) -> None:
    file_import.enqueued_at = get_now()
    file_import.attempt_count += 1
    enqueue_task("process_import", file_import.id)


def retry_stalled_imports() -> None:
    statement = select(FileImport).where(
        IS_PENDING, FileImport.enqueued_at <= get_now() - RETRY_DELAY
    )
    for file_import in db.session.scalars(statement.with_for_update(skip_locked=True)):
        if file_import.attempt_count < MAX_ATTEMPT_COUNT:
            enqueue_attempt(file_import)
        else:
            refuse_import(file_import, ImportRefusalCause.PROCESSING_FAILED)


def refuse_import(
    file_import: FileImport, cause: ImportRefusalCause, number: int | None = None
) -> None:
    refusal = ImportRefusalOutput(cause=cause, number=number)
    finish_import(file_import, ImportStatus.REFUSED, {"refusal": refusal.model_dump()})


def finish_import(file_import: FileImport, status: ImportStatus, outcome: dict[str, Any]) -> None:
    """`outcome` replaces the preview, and must not hold any of the file's content."""
    file_import.status = status
    file_import.outcome = outcome
    file_import.answers = {}
    enqueue_task("delete_import_files")


def discard_imports(*conditions: ColumnElement[bool]) -> None:
    """Delete the previews at once, and the files after the commit."""
    statement = update(FileImport).where(*conditions).values(event_id=None, outcome={}, answers={})
    if db.session.scalars(statement.returning(FileImport.id)).all():
        enqueue_task("delete_import_files")


def discard_expired_imports() -> None:
    discard_imports(FileImport.created_at <= get_now() - RETENTION_PERIOD)


def delete_import_files() -> None:
    """A storage outage rolls the transaction back, so the next run finds the same rows."""
    statement = select(FileImport).where(IS_DISCARDED | (IS_FINISHED & FileImport.has_file))
    for file_import in db.session.scalars(statement.with_for_update(skip_locked=True)).all():
        get_gateways().storage.delete_file(file_import.storage_key)
        file_import.has_file = False
        if file_import.event_id is None:
            db.session.delete(file_import)
