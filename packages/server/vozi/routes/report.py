"""The organizer's report, and the exports of rides and participants."""

from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from vozi.models.memberships import Membership, Role
from vozi.rate_limits import RateLimit
from vozi.routes.api import define_operation
from vozi.routes.authorization import require_role
from vozi.schemas.exports import ExportInput, FileExportOutput
from vozi.schemas.files import SharedFileOutput
from vozi.schemas.report import ReportOutput, ReportQuery
from vozi.services.exports import lifecycle
from vozi.services.report import read_report

blueprint = Blueprint("report", __name__, url_prefix="/events/<uuid:event_id>")


@blueprint.get("/report")
@require_role(Role.ORGANIZER)
@define_operation()
def get_report(actor: Membership, query: ReportQuery) -> ReportOutput:
    """Get the figures of a day in the event's timezone, or of the whole event."""
    return read_report(actor.event, query.date)


@blueprint.post("/exports")
@require_role(Role.ORGANIZER)
@RateLimit("exports", "20 per 10 minutes")
@define_operation(HTTPStatus.ACCEPTED)
def create_export(actor: Membership, json: ExportInput) -> FileExportOutput:
    """Start to build a workbook in the background."""
    return FileExportOutput.model_validate(lifecycle.create_export(actor.event_id, json))


@blueprint.get("/exports/<uuid:export_id>")
@require_role(Role.ORGANIZER)
@define_operation()
def get_export(actor: Membership, export_id: UUID) -> FileExportOutput:
    """Get the status and the progress of an export."""
    return FileExportOutput.model_validate(lifecycle.get_export(actor.event_id, export_id))


@blueprint.get("/exports/<uuid:export_id>/file")
@require_role(Role.ORGANIZER)
@define_operation()
def get_export_file(actor: Membership, export_id: UUID) -> SharedFileOutput:
    """Download the workbook of an export that is ready."""
    return lifecycle.read_export_file(actor.event_id, export_id)
