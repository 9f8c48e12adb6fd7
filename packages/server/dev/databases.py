"""Creates and migrates the development and test databases."""

import os
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parent.parent
# The local socket and the operating system's user name, as `psql` uses by default.
DEFAULT_DATABASE_URL = "postgresql:///vozi"


def get_database_url(name_suffix: str = "") -> str:
    """Return `DATABASE_URL`, with `name_suffix` appended to the database name."""
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=f"{url.database}{name_suffix}").render_as_string(hide_password=False)


def execute_database_command(database_url: str, template: sql.SQL) -> None:
    """Run `template`, with the database's name filled in, from the maintenance database."""
    url = make_url(database_url)
    maintenance_url = url.set(drivername="postgresql", database="postgres")
    address = maintenance_url.render_as_string(hide_password=False)
    with psycopg.connect(address, autocommit=True, connect_timeout=5) as connection:
        connection.execute(template.format(sql.Identifier(str(url.database))))


def create_database(database_url: str) -> None:
    """Create the database if it is absent, and apply all migrations."""
    if not can_connect(database_url):
        execute_database_command(
            database_url, sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        )
        # The data is disposable, so commits need not wait for the disk.
        execute_database_command(
            database_url, sql.SQL("ALTER DATABASE {} SET synchronous_commit = off")
        )
    command.upgrade(build_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    execute_database_command(database_url, sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"))


def can_connect(database_url: str) -> bool:
    url = make_url(database_url).set(drivername="postgresql")
    try:
        psycopg.connect(url.render_as_string(hide_password=False), connect_timeout=5).close()
    except psycopg.OperationalError:
        return False
    return True


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})
