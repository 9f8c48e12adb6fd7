"""The database session, and work that must wait for its commit."""

import logging
from collections.abc import Callable
from enum import StrEnum, auto
from inspect import iscoroutinefunction
from typing import cast

import psycopg
from flask import Flask
from flask_sqlalchemy_lite import SQLAlchemy
from sqlalchemy import URL, Engine, ExceptionContext, event, make_url
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.pool import Pool, PoolProxiedConnection, QueuePool

logger = logging.getLogger(__name__)

CONNECTION_SETTINGS = (
    "timezone=UTC",
    # JIT compilation would add 100 ms to the vehicle ranking.
    "jit=off",
    # Longer chains of joins run in their written order. Planning a ride's eight takes 20 ms.
    "join_collapse_limit=3",
)


class DatabasePool(StrEnum):
    """With a pool each, bursts of reads, pings and batches delay no write request.

    Only DEFAULT has transactions; the others save their two round trips. READS also serves the
    socket handshake, since reconnects come in bursts too.
    """

    DEFAULT = auto()
    READS = auto()
    PINGS = auto()
    BATCHES = auto()


class CountingQueuePool(QueuePool):
    """Counts the callers that wait for a connection."""

    waiting_count = 0

    def connect(self) -> PoolProxiedConnection:
        self.waiting_count += 1
        try:
            return super().connect()
        finally:
            self.waiting_count -= 1


db = SQLAlchemy(
    engine_options={
        "poolclass": CountingQueuePool,
        "max_overflow": 0,
        "pool_timeout": 10,
        # The most recently used connection is the likeliest to have a statement prepared.
        "pool_use_lifo": True,
        # Parameters hold codes, coordinates and message text, which logs must not contain.
        "hide_parameters": True,
        "connect_args": {
            "options": " ".join(f"-c {setting}" for setting in CONNECTION_SETTINGS),
            "connect_timeout": 5,
            # Detects a database host that disappeared without closing its connections.
            "keepalives_idle": 30,
            # Prepares a statement at its second execution instead of its sixth.
            "prepare_threshold": 1,
        },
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


@event.listens_for(Pool, "checkout")
def check_connection(connection: psycopg.Connection, _entry: object, _proxy: object) -> None:
    """Replace a connection that PostgreSQL has closed, without the round trip of `pool_pre_ping`.

    Neither read blocks. The first takes the server's last message, the second the end of stream.
    """
    try:
        connection.pgconn.consume_input()
        connection.pgconn.consume_input()
    except psycopg.OperationalError as error:
        raise DisconnectionError from error


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def register_database(app: Flask, database_url: str) -> None:
    url = build_engine_url(database_url)
    autocommit_options = {
        "url": url,
        "pool_size": 2,
        "isolation_level": "AUTOCOMMIT",
        "skip_autocommit_rollback": True,
    }
    app.config["SQLALCHEMY_ENGINES"] = {
        DatabasePool.DEFAULT: {"url": url, "pool_size": 8},
        DatabasePool.READS: autocommit_options,
        DatabasePool.PINGS: autocommit_options,
        DatabasePool.BATCHES: autocommit_options,
    }
    db.init_app(app)
    # The extension's teardown of async sessions would start an event loop in every request.
    app.teardown_appcontext_funcs = [
        function for function in app.teardown_appcontext_funcs if not iscoroutinefunction(function)
    ]


def use_database_pool(pool: DatabasePool) -> None:
    """Call it before the session's first statement."""
    db.session.bind = db.get_engine(pool)


def get_queue_length(pool: DatabasePool) -> int:
    return cast(CountingQueuePool, db.get_engine(pool).pool).waiting_count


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
