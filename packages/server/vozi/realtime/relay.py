"""Relays socket events and other channel messages between processes through Redis.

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

from vozi.services.publishing.channels import channels_by_name

logger = logging.getLogger(__name__)

NAMESPACE = "/"
# Carries python-socketio's own messages, such as the disconnect of another worker's socket.
MANAGER_CHANNEL = "vozi-socket-manager"
EVENT_LOSS_CHANNEL = "vozi-event-loss"
TIMEOUT_SECONDS = 3
RETRY_INTERVAL_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 10


class RedisRelay(PubSubManager):  # type: ignore[misc]  # python-socketio has no type stubs.
    def __init__(self, redis_url: str) -> None:
        super().__init__()
        self._sender_id: bytes = self.host_id.encode()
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

    def publish(self, channel_name: str, data: bytes) -> None:
        """Send `data` to every other process that listens."""
        # During an outage, a timeout for each event would delay this process's own sockets.
        if self._is_reporting_loss:
            return
        try:
            self._redis.publish(channel_name, self._sender_id + b" " + data)
        except RedisError as error:
            logger.error("Cannot publish socket events to Redis: %s", error)
            self.report_event_loss()

    def disconnect_local_sockets(self) -> None:
        """Their apps reconnect within 30 s, and then refetch."""
        socket_ids = {socket_id for socket_id, _ in self.get_participants(NAMESPACE, room=None)}
        # Each disconnect scans every remaining room, which takes seconds for thousands of sockets.
        for room in list(filter(None, self.rooms.get(NAMESPACE, ()))):
            for socket_id in socket_ids.intersection(self.rooms[NAMESPACE][room]):
                self.basic_leave_room(socket_id, NAMESPACE, room)
        for socket_id in socket_ids:
            self.server.disconnect(socket_id, ignore_queue=True)

    def report_event_loss(self) -> None:
        """Make every process disconnect its sockets, as soon as Redis accepts the message."""
        if not self._is_reporting_loss:
            self._is_reporting_loss = True
            Thread(target=self._publish_event_loss, daemon=True).start()

    def _publish_event_loss(self) -> None:
        while self._is_reporting_loss:
            try:
                self._redis.publish(EVENT_LOSS_CHANNEL, "")
                self._is_reporting_loss = False
            except RedisError:
                time.sleep(RETRY_INTERVAL_SECONDS)

    def _publish(self, data: dict[str, Any]) -> None:
        self.publish(MANAGER_CHANNEL, json.dumps(data).encode())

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
            subscription.subscribe(MANAGER_CHANNEL, EVENT_LOSS_CHANNEL, *channels_by_name)
            while True:
                match subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS):
                    case {"type": "subscribe"} if was_interrupted:
                        was_interrupted = False
                        self.disconnect_local_sockets()
                    case {"type": "message", "channel": channel_name, "data": message}:
                        yield from self._dispatch_message(channel_name.decode(), message)

    def _dispatch_message(self, channel_name: str, message: bytes) -> Iterator[bytes]:
        """Yield the message if python-socketio must handle it."""
        sender_id, _, data = message.partition(b" ")
        if channel_name == EVENT_LOSS_CHANNEL:
            self.disconnect_local_sockets()
        elif channel_name == MANAGER_CHANNEL:
            yield data
        elif sender_id != self._sender_id:
            try:
                channels_by_name[channel_name].receive(data)
            except Exception:
                logger.exception("Cannot handle a message of the channel %s.", channel_name)
