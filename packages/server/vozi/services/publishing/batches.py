"""Collects frequent or widely distributed changes, and sends them at an interval."""

from collections import defaultdict, deque
from collections.abc import Callable, Iterable
from functools import partial
from typing import Any, Generic, TypeVar
from uuid import UUID

from vozi.database import release_connection, run_after_commit
from vozi.services.publishing.channels import Channel
from vozi.services.publishing.emitter import (
    Delivery,
    emit_events,
    emit_to_local_sockets,
    enqueue_after_commit,
    socket_operations,
)

Item = TypeVar("Item")
# Receives an event's id and the items that were added for it since the last flush.
DeliveryBuilder = Callable[[UUID, list[Item]], Iterable[Delivery]]

registered_batches: list["Batch[Any]"] = []


class Batch(Generic[Item]):
    """Each process sends its own changes to the sockets of every worker."""

    def __init__(self, build_deliveries: DeliveryBuilder[Item], interval_seconds: float) -> None:
        self.interval_seconds = interval_seconds
        self._build_deliveries = build_deliveries
        self._pending: deque[tuple[UUID, Item]] = deque()
        registered_batches.append(self)

    def add(self, event_id: UUID, item: Item) -> None:
        """Include `item` in the first flush after the transaction has committed."""
        run_after_commit(partial(self._pending.append, (event_id, item)))

    def flush(self) -> None:
        items_by_event: dict[UUID, list[Item]] = defaultdict(list)
        while self._pending:
            event_id, item = self._pending.popleft()
            items_by_event[event_id].append(item)
        for event_id, items in items_by_event.items():
            deliveries = list(self._build_deliveries(event_id, items))
            release_connection()
            self._emit_events(deliveries)

    def _emit_events(self, deliveries: list[Delivery]) -> None:
        emit_events(deliveries)


class MergedBatch(Batch[UUID]):
    """Each worker sends the changes of every process to its own sockets.

    A recipient then gets one event in each interval, however many workers there are.
    """

    def __init__(
        self, channel_name: str, build_deliveries: DeliveryBuilder[UUID], interval_seconds: float
    ) -> None:
        super().__init__(build_deliveries, interval_seconds)
        self._channel = Channel(channel_name, tuple[UUID, UUID], self._pending.append)

    def add(self, event_id: UUID, item: UUID) -> None:
        enqueue_after_commit(partial(self._channel.send, (event_id, item)))

    def _emit_events(self, deliveries: list[Delivery]) -> None:
        emit_events(deliveries, emit_to_local_sockets)


def flush_socket_events() -> None:
    """Send everything that is pending, in a process that runs no delivery loops."""
    while not socket_operations.empty():
        socket_operations.get()()
    for batch in registered_batches:
        batch.flush()
