"""Faults that last for a `with` block."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from sqlalchemy import text

from dev.topology.processes import wait_until
from vozi.database import db


@contextmanager
def stop_service(service):
    service.stop()
    try:
        yield
    finally:
        service.start()


@contextmanager
def suspend_service(service):
    """The service keeps its connections and accepts new ones, but answers nothing."""
    service.process.suspend()
    try:
        yield
    finally:
        service.process.resume()


@contextmanager
def block_ride_change(client, path, action):
    """Yield the future response of a request that waits in the middle of its transaction."""
    waiting_lock_count = text("SELECT count(*) FROM pg_locks WHERE NOT granted")
    with ThreadPoolExecutor() as executor, db.engine.begin() as connection:
        connection.execute(text("LOCK TABLE ride_audit_entries IN SHARE MODE"))
        response = executor.submit(client.post, path, action)
        wait_until(lambda: connection.scalar(waiting_lock_count), "the request to block")
        yield response
