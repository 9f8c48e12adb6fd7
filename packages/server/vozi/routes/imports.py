"""Imports of participants, vehicles, stops and matches."""

from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from vozi.models.memberships import Membership, Role
from vozi.routes.api import define_operation
from vozi.routes.authorization import require_role
from vozi.routes.uploads import limit_file_size
from vozi.schemas.files import SharedFileOutput
from vozi.schemas.imports import (
    MAX_IMPORT_BYTES,
    FileImportOutput,
    ImportAnswerInput,
    ImportConfirmationInput,
    ImportInput,
    ImportTemplateQuery,
)
from vozi.services.imports import requests
from vozi.services.imports.templates import build_template

blueprint = Blueprint("imports", __name__, url_prefix="/events/<uuid:event_id>")


@blueprint.get("/import-template")
@require_role(Role.ORGANIZER)
@define_operation()
def get_import_template(actor: Membership, query: ImportTemplateQuery) -> SharedFileOutput:
    """Get an empty workbook with the columns of an import."""
    return build_template(query.kind, query.locale)


@blueprint.post("/imports")
@require_role(Role.ORGANIZER)
@limit_file_size(MAX_IMPORT_BYTES)
@define_operation(HTTPStatus.ACCEPTED)
def upload_import(actor: Membership, form: ImportInput) -> FileImportOutput:
    """Upload a CSV, XLSX or iCalendar file. Its preview is built in the background."""
    return requests.upload_import(actor, form.kind, form.file.read())


@blueprint.get("/imports/<uuid:import_id>")
@require_role(Role.ORGANIZER)
@define_operation()
def get_import(actor: Membership, import_id: UUID) -> FileImportOutput:
    """Get the status of the organizer's own import, with its preview, refusal or result."""
    return requests.read_import(actor, import_id)


@blueprint.post("/imports/<uuid:import_id>/answers")
@require_role(Role.ORGANIZER)
@define_operation(HTTPStatus.ACCEPTED)
def answer_import_question(
    actor: Membership, import_id: UUID, json: ImportAnswerInput
) -> FileImportOutput:
    """Answer one of the preview's questions, which rebuilds the preview."""
    return requests.answer_question(actor, import_id, json)


@blueprint.post("/imports/<uuid:import_id>/confirm")
@require_role(Role.ORGANIZER)
@define_operation(HTTPStatus.ACCEPTED)
def confirm_import(
    actor: Membership, import_id: UUID, json: ImportConfirmationInput
) -> FileImportOutput:
    """Apply the valid rows to the event's current data, in one transaction."""
    return requests.confirm_import(actor, import_id, json.sends_invitations)


@blueprint.delete("/imports/<uuid:import_id>")
@require_role(Role.ORGANIZER)
@define_operation()
def cancel_import(actor: Membership, import_id: UUID) -> None:
    """Delete the import's file and preview, unless it is being applied."""
    requests.cancel_import(actor, import_id)
