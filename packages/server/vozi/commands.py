"""Flask CLI commands for operators."""

from uuid import UUID

import click
from flask import Flask
from flask.cli import AppGroup
from pydantic import ValidationError
from sqlalchemy import select

from vozi.database import commit_transaction, db
from vozi.errors.requests import convert_validation_error
from vozi.models.events import Event
from vozi.schemas.events import EventInput
from vozi.services.setup import events

event_commands = AppGroup("events", help="Create events and grant organizer access.")


def register_commands(app: Flask) -> None:
    app.cli.add_command(event_commands)


@event_commands.command("create")
@click.option("--name", required=True)
@click.option("--start-date", required=True, metavar="YYYY-MM-DD")
@click.option("--end-date", required=True, metavar="YYYY-MM-DD")
@click.option("--timezone", required=True, help="An IANA name such as Europe/Zagreb.")
def create_event(**options: str) -> None:
    """Create an event and print a single-use organizer code."""
    try:
        details = EventInput.model_validate(options)
    except ValidationError as error:
        raise click.UsageError(str(convert_validation_error(error))) from error
    print_organizer_code(events.create_event(details))


@event_commands.command("list")
def list_events() -> None:
    """Print each event's id, start date and name."""
    for event in db.session.scalars(select(Event).order_by(Event.start_date)):
        click.echo(f"{event.id}  {event.start_date}  {event.name}")


@event_commands.command("invite-organizer")
@click.argument("event_id", type=click.UUID)
def invite_organizer(event_id: UUID) -> None:
    """Print a single-use organizer code for an existing event."""
    event = db.session.get(Event, event_id)
    if event is None:
        raise click.UsageError(f"No event has the id {event_id}.")
    print_organizer_code(event)


def print_organizer_code(event: Event) -> None:
    invitation = events.invite_organizer(event)
    commit_transaction()
    click.echo(f"Event id: {event.id}")
    click.echo(f"Organizer code: {invitation.code}")
