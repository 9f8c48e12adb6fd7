"""Gives a user's change priority over the pings, reads and batches of its worker.

A worker switches between its requests at every database query. Without a priority, a change with
twelve queries would wait twelve times for everything else.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from threading import Condition

# A change can be slow, for example while it waits for a lock or uploads a file.
MAX_DEFERRAL_SECONDS = 0.05


class PriorityGate:
    def __init__(self, max_deferral_seconds: float) -> None:
        self._max_deferral_seconds = max_deferral_seconds
        self._condition = Condition()
        self._change_count = 0

    @contextmanager
    def prioritize_change(self) -> Iterator[None]:
        with self._condition:
            self._change_count += 1
        try:
            yield
        finally:
            with self._condition:
                self._change_count -= 1
                self._condition.notify_all()

    def wait_for_changes(self) -> None:
        """Call it while holding no database connection."""
        if self._change_count > 0:
            with self._condition:
                self._condition.wait_for(
                    lambda: self._change_count == 0, self._max_deferral_seconds
                )


priority_gate = PriorityGate(MAX_DEFERRAL_SECONDS)
