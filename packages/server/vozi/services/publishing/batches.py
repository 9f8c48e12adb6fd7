"""Collects frequent or widely distributed changes, and sends them at an interval."""

from collections import defaultdict, deque
from collections.abc import Callable, Iterable
from functools import partial
from typing import Any, Generic, TypeVar
from uuid import UUID

from vozi.database import commit_transaction, run_after_commit
from vozi.schemas.base import SocketEvent
from vozi.services.publishing.emitter import emit_event, socket_operations

Item = TypeVar("Item")
# A socket event and the rooms that receive it.
Delivery = tuple[SocketEvent, list[str]]

registered_batches: list["Batch[Any]"] = []


class Batch(Generic[Item]):
    """`build_deliveries` receives an event's id and the items added for it since the last flush."""

    def __init__(
        self,
        build_deliveries: Callable[[UUID, list[Item]], Iterable[Delivery]],
        interval_seconds: float,
    ) -> None:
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
            # Release the database connection before the slow fan-out.
            commit_transaction()
            for event, rooms in deliveries:
                emit_event(event, rooms)


def flush_socket_events() -> None:
    """Send everything that is pending, in a process that runs no delivery loops."""
    while not socket_operations.empty():
        socket_operations.get()()
    for batch in registered_batches:
        batch.flush()
