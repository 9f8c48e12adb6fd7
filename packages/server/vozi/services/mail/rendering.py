"""Renders a mail's template twice: with the text layout and with the HTML layout."""

from datetime import datetime
from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined

from vozi.gateways.mail import RenderedMail
from vozi.models.mail import OutgoingMail

TEMPLATE_DIRECTORY = Path(__file__).parents[2] / "templates" / "mail"


def format_time(iso_time: str, pattern: str) -> str:
    return datetime.fromisoformat(iso_time).strftime(pattern)


def create_environment(layout_directory: str, *, autoescape: bool) -> Environment:
    environment = Environment(
        loader=FileSystemLoader([TEMPLATE_DIRECTORY, TEMPLATE_DIRECTORY / layout_directory]),
        autoescape=autoescape,
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
    environment.filters["format_time"] = format_time
    return environment


text_environment = create_environment("text", autoescape=False)
html_environment = create_environment("html", autoescape=True)


def render_mail(mail: OutgoingMail) -> RenderedMail:
    template_name = f"{mail.locale}/{mail.template}.jinja"
    context = {**mail.context, "locale": mail.locale}
    text_module = text_environment.get_template(template_name).make_module(context)
    return RenderedMail(
        recipient=mail.recipient,
        # A line break in an event's name must not reach the header.
        subject=" ".join(vars(text_module)["subject"].split()),
        text=str(text_module),
        html=html_environment.get_template(template_name).render(context),
    )
