"""Orders a request against the test's own open transaction."""

import time
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from vozi.database import commit_transaction, db

IS_BLOCKING = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


def commit_during_request(send_request):
    """Commit once the request waits for one of the test's locks, and return its response."""
    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(send_request)
        while not (future.done() or db.session.scalar(IS_BLOCKING)):
            time.sleep(0.005)
        commit_transaction()
        return future.result()
