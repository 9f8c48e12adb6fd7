"""The database session, and work that must wait for its commit."""

import logging
import time
from collections.abc import Callable
from enum import StrEnum, auto
from inspect import iscoroutinefunction
from math import inf

import psycopg
from flask import Flask
from flask_sqlalchemy_lite import SQLAlchemy
from sqlalchemy import URL, Engine, ExceptionContext, event, make_url
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.pool import ConnectionPoolEntry, Pool

logger = logging.getLogger(__name__)

MAX_UNCHECKED_IDLE_SECONDS = 0.1


class DatabasePool(StrEnum):
    """With a pool each, waves of refetches and pings queue behind each other, not before taps.

    Only DEFAULT has transactions; the others save their two round trips.
    """

    DEFAULT = auto()
    READS = auto()
    PINGS = auto()


db = SQLAlchemy(
    engine_options={
        "max_overflow": 0,
        "pool_timeout": 10,
        # The most recently used connection is the likeliest to have a statement prepared.
        "pool_use_lifo": True,
        # Parameters hold codes, coordinates and message text, which logs must not contain.
        "hide_parameters": True,
        "connect_args": {"options": "-c timezone=UTC", "connect_timeout": 5},
    },
    session_options={"expire_on_commit": False},
)


@event.listens_for(Engine, "handle_error")
def redact_database_error(context: ExceptionContext) -> None:
    """PostgreSQL quotes the rejected values in these errors, and logs must not contain them."""
    error = context.original_exception
    if isinstance(error, psycopg.IntegrityError | psycopg.DataError):
        error.args = (
            f"SQLSTATE {error.sqlstate}: table={error.diag.table_name}, "
            f"column={error.diag.column_name}, constraint={error.diag.constraint_name}",
        )
        if context.sqlalchemy_exception is not None:
            context.sqlalchemy_exception.args = error.args


@event.listens_for(Pool, "checkin")
def record_checkin_time(_connection: object, entry: ConnectionPoolEntry) -> None:
    entry.info["checkin_time"] = time.monotonic()


@event.listens_for(Pool, "checkout")
def check_idle_connection(
    connection: psycopg.Connection, entry: ConnectionPoolEntry, _proxy: object
) -> None:
    """Replace a connection that a PostgreSQL restart closed.

    `pool_pre_ping` does that too, but adds a round trip to every request of a busy server.
    """
    if time.monotonic() - entry.info.get("checkin_time", inf) > MAX_UNCHECKED_IDLE_SECONDS:
        try:
            connection.execute("SELECT 1")
            connection.commit()
        except psycopg.OperationalError as error:
            raise DisconnectionError from error


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def register_database(app: Flask, database_url: str) -> None:
    url = build_engine_url(database_url)
    app.config["SQLALCHEMY_ENGINES"] = {
        DatabasePool.DEFAULT: {"url": url, "pool_size": 8},
        DatabasePool.READS: {"url": url, "pool_size": 2, "isolation_level": "AUTOCOMMIT"},
        DatabasePool.PINGS: {"url": url, "pool_size": 2, "isolation_level": "AUTOCOMMIT"},
    }
    db.init_app(app)
    # The extension's teardown of async sessions would start an event loop in every request.
    app.teardown_appcontext_funcs = [
        function for function in app.teardown_appcontext_funcs if not iscoroutinefunction(function)
    ]


def use_database_pool(pool: DatabasePool) -> None:
    """Call it before the session's first statement."""
    db.session.bind = db.get_engine(pool)


def release_connection() -> None:
    """Return the connection to the pool before slow I/O. Call it before any change is made."""
    db.session.commit()


def run_after_commit(callback: Callable[[], object]) -> None:
    """Defer `callback` until `commit_transaction`; a failed request never runs it."""
    db.session.info.setdefault("after_commit", []).append(callback)


def commit_transaction() -> None:
    """Commit, then run the deferred callbacks. Their failure does not fail the request."""
    callbacks = db.session.info.pop("after_commit", [])
    db.session.commit()
    for callback in callbacks:
        try:
            callback()
        except Exception:
            logger.exception("An after-commit callback failed.")
