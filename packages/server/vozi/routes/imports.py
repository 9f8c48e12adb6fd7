"""Imports of participants, vehicles, stops and matches."""

from flask import Blueprint

from vozi.models.memberships import Membership, Role
from vozi.routes.api import define_operation
from vozi.routes.authorization import require_role
from vozi.schemas.files import SharedFileOutput
from vozi.schemas.imports import ImportTemplateQuery
from vozi.services.imports.templates import build_template

blueprint = Blueprint("imports", __name__, url_prefix="/events/<uuid:event_id>")


@blueprint.get("/import-template")
@require_role(Role.ORGANIZER)
@define_operation()
def get_import_template(actor: Membership, query: ImportTemplateQuery) -> SharedFileOutput:
    """Get an empty workbook with the columns of an import."""
    return build_template(query.kind, query.locale)
