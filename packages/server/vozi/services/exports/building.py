"""The background work on an export: writing its workbook and storing it."""

import logging
from collections.abc import Iterator, Sequence
from uuid import UUID

from sqlalchemy import func, select, update

from vozi.database import commit_transaction, db
from vozi.gateways import get_gateways
from vozi.models.events import Event
from vozi.models.exports import ExportKind, ExportStatus, FileExport
from vozi.schemas.files import SharedFileOutput
from vozi.services.exports.lifecycle import IS_DISCARDED
from vozi.services.exports.participants import define_participant_sheet
from vozi.services.exports.rides import define_ride_sheet
from vozi.services.exports.sheets import ExportSheet
from vozi.services.workbooks import CellValue, write_workbook

logger = logging.getLogger(__name__)

BATCH_ROW_COUNT = 2000
SHEET_DEFINITIONS = {
    ExportKind.RIDES: define_ride_sheet,
    ExportKind.PARTICIPANTS: define_participant_sheet,
}


def build_export(export_id: UUID) -> None:
    export = change_status(export_id, ExportStatus.QUEUED, ExportStatus.BUILDING)
    # An erasure updates the row under the event lock, so the row must not stay locked.
    commit_transaction()
    if export is None:
        return
    try:
        file = write_export(export)
        # This row lock keeps a deletion from running before the file exists.
        if change_status(export_id, ExportStatus.BUILDING, ExportStatus.READY):
            get_gateways().storage.put_file(export.storage_key, file.model_dump_json().encode())
    except Exception:
        logger.exception("Export %s failed.", export_id)
        db.session.rollback()
        change_status(export_id, ExportStatus.BUILDING, ExportStatus.FAILED)


def change_status(
    export_id: UUID, old_status: ExportStatus, new_status: ExportStatus
) -> FileExport | None:
    """Return None if the export was discarded or no longer has `old_status`."""
    statement = update(FileExport).filter_by(id=export_id, status=old_status).where(~IS_DISCARDED)
    return db.session.scalar(statement.values(status=new_status).returning(FileExport))


def write_export(export: FileExport) -> SharedFileOutput:
    event = db.session.get_one(Event, export.event_id)
    sheet = SHEET_DEFINITIONS[export.kind](event, export.locale)
    rows = stream_rows(export.id, sheet)
    return write_workbook(sheet.title, sheet.headers, rows, column_widths=sheet.column_widths)


def stream_rows(export_id: UUID, sheet: ExportSheet) -> Iterator[Sequence[CellValue]]:
    """Hold one batch of rows in memory, and record the progress after each."""
    counted_rows = sheet.statement.order_by(None).subquery()
    row_count = db.session.scalars(select(func.count()).select_from(counted_rows)).one()
    result = db.session.execute(sheet.statement.execution_options(yield_per=BATCH_ROW_COUNT))
    written_count = 0
    for batch in result.partitions():
        yield from map(sheet.build_cells, batch)
        written_count += len(batch)
        save_progress(export_id, written_count / max(row_count, written_count))


def save_progress(export_id: UUID, progress: float) -> None:
    """Use a second connection, since a commit would close the session's server-side cursor."""
    with db.engine.begin() as connection:
        connection.execute(update(FileExport).filter_by(id=export_id).values(progress=progress))
