"""Rate limits that hold across workers.

Flask-Limiter wraps the same library, but its hooks also slow every request that has no limit.
"""

import logging
import time
from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from flask import current_app, g
from limits import parse
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter, RateLimiter
from redis import RedisError

from vozi.errors.requests import RateLimitedError

logger = logging.getLogger(__name__)

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

REDIS_RETRY_INTERVAL_SECONDS = 10


class RateCounters:
    """Counts in Redis, or in this process's memory while Redis is unavailable."""

    def __init__(self, redis_url: str | None) -> None:
        self._local_limiter = self._shared_limiter = FixedWindowRateLimiter(MemoryStorage())
        self._redis_retry_time = 0.0
        if redis_url:
            storage = RedisStorage(redis_url, socket_timeout=1, socket_connect_timeout=1)
            self._shared_limiter = FixedWindowRateLimiter(storage)

    def run_check(self, check: Callable[[RateLimiter], bool]) -> bool:
        if time.monotonic() >= self._redis_retry_time:
            try:
                return check(self._shared_limiter)
            except RedisError as error:
                logger.error("Cannot count rate limits in Redis: %s", error)
                self._redis_retry_time = time.monotonic() + REDIS_RETRY_INTERVAL_SECONDS
        return check(self._local_limiter)


def get_user_key() -> str:
    """Limits count per user, because a whole hotel shares one IP address."""
    return str(g.user_id)


class RateLimit:
    """As a decorator, it counts each call. `rate` has the form "20 per 10 minutes"."""

    def __init__(self, name: str, rate: str, get_key: Callable[[], str] = get_user_key) -> None:
        self._name = name
        self._rate = parse(rate)
        self._get_key = get_key

    def __call__(self, function: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
        @wraps(function)
        def run_function(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
            self.count_request()
            return function(*args, **kwargs)

        return run_function

    def count_request(self) -> None:
        require_quota(lambda limiter: limiter.hit(self._rate, self._name, self._get_key()))

    def check_quota(self) -> None:
        """Refuse a request that would exceed the limit, without counting it."""
        require_quota(lambda limiter: limiter.test(self._rate, self._name, self._get_key()))


def require_quota(check: Callable[[RateLimiter], bool]) -> None:
    if not current_app.extensions["rate_counters"].run_check(check):
        raise RateLimitedError


# HTTP and the socket count against the same limit. The window is short, because a limited message
# delays the status taps queued behind it.
limit_message_rate = RateLimit("messages", "20 per 20 seconds")
