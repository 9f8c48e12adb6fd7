"""Background loops that send a web process's queued and batched socket events."""

import atexit
import logging
import time
from collections.abc import Callable
from functools import partial
from threading import Thread
from typing import Any

from flask import Flask

from vozi.database import DatabasePool, use_database_pool
from vozi.priority import priority_gate
from vozi.realtime.relay import RedisRelay
from vozi.services.publishing.batches import Batch, flush_socket_events, registered_batches
from vozi.services.publishing.emitter import socket_operations

logger = logging.getLogger(__name__)

SHUTDOWN_POLL_SECONDS = 0.2


def start_delivery_loops(app: Flask) -> None:
    """Under gevent's monkey patching, these threads are greenlets."""
    Thread(target=run_operation_loop, args=[app], daemon=True).start()
    for batch in registered_batches:
        Thread(target=run_batch_loop, args=[app, batch], daemon=True).start()


def start_worker_delivery(
    app: Flask, *, is_stopping: Callable[[], bool], is_replacement: bool
) -> None:
    """Deliver events for the lifetime of a gunicorn worker."""
    relay: RedisRelay = app.extensions["relay"]
    relay.initialize()
    start_delivery_loops(app)
    Thread(target=run_shutdown_loop, args=[app, relay, is_stopping], daemon=True).start()
    atexit.register(run_operation, app, flush_socket_events)
    if is_replacement:
        # The previous worker may have died between a commit and its socket events.
        relay.report_event_loss()


def run_shutdown_loop(app: Flask, relay: RedisRelay, is_stopping: Callable[[], bool]) -> None:
    """gunicorn waits for open sockets, and accepts new ones for up to a second after SIGTERM."""
    while True:
        time.sleep(SHUTDOWN_POLL_SECONDS)
        if is_stopping():
            run_operation(app, relay.disconnect_local_sockets)


def run_operation_loop(app: Flask) -> None:
    while True:
        run_operation(app, socket_operations.get())


def run_batch_loop(app: Flask, batch: Batch[Any]) -> None:
    while True:
        next_flush_time = time.monotonic() + batch.interval_seconds
        run_operation(app, partial(flush_batch, batch))
        time.sleep(max(next_flush_time - time.monotonic(), 0))


def flush_batch(batch: Batch[Any]) -> None:
    priority_gate.wait_for_changes()
    use_database_pool(DatabasePool.BATCHES)
    batch.flush()


def run_operation(app: Flask, operation: Callable[[], object]) -> None:
    """A failure must not end the loop. The app's periodic refetch repairs the lost event."""
    try:
        with app.app_context():
            operation()
    except Exception:
        logger.exception("A socket delivery failed.")
