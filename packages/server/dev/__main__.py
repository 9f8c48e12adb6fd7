"""The development command line: `python -m dev --help`."""

import logging

import click
import psycopg
from flask import Flask
from werkzeug.serving import make_server

from dev.app import create_dev_app
from dev.databases import create_database, drop_database, get_database_url
from dev.demo import seed_demo_data
from dev.demo.movement import start_vehicle_simulation
from dev.openapi import OPENAPI_PATH, build_openapi_text
from dev.scheduler import start_periodic_tasks
from vozi.realtime.delivery import start_delivery_loops

DEFAULT_PORT = 8000

port_option = click.option("--port", envvar="API_PORT", default=DEFAULT_PORT)


@click.group()
def cli() -> None:
    """Development commands of the Vozi server."""


@cli.command("serve")
@click.option("--host", envvar="API_HOST", default="127.0.0.1")
@port_option
def serve_demo(host: str, port: int) -> None:
    """Serve the API with the demo tournament."""
    logging.getLogger("dev").setLevel(logging.INFO)
    database_url = get_database_url()
    prepare_database(database_url, is_reset=False)
    app = create_dev_app(database_url, port)
    with app.app_context():
        seed_demo_data()
    start_vehicle_simulation(app)
    run_server(app, host, port)


@cli.command("serve-e2e")
@port_option
def serve_e2e(port: int) -> None:
    """Serve the API on an empty database of its own, for the end-to-end tests."""
    database_url = get_database_url("_e2e")
    prepare_database(database_url, is_reset=True)
    run_server(create_dev_app(database_url, port), "127.0.0.1", port)


@cli.command("reset")
@port_option
def reset_demo(port: int) -> None:
    """Replace the development database with a demo tournament dated around today."""
    database_url = get_database_url()
    prepare_database(database_url, is_reset=True)
    with create_dev_app(database_url, port).app_context():
        seed_demo_data()
    click.echo("The demo data was reset.")


@cli.command("openapi")
def write_openapi() -> None:
    """Write openapi.json."""
    app = create_dev_app(get_database_url(), DEFAULT_PORT)
    OPENAPI_PATH.write_text(build_openapi_text(app), encoding="utf-8")


def prepare_database(database_url: str, *, is_reset: bool) -> None:
    try:
        if is_reset:
            drop_database(database_url)
        create_database(database_url)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        raise click.ClickException(
            f"Cannot use PostgreSQL: {str(error).splitlines()[0]}\n"
            "Start PostgreSQL and give your user a role that can create databases\n"
            '(sudo -u postgres createuser --createdb "$USER"), or set\n'
            "DATABASE_URL=postgresql://user:password@host:5432/vozi."
        ) from error


def run_server(app: Flask, host: str, port: int) -> None:
    logging.basicConfig(level=logging.WARNING, format="%(levelname)s %(name)s: %(message)s")
    # Werkzeug's access log would record the socket token in the query string.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    start_delivery_loops(app)
    start_periodic_tasks(app)
    server = make_server(host, port, app, threaded=True)
    click.echo(f"API: http://{host}:{port}")
    server.serve_forever()


if __name__ == "__main__":
    cli()
