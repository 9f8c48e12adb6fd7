"""Admits phones to the socket at the rate that this worker can serve.

After an outage, every phone connects and refetches. If all were admitted, their requests would
time out in the queue and be repeated, for minutes.
"""

import random
import time
from math import inf

from vozi.database import DatabasePool, get_queue_length
from vozi.errors.requests import ServerBusyError

MAX_READ_QUEUE_LENGTH = 30
RETRY_SPACING_SECONDS = 0.02
MIN_RETRY_DELAY_SECONDS = 2
MAX_RETRY_DELAY_SECONDS = 18
# Phones that other workers refused keep arriving after this worker's last retry.
BUSY_EXTENSION_SECONDS = 20


class SocketAdmission:
    def __init__(self) -> None:
        self._last_retry_time = -inf

    def check_capacity(self) -> None:
        if get_queue_length(DatabasePool.READS) > MAX_READ_QUEUE_LENGTH:
            raise ServerBusyError(retry_after_ms=round(1000 * self._schedule_retry()))

    def is_busy(self) -> bool:
        return time.monotonic() < self._last_retry_time + BUSY_EXTENSION_SECONDS

    def _schedule_retry(self) -> float:
        """Return the seconds until the next free time. Once none is left, choose one at random."""
        now = time.monotonic()
        delay = max(self._last_retry_time + RETRY_SPACING_SECONDS - now, MIN_RETRY_DELAY_SECONDS)
        if delay > MAX_RETRY_DELAY_SECONDS:
            return random.uniform(MIN_RETRY_DELAY_SECONDS, MAX_RETRY_DELAY_SECONDS)
        self._last_retry_time = now + delay
        return delay
