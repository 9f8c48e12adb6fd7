"""Relays socket events between processes through Redis.

Redis keeps no event for a subscriber that is away. The app refetches after each reconnect, so
sockets that may have missed an event are disconnected as soon as Redis is back. python-socketio's
own Redis manager does not report such a loss, and takes up to a minute to resubscribe.
"""

import json
import logging
import time
from collections.abc import Iterator
from threading import Thread
from typing import Any

from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry
from socketio import PubSubManager

from vozi.services.publishing.emitter import disconnect_local_sockets

logger = logging.getLogger(__name__)

CHANNEL = "vozi-socket-events"
EVENT_LOSS_MESSAGE = b"events-lost"
TIMEOUT_SECONDS = 3
RETRY_INTERVAL_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 10


class RedisRelay(PubSubManager):  # type: ignore[misc]  # python-socketio has no type stubs.
    def __init__(self, redis_url: str) -> None:
        super().__init__()
        self._is_listening = False
        self._is_reporting_loss = False
        self._redis = Redis.from_url(
            redis_url,
            socket_timeout=TIMEOUT_SECONDS,
            socket_connect_timeout=TIMEOUT_SECONDS,
            health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
            # A retry inside the client would hide the interruption.
            retry=Retry(NoBackoff(), retries=0),
        )

    def initialize(self) -> None:
        """Start listening, once: python-socketio calls this again at the first handshake."""
        if not self._is_listening:
            self._is_listening = True
            super().initialize()

    def report_event_loss(self) -> None:
        """Make every process disconnect its sockets, as soon as Redis accepts the message."""
        if not self._is_reporting_loss:
            self._is_reporting_loss = True
            Thread(target=self._publish_event_loss, daemon=True).start()

    def _publish_event_loss(self) -> None:
        while self._is_reporting_loss:
            try:
                self._redis.publish(CHANNEL, EVENT_LOSS_MESSAGE)
                self._is_reporting_loss = False
            except RedisError:
                time.sleep(RETRY_INTERVAL_SECONDS)

    def _publish(self, data: dict[str, Any]) -> None:
        # During an outage, a timeout for each event would delay this process's own sockets.
        if self._is_reporting_loss:
            return
        try:
            self._redis.publish(CHANNEL, json.dumps(data))
        except RedisError as error:
            logger.error("Cannot publish socket events to Redis: %s", error)
            self.report_event_loss()

    def _listen(self) -> Iterator[bytes]:
        was_interrupted = False
        while True:
            try:
                yield from self._receive_events(was_interrupted)
            except RedisError as error:
                logger.error("Cannot receive socket events from Redis: %s", error)
                was_interrupted = True
                time.sleep(RETRY_INTERVAL_SECONDS)

    def _receive_events(self, was_interrupted: bool) -> Iterator[bytes]:
        with self._redis.pubsub() as subscription:
            subscription.subscribe(CHANNEL)
            while True:
                match subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS):
                    case {"type": "subscribe"} if was_interrupted:
                        disconnect_local_sockets()
                    case {"type": "message", "data": data} if data == EVENT_LOSS_MESSAGE:
                        disconnect_local_sockets()
                    case {"type": "message", "data": data}:
                        yield data
