"""Renders the public web pages."""

from flask import Response, render_template, request

from vozi.models.users import Locale

PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Vary": "Accept-Language",
}


def render_page(template_name: str, **context: str) -> Response:
    """Render a template that extends page.html, in the browser's language or else in English."""
    languages = [tag.lower().partition("-")[0] for tag in request.accept_languages.values()]
    locale = next((language for language in languages if language in list(Locale)), Locale.EN)
    return Response(render_template(template_name, locale=locale, **context), headers=PAGE_HEADERS)
