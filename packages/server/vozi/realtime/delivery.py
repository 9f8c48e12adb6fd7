"""Background loops that send a web process's queued and batched socket events."""

import logging
import time
from collections.abc import Callable
from threading import Thread
from typing import Any

from flask import Flask

from vozi.services.publishing.batches import Batch, registered_batches
from vozi.services.publishing.emitter import socket_operations

logger = logging.getLogger(__name__)


def start_delivery_loops(app: Flask) -> None:
    """Under gevent's monkey patching, these threads are greenlets."""
    Thread(target=run_operation_loop, args=[app], daemon=True).start()
    for batch in registered_batches:
        Thread(target=run_batch_loop, args=[app, batch], daemon=True).start()


def run_operation_loop(app: Flask) -> None:
    while True:
        run_operation(app, socket_operations.get())


def run_batch_loop(app: Flask, batch: Batch[Any]) -> None:
    while True:
        next_flush_time = time.monotonic() + batch.interval_seconds
        run_operation(app, batch.flush)
        time.sleep(max(next_flush_time - time.monotonic(), 0))


def run_operation(app: Flask, operation: Callable[[], object]) -> None:
    """A failure must not end the loop. The app's periodic refetch repairs the lost event."""
    try:
        with app.app_context():
            operation()
    except Exception:
        logger.exception("A socket delivery failed.")
