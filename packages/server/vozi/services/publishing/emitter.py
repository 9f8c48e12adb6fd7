"""Sends socket events. Requests only enqueue them, so that a slow Redis delays no response."""

import time
from collections.abc import Callable, Iterable, Iterator
from functools import partial
from queue import Queue
from typing import Any, NamedTuple

from orjson import Fragment

from vozi.database import run_after_commit
from vozi.extensions import socketio
from vozi.priority import priority_gate
from vozi.schemas.base import SocketEvent
from vozi.services.publishing.channels import Channel

ROOMS_PER_CHUNK = 50
CHUNK_PAUSE_SECONDS = 0.01

# A socket event and the rooms that receive it.
Delivery = tuple[SocketEvent, list[str]]

socket_operations: Queue[Callable[[], object]] = Queue()


class EncodedDelivery(NamedTuple):
    event_name: str
    payload_json: str
    rooms: list[str]


Chunk = list[EncodedDelivery]


def get_server() -> Any:
    """Return the python-socketio server, which Flask-SocketIO's type stubs omit."""
    return socketio.server  # type: ignore[attr-defined]


def emit_to_local_sockets(chunk: Chunk) -> None:
    for event_name, payload_json, rooms in chunk:
        get_server().emit(event_name, Fragment(payload_json), to=rooms, ignore_queue=True)


emit_to_all_sockets = Channel("deliveries", Chunk, emit_to_local_sockets).send


def split_into_chunks(deliveries: Iterable[Delivery]) -> Iterator[Chunk]:
    """A delivery without rooms is left out, because `emit(to=[])` reaches every socket."""
    chunk: Chunk = []
    room_count = 0
    for event, rooms in deliveries:
        payload_json = event.model_dump_json()
        for start in range(0, len(rooms), ROOMS_PER_CHUNK):
            chunk_rooms = rooms[start : start + ROOMS_PER_CHUNK]
            chunk.append(EncodedDelivery(event.event_name, payload_json, chunk_rooms))
            room_count += len(chunk_rooms)
            if room_count >= ROOMS_PER_CHUNK:
                yield chunk
                chunk, room_count = [], 0
    if chunk:
        yield chunk


def emit_events(
    deliveries: Iterable[Delivery], emit_chunk: Callable[[Chunk], None] = emit_to_all_sockets
) -> None:
    """Emit now, pausing between chunks so that requests can run."""
    for index, chunk in enumerate(split_into_chunks(deliveries)):
        if index > 0:
            time.sleep(CHUNK_PAUSE_SECONDS)
            priority_gate.wait_for_changes()
        emit_chunk(chunk)


def publish_event(event: SocketEvent, rooms: list[str]) -> None:
    """Send `event` to a few rooms once the transaction has committed."""
    enqueue_after_commit(partial(emit_events, [(event, rooms)]))


def disconnect_socket(socket_id: str) -> None:
    """Disconnect a socket, on any worker, once the transaction has committed."""
    enqueue_after_commit(partial(get_server().disconnect, socket_id))


def enqueue_after_commit(operation: Callable[[], object]) -> None:
    run_after_commit(partial(socket_operations.put, operation))
