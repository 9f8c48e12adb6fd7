"""The web page behind an invitation's link, since mail clients do not link the app's scheme."""

import re

from flask import Blueprint, Response

from vozi.errors.requests import NotFoundError
from vozi.routes.authorization import allow_anonymous
from vozi.routes.pages import render_page
from vozi.services.invite_codes import CODE_ALPHABET, CODE_LENGTH, format_code, normalize_code

blueprint = Blueprint("join_page", __name__)


@blueprint.get("/join/<code>")
@allow_anonymous
def show_join_page(code: str) -> Response:
    """Show any well-formed code. The page reads no row, so it cannot reveal which codes exist."""
    code = normalize_code(code)
    if not re.fullmatch(f"[{CODE_ALPHABET}]{{{CODE_LENGTH}}}", code):
        raise NotFoundError(resource="route")
    page = render_page("join.html", code=code, formatted_code=format_code(code))
    # The URL contains a credential.
    page.headers.update({"Cache-Control": "no-store", "X-Robots-Tag": "noindex"})
    return page
