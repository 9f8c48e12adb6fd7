"""Queueing, reading and deleting exports. Their files hold personal data."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from vozi.clock import get_now
from vozi.database import db, release_connection
from vozi.errors.requests import NotFoundError
from vozi.gateways import get_gateways
from vozi.models.exports import ExportStatus, FileExport
from vozi.schemas.exports import ExportInput
from vozi.schemas.files import SharedFileOutput
from vozi.services.tasks import enqueue_task

BUILD_TIMEOUT = timedelta(minutes=10)
RETENTION_PERIOD = timedelta(minutes=15)

IS_DISCARDED = FileExport.event_id.is_(None)
PENDING_STATUSES = (ExportStatus.QUEUED, ExportStatus.BUILDING)


def create_export(event_id: UUID, export_input: ExportInput) -> FileExport:
    export = FileExport(event_id=event_id, kind=export_input.kind, locale=export_input.locale)
    db.session.add(export)
    db.session.flush()
    enqueue_task("build_export", export.id)
    return export


def get_export(event_id: UUID, export_id: UUID) -> FileExport:
    """The timeout applies here, since no task runs while the worker or the broker is down."""
    export = db.session.scalar(
        select(FileExport).filter_by(id=export_id, event_id=event_id).where(~is_expired())
    )
    if export is None:
        raise NotFoundError(resource=FileExport.__name__)
    if export.status in PENDING_STATUSES and export.created_at <= get_now() - BUILD_TIMEOUT:
        export.status = ExportStatus.FAILED
    return export


def read_export_file(event_id: UUID, export_id: UUID) -> SharedFileOutput:
    """Raise NotFoundError until the export is ready."""
    export = get_export(event_id, export_id)
    release_connection()
    return SharedFileOutput.model_validate_json(get_gateways().storage.get_file(export.storage_key))


def is_expired() -> ColumnElement[bool]:
    return FileExport.created_at <= get_now() - RETENTION_PERIOD


def enqueue_waiting_exports() -> None:
    statement = select(FileExport.id).filter_by(status=ExportStatus.QUEUED)
    for export_id in db.session.scalars(statement.where(~IS_DISCARDED, ~is_expired())):
        enqueue_task("build_export", export_id)


def discard_event_exports(event_id: UUID) -> None:
    """End access at once, and delete the files after the commit."""
    statement = update(FileExport).filter_by(event_id=event_id).values(event_id=None)
    if db.session.scalars(statement.returning(FileExport.id)).all():
        enqueue_task("delete_export_files")


def delete_export_files() -> None:
    """A storage outage rolls the transaction back, so the next run finds the same rows."""
    statement = select(FileExport).where(IS_DISCARDED | is_expired())
    for export in db.session.scalars(statement.with_for_update(skip_locked=True)).all():
        get_gateways().storage.delete_file(export.storage_key)
        db.session.delete(export)
